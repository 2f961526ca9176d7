import { percentOf } from '@/core/numbers';
import type { CallerResult, Tally } from '@/core/run';

export interface CopyRate {
  copied: number;
  /** Leaves out callers who were cut off or not worked. */
  heard: number;
  /** Null when nobody was heard. */
  percent: number | null;
}

export function copyRate(results: readonly CallerResult[]): CopyRate {
  const copied = results.filter(({ status }) => status === 'copied').length;
  const heard = copied + results.filter(wasMissed).length;
  return { copied, heard, percent: percentOf(copied, heard) };
}

export const callsPerMinute = ({ results, durationSec }: Tally): number =>
  durationSec > 0 ? (60 * copyRate(results).copied) / durationSec : 0;

/** What wrong attempts cost: base and challenge, less this, is the total. */
export const deductions = (tally: Tally): number =>
  tally.basePoints + tally.challengePoints - tally.total;

/** How a caller is shown. One that was cut off is not shown as missed. */
export type Fate = CallerResult['status'] | 'cutOff' | 'busted' | 'givenUp';

export const fateOf = ({
  status,
  cutOff,
}: CallerResult): CallerResult['status'] | 'cutOff' =>
  cutOff ? 'cutOff' : status;

export const wasMissed = (caller: CallerResult): boolean =>
  fateOf(caller) === 'missed';

/** The speed of the fastest caller copied; null if none was. */
export function fastestCopiedWpm(
  results: readonly CallerResult[],
): number | null {
  const speeds = results.flatMap(({ status, wpm }) =>
    status === 'copied' ? [wpm] : [],
  );
  return speeds.length > 0 ? Math.max(...speeds) : null;
}

export const wasMistyped = ({ wrongAttempts }: CallerResult): boolean =>
  wrongAttempts > 0;
