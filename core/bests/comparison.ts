import type { Run } from '@/core/run';

import { bestOf, rankedRuns, withRun, type RunSummary } from './group';

export interface Comparison {
  /** Against the best of the comparable runs that came before it. */
  outcome: 'first' | 'newBest' | 'tie' | 'short';
  earlierBest: number | null;
  /** Today's best. A later run may have beaten both this run and that best. */
  best: number;
  /** How many points it lies above or below the earlier best. */
  margin: number;
  /** Among all comparable runs kept now. The earlier wins a tie. */
  rank: number;
  outOf: number;
}

/** Where a run stands in its group's runs; null if it is not ranked. */
export function compareRun(
  run: Run,
  group: readonly RunSummary[],
): Comparison | null {
  const runs = rankedRuns(withRun(group, run));
  const position = runs.findIndex(({ id }) => id === run.id);
  const own = runs[position];
  if (!own) return null;
  const earlierBest = bestOf(runs.slice(0, position))?.total ?? null;
  const lead = own.total - (earlierBest ?? own.total);
  const ahead = runs.filter(
    ({ total }, i) =>
      total > own.total || (total === own.total && i < position),
  );
  const against = lead > 0 ? 'newBest' : lead < 0 ? 'short' : 'tie';
  return {
    outcome: earlierBest === null ? 'first' : against,
    earlierBest,
    best: bestOf(runs)!.total,
    margin: Math.abs(lead),
    rank: ahead.length + 1,
    outOf: runs.length,
  };
}
