import type { ReactElement } from 'react';
import {
  Pressable,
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
        { minHeight: THUMB },
        style,
        (pressed || rest.disabled) && { opacity: 0.6 },
      ]}
      {...(space && onWebKeys({ ' ': onPress }))}
      {...rest}
    />
  );
}
