import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '@/theme/look';

import { RestsWhileHidden } from './RestsWhileHidden';

interface Props<Row> extends FlashListProps<Row> {
  /** Cards that scroll away above the rows. */
  above?: ReactNode;
  ref?: Ref<FlashListRef<Row>>;
}

export function List<Row>({ above, ...rest }: Props<Row>): ReactElement {
  return (
    <RestsWhileHidden>
      <FlashList
        drawDistance={1000}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}
        // Rows are re-sorted and deleted here, never streamed in above.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[layout.stack, styles.above]}>{above}</View>
        }
        {...rest}
      />
    </RestsWhileHidden>
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: space(3) } });
