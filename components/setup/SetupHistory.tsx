import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BestFigure } from '@/components/common/BestFigure';
import { Card, cardStyles } from '@/components/common/Card';
import { List } from '@/components/common/List';
import { SectionLabel } from '@/components/common/SectionLabel';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { VersionNotice } from '@/components/common/VersionNotice';
import { Words } from '@/components/common/Words';
import {
  bestOf,
  scoredRuns,
  type GroupIndex,
  type RunSummary,
} from '@/core/bests/group';
import { refOf } from '@/core/run';
import { isDrill, type FullSetup } from '@/core/settings';
import { useStack } from '@/hooks/routes';
import { STUDIED_RUNS, useInsights } from '@/hooks/historyQueries';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { setupDetail, setupTitle } from '@/i18n/format';

import { ConfirmDeleteRun } from './ConfirmDeleteRun';
import { InsightCards } from './InsightCards';
import { RunRow } from './RunRow';
import { TotalsChart } from './TotalsChart';

interface Props {
  setup: FullSetup;
  index: GroupIndex;
}

export function SetupHistory({ setup, index }: Props): ReactElement {
  const stack = useStack();
  const [doomed, setDoomed] = useState<RunSummary | null>(null);
  const listName = useListName(setup);
  // The insights read many runs in full. The best is drawn without waiting,
  // and all that lies under it comes together, so that nothing jumps.
  const { data: insights, isPending } = useInsights(index);
  const { runs } = index;
  const best = bestOf(runs);
  const overview = (
    <>
      <UnreadableNotices groups={[index]} />
      <VersionNotice algoVersion={index.algoVersion} />
      <Card style={best && cardStyles.gold} testID="setup-overview">
        <View>
          <Words as="heading">{setupTitle(setup)}</Words>
          <Words as="small" tone="secondary">
            {setupDetail(setup, listName)}
          </Words>
        </View>
        {isDrill(setup) ? (
          <Words as="small" tone="muted">
            {t('setup.drill')}
          </Words>
        ) : (
          <BestFigure
            label={t('setup.best')}
            best={best}
            runCount={runs.length}
          />
        )}
      </Card>
      {!isPending && (
        <>
          {best && <TotalsChart runs={scoredRuns(runs)} best={best} />}
          {insights && <InsightCards {...insights} />}
          {runs.length > STUDIED_RUNS && (
            <Words as="caption" tone="muted">
              {t('setup.basis', { count: STUDIED_RUNS })}
            </Words>
          )}
          <SectionLabel>{t('setup.runs')}</SectionLabel>
        </>
      )}
    </>
  );
  return (
    <>
      <List
        above={overview}
        data={isPending ? [] : [...runs].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RunRow
            run={item}
            mark={item.id === best?.id && t('setup.bestMark')}
            onOpen={() =>
              stack.navigate('Review', refOf({ ...index, id: item.id }))
            }
            onDelete={() => setDoomed(item)}
          />
        )}
      />
      {doomed && (
        <ConfirmDeleteRun
          index={index}
          run={doomed}
          onClose={() => setDoomed(null)}
        />
      )}
    </>
  );
}
