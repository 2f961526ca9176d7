import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { CALLER_GAIN_DB, PITCH_HZ } from '@/constants/rules';
import { spotOf, type BandMark } from '@/core/pileup/band';
import { useBand } from '@/store/useBand';
import { corner, space, tint } from '@/theme/look';

import { acrossBand, hzAcross } from './bandScale';

/** The widths of the weakest and the strongest station's marks. */
const WIDTH = { min: 16, max: 40 };

const Mark = memo(function Mark({
  pitchHz,
  pan,
  gainDb,
  call,
  small,
}: BandMark & { small: boolean }): ReactElement {
  const strength = 1 - gainDb / CALLER_GAIN_DB.min;
  const width =
    (WIDTH.min + strength * (WIDTH.max - WIDTH.min)) * (small ? 0.6 : 1);
  const alongHz = pitchHz - PITCH_HZ.min;
  const box = {
    left: acrossBand(alongHz),
    top: `${50 + 50 * pan}%`,
    width,
    height: width,
    margin: -width / 2,
  } as const;
  const nameSide = alongHz < hzAcross(0.5) ? styles.after : styles.before;
  return (
    <View
      style={[styles.halo, !!call && styles.litHalo, box]}
      testID="band-mark"
    >
      <View style={[styles.core, !!call && styles.litCore]} />
      {!!call && (
        <View style={[styles.name, nameSide]}>
          <Words as="call" tone="right" maxFontSizeMultiplier={1}>
            {call}
          </Words>
        </View>
      )}
    </View>
  );
});

/** Nothing here moves or fades, so it suits reduced motion and costs no frames. */
export function BandMarks({ small }: { small: boolean }): ReactElement[] {
  const marks = useBand((state) => state.marks);
  return marks.map((mark) => (
    <Mark key={spotOf(mark)} {...mark} small={small} />
  ));
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: tint.actionEdge,
    backgroundColor: tint.actionWash,
  },
  litHalo: { borderColor: tint.right, backgroundColor: tint.rightWash },
  core: {
    width: '50%',
    height: '50%',
    borderRadius: corner.pill,
    backgroundColor: tint.action,
    boxShadow: `0 0 12px ${tint.action}`,
  },
  litCore: { backgroundColor: tint.right, boxShadow: `0 0 12px ${tint.right}` },
  // A name stands on the side of its mark that has more room.
  name: { position: 'absolute', width: space(70), paddingHorizontal: space(2) },
  after: { left: '100%' },
  before: { right: '100%', alignItems: 'flex-end' },
});
