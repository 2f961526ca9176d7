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

/** Whether the field is emptied once a key's entry is taken. Sending a call spares the copy. */
export const clearsField = (key: LoggerKey, holdsCopy: boolean): boolean =>
  key === 'text' || key === 'call'
    ? !holdsCopy
    : key === 'log' || key === 'nil';

/** A key is an ordinary entry, so the log holds it and a scene can give it. */
export const entryOfKey = (key: LoggerKey, typed: string): string =>
  ENTRIES[key](typed);
