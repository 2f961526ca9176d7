import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { tint } from '@/theme/look';

export const ringWidth = (size: number): number => Math.round(size / 13);

interface Props {
  size: number;
  /** From 0 to 1. */
  share: number;
  gold: boolean;
}

/** An arc that runs clockwise from the top, drawn over the round view that holds it. */
export function Ring({ size, share, gold }: Props): ReactElement | null {
  const id = useId();
  const [centre, stroke] = [size / 2, ringWidth(size)];
  const radius = centre - stroke / 2;
  const round = 2 * Math.PI * radius;
  if (share === 0) return null;
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gold ? tint.deepGold : tint.deepBlue} />
            <Stop offset="1" stopColor={gold ? tint.gold : tint.action} />
          </LinearGradient>
        </Defs>
        <Circle
          cx={centre}
          cy={centre}
          r={radius}
          fill="none"
          stroke={`url(#${id})`}
          strokeWidth={stroke}
          strokeLinecap="round"
          strokeDasharray={[round * share, round]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
    </View>
  );
}
