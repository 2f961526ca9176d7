import type { Profile } from '@/core/calls/directory';
import type { Dice, Shares } from '@/core/random';

/** One thing that there is to copy, such as a zone. */
export interface Part {
  /** It names the part in phrasings, in the log and in i18n/en/onAir.json. */
  name: string;
  /** What a word would mean as this part; null if it cannot be one. */
  valueOf(word: string): string | null;
  /** Whether a word is more than just shaped like one, as a real state is. */
  isLikely(word: string): boolean;
  /** How one caller keys a value, if not plainly. */
  keyed?(value: string, dice: Dice): string;
  /** Makes one word of a value that is typed as two. */
  joined?(words: string[]): string[];
  /** What was typed, where only the sent value shows what it stood for. */
  meant?(typed: string, sent: string): string;
}

/**
 * What both sides say in one event's contact, in the order of saying it.
 *
 * An exchange is its parts' values with spaces between, such as `BOB 1234`. A
 * phrasing has blanks for each part by its name, for the caller's `{call}`, for
 * a report `{rst}` that follows the caller's strength, and for your station:
 * `{your.call}`, `{your.serial}` and any other field of a `Profile`.
 */
export interface OnAirEvent {
  /** With no parts there is nothing to type, so a contact logs itself. */
  parts: readonly Part[];
  /** The share of callers from outside the US and Canada, if it has a limit. */
  dxShare?: number;
  /** In a contest, every third close carries your call. */
  isContest: boolean;
  /** The dice are that caller's own in this run. */
  exchangeOf(caller: Profile, dice: Dice, isPatient: boolean): string;

  cq: string;
  /** What a caller adds to its call, if anything. */
  afterCall?(exchange: string): string;
  /** You send it after their call. */
  yourExchange: string;
  theirExchange(exchange: string, isPatient: boolean): Shares;
  /** You send it to hear their exchange again. */
  request: string;
  /** Its parts are those that you typed. */
  close: string;
  /** The share of callers who answer your close with two dits. */
  signOffShare?: number;
}
