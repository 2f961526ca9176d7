/** What was typed, as a callsign: `k1 abØ ` reads as `K1AB0`. */
export const tidyCall = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200B-\u200D]/g, '')
    .replace(/Ø/g, '0');

/** The words between spaces and commas, each tidied as a callsign is. */
export const tidyWords = (typed: string): string[] =>
  typed.split(/[\s,]/).map(tidyCall).filter(Boolean);
