import type { ReactElement } from 'react';

import { useQueue } from '@/hooks/publishQueries';
import { t } from '@/i18n';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

import { PublishLine } from './PublishLine';
import { queueState } from './publishState';

/** The runs that wait to be published or have failed, with one Retry for all. */
export function QueueNotice(): ReactElement | null {
  const profile = useAccount((state) => state.profile);
  const { online, retryAll } = usePublishing();
  // After a sign-in has expired, a guest is told that runs are waiting for it.
  const entries = (useQueue() ?? []).filter(
    ({ userId }) => !profile || userId === profile.userId,
  );
  const state = queueState(entries, { profile, online });
  if (!state) return null;
  return (
    <PublishLine
      state={state}
      title={t('publish.waiting', { count: entries.length })}
      onSend={retryAll}
      testID="queue-notice"
    />
  );
}
