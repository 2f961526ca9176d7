import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cardStyles } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import { SetupLines } from '@/components/setup/SetupLines';
import { isComparable, type Listed } from '@/core/bests/listing';
import { useBestCheck } from '@/hooks/historyQueries';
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

/** One group in Bests. The date is the one by which Recent sorts the list. */
export function GroupRow({ summary }: { summary: Listed }): ReactElement {
  const stack = useStack();
  useBestCheck(summary);
  const { setup, best, runCount, lastPlayedAt } = summary;
  const view = viewOf(setup);
  const comparable = isComparable(summary);
  const beside = dotted(
    !!best && listeningText(best),
    !comparable && t('common.notComparable'),
  );
  return (
    <Tap
      onPress={() => view.openGroup(stack, summary)}
      testID={view.rowTestID}
      style={[cardStyles.card, cardStyles.listed, layout.row, layout.grow]}
    >
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Words
            as={best ? 'display' : 'strong'}
            tone={best && comparable ? 'gold' : 'muted'}
          >
            {best ? figureText(setup, best.figure) : kindText(setup, 'noBest')}
          </Words>
          <Words as="small" tone="muted">
            {t('bests.played', {
              count: runCount,
              date: dayText(lastPlayedAt),
            })}
          </Words>
        </View>
        <SetupLines setup={setup} />
        {beside !== '' && (
          <Words as="small" tone="muted">
            {beside}
          </Words>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Tap>
  );
}
