import type { ReactElement } from 'react';

import { List } from '@/components/common/List';
import { SectionLabel } from '@/components/common/SectionLabel';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { VersionNotice } from '@/components/common/VersionNotice';
import { Words } from '@/components/common/Words';
import { SavingNotice } from '@/components/storage/SavingNotice';
import { scoredRuns, type GroupIndex } from '@/core/bests/group';
import type { Listed } from '@/core/bests/listing';
import { STUDIED_RUNS, useInsights } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { figureText } from '@/i18n/format';
import { useUnsavedIn } from '@/store/useHistory';

import { FiguresChart } from './FiguresChart';
import { InsightCards } from './InsightCards';
import { SetupOverview } from './SetupOverview';
import { useRunRows } from './useRunRows';

interface Props {
  summary: Listed;
  index: GroupIndex;
}

export function SetupHistory({ summary, index }: Props): ReactElement {
  const { best } = summary;
  const unsaved = useUnsavedIn(summary).length;
  // The insights read many runs in full. The best is drawn without waiting,
  // and all that lies under it comes together, so that nothing jumps.
  const { data: insights, isPending } = useInsights(summary);
  const runs = isPending ? [] : index.runs;
  const { rowFor, confirmation } = useRunRows({ ...summary, runs });

  const aside = (
    <>
      <UnreadableNotices groups={[summary]} />
      {unsaved > 0 && <SavingNotice unsaved={unsaved} />}
      <VersionNotice group={summary} />
      <SetupOverview summary={summary} />
      {runs.length > 0 && (
        <>
          {best && scoredRuns(runs).length > 1 && (
            <FiguresChart
              runs={scoredRuns(runs)}
              best={best}
              textOf={(figure) => figureText(summary.setup, figure)}
            />
          )}
          {insights && <InsightCards {...insights} />}
          {runs.length > STUDIED_RUNS && (
            <Words as="caption" tone="muted">
              {t('setup.basis', { count: STUDIED_RUNS })}
            </Words>
          )}
        </>
      )}
    </>
  );

  return (
    <>
      <List
        aside={aside}
        above={
          runs.length > 0 && <SectionLabel>{t('setup.runs')}</SectionLabel>
        }
        data={[...runs].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          rowFor(item, item.id === best?.id && t('setup.bestMark'))
        }
      />
      {confirmation}
    </>
  );
}
