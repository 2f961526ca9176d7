import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { afterPaint } from '@/services/device/afterPaint';
import { layout, space } from '@/theme/look';

import { RestsWhileHidden } from './RestsWhileHidden';

/** About as many as a phone shows under the cards above them. */
const FIRST_ROWS = 4;

const IN_ONE_PASS = { initialDrawBatchSize: FIRST_ROWS };
const NO_END = { ListFooterComponent: null, onEndReached: null };

interface Props<Row> extends FlashListProps<Row> {
  data: readonly Row[];
  /** Cards that scroll away above the rows. */
  above?: ReactNode;
  ref?: Ref<FlashListRef<Row>>;
}

export function List<Row>({ above, data, ...rest }: Props<Row>): ReactElement {
  // The rest of a list is laid out only once its first rows have been drawn.
  const [shown, setShown] = useState(false);
  const whole = shown || data.length <= FIRST_ROWS;
  return (
    <RestsWhileHidden>
      <FlashList
        data={whole ? data : data.slice(0, FIRST_ROWS)}
        drawDistance={shown ? 1000 : 0}
        // Not a transition: FlashList changes its own state while it renders.
        onLoad={() => afterPaint(() => setShown(true))}
        overrideProps={IN_ONE_PASS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}
        // Rows are re-sorted and deleted here, never streamed in above.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[layout.stack, styles.above]}>{above}</View>
        }
        {...rest}
        {...(!whole && NO_END)}
      />
    </RestsWhileHidden>
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: space(3) } });
