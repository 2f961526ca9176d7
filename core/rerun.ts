import { MAX_ENTRIES } from '@/constants/rules';

import { driverOf } from './kinds';
import type { Scenario } from './pileup/game';
import type { RunEvent, Tally } from './run';

/** Far more stalls than a run can have: a new one needs the queue to run dry. */
export const MAX_HOLDS = 1000;

/** A hold is logged as its stall ends, so it reaches only this far ahead. */
const HOLD_AHEAD_MS = 500;

/** An entry is tidied before it is logged, and keeps only spaces between words. */
const UNTIDY = /[a-z]|[^\S ]|^ | $| {2}/;

/** Entries never go back in time, and a hold lies after all that came before. */
function isInOrder(log: readonly RunEvent[]): boolean {
  let enteredAtMs = 0;
  let heldUntilMs = 0;
  return log.every((event) => {
    if (event.type === 'entry') {
      const inOrder =
        event.atMs >= Math.max(enteredAtMs, heldUntilMs - HOLD_AHEAD_MS);
      enteredAtMs = event.atMs;
      return inOrder;
    }
    const inOrder = event.fromMs >= Math.max(enteredAtMs, heldUntilMs);
    heldUntilMs = event.toMs;
    return inOrder && event.toMs > event.fromMs;
  });
}

/**
 * Plays a run again from its record, up to `endedAtMs` or else to its end. The
 * result is null if no run could have had this log.
 */
export function rerun(
  scenario: Scenario,
  log: readonly RunEvent[],
  endedAtMs = Infinity,
): Tally | null {
  const entries = log.filter((event) => event.type === 'entry');
  const possible =
    entries.length <= MAX_ENTRIES &&
    log.length - entries.length <= MAX_HOLDS &&
    !entries.some(({ text }) => UNTIDY.test(text)) &&
    isInOrder(log);
  if (!possible) return null;
  const driver = driverOf(scenario);
  log.forEach((event) => driver.apply(event));
  driver.advanceTo(endedAtMs);
  const tally = driver.tally();
  return tally.log?.length === log.length ? tally : null;
}
