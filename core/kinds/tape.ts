import { AFTER_TAPE_MS } from '@/constants/rules';
import { CopyGame } from '@/core/pileup/copyGame';
import { SPECIFIED } from '@/core/pileup/copyRules';
import { tapeTimeOf } from '@/core/pileup/holds';
import { sendAt } from '@/core/pileup/send';
import { readTapeCode } from '@/core/tape/readCode';
import { isHearing } from '@/core/tape/hearing';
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
  // The seconds after the sound are only for typing.
  isCompleteEarly({ setup, endedAtMs, log }) {
    const holds = log?.filter((event) => event.type === 'hold') ?? [];
    return tapeTimeOf(endedAtMs, holds) >= setup.runLengthSec * 1000;
  },
  // The code alone decides what is played, whatever else a stored run says.
  again({ setup }) {
    const played = readTapeCode(setup.tape ?? '').tape;
    return played ? tapePlan(played) : null;
  },
  // A drill would give away the calls of a tape that is still to be heard.
  mistakes: (run) => (isHearing(run) ? pileup.mistakes(run) : []),
  // Memory helps with a later hearing, so a board lists it without a rank.
  excludes: ({ heardBefore }, purpose) =>
    heardBefore && purpose !== 'publishing' ? 'heardBefore' : null,
};
