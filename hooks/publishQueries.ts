import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { isPublishable } from '@/core/kinds';
import type { Run, RunRef } from '@/core/run';
import { publicationSync } from '@/services/api/server';
import { TOPICS } from '@/services/queryClient';
import { publishQueue } from '@/services/storage/device';
import type { PendingPublish } from '@/services/storage/publishQueue';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

/** A run's entry in the queue, or null. It is undefined until it is read. */
export const usePending = (run: RunRef): PendingPublish | null | undefined =>
  useQuery({
    queryKey: [...TOPICS.queue, run.id],
    queryFn: () => publishQueue.find(run),
    enabled: useIsFocused(),
  }).data;

/** The entries of every account. */
export const useQueue = (): PendingPublish[] | undefined =>
  useQuery({
    queryKey: TOPICS.queue,
    queryFn: () => publishQueue.entries(),
    enabled: useIsFocused(),
  }).data;

/** Asks the server as a screen is shown. If that fails, what is stored stands. */
function useCheck(
  name: string,
  needed: boolean,
  check: () => Promise<void>,
): void {
  const userId = useAccount(({ profile }) => profile?.userId);
  const online = usePublishing((state) => state.online);
  useQuery({
    queryKey: [...TOPICS.checks, name, userId],
    queryFn: () => check().then(() => null),
    enabled: useIsFocused() && online && needed,
  });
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
