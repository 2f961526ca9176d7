import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Words } from '@/components/common/Words';
import { percentText } from '@/i18n/format';
import { layout, tint } from '@/theme/look';

const SIZE = 80;
const STROKE = 6;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const ROUND = 2 * Math.PI * RING.r;

interface Props {
  percent: number | null;
  label: string;
  gold: boolean;
}

/** The share of the callers that were copied, as a ring round that figure. */
export function CopiedRing({ percent, label, gold }: Props): ReactElement {
  const share = (percent ?? 0) / 100;
  const id = useId();
  return (
    <View style={[layout.centre, styles.ring]}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
              <Stop
                offset="0"
                stopColor={gold ? tint.deepGold : tint.deepBlue}
              />
              <Stop offset="1" stopColor={gold ? tint.gold : tint.action} />
            </LinearGradient>
          </Defs>
          <Circle {...RING} stroke={tint.hairline} />
          {share > 0 && (
            <Circle
              {...RING}
              stroke={`url(#${id})`}
              strokeLinecap="round"
              strokeDasharray={[ROUND * share, ROUND]}
              transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
            />
          )}
        </Svg>
      </View>
      <View accessible style={layout.centre}>
        <Words as="heading" maxFontSizeMultiplier={1.2} testID="review-share">
          {percentText(percent)}
        </Words>
        <Words as="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          {label}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
});
