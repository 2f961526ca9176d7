import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { api } from './api/server';
import { watchOnline } from './device/connectivity';
import { cacheFile } from './storage/cacheFile';
import { history, publishQueue } from './storage/device';
import { otherTabs } from './storage/otherTabs';

const WEEK_MS = 7 * 24 * 3600_000;

/** Every query's key begins with one of these, which says when it is read again. */
export const TOPICS = {
  history: ['history'],
  // Deleting a run deletes its entry, so the queue follows the history too.
  queue: ['history', 'queue'],
  /** The call lists, and whatever is counted from them. */
  calls: ['calls'],
  keptTapes: ['keptTapes'],
  /** All that the server says of scores, which is both of the next two. */
  scores: ['server', 'scores'],
  /** The public boards, which are kept for use offline. */
  boards: ['server', 'scores', 'boards'],
  ownScores: ['server', 'scores', 'own'],
  /** Checks of what another device may have changed. */
  checks: ['server', 'checks'],
} as const;

/** Runs and bests are read through queries too, so that every list follows. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is shown at once, with Retry. Storage needs no network.
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
// Local data is quick to read, so no screen need open on a stale copy.
queryClient.setQueryDefaults(TOPICS.history, { gcTime: 0 });
queryClient.setQueryDefaults(['server'], { refetchOnReconnect: true });
// A kept board never passes for a fresh one, even if the clock was set back.
queryClient.setQueryDefaults(TOPICS.boards, {
  gcTime: WEEK_MS,
  refetchOnMount: 'always',
});

export const leaderboardCache: Omit<PersistQueryClientOptions, 'queryClient'> =
  {
    persister: createAsyncStoragePersister({
      storage: cacheFile,
      key: 'leaderboard',
    }),
    maxAge: WEEK_MS,
    // Change this when rows gain a field, so that older ones are dropped.
    buster: 'heardBefore',
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        TOPICS.boards.every((part, i) => queryKey[i] === part) &&
        state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };

/** Invalidating alone would let a first reading that is under way pass for fresh. */
export async function readAgain(queryKey: readonly string[]): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

onlineManager.setEventListener(watchOnline);
history.subscribe(() => void readAgain(TOPICS.history));
publishQueue.subscribe(() => {
  void readAgain(TOPICS.queue);
  otherTabs.tell('queue');
});
otherTabs.listen('queue', () => void readAgain(TOPICS.queue));
api.onChange = (change) => {
  // A deleted score must not live on in a board that is shown offline.
  if (change === 'deleted') {
    queryClient.removeQueries({ queryKey: TOPICS.scores, type: 'inactive' });
  }
  void readAgain(TOPICS.scores);
};
