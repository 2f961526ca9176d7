import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { compareRun, type Comparison } from '@/core/bests/comparison';
import type { GroupIndex, GroupSummary } from '@/core/bests/group';
import { insightsFrom, type Insights } from '@/core/bests/insights';
import { signatureOf } from '@/core/bests/signature';
import { runSettingsOf, versionOf } from '@/core/kinds';
import type { GroupRef, Run, RunRef } from '@/core/run';
import type { FullSetup } from '@/core/settings';
import { isRecent, lastBackupAt } from '@/services/backup/lastBackup';
import { TOPICS } from '@/services/queryClient';
import { deviceRows, history } from '@/services/storage/device';
import { deviceStore, type Risk } from '@/services/storage/deviceStore';
import { prefixOf } from '@/services/storage/keys';
import { tryStorage } from '@/services/storage/room';
import type { Loaded } from '@/services/storage/rows';
import { useSettings } from '@/store/useSettings';

/** What to practise depends on recent runs, and reading them stays quick. */
export const STUDIED_RUNS = 100;

/** Reads from storage, while the screen is in view and when it returns. */
export function useStored<T>(
  key: unknown[],
  read: () => Promise<T>,
): UseQueryResult<T> {
  return useQuery({
    queryKey: [...TOPICS.history, ...key],
    queryFn: read,
    enabled: useIsFocused(),
  });
}

export const useGroupSummary = (
  setup: FullSetup,
): UseQueryResult<GroupSummary> =>
  useStored(['summary', signatureOf(setup)], () =>
    history.summary({
      algoVersion: versionOf(setup),
      setupSignature: signatureOf(setup),
    }),
  );

/** Whether Home has its best. Home's other readings wait, so as not to delay it. */
export function useBestIsRead(): boolean {
  const setup = runSettingsOf(useSettings((state) => state.settings));
  const { isPending } = useGroupSummary(setup);
  const [read, setRead] = useState(false);
  if (!isPending && !read) setRead(true);
  return read;
}

export const useGroupSummaries = (): UseQueryResult<GroupSummary[]> =>
  useStored(['summaries'], () => history.summaries());

export const useBestCheck = (summary: GroupSummary): UseQueryResult<boolean> =>
  useStored(['whole', summary.best?.id], () => history.checkBest(summary));

export const useGroupIndex = (group: GroupRef): UseQueryResult<GroupIndex> =>
  useStored([prefixOf('run', group)], () => history.index(group));

export const useInsights = (group: GroupRef): UseQueryResult<Insights> =>
  useStored(['insights', prefixOf('run', group)], () =>
    history.latestRuns(group, STUDIED_RUNS).then(insightsFrom),
  );

export const useStoredRun = (run: RunRef): UseQueryResult<Loaded<Run>> =>
  useStored(['run', run.id], () => history.load(run));

export const useComparison = (run: Run): UseQueryResult<Comparison | null> =>
  useStored(['comparison', run.id], async () =>
    compareRun(run, (await history.index(run)).runs),
  );

export const useStorageFault = (): UseQueryResult<string | null> =>
  useStored(['fault'], () => tryStorage(deviceRows));

export const useLastBackup = (): UseQueryResult<string | null> =>
  useStored(['lastBackup'], () => lastBackupAt(deviceRows));

/** Fewer runs than this are too little to warn about. */
const RUNS_WORTH_KEEPING = 10;

/** What to warn of. A recent backup answers any risk but Safari's, which is routine. */
export const useRisk = (): UseQueryResult<Risk | null> =>
  useStored(['risk'], async () => {
    if ((await history.step()).runCount < RUNS_WORTH_KEEPING) return null;
    const risk = await deviceStore.risk();
    const backedUp = isRecent(await lastBackupAt(deviceRows), new Date());
    return backedUp && risk !== 'unvisited' ? null : risk;
  });
