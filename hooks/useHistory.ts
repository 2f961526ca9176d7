import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ALGO_VERSION } from '@/constants/rules';
import { compareRun, type Comparison } from '@/core/bests/comparison';
import type { Ledger, Standing } from '@/core/bests/group';
import { insightsFrom, type Insights } from '@/core/bests/insights';
import { signatureText } from '@/core/bests/signature';
import type { GroupRef, Run, RunRef } from '@/core/run';
import type { Setup } from '@/core/settings';
import { signatureOf } from '@/services/identity';
import { history, publishQueue } from '@/services/storage/device';
import type { PendingPublish } from '@/services/storage/publishQueue';
import type { Reading } from '@/services/storage/rows';

/** What to practise depends on recent runs, and reading them stays quick. */
export const STUDIED_RUNS = 100;

/** Reads from storage, while the screen is in view and when it returns. */
function useStored<T>(
  key: unknown[],
  read: () => Promise<T>,
): UseQueryResult<T> {
  return useQuery({
    queryKey: ['history', ...key],
    queryFn: read,
    enabled: useIsFocused(),
  });
}

export const useStanding = (setup: Setup): UseQueryResult<Standing> =>
  useStored(['standing', signatureText(setup)], async () =>
    history.standing({
      algoVersion: ALGO_VERSION,
      setupSignature: await signatureOf(setup),
    }),
  );

export const useStandings = (): UseQueryResult<Standing[]> =>
  useStored(['standings'], () => history.standings());

export const useStudy = (
  group: GroupRef,
): UseQueryResult<{ ledger: Ledger; insights: Insights }> =>
  useStored(['study', group], async () => {
    const { ledger, recent } = await history.study(group, STUDIED_RUNS);
    const results = recent.flatMap((run) => run.results);
    return { ledger, insights: insightsFrom(results) };
  });

export const useStoredRun = (run: RunRef): UseQueryResult<Reading<Run>> =>
  useStored(['run', run.id], () => history.load(run));

export const useComparison = (run: Run): UseQueryResult<Comparison | null> =>
  useStored(['comparison', run.id], async () =>
    compareRun(run, (await history.ledger(run)).runs),
  );

export const usePending = (
  run: RunRef,
): UseQueryResult<PendingPublish | null> =>
  useStored(['pending', run.id], () => publishQueue.find(run));
