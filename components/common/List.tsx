import { useIsFocused } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  Suspense,
  use,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { SCROLLS_THE_PAGE } from '@/hooks/useScrollKeys';
import { useWide } from '@/hooks/useWidth';
import { layout, space } from '@/theme/look';

import { OrderedCell } from './OrderedCell';

interface Props<Row> extends FlashListProps<Row> {
  /** Cards that have the left column of a wide window, and otherwise come first. */
  aside?: ReactNode;
  /** Cards that scroll away above the rows. */
  above?: ReactNode;
  ref?: Ref<FlashListRef<Row>>;
}

const NEVER = new Promise<never>(() => undefined);

/**
 * Suspends a list while its screen is hidden in a browser. Its rows would
 * measure no height there, and so it would draw every one of them.
 */
function VisibleList<Row>(props: Props<Row>): ReactElement {
  if (!useIsFocused() && Platform.OS === 'web') use(NEVER);
  return <FlashList {...props} />;
}

/** A page of rows, of which only those near the view are drawn. */
export function List<Row>({ aside, above, ...rest }: Props<Row>): ReactElement {
  const split = useWide() && !!aside;
  return (
    <View
      style={[
        layout.columns,
        !split && (rest.numColumns ?? 1) === 1 && layout.column,
      ]}
    >
      {split && (
        <ScrollView
          style={layout.fill}
          // A keyboard must be able to scroll it, though it may hold no control.
          tabIndex={Platform.select({ web: 0 })}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.content, layout.stack]}
        >
          {aside}
        </ScrollView>
      )}
      <View style={layout.fill}>
        <Suspense>
          <VisibleList
            {...SCROLLS_THE_PAGE}
            drawDistance={1000}
            // By default it draws two rows, measures them, and so on.
            overrideProps={{ initialDrawBatchSize: 8 }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.content}
            // Rows are re-sorted and deleted here, never streamed in above.
            maintainVisibleContentPosition={{ disabled: true }}
            CellRendererComponent={Platform.select({ web: OrderedCell })}
            ListHeaderComponent={
              <View style={[layout.stack, styles.above]}>
                {!split && aside}
                {above}
              </View>
            }
            {...rest}
          />
        </Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { paddingBottom: space(3) },
});
