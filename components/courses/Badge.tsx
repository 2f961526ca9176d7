import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '@/components/common/Icon';
import { corner, glow, layout, tint } from '@/theme/look';

interface Props {
  icon: IconName;
  size: number;
  passed?: boolean;
  /** It is the one to play now. */
  lit?: boolean;
  /** How much of its mark has been reached, from 0 to 1. */
  share?: number;
}

function Arc({ size, share }: { size: number; share: number }): ReactElement {
  const [centre, stroke] = [size / 2, 4];
  const radius = centre - stroke / 2;
  const round = 2 * Math.PI * radius;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size}>
        <Circle
          cx={centre}
          cy={centre}
          r={radius}
          fill="none"
          stroke={tint.gold}
          strokeWidth={stroke}
          strokeLinecap="round"
          strokeDasharray={[round * share, round]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
    </View>
  );
}

/** A step as a disc: solid gold when passed, ringed in cyan when next, and otherwise grey. */
export function Badge({
  icon,
  size,
  passed,
  lit,
  share = 0,
}: Props): ReactElement {
  const box = { width: size, height: size };
  return (
    <View style={box} aria-hidden>
      <View
        style={[
          box,
          layout.centre,
          styles.disc,
          lit && styles.lit,
          passed && styles.passed,
          lit && (passed ? glow.gold : glow.action),
        ]}
      >
        <Icon
          name={icon}
          tone={passed ? 'ground' : lit ? 'action' : 'muted'}
          size={Math.round(size / 2)}
        />
      </View>
      {!passed && share > 0 && <Arc size={size} share={Math.min(1, share)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: tint.track,
    backgroundColor: tint.sunken,
  },
  lit: { borderColor: tint.action },
  passed: { borderColor: tint.gold, backgroundColor: tint.gold },
});
