export const MAX_NAME_LENGTH = 60;

/** Controls, marks that turn the text around them, and halves of a character. */
const UNSHOWABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

/** Whatever was typed or linked as a name, as one short line. It is empty for none. */
export function tidyName(given: unknown): string {
  if (typeof given !== 'string') return '';
  const line = given.replace(UNSHOWABLE, ' ').replace(/\s+/g, ' ').trim();
  return Array.from(line).slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Mail and chat programs take these for the sentence around a link. */
const PUNCTUATION = /[!'()*._~]/g;

/** What follows the code in a link, to carry a tidy name. */
export const nameQuery = (name: string): string =>
  name &&
  `?name=${encodeURIComponent(name).replace(
    PUNCTUATION,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  )}`;

/** The name that a pasted link or shared message carries. */
export function nameIn(pasted: string): string {
  const [, query] = /^[^]*\/tape\/[^?\s]*\?([^#\s>]*)/i.exec(pasted) ?? [];
  return tidyName(new URLSearchParams(query).get('name'));
}
