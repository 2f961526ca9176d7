import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { refOf, type RunRef } from '@/core/run';
import { useStored } from '@/hooks/historyQueries';
import {
  useOwnQueue,
  useQueue,
  useSignInCheck,
  useUnknownAccounts,
} from '@/hooks/publishQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { history, publishQueue } from '@/services/storage/device';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

import { PublishLine } from './PublishLine';
import { queueState } from './publishState';
import { useConnection } from './usePublishState';

function RunNotice({ run, text }: { run: RunRef; text: string }): ReactElement {
  const stack = useStack();
  return (
    <Notice
      text={text}
      actionLabel={t('publish.openRun')}
      onAction={() => stack.navigate('Review', refOf(run))}
    />
  );
}

/** Tells of a refusal that came while its run's Review was not open. */
function RefusalNotice({ userId }: { userId: string }): ReactElement | null {
  const { data } = useStored(['refusals'], async () =>
    history.loadMany(await publishQueue.unseenRefusals()),
  );
  const run = data?.find(
    ({ value }) =>
      value?.owner === userId && value.unlisted?.reason === 'refused',
  )?.value;
  if (run?.unlisted?.reason !== 'refused') return null;
  const { message } = run.unlisted;
  return <RunNotice run={run} text={t('publish.refused', { message })} />;
}

/** Tells of queued runs that cannot be sent until somebody claims them. */
function UnclaimedNotice(): ReactElement | null {
  const queue = useQueue() ?? [];
  const unknown = useUnknownAccounts(queue.map(({ userId }) => userId));
  const entries = queue.filter(({ userId }) => unknown.includes(userId));
  if (!entries[0]) return null;
  const text = t('publish.unclaimed', { count: entries.length });
  return <RunNotice run={entries[0].run} text={text} />;
}

/** A lapsed sign-in, and the account's queued runs with one Retry for all. */
export function QueueNotice(): ReactElement {
  const client = useAccount((state) => state.client);
  const retryAll = usePublishing((state) => state.retryAll);
  const entries = useOwnQueue();
  const state = queueState(entries, useConnection());
  const count = entries.length;
  useSignInCheck();
  return (
    <>
      {state && (
        <PublishLine
          state={state}
          title={count > 0 ? t('publish.waiting', { count }) : undefined}
          onSend={retryAll}
          testID="queue-notice"
        />
      )}
      {client && <RefusalNotice userId={client.userId} />}
      {client && <UnclaimedNotice />}
    </>
  );
}
