import { FlashList, type FlashListProps } from '@shopify/flash-list';
import {
  startTransition,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '@/theme/look';

interface Props<Row> extends FlashListProps<Row> {
  /** Cards that scroll away above the rows. */
  above?: ReactNode;
}

export function List<Row>({ above, ...rest }: Props<Row>): ReactElement {
  // Rows beyond the screen are drawn only once those on it have been.
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.content}
      // Rows are re-sorted and deleted here, never streamed in above.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={drawDistance}
      onLoad={() => startTransition(() => setDrawDistance(1000))}
      ListHeaderComponent={
        <View style={[layout.stack, styles.above]}>{above}</View>
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: space(3) } });
