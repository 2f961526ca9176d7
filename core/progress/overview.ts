import {
  misdatedFirst,
  oldestFirst,
  type GroupIndex,
} from '@/core/bests/group';
import { sum } from '@/core/numbers';

import { RUNS_IN_FIGURE, type CopySpeed } from './copySpeed';
import { openDigest, type Digest, type OpenDigest } from './digest';
import { LATELY_RUNS } from './weakSpots';
import { speedOver, weeksOf, type Week, type WeekStart } from './week';

/** Weak spots and their trends come from this many of the latest runs. */
const RECENT_RUNS = 2 * LATELY_RUNS;

/** All that Home and Progress show. */
export interface Overview {
  speed: CopySpeed;
  /** Most of the latest runs had Farnsworth spacing, so speeds are overall ones. */
  spaced: boolean;
  /** How many runs that speed comes from. */
  speedRuns: number;
  /** The time practised in all. */
  seconds: number;
  /** Each week with a run, up to the present and newest first. */
  weeks: Week[];
  /** The latest runs, newest first. */
  recent: OpenDigest[];
}

export function overviewOf(
  indexes: readonly GroupIndex<Digest>[],
  now: string,
  weekStart: WeekStart,
): Overview {
  const all = indexes.flatMap(({ runs }) => runs).sort(oldestFirst);
  const latest = misdatedFirst(all, now).reverse();
  const counted = latest.filter(({ evidence }) => evidence);
  const lately = counted.slice(0, RUNS_IN_FIGURE);
  const spaced = 2 * lately.filter((run) => run.spaced).length > lately.length;
  const measuring = counted
    .filter((run) => run.spaced === spaced)
    .slice(0, RUNS_IN_FIGURE);
  const recent = latest.slice(0, RECENT_RUNS).map((run) =>
    openDigest(
      indexes.find(({ runs }) => runs.includes(run))!,
      run,
    ),
  );
  return {
    speed: speedOver(measuring, spaced),
    spaced,
    speedRuns: measuring.length,
    seconds: sum(all.map(({ seconds }) => seconds)),
    weeks: weeksOf(
      latest.filter(({ startedAt }) => startedAt <= now),
      weekStart,
    ),
    recent,
  };
}
