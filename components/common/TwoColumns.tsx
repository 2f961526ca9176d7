import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCROLLS_THE_PAGE } from '@/hooks/useScrollKeys';
import { useWide } from '@/hooks/useWidth';
import { layout, space } from '@/theme/look';

interface Props {
  /** Without it, the page has one column. */
  left: ReactNode;
  right: ReactNode;
}

/**
 * A page's cards, side by side in a wide window and otherwise one under another.
 * They scroll together. Where one side is a long list, use List's `aside`.
 */
export function TwoColumns({ left, right }: Props): ReactElement {
  const split = useWide() && !!left;
  const side = [layout.stack, split && layout.fill];
  return (
    <ScrollView
      {...SCROLLS_THE_PAGE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.content,
        layout.stack,
        split ? styles.row : layout.column,
      ]}
    >
      {left && <View style={side}>{left}</View>}
      <View style={side}>{right}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space(8) },
});
