import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { PITCH_HZ } from '@/constants/rules';
import type { RunSettings } from '@/core/settings';
import { heardHz } from '@/core/signal/toneCentre';
import { t } from '@/i18n';
import { layout, space, tint } from '@/theme/look';

import { acrossBand, hzAcross } from './bandScale';

/** The height of the row of pitches under the band. */
export const PITCH_LABELS = space(6);

const LABEL = {
  as: 'caption',
  tone: 'muted',
  maxFontSizeMultiplier: 1.2,
} as const;

export const Rulings = (): ReactElement[] =>
  [0, 0.25, 0.5, 0.75, 1].map((share) => (
    <View
      key={share}
      style={[styles.ruling, { left: acrossBand(hzAcross(share)) }]}
    />
  ));

/** Pitch runs from left to right, as on a receiver's scope, and side from top to bottom. */
export function BandLabels({ setup }: { setup: RunSettings }): ReactElement {
  const hasSides = setup.binaural && setup.callers > 1;
  return (
    <View aria-hidden style={styles.labels}>
      <View style={[layout.fill, styles.ears]}>
        <Words {...LABEL}>{hasSides && t('run.leftEar')}</Words>
        <Words {...LABEL}>{hasSides && t('run.rightEar')}</Words>
      </View>
      <View style={[layout.row, styles.pitches]}>
        {[0, 0.5, 1].map((share) => (
          <Words key={share} {...LABEL}>
            {t('run.hz', {
              hz: heardHz(PITCH_HZ.min + hzAcross(share), setup),
            })}
          </Words>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruling: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: tint.hairline,
  },
  labels: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  ears: {
    justifyContent: 'space-between',
    paddingHorizontal: space(3),
    paddingVertical: space(1),
  },
  pitches: {
    height: PITCH_LABELS,
    justifyContent: 'space-between',
    paddingHorizontal: space(3),
    backgroundColor: tint.card,
  },
});
