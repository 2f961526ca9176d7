/** What was typed, as a callsign: `k1 abØ ` reads as `K1AB0`. */
export const tidyCall = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200B-\u200D]/g, '')
    .replace(/Ø/g, '0');
