import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { layout, tint } from '@/theme/look';

const SIZE = 184;
const STROKE = 14;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const ROUND = 2 * Math.PI * RING.r;

interface Props {
  total: number;
  /** How much of the ring is drawn, from 0 to 1. */
  share: number;
  gold: boolean;
}

export function TotalRing({ total, share, gold }: Props): ReactElement {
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
        <Words as="label" tone="muted">
          {t('review.total')}
        </Words>
        <Words
          as={total < 10_000 ? 'hero' : 'display'}
          tone={gold ? 'gold' : 'action'}
          testID="review-total"
        >
          {total}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center' },
});
