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
import type { ScreenProps } from '@/hooks/routes';
import { useReviewedRun } from '@/hooks/useReviewedRun';
import { useFollowsRun } from '@/hooks/useRunLifecycle';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { hasServer } from '@/services/api/server';
import { useOperator } from '@/store/useAccount';

export function ReviewScreen({
  route: { params },
}: ScreenProps<'Review'>): ReactElement {
  const { run, unsaved, query } = useReviewedRun(params);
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
