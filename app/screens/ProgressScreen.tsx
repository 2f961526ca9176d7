import type { ReactElement } from 'react';

import { List } from '@/components/common/List';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { SectionLabel } from '@/components/common/SectionLabel';
import { StartButton } from '@/components/common/StartButton';
import { Waiting } from '@/components/common/Waiting';
import { Confusions } from '@/components/progress/Confusions';
import { DueCard } from '@/components/progress/DueCard';
import { ReadingCard } from '@/components/progress/ReadingCard';
import { RecentRun } from '@/components/progress/RecentRun';
import { SpeedCard } from '@/components/progress/SpeedCard';
import { TimeCard } from '@/components/progress/TimeCard';
import { useProgress } from '@/components/progress/useProgress';
import { WeeksCard } from '@/components/progress/WeeksCard';
import type { Overview } from '@/core/progress/overview';
import { confusionTrends } from '@/core/progress/weakSpots';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

const RECENT_RUNS = 20;

function BeforeAnyRun({ overview }: { overview: Overview }): ReactElement {
  const settings = useSettings((state) => state.settings);
  return (
    <Scroll>
      <SpeedCard overview={overview} />
      <StartButton setup={settings} label={t('progress.start')} icon="play" />
    </Scroll>
  );
}

function Cards({
  overview,
  nowMs,
}: {
  overview: Overview;
  nowMs: number;
}): ReactElement {
  const { weeks, notes, dueCount } = overview;
  if (notes.length === 0) return <BeforeAnyRun overview={overview} />;
  return (
    <List
      data={notes.slice(0, RECENT_RUNS)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RecentRun note={item} />}
      above={
        <>
          <SpeedCard overview={overview} />
          <WeeksCard weeks={weeks} />
          <TimeCard weeks={weeks} nowMs={nowMs} />
          <Confusions
            title={t('progress.confusions.lately')}
            confusions={confusionTrends(notes)}
          />
          <DueCard count={dueCount} />
          <SectionLabel>{t('progress.runs')}</SectionLabel>
        </>
      }
    />
  );
}

/** How the operator is getting on across all setups, and what to work on. */
export function ProgressScreen(): ReactElement {
  const query = useProgress();
  const progress = query.isError ? undefined : query.data;
  return (
    <Page tab label={t('progress.label')} title={t('progress.title')}>
      {!progress ? (
        <Waiting query={query} />
      ) : progress.overview ? (
        <Cards overview={progress.overview} nowMs={query.dataUpdatedAt} />
      ) : (
        <Scroll>
          <ReadingCard {...progress} />
        </Scroll>
      )}
    </Page>
  );
}
