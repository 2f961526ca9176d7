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
export function pooled(counts: readonly SpeedCount[]): Evidence {
  const bySpeed = new Map<number, SpeedCount>();
  for (const [wpm, successes, failures] of counts) {
    const total = bySpeed.get(wpm) ?? [wpm, 0, 0];
    bySpeed.set(wpm, [wpm, total[1] + successes, total[2] + failures]);
  }
  // Two decimals keep a stored row short.
  return Array.from(bySpeed.values())
    .map(([wpm, successes, failures]): SpeedCount => [
      wpm,
      successes,
      Math.round(100 * failures) / 100,
    ])
    .sort(([a], [b]) => a - b);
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
  const successes = caught.filter((send) => send !== undefined);
  const failures = passed.filter(
    ({ endMs }) => endMs <= endedAtMs - TOO_LATE_MS,
  );
  const failuresDuring = overlapsWith(failures);
  return pooled([
    ...successes.map((send): SpeedCount => [overallWpm(send), 1, 0]),
    ...failures.map((send): SpeedCount => [
      overallWpm(send),
      0,
      1 / failuresDuring(send),
    ]),
  ]);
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
