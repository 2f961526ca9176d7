import {
  useDeferredValue,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  css,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useRun } from '@/store/useRun';
import { tint } from '@/theme/look';

const SHAKE = [-9, 9, -6, 6, 0];

/**
 * Washes its card green at a copy, and red at anything else. A CSS animation
 * costs no JavaScript while it plays, and a fade needs no reducing.
 */
export function Flash(): ReactElement | null {
  // Deferred, so that the points are drawn first.
  const verdict = useDeferredValue(useRun((state) => state.verdict));
  if (!verdict) return null;
  const wash = verdict.kind === 'copied' ? styles.right : styles.wrong;
  return (
    <Animated.View
      key={verdict.serial}
      testID="flash"
      style={[StyleSheet.absoluteFill, styles.fading, wash]}
    />
  );
}

/** Shakes at a wrong entry, unless the system asks for reduced motion. */
export function Shake({ children }: { children: ReactNode }): ReactElement {
  const offset = useSharedValue(0);
  const wrongSerial = useRun(({ verdict }) =>
    verdict?.kind === 'copied' ? undefined : verdict?.serial,
  );
  useEffect(() => {
    if (wrongSerial === undefined) return;
    offset.set(
      withSequence(...SHAKE.map((x) => withTiming(x, { duration: 50 }))),
    );
  }, [wrongSerial, offset]);
  const shaking = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return <Animated.View style={shaking}>{children}</Animated.View>;
}

const styles = css.create({
  fading: {
    opacity: 0,
    animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
    animationDuration: 450,
  },
  right: { backgroundColor: tint.rightWash },
  wrong: { backgroundColor: tint.wrongWash },
});
