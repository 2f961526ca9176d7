import { whyUncounted } from '@/core/kinds';
import { busyTime, sendCopied, type Period } from '@/core/pileup/busy';
import { sendsOf, type Send } from '@/core/pileup/send';
import type { Run, Tally } from '@/core/run';

/** How many sends at one speed were copied, and how many were failed. */
export type SpeedCount = [wpm: number, successes: number, failures: number];

/** What some runs show of the copy speed, slowest speed first. */
export type Evidence = SpeedCount[];

/** A send that ends this near the end of its run leaves no time to type. */
const TOO_LATE_MS = 2000;

/** Adds up counts, so that each speed appears once. */
export function pooled(counts: readonly SpeedCount[]): Evidence {
  const bySpeed = new Map<number, SpeedCount>();
  // Hermes runs this several times faster without destructuring.
  counts.forEach((count) => {
    const total = bySpeed.get(count[0]) ?? [count[0], 0, 0];
    total[1] += count[1];
    total[2] += count[2];
    bySpeed.set(count[0], total);
  });
  const totals = Array.from(bySpeed.values());
  // Two decimals keep a stored row short.
  totals.forEach((total) => (total[2] = Math.round(100 * total[2]) / 100));
  return totals.sort((a, b) => a[0] - b[0]);
}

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
function overlapsWith(periods: readonly Period[]): (period: Period) => number {
  const starts = periods.map(({ startMs }) => startMs).sort((a, b) => a - b);
  const ends = periods.map(({ endMs }) => endMs).sort((a, b) => a - b);
  return ({ startMs, endMs }) =>
    countWhile(starts, (ms) => ms < endMs) -
    countWhile(ends, (ms) => ms <= startMs);
}

/**
 * A send that led to a copy is a success. Another is a failure only if the
 * operator was free to listen to it, and failures that overlap share one
 * failure between them, because only one of them can have been followed.
 */
export function evidenceIn({ results, endedAtMs }: Tally): Evidence {
  const successes: Send[] = [];
  const others: Send[] = [];
  const busyTimes: Period[] = [];
  for (const caller of results) {
    const sends = sendsOf(caller);
    const { copiedAtMs } = caller;
    const copied =
      copiedAtMs === null ? undefined : sendCopied(sends, copiedAtMs);
    if (copiedAtMs !== null) busyTimes.push(busyTime(sends, copiedAtMs));
    if (copied) successes.push(copied);
    others.push(...(copied ? sends.slice(0, sends.indexOf(copied)) : sends));
  }
  const busyDuring = overlapsWith(busyTimes);
  const failures = others.filter(
    (send) => send.endMs <= endedAtMs - TOO_LATE_MS && busyDuring(send) === 0,
  );
  const failuresDuring = overlapsWith(failures);
  return pooled([
    ...successes.map(({ station }): SpeedCount => [station.wpm, 1, 0]),
    ...failures.map((send): SpeedCount => [
      send.station.wpm,
      0,
      1 / failuresDuring(send),
    ]),
  ]);
}

/** A shorter run is a false start, and would push a real one out of the ten. */
const SHORTEST_SEC = 20;

/**
 * Whether a run says anything of the copy speed. Known calls and stretched
 * gaps would inflate it, and a run in which nothing was typed had no listener.
 */
export const measuresSpeed = (run: Run): boolean =>
  run.setup.callSource === 'bundled' &&
  run.setup.farnsworthWpm === null &&
  !whyUncounted(run, 'copySpeed') &&
  run.durationSec >= SHORTEST_SEC &&
  run.results.some(
    ({ status, wrongAttempts }) => status === 'copied' || wrongAttempts > 0,
  );
