import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { corner, layout, space, tint } from '@/theme/look';

import { Caption, type CaptionProps } from './Caption';

const TRACK_WIDTH = 52;

interface Props extends CaptionProps {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A switch whose whole row is its target. The hint below is not in its name. */
export function Toggle({
  on,
  onChange,
  hint,
  ...caption
}: Props): ReactElement {
  return (
    <View>
      <Tap
        role="switch"
        aria-checked={on}
        onPress={() => onChange(!on)}
        style={layout.row}
      >
        <View style={layout.fill}>
          <Caption {...caption} />
        </View>
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.knob, on && styles.knobOn]} />
        </View>
      </Tap>
      {hint && (
        <Words as="small" tone="muted" style={styles.hint}>
          {hint}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    marginTop: -space(2),
    paddingRight: TRACK_WIDTH,
    pointerEvents: 'none',
  },
  track: {
    width: TRACK_WIDTH,
    padding: 4,
    borderRadius: corner.pill,
    backgroundColor: tint.track,
  },
  trackOn: { backgroundColor: tint.action },
  knob: {
    width: 24,
    height: 24,
    borderRadius: corner.pill,
    backgroundColor: tint.muted,
  },
  knobOn: { alignSelf: 'flex-end', backgroundColor: tint.ground },
});
