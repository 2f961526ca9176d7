import type { Facts } from '@/core/calls/directory';
import type { Dice } from '@/core/random';

/** What there is to copy. A `member` is a member's number, or else a state. */
export type Part = 'serial' | 'zone' | 'state' | 'name' | 'member';

/** What an entry that was typed during a contact turns out to be. */
export type Reading =
  /** A whole exchange, as it is logged, and the corrected call if one came first. */
  | { is: 'exchange'; call: string | null; exchange: string }
  /** A call and nothing else. */
  | { is: 'call'; call: string }
  /** Nothing is sent or logged, and the field says what is missing. */
  | { is: 'unfinished'; missing: Part[] };

/** Both texts are in digits where they are numbers, however they were cut. */
export interface JudgedPart {
  part: Part;
  sent: string;
  typed: string;
  right: boolean;
}

/**
 * The rules of one event's exchange. An exchange itself is plain text with no
 * report and no cut numbers, such as `104` or `BOB 1234`. That is what a caller
 * keeps, a scene gives and a log shows.
 */
export interface ExchangeRules {
  /** With no parts there is nothing to type, so a contact logs itself. */
  parts: readonly Part[];
  /** Only stations in the US and Canada call. */
  districtsOnly?: boolean;
  /** A caller's exchange. It is drawn once, from that caller's own stream. */
  draw(facts: Facts, dice: Dice): string;
  /** How that caller keys it, report and cuts included. This too is drawn once. */
  callerSends(exchange: string, gainDb: number, dice: Dice): string;
  /** What you send after their call. Your contacts are numbered from 1. */
  youSend(you: Facts, contactNumber: number): string;
  /** The entry is in capitals, with single spaces, and has no `?`. */
  read(entry: string): Reading;
  /** Compares a caller's exchange with the one that `read` gave. */
  judge(exchange: string, typed: string): JudgedPart[];
}
