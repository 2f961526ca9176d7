import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { corner, space, tint } from '@/theme/look';

/** A dotted text as one chip for each phrase, so that lines break only between them. */
export function Phrases({ text }: { text: string }): ReactElement {
  return (
    <View accessible style={styles.chips} testID="home-summary">
      {text.split(' · ').map((phrase, i) => (
        <Words key={i} as="caption" tone="secondary" style={styles.chip}>
          {phrase}
        </Words>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space(1),
  },
  chip: {
    paddingHorizontal: space(2),
    paddingVertical: space(1),
    borderRadius: corner.small,
    backgroundColor: tint.hairline,
  },
});
