import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import type { Listed } from '@/core/bests/listing';
import { refOf } from '@/core/run';
import { useStack } from '@/hooks/routes';
import { layout } from '@/theme/look';

import { BestFigure } from './BestFigure';
import { SetupLines } from './SetupLines';

/** What a setup is, and its best. */
export function SetupOverview({ summary }: { summary: Listed }): ReactElement {
  const { setup, best, runCount } = summary;
  const stack = useStack();
  const figure = <BestFigure {...{ setup, best, runCount }} />;
  return (
    <Card style={best && cardStyles.gold} testID="setup-overview">
      <SetupLines setup={setup} />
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
