import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCROLLS_THE_PAGE } from '@/hooks/useScrollKeys';
import { useWide } from '@/hooks/useWidth';
import { layout, space } from '@/theme/look';

interface Props {
  /** Cards that have the left column of a wide window, and otherwise come first. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A page's cards, which all scroll together. For a long list, use List. */
export function Scroll({ aside, children }: Props): ReactElement {
  const split = useWide() && !!aside;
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
      {aside && <View style={side}>{aside}</View>}
      <View style={side}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space(8) },
});
