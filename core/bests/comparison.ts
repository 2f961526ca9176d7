import type { Run } from '@/core/run';

import { bestOf, scoredRuns, withRun, type RunSummary } from './group';

export interface Comparison {
  /** Against the best of the comparable runs that came before it. */
  outcome: 'first' | 'newBest' | 'tie' | 'short';
  earlierBest: number | null;
  /** Points above or below that best. */
  margin: number;
  /** Among all comparable runs kept now. The earlier wins a tie. */
  rank: number;
  outOf: number;
}

/** Where a run stands in its group's runs; null if it is incomplete. */
export function compareRun(
  run: Run,
  group: readonly RunSummary[],
): Comparison | null {
  if (!run.complete) return null;
  const runs = scoredRuns(withRun(group, run));
  const position = runs.findIndex(({ id }) => id === run.id);
  const earlierBest = bestOf(runs.slice(0, position))?.total ?? null;
  const lead = run.total - (earlierBest ?? run.total);
  const ahead = runs.filter(
    ({ total }, i) =>
      total > run.total || (total === run.total && i < position),
  );
  const against = lead > 0 ? 'newBest' : lead < 0 ? 'short' : 'tie';
  return {
    outcome: earlierBest === null ? 'first' : against,
    earlierBest,
    margin: Math.abs(lead),
    rank: ahead.length + 1,
    outOf: runs.length,
  };
}
