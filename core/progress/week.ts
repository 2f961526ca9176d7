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

function firstHearingsIn(runs: readonly Digest[]): number | null {
  const copied = sum(runs.map(({ firstHearings }) => firstHearings[0]));
  const heard = sum(runs.map(({ firstHearings }) => firstHearings[1]));
  return percentOf(copied, heard);
}

/** The share of calls copied at the first hearing in the latest weeks, oldest first. Runs on air are left out. */
export const weekFirstHearings = (
  weeks: readonly Week[],
): { monday: string; percent: number }[] =>
  weeks
    .flatMap(({ monday, runs }) => {
      const percent = firstHearingsIn(runs.filter(({ onAir }) => !onAir));
      return percent === null ? [] : { monday, percent };
    })
    .slice(0, MOST_WEEKS)
    .reverse();

/** A week's stations that were logged or given up. The shares are in percent. */
export interface WeekOnAir {
  monday: string;
  accuracy: number;
  firstTry: number;
  /** The requests for a repeat, for each ten stations. */
  repeats: number;
}

/** The latest weeks that have a contact, oldest first. */
export const weeksOnAir = (weeks: readonly Week[]): WeekOnAir[] =>
  weeks
    .flatMap(({ monday, runs }) => {
      const own = runs.filter(({ onAir }) => onAir);
      const contacts = sum(own.map(({ onAir }) => onAir!.contacts));
      if (contacts === 0) return [];
      const repeats = sum(own.map(({ onAir }) => onAir!.repeatsAsked));
      return {
        monday,
        accuracy: percentOf(sum(own.map(({ good }) => good)), contacts)!,
        firstTry: firstHearingsIn(own)!,
        repeats: Math.round((100 * repeats) / contacts) / 10,
      };
    })
    .slice(0, MOST_WEEKS)
    .reverse();
