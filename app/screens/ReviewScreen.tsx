import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { Waiting } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import { PublishCard } from '@/components/publish/PublishCard';
import { Outcome } from '@/components/review/Outcome';
import { HomeButton, ReviewActions } from '@/components/review/ReviewActions';
import { RunReview } from '@/components/review/RunReview';
import { GroupNotices } from '@/components/storage/GroupNotices';
import { SavingNotice } from '@/components/storage/SavingNotice';
import type { Run } from '@/core/run';
import { useStoredRun } from '@/hooks/historyQueries';
import type { ScreenProps } from '@/hooks/routes';
import { useFollowsRun } from '@/hooks/useRunLifecycle';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { hasServer } from '@/services/api/server';
import { useOperator } from '@/store/useAccount';
import { useHistory, useUnsavedIn } from '@/store/useHistory';

/** The run as it is stored, or as it is in memory until storage has taken it whole. */
function useRunOf(id: string, stored: Run | undefined): Run | undefined {
  const refused = useHistory(({ unsaved }) =>
    unsaved.find((run) => run.id === id),
  );
  const justEnded = useHistory(({ latest }) =>
    latest?.id === id ? latest : undefined,
  );
  const whole = stored?.ending === 'unfinished' ? undefined : stored;
  return refused ?? whole ?? justEnded ?? stored;
}

export function ReviewScreen({
  route: { params },
}: ScreenProps<'Review'>): ReactElement {
  const query = useStoredRun(params);
  const run = useRunOf(params.id, query.data?.value);
  const unsaved = useUnsavedIn(params).some(({ id }) => id === params.id);
  const operator = useOperator();
  const hidden = run && viewOf(run.setup).whyHidden?.(run, operator);
  // After a run there is no list to go back to.
  const afterRun = useFollowsRun(params.id);

  return (
    <Page
      title={t('review.title')}
      label={run && momentText(run.startedAt)}
      left={afterRun ? null : undefined}
      footer={run ? <ReviewActions run={run} /> : <HomeButton />}
    >
      {hidden ? (
        <Scroll>
          {unsaved && <SavingNotice unsaved="thisRun" />}
          <Outcome run={run} />
          {hasServer && run.complete && !unsaved && <PublishCard run={run} />}
          <Words tone="secondary">{hidden}</Words>
        </Scroll>
      ) : run ? (
        <RunReview run={run} unsaved={unsaved} />
      ) : query.data && query.data.state !== 'ok' ? (
        <Scroll>
          <Notice text={t(`review.gone.${query.data.state}`)} />
          <GroupNotices group={params} />
        </Scroll>
      ) : (
        <Waiting query={query} />
      )}
    </Page>
  );
}
