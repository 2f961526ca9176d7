import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { NoSoundNotice } from '@/components/common/SoundNotices';
import { Spinner } from '@/components/common/Waiting';
import { Exercise } from '@/components/run/Exercise';
import { useRunLifecycle } from '@/hooks/useRunLifecycle';
import { t } from '@/i18n';
import { useRun } from '@/store/useRun';

export function RunScreen(): ReactElement | null {
  useRunLifecycle();
  const stage = useRun((state) => state.stage);
  const start = useRun((state) => state.start);
  if (stage.name === 'playing') return <Exercise setup={stage.setup} />;
  if (stage.name === 'ended' || stage.name === 'idle') return null;
  return (
    <Page title={t('run.title')}>
      <Scroll>
        {stage.name === 'silent' ? (
          <NoSoundNotice
            detail={stage.detail}
            retry={() => void start(stage.setup)}
          />
        ) : (
          <Spinner />
        )}
      </Scroll>
    </Page>
  );
}
