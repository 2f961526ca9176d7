import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { isPublishable } from '@/core/kinds';
import { isAccount } from '@/core/publishing';
import type { Run, RunRef } from '@/core/run';
import { t } from '@/i18n';
import { api, publicationSync } from '@/services/api/server';
import { TOPICS } from '@/services/queryClient';
import { publishQueue } from '@/services/storage/device';
import type { PendingPublish } from '@/services/storage/publishQueue';
import { useAccount, useOperator } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

import { useStored } from './historyQueries';

/** A run's entry in the queue, or null. It is undefined until it is read. */
export const usePending = (run: RunRef): PendingPublish | null | undefined =>
  useStored(['queue', run.id], () => publishQueue.find(run)).data;

/** The entries of every account. */
export const useQueue = (): PendingPublish[] | undefined =>
  useStored(['queue'], () => publishQueue.entries()).data;

/** The entries that the operator's account has queued. */
export function useOwnQueue(): PendingPublish[] {
  const operator = useOperator();
  return useQueue()?.filter(({ userId }) => userId === operator) ?? [];
}

/** Asks the server as a screen is shown. If that fails, what is stored stands. */
function useCheck<Answer>(
  name: string,
  needed: boolean,
  check: () => Promise<Answer>,
): Answer | null | undefined {
  const userId = useOperator();
  const online = usePublishing((state) => state.online);
  return useQuery({
    queryKey: [...TOPICS.checks, name, userId],
    queryFn: async () => (await check()) ?? null,
    enabled: useIsFocused() && online && needed,
  }).data;
}

/** Those of these owners, the operator aside, whose accounts the server does not have. */
export function useUnknownAccounts(owners: (string | null)[]): string[] {
  const operator = useOperator();
  const ids = [...new Set(owners.filter(isAccount))].filter(
    (id) => id !== operator,
  );
  const answers = useCheck(ids.join(), ids.length > 0, () =>
    Promise.all(ids.map((id) => api.existence(id))),
  );
  return ids.filter((_, i) => answers?.[i]?.exists === false);
}

/** Keeps the sign-in in use, and learns of a lapse or a callsign changed elsewhere. */
export function useSignInCheck(): void {
  const refresh = useAccount((state) => state.refresh);
  useCheck('signIn', true, refresh);
}

/** Learns of a score that was deleted elsewhere, or whose reply was lost. */
export function useRunCheck(run: Run): void {
  const client = useAccount((state) => state.client);
  const needed = run.published || isPublishable(run);
  useCheck(run.id, needed, () => publicationSync.check(run, client));
}

/** Ends a deletion's warning, if another account has queued any of its runs. */
export function useOthersQueuedText(
  isDoomed: (run: RunRef) => boolean,
): string {
  const operator = useOperator();
  const entries = (useQueue() ?? []).filter(
    ({ run, userId }) => userId !== operator && isDoomed(run),
  );
  return t('publish.othersQueued', { count: entries.length });
}
