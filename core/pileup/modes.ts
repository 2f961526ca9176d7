import { AFTER_TAPE_MS } from '@/constants/rules';
import type { ModeName } from '@/constants/settings';
import { awardFor } from '@/core/scoring/points';

/** The few ways in which a mode changes the pileup's rules. */
export interface Mode {
  /**
   * The pileup is a recording. Its callers take no notice of entries, a stall
   * pauses all of it, and a call can be entered long after it was sent.
   */
  recorded: boolean;
  /** Callers join at the speed of the Ladder's rung. */
  climbs: boolean;
  /** How long entries are still taken after the sound has ended. */
  afterSoundMs: number;
  award: typeof awardFor;
}

const pileup: Mode = {
  recorded: false,
  climbs: false,
  afterSoundMs: 0,
  award: awardFor,
};

export const MODES: Record<ModeName, Mode> = {
  pileup,
  ladder: { ...pileup, climbs: true },
  tape: {
    ...pileup,
    recorded: true,
    afterSoundMs: AFTER_TAPE_MS,
    award: () => ({ base: 1, challenge: 0, points: 1 }),
  },
};
