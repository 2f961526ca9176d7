import { AFTER_TAPE_MS } from '@/constants/rules';
import { CopyGame } from '@/core/pileup/copyGame';
import { SPECIFIED } from '@/core/pileup/copyRules';
import { sendAt } from '@/core/pileup/send';
import { readTapeCode } from '@/core/tape/readCode';
import { tapeSetup, type Tape } from '@/core/tape/tape';

import type { Kind, Plan } from './kind';
import { pileup } from './pileup';

/** A tape's last send ends this early, so that the fade out leaves it whole. */
const CLEAR_OF_THE_END_MS = 20;

/** A tape leaves nothing to be chosen at the start. */
export const tapePlan = (played: Tape): Required<Plan> => ({
  setup: tapeSetup(played),
  algoVersion: played.algoVersion,
  listId: played.listId,
  seed: played.seed,
});

/** A pileup that is the same for everyone, and is scored by the calls copied. */
export const tape: Kind = {
  ...pileup,
  names: ['tape', ...pileup.names],
  rules: {
    2: (scenario) =>
      new CopyGame(scenario, {
        ...SPECIFIED,
        recorded: true,
        afterSoundMs: AFTER_TAPE_MS,
        sendsAt: (caller, atMs) =>
          sendAt(caller, atMs).endMs <=
          scenario.settings.runLengthSec * 1000 - CLEAR_OF_THE_END_MS,
        award: () => ({ base: 1, challenge: 0, points: 1 }),
      }),
  },
  handedIn: true,
  // The code alone decides what is played, whatever else a stored run says.
  again({ setup }) {
    const played = readTapeCode(setup.tape ?? '').tape;
    return played ? tapePlan(played) : null;
  },
  // Memory helps with a second hearing.
  excludes: ({ heardBefore }) => (heardBefore ? 'heardBefore' : null),
};
