import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { useSetupName } from '@/components/exercises/useSetupName';
import type { Listed } from '@/core/bests/listing';
import { refOf } from '@/core/run';
import { useStack } from '@/hooks/routes';
import { useListName } from '@/hooks/useOwnLists';
import { setupDetail, setupTitle } from '@/i18n/format';
import { layout } from '@/theme/look';

import { BestFigure } from './BestFigure';

/** What a setup is, and its best. */
export function SetupOverview({ summary }: { summary: Listed }): ReactElement {
  const { setup, best, runCount } = summary;
  const stack = useStack();
  const figure = <BestFigure {...{ setup, best, runCount }} />;
  const name = useSetupName(setup);
  const listName = useListName(setup);
  return (
    <Card style={best && cardStyles.gold} testID="setup-overview">
      <View>
        <Words as="heading">{name}</Words>
        <Words as="small" tone="secondary">
          {setupTitle(setup)}
        </Words>
        <Words as="small" tone="muted">
          {setupDetail(setup, listName)}
        </Words>
      </View>
      {best ? (
        <Tap
          onPress={() =>
            stack.navigate('Review', refOf({ ...summary, id: best.id }))
          }
          style={layout.row}
          testID="open-best"
        >
          {figure}
          <Icon name="chevron-forward" />
        </Tap>
      ) : (
        <View style={layout.row}>{figure}</View>
      )}
    </Card>
  );
}
