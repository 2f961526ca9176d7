import {
  misdatedFirst,
  oldestFirst,
  type GroupIndex,
} from '@/core/bests/group';
import { sum } from '@/core/numbers';

import { copySpeedFrom, RUNS_IN_FIGURE, type CopySpeed } from './copySpeed';
import { pooled } from './evidence';
import { evidenceOf, noteFrom, type Digest, type RunNote } from './note';
import { dueCalls, LATELY_RUNS } from './weakSpots';
import { weeksOf, type Week, type WeekStart } from './week';

/** Weak spots and their trends come from this many of the latest runs. */
const NOTED_RUNS = 2 * LATELY_RUNS;

/** All that Home and Progress show. */
export interface Overview {
  speed: CopySpeed;
  /** How many runs that speed comes from. */
  speedRuns: number;
  /** The time practised in all. */
  seconds: number;
  /** Each week with a run, up to the present and newest first. */
  weeks: Week[];
  /** The latest runs, newest first. */
  notes: RunNote[];
  /** How many missed calls are waiting to be drilled. */
  dueCount: number;
}

export function overviewOf(
  indexes: readonly GroupIndex<Digest>[],
  now: string,
  weekStart: WeekStart,
): Overview {
  const all = indexes.flatMap(({ runs }) => runs).sort(oldestFirst);
  const latest = misdatedFirst(all, now).reverse();
  const measuring = latest
    .filter(({ evidence }) => evidence)
    .slice(0, RUNS_IN_FIGURE);
  const notes = latest.slice(0, NOTED_RUNS).map((run) =>
    noteFrom(
      indexes.find(({ runs }) => runs.includes(run))!,
      run,
    ),
  );
  return {
    speed: copySpeedFrom(pooled(measuring.flatMap((run) => evidenceOf(run)!))),
    speedRuns: measuring.length,
    seconds: sum(all.map(({ seconds }) => seconds)),
    weeks: weeksOf(
      latest.filter(({ startedAt }) => startedAt <= now),
      weekStart,
    ),
    notes,
    dueCount: dueCalls(notes).length,
  };
}
