import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { Scroll } from '@/components/common/Scroll';
import { StartButton } from '@/components/common/StartButton';
import { Waiting } from '@/components/common/Waiting';
import { RunReview } from '@/components/review/RunReview';
import { useGoToTab, type ScreenProps } from '@/hooks/routes';
import { useReviewedRun } from '@/hooks/useReviewedRun';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';

export function ReviewScreen({
  route: { params },
  navigation,
}: ScreenProps<'Review'>): ReactElement {
  const goToTab = useGoToTab();
  const { run, unsaved, query } = useReviewedRun(params);
  // After a run there is no Back, which a double tap on Stop would press.
  const fromSetup = navigation
    .getState()
    .routes.some(({ name }) => name === 'Setup');

  return (
    <Page
      title={t('review.title')}
      label={run && momentText(run.startedAt)}
      left={fromSetup ? undefined : null}
      footer={
        <PillRow>
          {run && (
            <StartButton
              setup={run.setup}
              label={t('review.again')}
              testID="run-again"
            />
          )}
          <Pill
            label={t('review.home')}
            onPress={() => goToTab('Home')}
            testID="go-home"
            filled
            large
          />
        </PillRow>
      }
    >
      {run ? (
        <RunReview run={run} unsaved={unsaved} />
      ) : query.data && query.data.state !== 'ok' ? (
        <Scroll>
          <Notice text={t(`review.gone.${query.data.state}`)} />
        </Scroll>
      ) : (
        <Waiting query={query} />
      )}
    </Page>
  );
}
