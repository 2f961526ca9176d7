import { MAX_ENTRIES, MAX_ENTRY_LENGTH } from '@/constants/rules';
import { submissionFor, type Submission } from '@/core/api/scores';
import type { Pileup } from '@/core/pileup/pileup';
import { MAX_HOLDS } from '@/core/pileup/rerun';
import { DEFAULT_RUN_SETTINGS, type RunSettings } from '@/core/settings';
import { tapeSettings, type Tape } from '@/core/tape/tape';
import { playedRun } from '@/tools/simulation/operator';

/** What the app posts for a run that `act` plays to its end. */
function postOf(
  seed: number,
  settings: RunSettings,
  act: (pileup: Pileup) => void,
): Submission {
  return submissionFor(playedRun(seed, settings, act))!;
}

/** A tape's run that copies these of its callers, and then makes wrong entries. */
export function tapeRun(
  tape: Tape,
  copied: number[],
  wrongEntries = 0,
): Submission {
  return postOf(
    tape.seed,
    tapeSettings(tape, DEFAULT_RUN_SETTINGS),
    (pileup) => {
      pileup.advanceTo(pileup.soundEndMs);
      const { results } = pileup.tally();
      for (const index of copied) pileup.enter(results[index]!.call);
      for (let made = 0; made < wrongEntries; made++) pileup.enter('QRZ?');
      pileup.advanceTo(Infinity);
    },
  );
}

const STEP_MS = 110;

/**
 * A run with as many entries and holds as a log can have. Each caller is copied
 * at once, and every other entry is the stray character, as often as it fits.
 */
export function longestRun(
  seed: number,
  settings: RunSettings,
  stray: string,
): Submission {
  let steps = 0;
  return postOf(seed, settings, (pileup) => {
    if (steps === MAX_ENTRIES) return pileup.advanceTo(Infinity);
    pileup.advanceTo(pileup.elapsedMs + STEP_MS);
    const sending = pileup.active.find(
      ({ state, award }) => state === 'sending' && !award,
    );
    pileup.enter(sending?.call ?? stray.repeat(MAX_ENTRY_LENGTH));
    if (steps++ % (MAX_ENTRIES / MAX_HOLDS) > 0) return;
    const fromMs = pileup.elapsedMs + STEP_MS;
    pileup.hold({ fromMs, toMs: fromMs + STEP_MS });
  });
}
