// prettier-ignore
const CODES: Readonly<Record<string, string>> = {
  A: '.-', B: '-...', C: '-.-.', D: '-..', E: '.', F: '..-.', G: '--.',
  H: '....', I: '..', J: '.---', K: '-.-', L: '.-..', M: '--', N: '-.',
  O: '---', P: '.--.', Q: '--.-', R: '.-.', S: '...', T: '-', U: '..-',
  V: '...-', W: '.--', X: '-..-', Y: '-.--', Z: '--..',
  0: '-----', 1: '.----', 2: '..---', 3: '...--', 4: '....-', 5: '.....',
  6: '-....', 7: '--...', 8: '---..', 9: '----.', '/': '-..-.', '?': '..--..',
};

/** PARIS lengths, in dits. */
export const PARIS = {
  dit: 1,
  dah: 3,
  elementGap: 1,
  letterGap: 3,
  wordGap: 7,
} as const;
export type Stroke = keyof typeof PARIS;

const NOT_IN_A_CALL = /[^A-Z0-9/]/;

/**
 * Whether a text holds only what a call may. It looks for a wrong character,
 * because Hermes takes three times as long over a pattern that matches.
 */
export const isSendable = (text: string): boolean =>
  text !== '' && !NOT_IN_A_CALL.test(text);

/** What a message may hold: words, which can have a `?`, one space apart. */
export const SENDABLE_MESSAGE = /^[A-Z0-9/?]+( [A-Z0-9/?]+)*$/;

export const ditMs = (wpm: number): number => 1200 / wpm;

function unsendable(character: string): never {
  throw new RangeError(`No Morse code for "${character}"`);
}

/** Text as elements and gaps in turn, starting and ending with an element. */
export function strokesOf(text: string): Stroke[] {
  const strokes: Stroke[] = [];
  let gap: Stroke = 'letterGap';
  for (const character of text) {
    if (character === ' ') {
      gap = 'wordGap';
      continue;
    }
    const code = CODES[character] ?? unsendable(character);
    for (let i = 0; i < code.length; i++) {
      if (strokes.length > 0) strokes.push(i > 0 ? 'elementGap' : gap);
      strokes.push(code[i] === '.' ? 'dit' : 'dah');
    }
    gap = 'letterGap';
  }
  return strokes;
}

/** The length of each character, by its code unit. */
const CHARACTER_DITS: number[] = [];
for (const character of Object.keys(CODES))
  CHARACTER_DITS[character.charCodeAt(0)] = strokesOf(character).reduce(
    (dits, stroke) => dits + PARIS[stroke],
    0,
  );

/**
 * The gap between two letters. With Farnsworth spacing it is stretched, as the
 * ARRL defines it, until the word PARIS goes at the lower of the two speeds.
 */
export function letterGapDits(
  wpm: number,
  farnsworthWpm?: number | null,
): number {
  if (!farnsworthWpm || farnsworthWpm >= wpm) return PARIS.letterGap;
  const delaySec = (60 * wpm - 37.2 * farnsworthWpm) / (farnsworthWpm * wpm);
  return (1000 * ((3 * delaySec) / 19)) / ditMs(wpm);
}

const WORD_GAP_IN_LETTER_GAPS = PARIS.wordGap / PARIS.letterGap;

/** The gap between two words, which Farnsworth spacing stretches as well. */
export const wordGapMs = (wpm: number, farnsworthWpm?: number | null): number =>
  WORD_GAP_IN_LETTER_GAPS * letterGapDits(wpm, farnsworthWpm) * ditMs(wpm);

/** From the first key-down to the last key-up. No fist changes it. */
export function sendLengthMs(
  text: string,
  wpm: number,
  farnsworthWpm?: number | null,
): number {
  const letterGap = letterGapDits(wpm, farnsworthWpm);
  // A space has a letter gap on each side, and makes up the rest of a word gap.
  const space = (WORD_GAP_IN_LETTER_GAPS - 2) * letterGap;
  let dits = letterGap * (text.length - 1);
  for (let i = 0; i < text.length; i++) {
    dits +=
      CHARACTER_DITS[text.charCodeAt(i)] ??
      (text[i] === ' ' ? space : unsendable(text[i]!));
  }
  return dits * ditMs(wpm);
}
