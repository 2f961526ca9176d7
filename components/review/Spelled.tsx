import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { Words } from '@/components/common/Words';
import { spelled } from '@/i18n/format';

interface Props extends ComponentProps<typeof Words> {
  children: string;
  /** The calls in the text. Without them, the whole text is one call. */
  calls?: readonly string[];
}

/**
 * Text whose calls a screen reader spells out. It has the role of a picture,
 * because browsers ignore the label of plain text.
 */
export function Spelled({
  children,
  calls = [children],
  ...rest
}: Props): ReactElement {
  if (calls.length === 0) return <Words {...rest}>{children}</Words>;
  const label = children.replace(/[^\s,]*[^\s,.]/g, (word) =>
    calls.includes(word) ? spelled(word) : word,
  );
  return (
    <Words role={Platform.select({ web: 'img' })} aria-label={label} {...rest}>
      {children}
    </Words>
  );
}
