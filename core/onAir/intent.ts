import { CALL_LENGTH } from '@/constants/rules';
import { isCall } from '@/core/calls/shape';
import { tidyWords } from '@/core/callsign';
import { SENDABLE_MESSAGE } from '@/core/morse/timing';

import type { EventScenario } from './events/phrases';
import { readExchange } from './events/reading';

/** Why an entry is not sent. */
export type Refusal =
  | { why: 'unkeyable'; character: string }
  | { why: 'unfinished'; missing: string[] }
  | { why: 'tooLong' | 'severalCalls' | 'noContact' | 'notSending' }
  /** A message already waits its turn, or this same request is unsent. */
  | { why: 'busy' }
  /** An exchange that was typed ahead waits for the station's last word. */
  | { why: 'waiting' };

/** The call is given only if it was typed with the exchange. */
export type LogOrder = { to: 'log'; call: string | null; exchange: string };

/** An entry that your station sends. */
export type Order =
  | { to: 'askAgain' | 'askSlower' | 'callCq' | 'giveUp' }
  /** It is a partial call, or in a contact any question. */
  | { to: 'askPartial'; partial: string }
  /** A logger's keys can say one half alone. `exchange` is theirs, typed ahead. */
  | { to: 'work'; call: string; says?: 'call' | 'exchange'; exchange?: string }
  | LogOrder;

/** What the operator means by an entry, which is what Enter will do. */
export type Intent = Order | { to: 'stop' } | ({ to: 'refuse' } & Refusal);

/** What Enter would do now, with the message that it would send. */
export type Preview = Exclude<Intent, Order> | (Order & { message: string });

export const isQuestion = ({ to }: Order): boolean =>
  to === 'askAgain' || to === 'askSlower' || to === 'askPartial';

/** Whether it is a call or a partial, and so can be mended while it goes out. */
export const namesSomeone = ({ to }: Order): boolean =>
  to === 'work' || to === 'askPartial';

/** What the meaning of an entry depends on. */
export interface Situation extends Pick<EventScenario, 'rules' | 'settings'> {
  /** The whole call that you are sending, awaiting an answer to, or working. */
  called: string | null;
  /** A station has answered it. */
  isAnswered: boolean;
  /** Your latest message, if that was a call sent alone. */
  sentAlone: string | null;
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

/** The words that begin the entries of a logger's keys. No call has a colon. */
export const KEYED = {
  call: 'CALL:',
  exchange: 'EXCHANGE:',
  log: 'LOG:',
  request: 'REQUEST:',
  text: 'TEXT:',
} as const;

/** Operators type the commands as they would send them, too. */
const AS_TYPED: [keyof typeof COMMANDS, RegExp][] = [
  ['askAgain', /^((PSE )?AGN( PSE)?|QRZ)?[? ]*$/],
  ['askSlower', /^(PSE )?QRS( PSE)?[? ]*$/],
  ['callCq', /^CQ( (CQ|DX|TEST|POTA|DE))*( [A-Z]+\d\S+)?$/],
  ['giveUp', /^NIL$/],
  ['stop', /^STOP$/],
];

/** In a contact, these are questions even with no `?`. */
const ASKS_FOR_EXCHANGE = /^(NR|NAME|QTH) AGN$/;

/** These add nothing to the call that they follow. */
const AFTER_A_CALL = /^(599|5NN|TU|P2P)$/;

const awaitsExchange = ({ called, rules }: Situation): boolean =>
  called !== null && rules.parts.length > 0;

/** What was typed, in capitals and one space apart. An exchange can be `US-1234`. */
export const tidyEntry = (typed: string, situation: Situation): string =>
  tidyWords(
    awaitsExchange(situation) ? typed.replace(/[-,]/g, ' ') : typed,
  ).join(' ');

const refuse = (refusal: Refusal): Intent => ({ to: 'refuse', ...refusal });

/** The words of an entry, less what operators type after a call out of habit. */
function wordsOfCall(entry: string): string[] {
  const [first = '', ...rest] = entry.replace(/^DE (?=\S+\d)/, '').split(' ');
  const isRepeat = (word: string): boolean => word === first && isCall(word);
  return [
    first,
    ...rest.filter((it) => !AFTER_A_CALL.test(it) && !isRepeat(it)),
  ];
}

/** Reads a call, a part of one, or a call with its exchange typed ahead. */
function readCall(entry: string, situation: Situation): Intent {
  const words = wordsOfCall(entry);
  const { rules, settings } = situation;
  const ahead = rules.parts.length > 0 && readExchange(entry, rules, settings);
  if (ahead && ahead.is === 'exchange' && ahead.call === words[0])
    return { to: 'work', call: ahead.call, exchange: ahead.exchange };
  if (words.filter(isCall).length > 1) return refuse({ why: 'severalCalls' });
  const text = words.join('');
  const stem = text.replace(/\?+$/, '');
  if (stem.length > CALL_LENGTH.max) return refuse({ why: 'tooLong' });
  const call =
    text.includes('?') || text === 'P2P'
      ? undefined
      : [text, words[0]!].find((it) => isCall(it) || situation.isCalling(it));
  return call
    ? { to: 'work', call }
    : { to: 'askPartial', partial: `${stem}?` };
}

/** What a tidied entry means. */
export function readEntry(entry: string, situation: Situation): Intent {
  const key = Object.values(KEYED).find((word) => entry.startsWith(word));
  const text = entry.slice(key?.length).trim();
  const character = Array.from(text).find(
    (each) => each !== ' ' && !SENDABLE_MESSAGE.test(each),
  );
  if (character) return refuse({ why: 'unkeyable', character });
  if (key) return readKeyed(key, text, situation);
  const command = AS_TYPED.find(([, pattern]) => pattern.test(entry));
  return command ? { to: command[0] } : readText(entry, situation);
}

const readText = (text: string, situation: Situation): Intent =>
  (awaitsExchange(situation) ? readReply : readCall)(text, situation);

/** Whether a tidied text holds their exchange, or as much as is typed of it. */
export function holdsCopy(text: string, situation: Situation): boolean {
  const intent = readText(text, situation);
  return 'exchange' in intent || 'missing' in intent;
}

/** The call that was typed with an exchange. The number A2NT is only shaped like one. */
function callBesideCopy(text: string, situation: Situation): string | null {
  const intent = readText(text, situation);
  return 'call' in intent
    ? intent.call
    : (text.split(' ').find(isCall) ?? null);
}

/** Reads the entry of a logger's key, given the text that was in the field. */
function readKeyed(
  key: (typeof KEYED)[keyof typeof KEYED],
  text: string,
  situation: Situation,
): Intent {
  const { called, isAnswered, sentAlone, rules } = situation;
  switch (key) {
    case KEYED.request:
      return isAnswered
        ? { to: 'askPartial', partial: rules.request }
        : { to: 'askAgain' };
    case KEYED.exchange: {
      const call = called ?? sentAlone;
      return call
        ? { to: 'work', call, says: 'exchange' }
        : refuse({ why: 'noContact' });
    }
    case KEYED.log: {
      if (!awaitsExchange(situation)) return refuse({ why: 'noContact' });
      const intent = readReply(text, situation);
      return intent.to === 'log' || intent.to === 'refuse'
        ? intent
        : refuse({
            why: 'unfinished',
            missing: rules.parts.map(({ name }) => name),
          });
    }
    case KEYED.call:
    case KEYED.text: {
      const typed =
        (holdsCopy(text, situation) ? callBesideCopy(text, situation) : text) ||
        called;
      if (!typed) return refuse({ why: 'unfinished', missing: ['call'] });
      const intent = readCall(typed, situation);
      if (intent.to === 'refuse' || typed.includes('?')) return intent;
      const call = intent.to === 'work' ? intent.call : typed.replace(/ /g, '');
      if (key === KEYED.call) return { to: 'work', call };
      // A station that has not had your exchange only calls again.
      return isAnswered && intent.to === 'work'
        ? { to: 'work', call, says: 'call' }
        : { to: 'askPartial', partial: typed };
    }
  }
}

/** Reads text that was entered while an exchange was awaited. */
function readReply(entry: string, situation: Situation): Intent {
  if (ASKS_FOR_EXCHANGE.test(entry)) return { to: 'askAgain' };
  if (entry.includes('?')) {
    return entry.length > CALL_LENGTH.max
      ? refuse({ why: 'tooLong' })
      : { to: 'askPartial', partial: entry };
  }

  // Shape alone would take N2NT for the number 9290, and BV100 for no call.
  const words = entry.split(' ');
  const named = words.slice(0, 1).find(situation.isCalling);
  const rest = words.filter((word) => word !== named).join(' ');
  if (named && !rest) return { to: 'work', call: named };
  const reading = readExchange(rest, situation.rules, situation.settings);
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
