import { MAX_ENTRIES, MAX_ENTRY_LENGTH } from '@/constants/rules';
import { submissionFor, type Submission } from '@/core/api/scores';
import type { RunDriver } from '@/core/pileup/runDriver';
import { MAX_HOLDS } from '@/core/rerun';
import { DEFAULT_RUN_SETTINGS, type RunSettings } from '@/core/settings';
import { tapeSettings, type Tape } from '@/core/tape/tape';
import { playedRun } from '@/tools/simulation/operator';

/** What the app posts for a run that `act` plays to its end. */
function postOf(
  seed: number,
  settings: RunSettings,
  act: (driver: RunDriver) => void,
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
    (driver) => {
      driver.advanceTo(driver.soundEndMs);
      const { results } = driver.tally();
      for (const index of copied) driver.enter(results[index]!.call);
      for (let made = 0; made < wrongEntries; made++) driver.enter('QRZ?');
      driver.advanceTo(Infinity);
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
  return postOf(seed, settings, (driver) => {
    if (steps === MAX_ENTRIES) return driver.advanceTo(Infinity);
    driver.advanceTo(driver.elapsedMs + STEP_MS);
    const sending = driver.active.find(
      ({ state, award }) => state === 'sending' && !award,
    );
    driver.enter(sending?.call ?? stray.repeat(MAX_ENTRY_LENGTH));
    if (steps++ % (MAX_ENTRIES / MAX_HOLDS) > 0) return;
    const fromMs = driver.elapsedMs + STEP_MS;
    driver.hold({ fromMs, toMs: fromMs + STEP_MS });
  });
}
