import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import type { Listed } from '@/core/bests/listing';
import { refOf } from '@/core/run';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import {
  dayText,
  dotted,
  figureText,
  kindText,
  listeningText,
} from '@/i18n/format';
import { layout } from '@/theme/look';

import { SetupLines } from './SetupLines';

/** A setup's personal best, or the invitation to set one. */
function BestFigure({ setup, best, runCount }: Listed): ReactElement {
  return (
    <View style={[layout.fill, layout.tight]}>
      <View style={layout.row}>
        <Icon name={best ? 'trophy' : 'trophy-outline'} tone="gold" size={16} />
        <Words as="label" tone="secondary" style={layout.fill}>
          {t('setup.best')}
        </Words>
      </View>
      <Words as={best ? 'hero' : 'title'} tone={best ? 'gold' : 'text'}>
        {best ? figureText(setup, best.figure) : kindText(setup, 'noBest')}
      </Words>
      <Words as="small" tone="muted">
        {best
          ? dotted(
              dayText(best.startedAt),
              t('common.runs', { count: runCount }),
              listeningText(best),
            )
          : kindText(setup, 'noBestHint')}
      </Words>
    </View>
  );
}

/** What a setup is, and its best. */
export function SetupOverview({ summary }: { summary: Listed }): ReactElement {
  const { setup, best } = summary;
  const stack = useStack();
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
          <BestFigure {...summary} />
          <Icon name="chevron-forward" />
        </Tap>
      ) : (
        <View style={layout.row}>
          <BestFigure {...summary} />
        </View>
      )}
    </Card>
  );
}
