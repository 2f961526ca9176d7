import {
  LAST_PAUSE_MS,
  LISTENING_PAUSE_MS,
  REPLACEMENT_GAP_MS,
} from '@/constants/rules';
import { Dice } from '@/core/random';
import { awardFor } from '@/core/scoring/points';

import type { Caller } from './caller';
import type { Ladder } from './ladder';

/**
 * What the callers of a `CopyGame` decide, and what a copy earns. A kind of run,
 * or a new version of one, changes a few of these. `Timeline` does the scheduling.
 */
export interface CopyRules {
  /** Whether a caller who has sends left begins one at this time. */
  sendsAt(caller: Caller, atMs: number): boolean;
  /** How long it listens after the send that it has just ended. */
  pauseMs(caller: Caller): number;
  /** How long its place stays empty once it is done. */
  vacancyMs(caller: Caller): number;
  award: typeof awardFor;
  /**
   * The pileup is a recording. Its callers take no notice of entries, a stall
   * pauses all of it, and a call can be entered long after it was sent.
   */
  recorded: boolean;
  /** How long entries are still taken after the sound has ended. */
  afterSoundMs: number;
  /** Callers join at the speed of this Ladder's rung, if there is one. */
  ladder?: Ladder;
}

/** The specification's rules, as version 2 was released with them. */
export const SPECIFIED: CopyRules = {
  sendsAt: () => true,
  pauseMs: ({ seed, sends, sendsLeft }) =>
    sendsLeft === 1
      ? LAST_PAUSE_MS
      : new Dice(seed, 'pause', sends.length).integer(LISTENING_PAUSE_MS),
  vacancyMs: ({ seed }) =>
    new Dice(seed, 'vacancy').integer(REPLACEMENT_GAP_MS),
  award: awardFor,
  recorded: false,
  afterSoundMs: 0,
};
