import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { cacheFile } from './storage/cacheFile';
import { history } from './storage/device';

const WEEK_MS = 7 * 24 * 3600_000;

/** Runs and bests are read through queries too, so that every list follows. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is shown at once, with Retry. Storage needs no network.
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
// Local data is quick to read, so no screen need open on a stale copy.
queryClient.setQueryDefaults(['history'], { gcTime: 0 });
queryClient.setQueryDefaults(['leaderboard'], { gcTime: WEEK_MS });

export const leaderboardCache: Omit<PersistQueryClientOptions, 'queryClient'> =
  {
    persister: createAsyncStoragePersister({
      storage: cacheFile,
      key: 'leaderboard',
    }),
    maxAge: WEEK_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === 'leaderboard' && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };

history.subscribe(() => refetch('history'));

/** Has every screen read these again. */
export function refetch(
  ...topics: ('history' | 'leaderboard' | 'ownScores')[]
): void {
  for (const topic of topics) {
    void queryClient.invalidateQueries({ queryKey: [topic] });
  }
}
