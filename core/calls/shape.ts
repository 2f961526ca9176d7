import { CALL_LENGTH } from '@/constants/rules';
import { tidyCall } from '@/core/callsign';
import { SENDABLE } from '@/core/morse/timing';

/** A prefix, a number and a suffix that ends in a letter, as the ITU has it. */
const HOME_CALL = '(?:[A-Z]{1,3}|\\d[A-Z]{1,2})\\d[A-Z\\d]*[A-Z]';
const CALL = new RegExp(`^(?:[A-Z\\d]+/)*${HOME_CALL}(?:/[A-Z\\d]+)*$`);

/** A Maidenhead locator, such as FN42AB. A few special calls look the same. */
const LOCATOR = /^[A-R]{2}\d\d[A-X]{2}$/i;

/**
 * A word ends at a space or at the punctuation of a list. It goes on through
 * `@` and `?`, so that neither an address nor a partial call passes for a call.
 */
export const WORD = /[^\s,;:.|"'`*!=+&()<>[\]{}\u2010-\u2027-]+/g;

/** Tidying is slow on a phone, and most calls are tidy already. */
export const isCall = (word: string): boolean =>
  word.length <= 2 * CALL_LENGTH.max &&
  (CALL.test(word) || (!SENDABLE.test(word) && CALL.test(tidyCall(word))));

export const isLocator = (word: string): boolean => LOCATOR.test(word);

/** A call that could not be mistaken for a locator. */
export const isClearCall = (word: string): boolean =>
  isCall(word) && !isLocator(word);

export const wordsOf = (text: string): string[] => text.match(WORD) ?? [];

/** The call of a field: `K1ABC (SK)` holds K1ABC, and `DL 1 ABC` holds DL1ABC. */
export function callOfField(field: string): string {
  if (isCall(field) && !field.includes(' ')) return field;
  const [first = ''] = wordsOf(field);
  return isCall(first) ? first : field.trim();
}
