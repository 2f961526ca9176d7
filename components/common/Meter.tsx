import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, tint } from '@/theme/look';

interface Props {
  /** From 0 to 1. The same figure always stands beside it in words. */
  share: number;
  gold?: boolean;
}

export function Meter({ share, gold }: Props): ReactElement {
  return (
    <View style={styles.track} aria-hidden>
      <LinearGradient
        colors={
          gold ? [tint.deepGold, tint.gold] : [tint.deepBlue, tint.action]
        }
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${100 * share}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    borderRadius: corner.pill,
    backgroundColor: tint.track,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: corner.pill },
});
