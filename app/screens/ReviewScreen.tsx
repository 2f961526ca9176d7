import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { Scroll } from '@/components/common/Scroll';
import { Waiting } from '@/components/common/Waiting';
import { RunReview } from '@/components/review/RunReview';
import type { RunRef } from '@/core/run';
import { useGoToTab } from '@/hooks/routes';
import { useStoredRun } from '@/hooks/useHistory';
import { useStartRun } from '@/hooks/useStartRun';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { useRecords } from '@/store/useRecords';

export function ReviewScreen({
  route: { params },
}: StaticScreenProps<RunRef>): ReactElement {
  const goToTab = useGoToTab();
  const { starting, startRun } = useStartRun();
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
            <Pill
              label={t(starting ? 'home.starting' : 'review.again')}
              onPress={() => startRun(run.setup)}
              testID="run-again"
              large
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
