import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  css,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

export interface FadingOutProps extends Pick<ViewProps, 'style' | 'testID'> {
  ms: number;
}

export interface ShakingProps {
  /** It shakes whenever this changes to a number. */
  cue: number | undefined;
  /** The places that it moves through, in pixels to the right. */
  offsets: readonly number[];
  stepMs: number;
  children: ReactNode;
}

const FADE_OUT = css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } });

/** Fades away as soon as it appears, at no cost to JavaScript while it does. */
export function FadingOut({ ms, style, testID }: FadingOutProps): ReactElement {
  const fading = { opacity: 0, animationName: FADE_OUT, animationDuration: ms };
  return <Animated.View testID={testID} style={[style, fading]} />;
}

/** Reanimated itself leaves this out when the system asks for reduced motion. */
export function Shaking({
  cue,
  offsets,
  stepMs,
  children,
}: ShakingProps): ReactElement {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (cue === undefined) return;
    offset.set(
      withSequence(...offsets.map((x) => withTiming(x, { duration: stepMs }))),
    );
  }, [cue, offset, offsets, stepMs]);
  const shaking = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return <Animated.View style={shaking}>{children}</Animated.View>;
}
