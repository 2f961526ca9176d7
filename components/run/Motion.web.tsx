// Browsers animate by themselves, which keeps Reanimated out of the first load.
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { FadingOutProps, ShakingProps } from './Motion';

export function FadingOut({ ms, style, testID }: FadingOutProps): ReactElement {
  const length = { animationDuration: `${ms}ms` } as ViewStyle;
  return <View testID={testID} style={[style, styles.fading, length]} />;
}

export function Shaking(props: ShakingProps): ReactElement {
  const { cue, offsets, stepMs, children } = props;
  const box = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (cue === undefined) return;
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    const transform = [0, ...offsets].map((x) => `translateX(${x}px)`);
    box.current?.animate({ transform }, offsets.length * stepMs);
  }, [cue, offsets, stepMs]);
  return <div ref={box}>{children}</div>;
}

const styles = StyleSheet.create({
  fading: {
    opacity: 0,
    animationKeyframes: { from: { opacity: 1 }, to: { opacity: 0 } },
  } as ViewStyle,
});
