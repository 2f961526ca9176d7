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

/** How many of these ascending times come before a moment. */
function countBefore(times: Float64Array, ms: number): number {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (times[middle]! < ms) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Counts overlaps by bisection, because a run can have thousands of sends. */
export function overlapsWith(
  periods: readonly Period[],
): (period: Period) => number {
  const starts = ascending(periods.map(({ startMs }) => startMs));
  const ends = ascending(periods.map(({ endMs }) => endMs));
  return ({ startMs, endMs }) => {
    let over = countBefore(ends, startMs);
    while (ends[over] === startMs) over++;
    return countBefore(starts, endMs) - over;
  };
}
