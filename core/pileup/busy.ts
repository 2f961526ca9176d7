import type { Send } from './send';

/** A stretch of a run. Every send is one. */
export type Period = Pick<Send, 'startMs' | 'endMs'>;

export const overlap = (a: Period, b: Period): boolean =>
  a.startMs < b.endMs && b.startMs < a.endMs;

/**
 * The send that led to a copy: the last that had ended by the entry, or else
 * the first. There is none if the call was entered before it was ever sent.
 */
export function sendCopied(
  sends: readonly Send[],
  copiedAtMs: number,
): Send | undefined {
  let last = sends.length - 1;
  while (last > 0 && sends[last]!.endMs > copiedAtMs) last--;
  return sends[last];
}

/** The Ladder's rules take the operator to be busy from the start of that send to the entry. */
export const busyTime = (
  sends: readonly Send[],
  copiedAtMs: number,
): Period => ({
  startMs: Math.min(
    sendCopied(sends, copiedAtMs)?.startMs ?? Infinity,
    copiedAtMs,
  ),
  endMs: copiedAtMs,
});

const ascending = (times: number[]): Float64Array =>
  new Float64Array(times).sort();

/**
 * Counts the periods that overlap another: those that have begun by its end,
 * less those that are over by its start. Each count goes on from the last one,
 * because a run can have thousands of sends, which are asked nearly in order.
 */
export function overlapsWith(
  periods: readonly Period[],
): (period: Period) => number {
  const starts = ascending(periods.map(({ startMs }) => startMs));
  const ends = ascending(periods.map(({ endMs }) => endMs));
  const all = periods.length;
  let begun = 0;
  let over = 0;
  return ({ startMs, endMs }) => {
    while (begun < all && starts[begun]! < endMs) begun++;
    while (begun > 0 && starts[begun - 1]! >= endMs) begun--;
    while (over < all && ends[over]! <= startMs) over++;
    while (over > 0 && ends[over - 1]! > startMs) over--;
    return begun - over;
  };
}
