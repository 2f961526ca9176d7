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
import { useStoredRun } from '@/hooks/useHistory';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { useRecords } from '@/store/useRecords';

export function ReviewScreen({
  route: { params },
}: ScreenProps<'Review'>): ReactElement {
  const goToTab = useGoToTab();
  const query = useStoredRun(params);
  const unsaved = useRecords(
    (state) => state.unsaved.find(({ run }) => run.id === params.id)?.run,
  );
  const latest = useRecords((state) =>
    state.latest?.id === params.id ? state.latest : undefined,
  );
  // Storage holds only a checkpoint of a run that it has not yet taken whole.
  const stored = query.data?.value;
  const run =
    unsaved ??
    (stored?.ending === 'unfinished' ? (latest ?? stored) : (stored ?? latest));

  return (
    <Page
      title={t('review.title')}
      label={run && momentText(run.startedAt)}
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
        <RunReview run={run} unsaved={unsaved !== undefined} />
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
