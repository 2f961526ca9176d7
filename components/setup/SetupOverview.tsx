import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { Listed } from '@/core/bests/listing';
import { useListName } from '@/hooks/useOwnLists';
import { setupDetail, setupTitle } from '@/i18n/format';

import { BestFigure } from './BestFigure';

/** What a setup is, and its best. */
export function SetupOverview({
  summary: { setup, best, runCount },
}: {
  summary: Listed;
}): ReactElement {
  const listName = useListName(setup);
  return (
    <Card style={best && cardStyles.gold} testID="setup-overview">
      <View>
        <Words as="heading">{setupTitle(setup)}</Words>
        <Words as="small" tone="secondary">
          {setupDetail(setup, listName)}
        </Words>
      </View>
      <BestFigure {...{ setup, best, runCount }} />
    </Card>
  );
}
