import { summaryOf, type RunSummary } from '@/core/bests/group';
import { kindOf } from '@/core/kinds';
import type { Share } from '@/core/numbers';
import type { GroupRef, Run } from '@/core/run';
import type { FullSetup } from '@/core/settings';

import {
  callOutcomesIn,
  callOutcomesText,
  type CallOutcomes,
} from './callOutcomes';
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
export const DIGEST_VERSION = 4;

/**
 * All that lists and Progress need of a run. Thousands are read at a launch and
 * few are looked into, so the long parts stay text until they are wanted.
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
    calls: callOutcomesText(run),
  };
}

export const evidenceOf = ({ evidence }: Digest): Evidence | null =>
  evidence === null ? null : JSON.parse(evidence);

/** A digest that has been opened, with its group. */
export interface OpenDigest extends GroupRef, RunSummary, CallOutcomes {
  setup: FullSetup;
  evidence: Evidence | null;
}

export const openDigest = (
  {
    algoVersion,
    setupSignature,
    setup,
  }: GroupRef & { setup: FullSetup | null },
  digest: Digest,
): OpenDigest => ({
  ...digest,
  ...callOutcomesIn(digest.calls),
  evidence: evidenceOf(digest),
  algoVersion,
  setupSignature,
  setup: setup!,
});
