import { runSettingsOf, type RunSettings } from '@/core/settings';

import type { CodeProblem } from './madeCode';
import { readTapeCode } from './readCode';
import { tapeSettings, type Tape } from './tape';

export type Choice =
  | { setup: RunSettings; tape: Tape | null; problem?: undefined }
  | { setup?: undefined; tape?: undefined; problem: CodeProblem };

/**
 * What a run that is started with these settings plays. The code alone decides
 * whether it is a tape, and which, so nothing else is ever played or ranked
 * under a tape's name. Home's Tape mode with no code is an ordinary pileup.
 */
export function chosenIn(settings: RunSettings): Choice {
  if (settings.tape === null) {
    const mode = settings.mode === 'tape' ? 'pileup' : settings.mode;
    return { setup: runSettingsOf({ ...settings, mode }), tape: null };
  }
  const { tape, problem } = readTapeCode(settings.tape);
  return tape ? { setup: tapeSettings(tape, settings), tape } : { problem };
}
