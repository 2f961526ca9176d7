import { BUNDLED_LIST_ID, BUNDLED_LIST_IDS } from '@/constants/rules';
import { sum, upTo } from '@/core/numbers';

import type { Recipe, Tape } from './tape';

/** Five bits a character. It has no 0, O, 1 or I, which readers confuse. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CHARACTER_BITS = 5;

/** How one setting is written. A null, where there can be one, is written as 0. */
interface Field {
  bits: number;
  min: number;
  max: number;
  /** The value is written as so many of these. */
  unit?: number;
  as?: 'nullable' | 'toggle';
}
type Layout = Record<keyof Recipe, Field>;

const LEVEL = { bits: 2, min: 0, max: 3 };

/**
 * The recipe's fields in their order, for each version of the tape's rules. They
 * owe nothing to today's settings, because a released layout never changes.
 */
export const LAYOUTS: Record<number, Layout> = {
  2: {
    callers: { bits: 4, min: 1, max: 10 },
    baseWpm: { bits: 6, min: 10, max: 50 },
    runLengthSec: { bits: 5, min: 60, max: 600, unit: 30 },
    repeats: { bits: 3, min: 1, max: 5, as: 'nullable' },
    fist: LEVEL,
    chirp: LEVEL,
    clicks: LEVEL,
    hum: LEVEL,
    qsb: LEVEL,
    noise: LEVEL,
    pitchSpreadHz: { bits: 10, min: 300, max: 900 },
    speedSpread: { bits: 4, min: 0, max: 10 },
    strengthSpreadDb: { bits: 5, min: 0, max: 20 },
    farnsworthWpm: { bits: 5, min: 5, max: 30, as: 'nullable' },
    longestCall: { bits: 5, min: 3, max: 20, as: 'nullable' },
    noPortables: { bits: 1, min: 0, max: 1, as: 'toggle' },
  },
};

/*
 * A code is its version, the start of its list's id, its seed, its recipe and a
 * check. The first and last stand where they do in every version, so that an
 * older app can tell a newer code from a mistyped one.
 */
const LIST_BITS = 18;
const SEED_BITS = 32;
const CHECK_LENGTH = 3;

const newestVersion = (): number =>
  Math.max(...Object.keys(LAYOUTS).map(Number));

const lengthOf = (layout: Layout): number =>
  1 +
  sum([
    LIST_BITS,
    SEED_BITS,
    ...Object.values(layout).map(({ bits }) => bits),
  ]) /
    CHARACTER_BITS +
  CHECK_LENGTH;

const startOf = (listId: string): number =>
  parseInt(listId, 16) >>> (32 - LIST_BITS);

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

/** A field's value, or undefined if the number lies outside its range. */
function valueIn({ min, max, unit = 1, as }: Field, written: number): unknown {
  if (as === 'toggle') return written === 1;
  if (as === 'nullable' && written === 0) return null;
  const value = written * unit;
  return value >= min && value <= max ? value : undefined;
}

/** Callers on a tape never react, so with unlimited repeats the first would never leave. */
const IN_PLACE_OF_UNLIMITED = 3;

/** A new tape. Whatever else the settings hold is left out of it. */
export function makeTape(settings: Recipe, seed: number): Tape {
  const version = newestVersion();
  const recipe = {
    ...settings,
    repeats: settings.repeats ?? IN_PLACE_OF_UNLIMITED,
    // A setup on air can be longer than any tape.
    runLengthSec: Math.min(
      settings.runLengthSec,
      LAYOUTS[version]!.runLengthSec.max,
    ),
  };
  const written = [
    bitsOf(version, CHARACTER_BITS),
    bitsOf(startOf(BUNDLED_LIST_ID), LIST_BITS),
    bitsOf(seed >>> 0, SEED_BITS),
    ...Object.entries(LAYOUTS[version]!).map(([name, { bits, unit = 1 }]) =>
      bitsOf(Number(recipe[name as keyof Recipe]) / unit, bits),
    ),
  ];
  const tape = readMadeCode(withCheck(spell(written.join(''))));
  if (typeof tape === 'string')
    throw new RangeError('A tape code cannot hold these settings');
  return tape;
}

/** Reads a code that is in upper case and holds no spaces or dashes. */
export function readMadeCode(code: string): Tape | CodeProblem {
  const [algoVersion = -1, ...digits] = digitsOf(code);
  if (algoVersion < 0 || digits.includes(-1)) return 'mistyped';
  const layout = LAYOUTS[algoVersion];
  if (layout && code.length < lengthOf(layout)) return 'cut';
  if (withCheck(code.slice(0, -CHECK_LENGTH)) !== code) return 'mistyped';
  if (!layout) return algoVersion > newestVersion() ? 'newer' : 'mistyped';
  if (code.length > lengthOf(layout)) return 'mistyped';

  const written = digits.map((digit) => bitsOf(digit, CHARACTER_BITS)).join('');
  let at = 0;
  const next = (bits: number): number =>
    parseInt(written.slice(at, (at += bits)), 2);
  const [list, seed] = [next(LIST_BITS), next(SEED_BITS)];
  const listId = BUNDLED_LIST_IDS.find((id) => startOf(id) === list);
  const fields = Object.entries(layout).map(([name, field]) => [
    name,
    valueIn(field, next(field.bits)),
  ]);
  // A sound code with another list or wider settings is from a later release.
  if (!listId || fields.some(([, value]) => value === undefined))
    return 'newer';
  const recipe = Object.fromEntries(fields) as Recipe;
  return { code, algoVersion, listId, seed, recipe, daily: null };
}
