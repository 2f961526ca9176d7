import type { Run } from '@/core/run';

import {
  bestOf,
  rankedRuns,
  withoutRun,
  withRun,
  type RunSummary,
} from './group';

/**
 * Where a run stands among the comparable runs that are kept now. It says nothing
 * of the time when the run was played, because runs may have been deleted since.
 */
export interface Comparison {
  /** Against the best of the others. */
  outcome: 'only' | 'best' | 'tie' | 'short';
  /** How far it lies above or below that one. */
  margin: number;
  /** The earlier wins a tie. */
  rank: number;
  outOf: number;
}

/** Compares a run with its group's runs. The result is null if it is not ranked. */
export function compareRun(
  run: Run,
  group: readonly RunSummary[],
): Comparison | null {
  const runs = rankedRuns(withRun(group, run));
  const position = runs.findIndex(({ id }) => id === run.id);
  const own = runs[position];
  if (!own) return null;
  const rival = bestOf(withoutRun(runs, run.id));
  const lead = own.figure - (rival ?? own).figure;
  const ahead = runs.filter(
    ({ figure }, i) =>
      figure > own.figure || (figure === own.figure && i < position),
  );
  const against = lead > 0 ? 'best' : lead < 0 ? 'short' : 'tie';
  return {
    outcome: rival ? against : 'only',
    margin: Math.abs(lead),
    rank: ahead.length + 1,
    outOf: runs.length,
  };
}
