import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/theme/look';

import { Words } from './Words';

interface Props {
  stats: { label: string; value: string | number }[];
}

/** A few large figures in a row, each over its label. */
export function Stats({ stats }: Props): ReactElement {
  return (
    <View style={layout.wrap}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Words as="title">{value}</Words>
          <Words as="caption" tone="muted">
            {label}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, alignItems: 'center' },
});
