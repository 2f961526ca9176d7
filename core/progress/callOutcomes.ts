import { kindOf } from '@/core/kinds';
import { contactsOf, exchangeIn } from '@/core/onAir/record';
import type { Confusion } from '@/core/review/confusions';
import { confusionsOfRuns } from '@/core/review/runConfusions';
import type { CallerResult, Run } from '@/core/run';

/** What became of a run's calls. */
export interface CallOutcomes {
  /** The calls that are worth drilling, the most pressing first. */
  missed: string[];
  /** The calls that were copied with no wrong attempt. */
  clean: string[];
  /** The calls that had a wrong attempt, copied in the end or not. */
  mistyped: string[];
  /** The exchanges of the contacts that were logged, as they were sent. */
  exchanges: string[];
  confusions: Confusion[];
}

const callsOf = (callers: readonly CallerResult[]): string[] =>
  callers.map(({ call }) => call);

export const callOutcomesOf = (run: Run): CallOutcomes => ({
  missed: callsOf(kindOf(run.setup).mistakes(run)),
  clean: callsOf(
    run.results.filter((it) => it.status === 'copied' && !it.wrongAttempts),
  ),
  mistyped: callsOf(run.results.filter((it) => it.wrongAttempts > 0)),
  exchanges: contactsOf(run)
    .map((contact) => exchangeIn(contact, 'sent'))
    .filter(Boolean),
  confusions: confusionsOfRuns([run]),
});
