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
  /** It is only its icon over a small label, to leave room for a main button. */
  stacked?: boolean;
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
  stacked,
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
        stacked && styles.stacked,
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
        icon && (
          <Icon name={icon} tone={ink} size={large || stacked ? 22 : 18} />
        )
      )}
      <Words
        as={stacked ? 'caption' : large ? 'heading' : 'strong'}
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
  stacked: {
    flexDirection: 'column',
    gap: 0,
    minWidth: space(14),
    borderWidth: 0,
    paddingHorizontal: space(1),
  },
  label: { flexShrink: 1 },
});
