import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { ALGO_VERSION } from '@/constants/rules';
import { compareRun, type Comparison } from '@/core/bests/comparison';
import type { GroupIndex, GroupSummary } from '@/core/bests/group';
import { insightsFrom, type Insights } from '@/core/bests/insights';
import { signatureText } from '@/core/bests/signature';
import { isSameGroup, type GroupRef, type Run, type RunRef } from '@/core/run';
import type { FullSetup } from '@/core/settings';
import { isRecent, lastBackupAt } from '@/services/backup/lastBackup';
import { signatureOf } from '@/services/identity';
import { deviceRows, history } from '@/services/storage/device';
import { deviceStore } from '@/services/storage/deviceStore';
import { hasRoom } from '@/services/storage/room';
import type { Reading } from '@/services/storage/rows';

/** What to practise depends on recent runs, and reading them stays quick. */
export const STUDIED_RUNS = 100;

/** Reads from storage, while the screen is in view and when it returns. */
export function useStored<T>(
  key: unknown[],
  read: () => Promise<T>,
): UseQueryResult<T> {
  return useQuery({
    queryKey: ['history', ...key],
    queryFn: read,
    enabled: useIsFocused(),
  });
}

export const useGroupSummary = (
  setup: FullSetup,
): UseQueryResult<GroupSummary> =>
  useStored(['summary', signatureText(setup)], async () =>
    history.summary({
      algoVersion: ALGO_VERSION,
      setupSignature: await signatureOf(setup),
    }),
  );

/** Whether Home has its best. Home's other readings wait, so as not to delay it. */
export function useBestIsRead(setup: FullSetup): boolean {
  const { isPending } = useGroupSummary(setup);
  const [read, setRead] = useState(false);
  if (!isPending && !read) setRead(true);
  return read;
}

/** The summaries that screens have read since the history last changed. */
const useKnownSummaries = (queryKey: string[]): GroupSummary[] =>
  useQueryClient()
    .getQueriesData<GroupSummary | GroupSummary[]>({
      queryKey,
      predicate: ({ state }) => !state.isInvalidated,
    })
    .flatMap(([, known]) => known ?? []);

const SUMMARIES = ['history', 'summary'];
const SEALED = [...SUMMARIES, 'sealed'];

/** Home reads the stored bests ahead, so that Bests has rows in its first frame. */
export function useBestsAhead(): void {
  useQuery({
    queryKey: SEALED,
    queryFn: () => history.sealedSummaries(),
    enabled: useIsFocused(),
    notifyOnChangeProps: [],
  });
}

export function useGroupSummaries(): UseQueryResult<GroupSummary[]> {
  const ahead = useKnownSummaries(SEALED);
  return useQuery({
    queryKey: [...SUMMARIES, 'all'],
    queryFn: () => history.summaries(),
    enabled: useIsFocused(),
    // An empty list may only mean that nothing is sealed yet.
    placeholderData: ahead.length > 0 ? ahead : undefined,
  });
}

/** A group's summary as Home or Bests shows it, for use until its index is read. */
export const useKnownSummary = (group: GroupRef): GroupSummary | undefined =>
  useKnownSummaries(SUMMARIES).find((each) => isSameGroup(each, group));

const indexKey = (group: GroupRef): unknown[] => [
  'index',
  group.algoVersion,
  group.setupSignature,
];

export const useGroupIndex = (group: GroupRef): UseQueryResult<GroupIndex> =>
  useStored(indexKey(group), () => history.index(group));

/** Reads a group's latest runs in full, which may find one of them damaged. */
export function useInsights(group: GroupRef): UseQueryResult<Insights> {
  const client = useQueryClient();
  return useStored(['insights', indexKey(group)], async () => {
    const { runs, recounted } = await history.latestRuns(group, STUDIED_RUNS);
    if (recounted)
      client.setQueryData(['history', ...indexKey(group)], recounted);
    return insightsFrom(runs.flatMap((run) => run.results));
  });
}

export const useStoredRun = (run: RunRef): UseQueryResult<Reading<Run>> =>
  useStored(['run', run.id], () => history.load(run));

export const useComparison = (run: Run): UseQueryResult<Comparison | null> =>
  useStored(['comparison', run.id], async () =>
    compareRun(run, (await history.index(run)).runs),
  );

export const useHasRoom = (): UseQueryResult<boolean> =>
  useStored(['room'], () => hasRoom(deviceRows));

export const useLastBackup = (): UseQueryResult<string | null> =>
  useStored(['lastBackup'], () => lastBackupAt(deviceRows));

/** Whether the browser may clear the runs, with no recent backup of them. */
export const useNeedsBackup = (): UseQueryResult<boolean> =>
  useStored(['needsBackup'], async () => {
    const atRisk = (await deviceStore.mayBeEvicted?.()) ?? false;
    return atRisk && !isRecent(await lastBackupAt(deviceRows), new Date());
  });
