import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { controlsOf } from '@/components/kinds/controlsOf';
import type { RunSettings } from '@/core/settings';
import { space, THUMB, tint } from '@/theme/look';

import { BandLabels, PITCH_LABELS, Rulings } from './BandGrid';
import { BandMarks } from './BandMarks';
import { INSET } from './bandScale';
import { SELF_CONTAINED } from './selfContained';

/** A lower picture has no room for words, and has smaller marks. */
const LABELLED_FROM = 140;

type Size = 'none' | 'low' | 'labelled';

function sizeOf(height: number): Size {
  if (height >= LABELLED_FROM) return 'labelled';
  return height >= THUMB ? 'low' : 'none';
}

/**
 * The band, with a mark for each station while it sends. It takes the height that
 * the rest of Run leaves, and goes if that is too little, unless it holds a control.
 */
export function BandPicture({ setup }: { setup: RunSettings }): ReactElement {
  const control = controlsOf(setup).bandControl?.(setup);
  const [size, setSize] = useState<Size>('labelled');
  const labelled = size === 'labelled';
  return (
    <View
      style={[styles.room, control && styles.pressable]}
      onLayout={({ nativeEvent }) => setSize(sizeOf(nativeEvent.layout.height))}
    >
      {(size !== 'none' || control) && (
        <Card style={styles.card}>
          <View aria-hidden style={styles.band} testID="band">
            <Rulings />
            <View style={[styles.sides, labelled && styles.betweenLabels]}>
              <View style={styles.middle} />
              <BandMarks small={!labelled} />
            </View>
          </View>
          {control && <View style={styles.band}>{control}</View>}
          {labelled && <BandLabels setup={setup} />}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: space(3) },
  pressable: { minHeight: THUMB + 2 },
  card: {
    ...SELF_CONTAINED,
    padding: 0,
    overflow: 'hidden',
    backgroundColor: tint.sunken,
  },
  band: { ...StyleSheet.absoluteFill, left: INSET, right: INSET },
  sides: { flex: 1, marginVertical: space(2) },
  betweenLabels: { marginTop: space(8), marginBottom: PITCH_LABELS + space(8) },
  middle: {
    top: '50%',
    height: 1,
    marginHorizontal: -INSET,
    backgroundColor: tint.hairline,
  },
});
