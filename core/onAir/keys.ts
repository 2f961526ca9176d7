import { COMMANDS, KEYED } from './intent';

/** What each of a logger's keys enters, given the text in the field. */
const ENTRIES = {
  cq: () => COMMANDS.callCq,
  exchange: () => KEYED.exchange,
  log: (typed: string) => `${KEYED.log} ${typed}`,
  text: (typed: string) => `${KEYED.text} ${typed}`,
  question: () => COMMANDS.askAgain,
  request: () => KEYED.request,
  nil: () => COMMANDS.giveUp,
  call: (typed: string) => `${KEYED.call} ${typed}`,
  stop: () => COMMANDS.stop,
};

export type LoggerKey = keyof typeof ENTRIES;

/** The field is emptied once the entry of one of these keys has been taken. */
export const CLEARS_FIELD: readonly LoggerKey[] = [
  'log',
  'text',
  'nil',
  'call',
];

/** A key is an ordinary entry, so the log holds it and a scene can give it. */
export const entryOfKey = (key: LoggerKey, typed: string): string =>
  ENTRIES[key](typed);
