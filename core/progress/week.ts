import { percentOf, sum, type Share } from '@/core/numbers';

import { copySpeedFrom, type CopySpeed } from './copySpeed';
import type { Digest } from './digest';
import { pooled } from './evidence';

/** Where a week begins in the device's time zone: a date, and its first moment. */
export type WeekStart = (moment: string) => { monday: string; from: string };

export interface Week {
  /** The date of its Monday. */
  monday: string;
  seconds: number;
  runs: Digest[];
}

/** Each week that has a run. The runs and the weeks are newest first. */
export function weeksOf(runs: readonly Digest[], startOf: WeekStart): Week[] {
  const weeks: (Week & { from: string })[] = [];
  runs.forEach((run) => {
    let week = weeks[weeks.length - 1];
    if (!week || run.startedAt < week.from) {
      week = { ...startOf(run.startedAt), seconds: 0, runs: [] };
      weeks.push(week);
    }
    week.seconds += run.seconds;
    week.runs.push(run);
  });
  return weeks;
}

export const speedOver = (
  runs: readonly Digest[],
  spaced: boolean,
): CopySpeed =>
  copySpeedFrom(pooled(runs.flatMap((run) => run.evidence ?? [])), spaced);

/** A figure of some runs together; null if they do not give one. */
export type Measure = (runs: readonly Digest[]) => number | null;

export interface WeekFigure {
  monday: string;
  value: number;
}

const MOST_WEEKS = 26;

/** A figure for each of the latest weeks, where it has one, oldest first. */
export const byWeek = (
  weeks: readonly Week[],
  measure: Measure,
): WeekFigure[] =>
  weeks
    .slice(0, MOST_WEEKS)
    .flatMap(({ monday, runs }) => {
      const value = measure(runs);
      return value === null ? [] : { monday, value };
    })
    .reverse();

/** The copy speed, where it is more than a bound. */
export const measuredWpm =
  (spaced: boolean): Measure =>
  (runs) => {
    const speed = speedOver(
      runs.filter((run) => run.spaced === spaced),
      spaced,
    );
    return speed.kind === 'measured' ? speed.wpm : null;
  };

/** Adds up each run's share, and gives the whole in percent. */
const inPercent =
  (shareOf: (run: Digest) => Share | null): Measure =>
  (runs) => {
    const shares = runs.map(shareOf).filter((share) => share !== null);
    return percentOf(
      sum(shares.map(([some]) => some)),
      sum(shares.map(([, outOf]) => outOf)),
    );
  };

export const firstHearing = inPercent((run) =>
  run.onAir ? null : run.firstHearings,
);
export const firstTry = inPercent((run) => run.onAir && run.firstHearings);
export const accuracy = inPercent(
  ({ onAir, good }) => onAir && [good, onAir.contacts],
);

/** The requests for a repeat, for each ten stations. */
export const repeatsAsked: Measure = (runs) => {
  const perHundred = inPercent(
    ({ onAir }) => onAir && [onAir.repeatsAsked, onAir.contacts],
  )(runs);
  return perHundred && perHundred / 10;
};
