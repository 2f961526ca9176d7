import type { AccessibilityProps } from 'react-native';

import type { Span } from '@/constants/rules';

interface Adjustable {
  name: string;
  range: Span;
  value: number;
  valueText: string;
  less(): void;
  more(): void;
}

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view a slider to a screen reader. */
export const adjustable = ({
  name,
  range,
  value,
  valueText,
  less,
  more,
}: Adjustable): AccessibilityProps => ({
  accessible: true,
  // iOS does not take the newer role, "slider", to be adjustable.
  accessibilityRole: 'adjustable',
  accessibilityActions: ADJUSTMENTS,
  onAccessibilityAction: ({ nativeEvent }) =>
    nativeEvent.actionName === 'increment' ? more() : less(),
  // Without this, VoiceOver's double tap would tap the view's middle.
  onAccessibilityTap: () => undefined,
  'aria-label': name,
  'aria-valuemin': range.min,
  'aria-valuemax': range.max,
  'aria-valuenow': value,
  'aria-valuetext': valueText,
});
