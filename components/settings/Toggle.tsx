import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/common/Tap';
import { corner, layout, tint } from '@/theme/look';

import { Caption, type CaptionProps } from './Caption';

interface Props extends CaptionProps {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A switch whose whole row is its target. */
export function Toggle({ on, onChange, ...caption }: Props): ReactElement {
  return (
    <Tap
      role="switch"
      aria-checked={on}
      aria-label={caption.name}
      accessibilityHint={caption.hint}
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
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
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
