import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ring, ringWidth } from '@/components/common/Ring';
import { Words } from '@/components/common/Words';
import { percentText } from '@/i18n/format';
import { corner, layout, tint } from '@/theme/look';

const SIZE = 80;

interface Props {
  percent: number | null;
  label: string;
  gold: boolean;
}

/** The share of the callers that were copied, as a ring round that figure. */
export function CopiedRing({ percent, label, gold }: Props): ReactElement {
  return (
    <View style={[layout.centre, styles.ring]}>
      <View style={styles.track} />
      <Ring size={SIZE} share={(percent ?? 0) / 100} gold={gold} />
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
  track: {
    ...StyleSheet.absoluteFill,
    borderRadius: corner.pill,
    borderWidth: ringWidth(SIZE),
    borderColor: tint.hairline,
  },
});
