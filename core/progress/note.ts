import { confusionsIn, type Confusion } from '@/core/review/confusions';
import { wasMissed } from '@/core/review/figures';
import { refOf, type CallerResult, type Run, type RunRef } from '@/core/run';
import { fullSetupOf, type FullSetup } from '@/core/settings';

import { evidenceIn, measuresSpeed, type Evidence } from './evidence';

/** The little that progress needs of one run. */
export interface RunNote extends RunRef {
  startedAt: string;
  setup: FullSetup;
  seconds: number;
  /** Null for an incomplete run. */
  total: number | null;
  /** Null for a run that does not measure the copy speed. */
  evidence: Evidence | null;
  missed: string[];
  /** The calls that were copied with no wrong attempt. */
  clean: string[];
  /** The calls that had a wrong attempt, copied in the end or not. */
  mistyped: string[];
  confusions: Confusion[];
}

export function noteOf(run: Run): RunNote {
  const calls = (test: (result: CallerResult) => boolean): string[] =>
    run.results.filter(test).map(({ call }) => call);
  return {
    ...refOf(run),
    startedAt: new Date(run.startedAt).toISOString(),
    setup: fullSetupOf(run.setup),
    seconds: run.durationSec,
    total: run.complete ? run.total : null,
    evidence: measuresSpeed(run) ? evidenceIn(run) : null,
    missed: calls(wasMissed),
    clean: calls((each) => each.status === 'copied' && !each.wrongAttempts),
    mistyped: calls((each) => each.wrongAttempts > 0),
    confusions: confusionsIn(run.results),
  };
}
