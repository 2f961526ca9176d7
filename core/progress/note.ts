import { summaryOf, type RunSummary } from '@/core/bests/group';
import { kindOf } from '@/core/kinds';
import type { Share } from '@/core/numbers';
import type { Confusion } from '@/core/review/confusions';
import { confusionsOfRuns } from '@/core/review/runConfusions';
import type { CallerResult, GroupRef, Run } from '@/core/run';
import type { FullSetup } from '@/core/settings';

import {
  evidenceIn,
  hadListener,
  measuresSpeed,
  type Evidence,
} from './evidence';

/**
 * Raise this with any change to what `digestOf` gives, or to which runs are
 * damaged. Every device then makes its stored digests again from its runs.
 */
export const DIGEST_VERSION = 1;

/** What became of a run's calls. */
interface Calls {
  /** The calls that are worth drilling, the most pressing first. */
  missed: string[];
  /** The calls that were copied with no wrong attempt. */
  clean: string[];
  /** The calls that had a wrong attempt, copied in the end or not. */
  mistyped: string[];
  confusions: Confusion[];
}

/**
 * All that lists and Progress need of a run. Thousands are read at a launch and
 * few are looked into, so the long parts stay JSON text until they are wanted.
 */
export interface Digest extends RunSummary {
  /** Null for a run that does not measure the copy speed. */
  evidence: string | null;
  /** It had Farnsworth spacing, so its evidence is by overall speed. */
  spaced: boolean;
  firstHearings: Share;
  calls: string;
}

export function digestOf(run: Run): Digest {
  const kind = kindOf(run.setup);
  const calls = (test: (result: CallerResult) => boolean): string[] =>
    run.results.filter(test).map(({ call }) => call);
  return {
    ...summaryOf(run),
    evidence: measuresSpeed(run) ? JSON.stringify(evidenceIn(run)) : null,
    spaced: run.results.some(
      ({ wpm, farnsworthWpm }) => (farnsworthWpm ?? wpm) < wpm,
    ),
    firstHearings:
      kind.excludes(run, 'bests') || !hadListener(run)
        ? [0, 0]
        : kind.firstHearings(run),
    calls: JSON.stringify({
      missed: kind.mistakes(run).map(({ call }) => call),
      clean: calls((each) => each.status === 'copied' && !each.wrongAttempts),
      mistyped: calls((each) => each.wrongAttempts > 0),
      confusions: confusionsOfRuns([run]),
    } satisfies Calls),
  };
}

export const evidenceOf = ({ evidence }: Digest): Evidence | null =>
  evidence === null ? null : JSON.parse(evidence);

/** A digest that has been opened, with its group. */
export interface RunNote extends GroupRef, RunSummary, Calls {
  setup: FullSetup;
  evidence: Evidence | null;
}

export const noteFrom = (
  {
    algoVersion,
    setupSignature,
    setup,
  }: GroupRef & { setup: FullSetup | null },
  digest: Digest,
): RunNote => ({
  ...digest,
  ...(JSON.parse(digest.calls) as Calls),
  evidence: evidenceOf(digest),
  algoVersion,
  setupSignature,
  setup: setup!,
});

export const noteOf = (run: Run): RunNote => noteFrom(run, digestOf(run));
