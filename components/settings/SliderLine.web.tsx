import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, THUMB, tint } from '@/theme/look';

import type { SliderLineProps } from './SliderLine';

/** Three plain views, which open Settings sooner than the library's web slider. */
export function SliderLine({ range, value }: SliderLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={[styles.below, { flexGrow: value - range.min }]} />
      <View style={styles.knob} />
      <View style={[styles.above, { flexGrow: range.max - value }]} />
    </View>
  );
}

const part = { height: 4, borderRadius: corner.pill };
const styles = StyleSheet.create({
  line: { height: THUMB, flexDirection: 'row', alignItems: 'center' },
  below: { ...part, backgroundColor: tint.action },
  above: { ...part, backgroundColor: tint.track },
  knob: { ...part, width: 20, height: 20, backgroundColor: tint.action },
});
