import { percentOf, sum } from '@/core/numbers';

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

interface WeekSpeed {
  monday: string;
  speed: Exclude<CopySpeed, { kind: 'tooFew' }>;
}

const MOST_WEEKS = 26;

export const speedOver = (
  runs: readonly Digest[],
  spaced: boolean,
): CopySpeed =>
  copySpeedFrom(pooled(runs.flatMap((run) => run.evidence ?? [])), spaced);

/** The copy speeds of the latest weeks that have one, oldest first. */
export function weekSpeeds(
  weeks: readonly Week[],
  spaced = false,
): WeekSpeed[] {
  const speeds: WeekSpeed[] = [];
  for (const { monday, runs } of weeks) {
    if (speeds.length === MOST_WEEKS) break;
    const speed = speedOver(
      runs.filter((run) => run.spaced === spaced),
      spaced,
    );
    if (speed.kind !== 'tooFew') speeds.unshift({ monday, speed });
  }
  return speeds;
}

/** The share of calls copied at the first hearing in the latest weeks, oldest first. */
export const weekFirstHearings = (
  weeks: readonly Week[],
): { monday: string; percent: number }[] =>
  weeks
    .slice(0, MOST_WEEKS)
    .flatMap(({ monday, runs }) => {
      const copied = sum(runs.map((run) => run.firstHearings[0]));
      const heard = sum(runs.map((run) => run.firstHearings[1]));
      const percent = percentOf(copied, heard);
      return percent === null ? [] : { monday, percent };
    })
    .reverse();
