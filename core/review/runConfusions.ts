import { contactsOf } from '@/core/onAir/record';
import type { Run } from '@/core/run';

import { addUpConfusions, confusionsIn, type Confusion } from './confusions';

/**
 * Each digit of an exchange that was logged as another. A number that is wrong
 * in more than one place does not show which digit was taken for which.
 */
function confusedDigitsIn(run: Run): Confusion[] {
  return contactsOf(run)
    .flatMap(({ parts }) => parts.slice(1))
    .filter(
      ({ sent, typed }) =>
        /^\d+$/.test(sent + typed) && sent.length === typed.length,
    )
    .flatMap(({ sent, typed }) => {
      const slips = [...sent]
        .map((digit, i) => ({ sent: digit, typed: typed[i]!, count: 1 }))
        .filter((it) => it.sent !== it.typed);
      return slips.length === 1 ? slips : [];
    });
}

/** The confusions in these runs' calls and exchanges, most frequent first. */
export const confusionsOfRuns = (runs: readonly Run[]): Confusion[] =>
  addUpConfusions(
    runs.flatMap((run) => [
      ...confusionsIn(run.results),
      ...confusedDigitsIn(run),
    ]),
  );
