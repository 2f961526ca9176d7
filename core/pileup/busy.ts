import type { Send } from './send';

/** A stretch of a run. Every send is one. */
export type Period = Pick<Send, 'startMs' | 'endMs'>;

export const overlap = (a: Period, b: Period): boolean =>
  a.startMs < b.endMs && b.startMs < a.endMs;

/**
 * The send that led to a copy: the last that had ended by the entry, or else
 * the first. There is none if the call was entered before it was ever sent.
 */
export const sendCopied = (
  sends: readonly Send[],
  copiedAtMs: number,
): Send | undefined =>
  sends.filter(({ endMs }) => endMs <= copiedAtMs).pop() ?? sends[0];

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

/** How many of these ascending times pass a test that the earliest pass. */
function countWhile(times: number[], passes: (ms: number) => boolean): number {
  let [low, high] = [0, times.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(times[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Counts overlaps by bisection, because a run can have thousands of sends. */
export function overlapsWith(
  periods: readonly Period[],
): (period: Period) => number {
  const starts = periods.map(({ startMs }) => startMs).sort((a, b) => a - b);
  const ends = periods.map(({ endMs }) => endMs).sort((a, b) => a - b);
  return ({ startMs, endMs }) =>
    countWhile(starts, (ms) => ms < endMs) -
    countWhile(ends, (ms) => ms <= startMs);
}
