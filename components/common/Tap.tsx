import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { THUMB } from '@/theme/look';

import { onWebKeys } from './webProps';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Whatever can be pressed: large enough for a thumb, and seen to respond. */
export function Tap({
  role = 'button',
  style,
  onPress,
  ...rest
}: TapProps): ReactElement {
  // A browser gives Space to buttons alone.
  const space = role === 'switch' || role === 'radio';
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || rest.disabled) && styles.dimmed,
      ]}
      {...(space && onWebKeys({ ' ': onPress }))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: THUMB },
  dimmed: { opacity: 0.6 },
});
