import { ALGO_VERSION, BUNDLED_LIST_ID } from '@/constants/rules';
import { upTo } from '@/core/numbers';
import { runSettingsSchema } from '@/core/settings';

import type { Recipe, Tape } from './tape';

/** Five bits a character. It has no 0, O, 1 or I, which readers confuse. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CHARACTER_BITS = 5;

/**
 * What a code holds, in order, and in how many bits. In every version the code
 * starts with the rules' version and ends with the check, so that an older app
 * can tell a newer code from a mistyped one.
 */
const LAYOUT = Object.entries({
  algoVersion: 5,
  list: 18,
  seed: 32,
  callers: 4,
  baseWpm: 6,
  halfMinutes: 5,
  repeats: 3,
  fist: 2,
  chirp: 2,
  clicks: 2,
  hum: 2,
  qsb: 2,
  noise: 2,
  pitchSpreadHz: 10,
  speedSpread: 4,
  strengthSpreadDb: 5,
  farnsworthWpm: 5,
  longestCall: 5,
  noPortables: 1,
});
const CHECK_LENGTH = 3;
const CODE_LENGTH = 23 + CHECK_LENGTH;

/** The first 18 bits of the list's id. */
const LIST = parseInt(BUNDLED_LIST_ID, 16) >>> 14;

/** A prime, so that one wrong character or two swapped always change the check. */
const CHECK_MODULUS = 32_749;

export type CodeProblem = 'mistyped' | 'cut' | 'newer';

const bitsOf = (value: number, width: number): string =>
  value.toString(2).padStart(width, '0');

const spell = (bits: string): string =>
  upTo(bits.length / CHARACTER_BITS)
    .map((i) => bits.slice(i * CHARACTER_BITS, (i + 1) * CHARACTER_BITS))
    .map((five) => ALPHABET[parseInt(five, 2)])
    .join('');

const digitsOf = (text: string): number[] =>
  Array.from(text, (character) => ALPHABET.indexOf(character));

function checkOf(body: string): string {
  const remainder = digitsOf(body).reduce(
    (rest, digit) => (rest * ALPHABET.length + digit) % CHECK_MODULUS,
    1,
  );
  return spell(bitsOf(remainder, CHECK_LENGTH * CHARACTER_BITS));
}

/** Adds the check to the characters before it. */
export const withCheck = (body: string): string => body + checkOf(body);

const recipeSchema = runSettingsSchema.omit({
  mode: true,
  callSource: true,
  tape: true,
  binaural: true,
  toneCentreHz: true,
  resultTones: true,
  keepEarphonesAwake: true,
});

/** A new tape. Whatever else the settings hold is left out of it. */
export function makeTape(settings: Recipe, seed: number): Tape {
  const recipe = recipeSchema.parse(settings);
  const fields: Record<string, number | boolean | null> = {
    ...recipe,
    algoVersion: ALGO_VERSION,
    list: LIST,
    seed: seed >>> 0,
    halfMinutes: recipe.runLengthSec / 30,
  };
  // Null and false are both written as 0.
  const bits = LAYOUT.map(([name, width]) =>
    bitsOf(Number(fields[name]), width),
  );
  const code = withCheck(spell(bits.join('')));
  return { code, seed: seed >>> 0, recipe, daily: null };
}

/** Reads a code that is in upper case and holds no spaces or dashes. */
export function readMadeCode(code: string): Tape | CodeProblem {
  const digits = digitsOf(code);
  if (digits.includes(-1)) return 'mistyped';
  const ofThisVersion = digits[0] === ALGO_VERSION;
  if (ofThisVersion && code.length < CODE_LENGTH) return 'cut';
  if (withCheck(code.slice(0, -CHECK_LENGTH)) !== code) return 'mistyped';
  if (!ofThisVersion) return digits[0]! > ALGO_VERSION ? 'newer' : 'mistyped';
  if (code.length > CODE_LENGTH) return 'mistyped';

  const bits = digits.map((digit) => bitsOf(digit, CHARACTER_BITS)).join('');
  let at = 0;
  const fields = Object.fromEntries(
    LAYOUT.map(([name, width]) => [
      name,
      parseInt(bits.slice(at, (at += width)), 2),
    ]),
  );
  const { data: recipe } = recipeSchema.safeParse({
    ...fields,
    runLengthSec: 30 * fields.halfMinutes!,
    repeats: fields.repeats || null,
    farnsworthWpm: fields.farnsworthWpm || null,
    longestCall: fields.longestCall || null,
    noPortables: fields.noPortables === 1,
  });
  // A sound code with another list or wider settings is from a later release.
  if (!recipe || fields.list !== LIST) return 'newer';
  return { code, seed: fields.seed!, recipe, daily: null };
}
