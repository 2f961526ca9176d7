import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { tint, type Tint } from '@/theme/look';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tint;
  size?: number;
}

/** Always decoration: the words beside it, or its button's name, say it all. */
export function Icon({
  name,
  tone = 'action',
  size = 22,
}: Props): ReactElement {
  return <Ionicons name={name} color={tint[tone]} size={size} aria-hidden />;
}
