import type { ReactElement } from 'react';

import { useQueue, useSignInCheck } from '@/hooks/publishQueries';
import { t } from '@/i18n';
import { isLapsed } from '@/services/api/accountState';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

import { PublishLine } from './PublishLine';
import { queueState } from './publishState';

/** A lapsed sign-in, and the account's queued runs with one Retry for all. */
export function QueueNotice(): ReactElement | null {
  const profile = useAccount((state) => state.profile);
  const { online, retryAll } = usePublishing();
  const lapsed = useAccount(isLapsed);
  useSignInCheck();
  const entries = (useQueue() ?? []).filter(
    ({ userId }) => userId === profile?.userId,
  );
  const state = queueState(entries, { profile, lapsed, online });
  if (!state) return null;
  return (
    <PublishLine
      state={state}
      title={
        entries.length > 0
          ? t('publish.waiting', { count: entries.length })
          : undefined
      }
      onSend={retryAll}
      testID="queue-notice"
    />
  );
}
