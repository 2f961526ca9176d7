import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { cardStyles } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tap, type TapProps } from '@/components/common/Tap';
import { layout } from '@/theme/look';

import { Caption } from './Caption';

interface Props {
  name: string;
  hint: string;
}

/** A card that leads to more: another screen, or the cards folded under it. */
export function MoreCard({
  name,
  hint,
  icon = 'chevron-forward',
  ...tap
}: Props & TapProps & { icon?: IconName }): ReactElement {
  return (
    <Tap {...tap} style={[cardStyles.card, layout.row, tap.style]}>
      <View style={layout.fill}>
        <Caption name={name} hint={hint} />
      </View>
      <Icon name={icon} />
    </Tap>
  );
}

/** Keeps its cards out of sight, and undrawn, until it is opened. */
export function Fold({
  children,
  ...caption
}: Props & { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <MoreCard
        {...caption}
        icon={open ? 'chevron-up' : 'chevron-down'}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={open && cardStyles.neon}
      />
      {open && children}
    </>
  );
}
