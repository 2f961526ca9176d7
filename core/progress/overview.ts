import {
  misdatedFirst,
  oldestFirst,
  type GroupIndex,
} from '@/core/bests/group';
import { isDrill } from '@/core/kinds/drill';
import { sum } from '@/core/numbers';

import { RUNS_IN_FIGURE, type CopySpeed } from './copySpeed';
import type { Digest, RecentDigest } from './digest';
import { LATELY_RUNS } from './weakSpots';
import { speedOver, weeksOf, type Week, type WeekStart } from './week';

/** Weak spots and their trends come from this many of the latest runs. */
const RECENT_RUNS = 2 * LATELY_RUNS;

/** All that Home and Progress show. */
export interface Overview {
  speed: CopySpeed;
  /** Most of the latest runs had Farnsworth spacing, so speeds are overall ones. */
  spaced: boolean;
  /** Most of the latest runs, drills apart, were on air. */
  playsOnAir: boolean;
  /** The time practised in all. */
  seconds: number;
  /** Each week with a run, up to the present and newest first. */
  weeks: Week[];
  /** The latest runs, newest first. */
  recent: RecentDigest[];
  /** The whole history. */
  groups: readonly GroupIndex<Digest>[];
}

/**
 * An operator drills only their own misses. A guest's carry over to whoever
 * signs in, unless they could give away the calls of a tape.
 */
function recentDigestOf(
  run: Digest,
  groups: readonly GroupIndex<Digest>[],
  operator: string | null,
): RecentDigest {
  const group = groups.find(({ runs }) => runs.includes(run))!;
  const { algoVersion, setupSignature } = group;
  const setup = group.setup!;
  const carriesOver = run.owner === null && !setup.tape && !isDrill(setup);
  const missed = run.owner === operator || carriesOver ? run.missed : [];
  return { ...run, algoVersion, setupSignature, setup, missed };
}

export function overviewOf(
  groups: readonly GroupIndex<Digest>[],
  now: string,
  weekStart: WeekStart,
  operator: string | null,
): Overview {
  const all = groups.flatMap(({ runs }) => runs).sort(oldestFirst);
  const latest = misdatedFirst(all, now).reverse();
  const counted = latest.filter(({ evidence }) => evidence);
  const lately = counted.slice(0, RUNS_IN_FIGURE);
  const spaced = 2 * lately.filter((run) => run.spaced).length > lately.length;
  const measuring = counted
    .filter((run) => run.spaced === spaced)
    .slice(0, RUNS_IN_FIGURE);
  const recent = latest
    .slice(0, RECENT_RUNS)
    .map((run) => recentDigestOf(run, groups, operator));
  const played = recent
    .filter(({ setup }) => !isDrill(setup))
    .slice(0, RUNS_IN_FIGURE);
  return {
    speed: speedOver(measuring, spaced),
    spaced,
    playsOnAir: 2 * played.filter(({ onAir }) => onAir).length > played.length,
    seconds: sum(all.map(({ seconds }) => seconds)),
    weeks: weeksOf(
      latest.filter(({ startedAt }) => startedAt <= now),
      weekStart,
    ),
    recent,
    groups,
  };
}
