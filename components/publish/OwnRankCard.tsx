import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { layout, space } from '@/theme/look';

/** Stands above a board, on which the operator's own row may be far down. */
export function OwnRankCard({
  place,
  result,
}: {
  place: string;
  result: string;
}): ReactElement {
  return (
    <Card
      accessible
      style={[cardStyles.gold, layout.spread, styles.card]}
      testID="own-rank"
    >
      <Words as="strong" tone="gold">
        {place}
      </Words>
      <Words as="small" tone="secondary">
        {result}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space(2), rowGap: 0 },
});
