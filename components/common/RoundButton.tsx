import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, layout, tint } from '@/theme/look';

import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

export const ROUND_BUTTON_SIZE = 46;

interface Props extends TapProps {
  icon: IconName;
  label: string;
  filled?: boolean;
}

export function RoundButton({
  icon,
  label,
  filled,
  ...rest
}: Props): ReactElement {
  return (
    <Tap
      aria-label={label}
      style={[layout.centre, styles.round, filled && styles.filled]}
      {...rest}
    >
      <Icon name={icon} tone={filled ? 'ground' : 'action'} size={24} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  round: {
    width: ROUND_BUTTON_SIZE,
    height: ROUND_BUTTON_SIZE,
    borderRadius: corner.pill,
    backgroundColor: tint.actionWash,
  },
  filled: { backgroundColor: tint.action },
});
