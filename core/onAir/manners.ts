import { LAST_PAUSE_MS, type Span } from '@/constants/rules';
import type { Caller } from '@/core/pileup/caller';
import type { SentTexts } from '@/core/pileup/send';
import { Dice } from '@/core/random';

import type { Saying } from './events/phrases';

/**
 * How soon one who is asked answers, and how soon each does when all call. A
 * delay is counted from the next whole millisecond, so each stops one short.
 */
const ANSWER_MS: Span = { min: 100, max: 599 };
const BURST_MS: Span = { min: 100, max: 1199 };
const SIGN_OFF_MS: Span = { min: 200, max: 399 };
/** How long a caller bears silence. */
const SILENCE_MS: Span = { min: 2500, max: 3999 };

/** QRS brings a caller down to this share of its speed. */
const QRS_SHARE = 2 / 3;
const SLOWEST_CHARACTERS_WPM = 10;

interface Manners {
  /** They call again unasked, and leave when they have had enough. */
  restless: boolean;
  /** The share of callers who send their call twice. */
  twice: number;
  /** The share who answer a partial call that does not fit them. */
  pushy: number;
  /** The chance that a caller calls over the end of another's exchange. */
  barging: number;
}

export const PATIENT = 0;

/** The levels of the `manners` option: patient, polite, eager and unruly. */
const LEVELS: readonly Manners[] = [
  { restless: false, twice: 0, pushy: 0, barging: 0 },
  { restless: true, twice: 0, pushy: 0, barging: 0 },
  { restless: true, twice: 0.25, pushy: 0.2, barging: 0 },
  { restless: true, twice: 0.5, pushy: 0.4, barging: 0.15 },
];

/** What a caller has just heard, as far as it concerns that caller. */
export type Cue =
  /** You asked everyone to call. */
  | 'everyone'
  /** You finished with somebody else. */
  | 'next'
  /** It has just found the frequency. */
  | 'arrival'
  /** You sent its call, or a whole call that only fits it. */
  | 'myCall'
  | 'nearlyMyCall'
  /** You asked for something again, with its call right or wrong. */
  | 'question'
  | 'questionToWrongCall'
  /** You closed its contact, and it is one who has the last word. */
  | 'myClose'
  /** You sent a partial call that fits it, or one that does not. */
  | 'myPartial'
  | 'otherPartial'
  /** Another caller is nearing the end of its exchange. */
  | 'otherExchange'
  /** Silence has followed its exchange, or its correction of your call. */
  | 'unconfirmed'
  | 'uncorrected'
  /** Silence has followed anything else. */
  | 'silence';

/**
 * What a caller does next, and how long after its cue.
 */
export interface Move {
  does: Saying | 'leave' | 'ignore';
  delayMs: number;
  /** It is an answer to a message of yours. */
  answers: boolean;
}

/** The whole pile's move at a call that fits nobody. It lasts while an answer could come. */
export const NO_ANSWER: Move = {
  does: 'ignore',
  delayMs: ANSWER_MS.max + 1,
  answers: false,
};

/** A first QRS stretches a caller's gaps, and each further one slows its characters too. */
export function slowDown(caller: Caller & SentTexts, fromMs: number): void {
  const last = caller.slowings[caller.slowings.length - 1];
  const now = last ?? caller;
  const slowest = Math.min(now.wpm, SLOWEST_CHARACTERS_WPM);
  const wpm = last
    ? Math.max(slowest, Math.round(QRS_SHARE * last.wpm))
    : now.wpm;
  if (wpm === last?.wpm) return;
  const farnsworthWpm = last
    ? Math.min(last.farnsworthWpm, QRS_SHARE * wpm)
    : QRS_SHARE * Math.min(wpm, caller.farnsworthWpm ?? wpm);
  caller.slowings = [...caller.slowings, { fromMs, wpm, farnsworthWpm }];
}

/** All of a caller that its decisions depend on. */
type CallerState = Pick<Caller, 'seed' | 'sends' | 'sendsLeft'>;

/** A habit is drawn from the caller's seed alone, so it lasts for life. */
const hasHabit = (
  { seed }: CallerState,
  habit: string,
  share: number,
): boolean => share > 0 && new Dice(seed, habit).chance(share);

/** What a caller does at a cue; null if it keeps quiet. */
export function decide(
  caller: CallerState,
  cue: Cue,
  level: number,
): Move | null {
  const manners = LEVELS[level]!;
  const dice = new Dice(caller.seed, cue, caller.sends.length);
  const move = (does: Move['does'], delay: Span, answers = true): Move => ({
    does,
    delayMs: dice.integer(delay),
    answers,
  });
  const call = hasHabit(caller, 'twice', manners.twice) ? 'callTwice' : 'call';
  const hadEnough = manners.restless && caller.sendsLeft === 0;

  switch (cue) {
    case 'everyone':
      return move(call, BURST_MS);
    case 'next':
      // It leaves early enough for its replacement to be part of this burst.
      return hadEnough ? move('leave', ANSWER_MS) : move(call, BURST_MS);
    case 'arrival':
      return move(call, ANSWER_MS, false);
    case 'myCall':
      return move('confirm', ANSWER_MS);
    case 'nearlyMyCall':
      return move('correct', ANSWER_MS);
    case 'question':
      return move('repeat', ANSWER_MS);
    case 'questionToWrongCall':
      return move('correctAndRepeat', ANSWER_MS);
    case 'myClose':
      return move('signOff', SIGN_OFF_MS, false);
    case 'myPartial':
      return move(call, ANSWER_MS);
    case 'otherPartial':
      return hasHabit(caller, 'pushy', manners.pushy)
        ? move(call, ANSWER_MS)
        : null;
    case 'otherExchange':
      return dice.chance(manners.barging) ? move(call, ANSWER_MS, false) : null;
    case 'unconfirmed':
      return manners.restless ? move('confirm', SILENCE_MS, false) : null;
    case 'uncorrected':
      return manners.restless ? move('correct', SILENCE_MS, false) : null;
    case 'silence':
      if (!manners.restless) return null;
      return hadEnough
        ? { does: 'leave', delayMs: LAST_PAUSE_MS, answers: false }
        : move(call, SILENCE_MS, false);
  }
}
