import { summaryOf, type RunSummary } from '@/core/bests/group';
import { kindOf } from '@/core/kinds';
import type { Share } from '@/core/numbers';
import { contactsOf, repeatsAskedIn } from '@/core/onAir/record';
import { copyRate } from '@/core/review/figures';
import type { GroupRef, Run } from '@/core/run';
import type { FullSetup } from '@/core/settings';

import { callOutcomesOf, type CallOutcomes } from './callOutcomes';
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
export const DIGEST_VERSION = 5;

/** All that lists and Progress need of a run. */
export interface Digest extends RunSummary, CallOutcomes {
  /** Its calls copied, or on air its good contacts. */
  good: number;
  /** Null for a run that does not measure the copy speed. */
  evidence: Evidence | null;
  /** It had Farnsworth spacing, so its evidence is by overall speed. */
  spaced: boolean;
  /** On air, these are the contacts that were right at the first try. */
  firstHearings: Share;
  /** Null for a run that was not on air, and for a drill. */
  onAir: { contacts: number; repeatsAsked: number } | null;
}

export const goodCount = (run: Run): number =>
  kindOf(run.setup).twoWay ? run.total : copyRate(run.results).copied;

export function digestOf(run: Run): Digest {
  const kind = kindOf(run.setup);
  // On air, a run that is left to play by itself has no contact to count.
  const counts =
    !kind.excludes(run, 'bests') && (kind.twoWay || hadListener(run));
  return {
    ...summaryOf(run),
    ...callOutcomesOf(run),
    good: goodCount(run),
    evidence: measuresSpeed(run) ? evidenceIn(run) : null,
    spaced: run.results.some(
      ({ wpm, farnsworthWpm }) => (farnsworthWpm ?? wpm) < wpm,
    ),
    firstHearings: counts ? kind.firstHearings(run) : [0, 0],
    onAir:
      counts && kind.twoWay
        ? {
            contacts: contactsOf(run).length,
            repeatsAsked: repeatsAskedIn(run),
          }
        : null,
  };
}

/** One of the latest runs, with what its group says of it. */
export interface RecentDigest extends Digest, GroupRef {
  setup: FullSetup;
}
