import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { PRESSED_BY_ENTER } from '@/hooks/useEnterKey';
import { corner, layout, space, tint } from '@/theme/look';

import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Words } from './Words';

export interface PillProps extends TapProps {
  label: string;
  icon?: IconName;
  filled?: boolean;
  tone?: 'action' | 'wrong' | 'warning';
  large?: boolean;
  /** The screen's main button, which a keyboard's Enter presses. */
  main?: boolean;
  /** Its action is under way: it shows a spinner, and cannot be pressed. */
  busy?: boolean;
}

export function Pill({
  label,
  icon,
  filled,
  tone = 'action',
  large,
  main,
  busy,
  disabled,
  style,
  ...rest
}: PillProps): ReactElement {
  const ink = filled ? 'ground' : tone;
  return (
    <Tap
      style={[
        layout.row,
        styles.pill,
        { borderColor: tint[tone] },
        filled && { backgroundColor: tint[tone] },
        large && styles.large,
        style,
      ]}
      aria-busy={busy}
      disabled={busy || disabled}
      {...(main && PRESSED_BY_ENTER)}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={tint[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={ink} size={large ? 22 : 18} />
      )}
      <Words
        as={large ? 'heading' : 'strong'}
        tone={ink}
        centred
        style={styles.label}
      >
        {label}
      </Words>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: corner.pill,
    paddingHorizontal: space(3),
    paddingVertical: space(2),
  },
  large: { minHeight: 56 },
  label: { flexShrink: 1 },
});
