import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawnLater } from '@/components/common/DrawnLater';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Waiting } from '@/components/common/Waiting';
import { CourseCard } from '@/components/courses/CourseCard';
import { Confusions } from '@/components/progress/Confusions';
import { DueCard } from '@/components/progress/DueCard';
import { NoProgress } from '@/components/progress/NoProgress';
import { ReadingCard } from '@/components/progress/ReadingCard';
import { RecentRun } from '@/components/progress/RecentRun';
import { SpeedCard } from '@/components/progress/SpeedCard';
import { TimeCard } from '@/components/progress/TimeCard';
import { useProgress } from '@/components/progress/useProgress';
import { CopyingByWeek, OnAirByWeek } from '@/components/progress/WeekCharts';
import type { Overview } from '@/core/progress/overview';
import { confusionTrends } from '@/core/progress/weakSpots';
import { t } from '@/i18n';

const LISTED_RUNS = 10;

function Cards({
  overview,
  nowMs,
}: {
  overview: Overview;
  nowMs: number;
}): ReactElement {
  const { recent, playsOnAir } = overview;
  if (recent.length === 0) {
    return (
      <Scroll>
        <CourseCard />
        <NoProgress />
      </Scroll>
    );
  }
  return (
    <Scroll
      aside={
        <>
          <CourseCard />
          {playsOnAir && <OnAirByWeek {...overview} />}
          <SpeedCard overview={overview} />
          <DrawnLater>
            <CopyingByWeek {...overview} />
            {!playsOnAir && <OnAirByWeek {...overview} />}
            <TimeCard overview={overview} nowMs={nowMs} />
          </DrawnLater>
        </>
      }
    >
      <DrawnLater>
        <DueCard recent={recent} />
        <Confusions
          title={t('progress.confusions.lately')}
          confusions={confusionTrends(recent)}
        />
        <SectionLabel>{t('progress.runs')}</SectionLabel>
        <View>
          {recent.slice(0, LISTED_RUNS).map((digest) => (
            <RecentRun key={digest.id} digest={digest} />
          ))}
        </View>
      </DrawnLater>
    </Scroll>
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
