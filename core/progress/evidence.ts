import { whyUncounted } from '@/core/kinds';
import { overlapsWith } from '@/core/pileup/busy';
import type { Send } from '@/core/pileup/send';
import type { Run, Tally } from '@/core/run';

import { followed } from './attention';

/** How many sends at one speed were copied, and how many were failed. */
export type SpeedCount = [wpm: number, successes: number, failures: number];

/** What some runs show of the copy speed, slowest speed first. */
export type Evidence = SpeedCount[];

/** A send that ends this near the end of its run leaves no time to type. */
const TOO_LATE_MS = 2000;

/** Adds up counts, so that each speed appears once. */
class SpeedTotals {
  private readonly bySpeed = new Map<number, SpeedCount>();

  add(wpm: number, successes: number, failures: number): void {
    let total = this.bySpeed.get(wpm);
    if (!total) this.bySpeed.set(wpm, (total = [wpm, 0, 0]));
    total[1] += successes;
    total[2] += failures;
  }

  evidence(): Evidence {
    const totals: Evidence = [];
    // Two decimals keep a stored row short.
    this.bySpeed.forEach((total, wpm) =>
      totals.push([wpm, total[1], Math.round(100 * total[2]) / 100]),
    );
    return totals.sort((a, b) => a[0] - b[0]);
  }
}

/** The evidence of several runs together. */
export function pooled(counts: readonly SpeedCount[]): Evidence {
  const totals = new SpeedTotals();
  // Hermes runs this several times faster without destructuring.
  counts.forEach((count) => totals.add(count[0], count[1], count[2]));
  return totals.evidence();
}

/** With Farnsworth spacing, a send counts at the speed of the whole call. */
export const overallWpm = ({ station }: Send): number =>
  Math.min(station.wpm, station.farnsworthWpm ?? Infinity);

/**
 * A send that led to a copy is a success. Another is a failure only if the
 * operator was free to listen to it, and failures that overlap share one
 * failure between them, because only one of them can have been followed.
 */
export function evidenceIn({ results, endedAtMs }: Tally): Evidence {
  const { caught, passed } = followed(results);
  const totals = new SpeedTotals();
  for (const send of caught) if (send) totals.add(overallWpm(send), 1, 0);
  const failures = passed.filter(
    ({ endMs }) => endMs <= endedAtMs - TOO_LATE_MS,
  );
  const failuresDuring = overlapsWith(failures);
  for (const send of failures)
    totals.add(overallWpm(send), 0, 1 / failuresDuring(send));
  return totals.evidence();
}

/** A shorter run is a false start, and would push a real one out of the ten. */
const SHORTEST_SEC = 20;

/** Known calls would inflate the copy speed. */
export const measuresSpeed = (run: Run): boolean =>
  run.setup.callSource === 'bundled' &&
  !whyUncounted(run, 'copySpeed') &&
  hadListener(run);

/** It was neither a false start, nor left to play by itself. */
export const hadListener = (run: Run): boolean =>
  run.durationSec >= SHORTEST_SEC &&
  run.results.some(
    ({ status, wrongAttempts }) => status === 'copied' || wrongAttempts > 0,
  );
