import { contactsOf, type LoggedPart } from '@/core/onAir/record';
import type { Run } from '@/core/run';

import {
  addUpConfusions,
  confusionsIn,
  onceEach,
  type Confusion,
} from './confusions';

/**
 * The digit of a part that was logged as another. A number that is wrong in
 * more than one place does not show which digit was taken for which.
 */
function confusedDigitIn({ sent, typed }: LoggedPart): Confusion[] {
  if (!/^\d+$/.test(sent + typed) || sent.length !== typed.length) return [];
  const slips = [...sent].flatMap((digit, i): Confusion[] =>
    digit === typed[i]
      ? []
      : [{ sent: digit, typed: typed[i]!, count: 1, inExchange: true }],
  );
  return slips.length === 1 ? slips : [];
}

/** The confusions in these runs' calls and exchanges, most frequent first. */
export const confusionsOfRuns = (runs: readonly Run[]): Confusion[] =>
  addUpConfusions(
    runs.flatMap((run) => [
      ...confusionsIn(run.results),
      ...contactsOf(run).flatMap(({ parts }) =>
        onceEach(parts.slice(1).flatMap(confusedDigitIn)),
      ),
    ]),
  );
