import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { NoSoundNotice } from '@/components/common/SoundNotices';
import { Spinner } from '@/components/common/Waiting';
import { RunInProgress } from '@/components/run/RunInProgress';
import { useRunLifecycle } from '@/hooks/useRunLifecycle';
import { t } from '@/i18n';
import { useRun, type Stage } from '@/store/useRun';

/** Why the run has not started. */
function Obstacle({ stage }: { stage: Stage }): ReactElement {
  switch (stage.name) {
    case 'silent':
      return <NoSoundNotice detail={stage.detail} retry={stage.retry} />;
    case 'noCalls':
      return <Notice title={t('run.noCalls')} text={stage.message} />;
    case 'unprepared':
      return (
        <Notice
          title={t('run.unprepared')}
          text={t('common.deviceReported', { detail: stage.detail })}
          onAction={stage.retry}
        />
      );
    default:
      return <Spinner />;
  }
}

export function RunScreen(): ReactElement | null {
  useRunLifecycle();
  const stage = useRun((state) => state.stage);
  if (stage.name === 'playing') return <RunInProgress start={stage.start} />;
  if (stage.name === 'ended' || stage.name === 'idle') return null;
  return (
    <Page title={t('run.title')}>
      <Scroll>
        <Obstacle stage={stage} />
      </Scroll>
    </Page>
  );
}
