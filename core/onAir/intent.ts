import { CALL_LENGTH } from '@/constants/rules';
import { isCall } from '@/core/calls/shape';
import { tidyWords } from '@/core/callsign';
import { SENDABLE_MESSAGE } from '@/core/morse/timing';

import type { ExchangeRules, Part } from './exchanges/exchange';

/** Why an entry is not sent. */
export type Refusal =
  | { why: 'unkeyable'; character: string }
  | { why: 'unfinished'; missing: Part[] }
  /** With `busy`, one message is being sent and another waits behind it. */
  | { why: 'tooLong' | 'severalCalls' | 'busy' };

/** What the operator means by an entry, which is what Enter will do. */
export type Intent =
  | { to: 'askAgain' | 'askSlower' | 'callCq' | 'giveUp' }
  /** The partial call ends in `?`. */
  | { to: 'askPartial'; partial: string }
  | { to: 'work'; call: string }
  /** The call is given only if it was typed before the exchange. */
  | { to: 'log'; call: string | null; exchange: string }
  | ({ to: 'refuse' } & Refusal);

/** An entry that your station does send. */
export type Order = Exclude<Intent, { to: 'refuse' }>;

/** What Enter would do now, with the message that it would send. */
export type Preview = Exclude<Intent, Order> | (Order & { message: string });

/** What the meaning of an entry depends on. */
export interface Situation {
  rules: ExchangeRules;
  inContact: boolean;
  /** A special call such as RAEM is shaped like no other, yet can be worked. */
  isCalling(text: string): boolean;
}

/** The words that are commands, by what each does. */
export const COMMANDS = {
  askAgain: '?',
  askSlower: 'QRS',
  callCq: 'CQ',
  giveUp: 'NIL',
  stop: 'STOP',
} as const;
export type Command = Exclude<keyof typeof COMMANDS, 'stop'>;

/** The words that begin the entries of a logger's keys. No call has a colon. */
export const KEYED = {
  call: 'CALL:',
  exchange: 'EXCHANGE:',
  log: 'LOG:',
  request: 'REQUEST:',
  text: 'TEXT:',
} as const;

/** Operators type the commands as they would send them, too. */
const AS_TYPED: [Command, RegExp][] = [
  ['askAgain', /^((PSE )?AGN( PSE)?|QRZ)?[? ]*$/],
  ['askSlower', /^(PSE )?QRS( PSE)?[? ]*$/],
  ['callCq', /^CQ( (CQ|DX|TEST|POTA|DE))*( [A-Z]+\d\S+)?$/],
  ['giveUp', /^NIL$/],
];

/** Outside a contact with an exchange, these are partial calls like any other. */
const ASKS_FOR_EXCHANGE = /^(NR|NAME)(\?+| AGN\?*)$/;

/** These add nothing to the call that they follow. */
const AFTER_A_CALL = /^(599|5NN|TU)$/;

/** What was typed, in capitals and with its words one space apart. */
export const tidyEntry = (typed: string): string => tidyWords(typed).join(' ');

const refuse = (refusal: Refusal): Intent => ({ to: 'refuse', ...refusal });

/** The words of an entry, less what operators type after a call out of habit. */
function wordsOfCall(entry: string, rules: ExchangeRules): string[] {
  const [first = '', ...rest] = entry.split(' ');
  const others = rest.filter((word) => !AFTER_A_CALL.test(word));
  if (!isCall(first)) return [first, ...others];
  return rules.read(entry).is === 'exchange'
    ? [first]
    : [first, ...others.filter((word) => word !== first)];
}

/** Reads text that logs nothing, and so is a call or a part of one. */
function readCall(entry: string, situation: Situation): Intent {
  const words = wordsOfCall(entry, situation.rules);
  if (words.filter(isCall).length > 1) return refuse({ why: 'severalCalls' });
  const text = words.join('');
  const stem = text.replace(/\?+$/, '');
  if (stem.length > CALL_LENGTH.max) return refuse({ why: 'tooLong' });
  const call = text.includes('?')
    ? undefined
    : [text, words[0]!].find((it) => isCall(it) || situation.isCalling(it));
  return call
    ? { to: 'work', call }
    : { to: 'askPartial', partial: `${stem}?` };
}

/** What a tidied entry means. */
export function readEntry(entry: string, situation: Situation): Intent {
  const character = Array.from(entry).find(
    (each) => each !== ' ' && !SENDABLE_MESSAGE.test(each),
  );
  if (character) return refuse({ why: 'unkeyable', character });
  const command = AS_TYPED.find(([, pattern]) => pattern.test(entry));
  if (command) return { to: command[0] };

  return situation.inContact && situation.rules.parts.length > 0
    ? readReply(entry, situation)
    : readCall(entry, situation);
}

/** Reads text that was entered while an exchange was awaited. */
function readReply(entry: string, situation: Situation): Intent {
  if (ASKS_FOR_EXCHANGE.test(entry)) return { to: 'askAgain' };
  if (entry.includes('?')) return readCall(entry, situation);

  // Shape alone would take N2NT for the number 9290, and BV100 for no call.
  const words = entry.split(' ');
  const named = words.slice(0, 1).find(situation.isCalling);
  const rest = words.filter((word) => word !== named).join(' ');
  if (named && !rest) return { to: 'work', call: named };
  const reading = situation.rules.read(rest);
  switch (reading.is) {
    case 'exchange':
      return named && reading.call
        ? refuse({ why: 'severalCalls' })
        : {
            to: 'log',
            call: named ?? reading.call,
            exchange: reading.exchange,
          };
    case 'call':
      return readCall(entry, situation);
    case 'unfinished':
      return refuse({ why: 'unfinished', missing: reading.missing });
  }
}
