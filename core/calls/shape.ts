import { CALL_LENGTH } from '@/constants/rules';
import { tidyCall } from '@/core/callsign';
import { isSendable } from '@/core/morse/timing';

const PREFIX = '(?:[A-Z]{1,3}|\\d[A-Z]{1,2})';
/** A prefix, a number and a suffix that ends in a letter, as the ITU has it. */
const HOME_CALL = `${PREFIX}\\d[A-Z\\d]*[A-Z]`;
const CALL = new RegExp(`^(?:[A-Z\\d]+/)*${HOME_CALL}(?:/[A-Z\\d]+)*$`);

/** A Maidenhead locator, such as FN42AB. A few special calls look the same. */
const LOCATOR = /^[A-R]{2}\d\d[A-X]{2}$/i;

/**
 * A word ends at a space or at the punctuation of a list. It goes on through
 * `@` and `?`, so that neither an address nor a partial call passes for a call.
 */
export const WORD = /[^\s,;:.|"'`*!=+&()<>[\]{}\u2010-\u2027-]+/g;

/** Finds the words that begin as calls do, without stopping at any others. */
export const CALL_LIKE = new RegExp(
  `\\b(?:[A-Z\\d]{1,4}/)?${PREFIX}[\\dØ]${WORD.source}`,
  'i',
);

/** Tidying is slow on a phone, and most calls are tidy already. */
export const isCall = (word: string): boolean =>
  word.length <= 2 * CALL_LENGTH.max &&
  (CALL.test(word) || (!isSendable(word) && CALL.test(tidyCall(word))));

/** A log says which field is the call, so special ones such as BV100 pass. */
export const isLoggedCall = (field: string): boolean =>
  /[A-Z]/i.test(field) && /[\dØ]/i.test(field);

/** The longest part of a portable call: DK1AX of `EA8/DK1AX/P`. */
export const homeCallOf = (call: string): string =>
  call.split('/').reduce((a, b) => (b.length >= a.length ? b : a));

export const isLocator = (word: string): boolean => LOCATOR.test(word);

/** A call that could not be mistaken for a locator. */
export const isClearCall = (word: string): boolean =>
  isCall(word) && !isLocator(word);

export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** The call of a field: `K1ABC (SK)` holds K1ABC, and `DL 1 ABC` holds DL1ABC. */
export function callOfField(field: string): string {
  if (isCall(field) && !/\s/.test(field)) return field;
  const [first = ''] = wordsOf(field);
  return isCall(first) ? first : field.trim();
}

/** The calls of a cell that holds nothing else, but for a note in brackets. */
export function callsOfCell(cell: string): string[] {
  const words = cell.split('(', 1)[0]!.match(/[^\s,;]+/g) ?? [];
  return words.every(isCall) ? words : [];
}
