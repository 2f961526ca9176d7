import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { controlsOf } from '@/components/kinds/controlsOf';
import { PITCH_HZ } from '@/constants/rules';
import type { RunSettings } from '@/core/settings';
import { heardHz } from '@/core/signal/toneCentre';
import { t } from '@/i18n';
import { space, THUMB, tint } from '@/theme/look';

import { BandMarks } from './BandMarks';
import { acrossBand, hzAcross } from './bandScale';

/** A lower picture has no room for words, and has smaller marks. */
const LABELLED_FROM = 110;
const RULINGS = [0, 0.25, 0.5, 0.75, 1];
const LABEL = {
  as: 'caption',
  tone: 'muted',
  maxFontSizeMultiplier: 1.2,
} as const;

type Size = 'none' | 'low' | 'labelled';

function sizeOf(height: number): Size {
  if (height >= LABELLED_FROM) return 'labelled';
  return height >= THUMB ? 'low' : 'none';
}

interface ScaleProps {
  setup: RunSettings;
  labelled: boolean;
}

/** Pitch runs from left to right, as on a receiver's scope, and side from top to bottom. */
function Scale({ setup, labelled }: ScaleProps): ReactElement {
  const hasSides = setup.binaural && setup.callers > 1;
  return (
    <>
      {RULINGS.map((share) => (
        <View
          key={share}
          style={[styles.ruling, { left: acrossBand(hzAcross(share)) }]}
        />
      ))}
      {labelled && (
        <>
          <View style={styles.middle} />
          {hasSides && (
            <Words {...LABEL} style={[styles.ear, styles.leftEar]}>
              {t('run.leftEar')}
            </Words>
          )}
          {hasSides && (
            <Words {...LABEL} style={[styles.ear, styles.rightEar]}>
              {t('run.rightEar')}
            </Words>
          )}
          <View style={styles.pitches}>
            {[0, 0.5, 1].map((share) => (
              <Words key={share} {...LABEL}>
                {t('run.hz', {
                  hz: heardHz(PITCH_HZ.min + hzAcross(share), setup),
                })}
              </Words>
            ))}
          </View>
        </>
      )}
    </>
  );
}

/**
 * The band, with a mark for each station while it sends. It takes the height that
 * the rest of Run leaves, and goes if that is too little, unless it holds a control.
 */
export function BandPicture({ setup }: { setup: RunSettings }): ReactElement {
  const BandControl = controlsOf(setup).bandControl?.(setup);
  const [size, setSize] = useState<Size>('labelled');
  const labelled = size === 'labelled';
  return (
    <View
      style={[styles.room, BandControl && styles.pressable]}
      onLayout={({ nativeEvent }) => setSize(sizeOf(nativeEvent.layout.height))}
    >
      {(size !== 'none' || BandControl) && (
        <Card style={styles.card}>
          <View aria-hidden style={styles.band} testID="band">
            <Scale setup={setup} labelled={labelled} />
            <View style={[styles.sides, labelled && styles.betweenLabels]}>
              <BandMarks small={!labelled} />
            </View>
          </View>
          {BandControl && (
            <View style={styles.band}>
              <BandControl setup={setup} />
            </View>
          )}
        </Card>
      )}
    </View>
  );
}

/** With Run's own margin, this keeps a drag clear of Android's Back gesture. */
const INSET = space(7);
const PITCH_LABELS = space(6);

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: space(3) },
  pressable: { minHeight: THUMB + 2 },
  card: {
    ...StyleSheet.absoluteFill,
    padding: 0,
    overflow: 'hidden',
    backgroundColor: tint.sunken,
    // A browser then lays out nothing else when a mark comes or goes.
    ...Platform.select<object>({ web: { contain: 'strict' } }),
  },
  band: { ...StyleSheet.absoluteFill, left: INSET, right: INSET },
  sides: { flex: 1, marginVertical: space(2) },
  betweenLabels: { marginTop: space(6), marginBottom: PITCH_LABELS + space(6) },
  ruling: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: tint.hairline,
  },
  middle: {
    ...StyleSheet.absoluteFill,
    left: -INSET,
    right: -INSET,
    top: '50%',
    height: 1,
    marginTop: -PITCH_LABELS / 2,
    backgroundColor: tint.hairline,
  },
  ear: { position: 'absolute', left: -space(4) },
  leftEar: { top: space(1) },
  rightEar: { bottom: PITCH_LABELS + space(1) },
  pitches: {
    position: 'absolute',
    left: -INSET,
    right: -INSET,
    bottom: 0,
    height: PITCH_LABELS,
    paddingHorizontal: space(3),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: tint.card,
  },
});
