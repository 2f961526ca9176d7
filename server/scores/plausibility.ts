import { ALGO_VERSION } from '@/constants/rules';
import { IMPAIRMENTS, LEVEL, SETTINGS } from '@/constants/settings';
import type { Submission } from '@/core/api/scores';
import { signatureText } from '@/core/bests/signature';
import { highestPossibleTotal } from '@/core/scoring/ceiling';
import type { Levels, PracticeOptions, Setup } from '@/core/settings';

import { sha256 } from '../sha256';

const HARSHEST = Object.fromEntries(
  IMPAIRMENTS.map((name) => [name, LEVEL.max]),
) as Levels;

const mostGenerousSetup = ({ callers, baseWpm }: Submission): Setup => ({
  callers,
  baseWpm,
  runLengthSec: SETTINGS.runLengthSec.max,
  repeats: null,
  ...HARSHEST,
});

/** Whether these settings are the ones that the submission names. */
export const describes = (
  setup: Setup & Partial<PracticeOptions>,
  submission: Submission,
): boolean =>
  setup.callers === submission.callers &&
  setup.baseWpm === submission.baseWpm &&
  sha256(signatureText(setup)) === submission.setupSignature;

/** Says why no standard run could have given this score, if none could. */
export function objectionTo(submission: Submission): string | undefined {
  const { algoVersion, setup, total } = submission;
  if (algoVersion > ALGO_VERSION) {
    return 'This server does not know the scoring rules of your version of the app yet.';
  }
  if (setup && !describes(setup, submission)) {
    return 'This score does not match the setup sent with it.';
  }
  if (total > highestPossibleTotal(setup ?? mostGenerousSetup(submission))) {
    return 'This score is higher than any run of its setup could reach.';
  }
  return undefined;
}
