import { isCall } from '@/core/calls/shape';
import type { Dice } from '@/core/random';

/** The shorter letter that an operator keys in place of each digit. */
type Cuts = Readonly<Record<string, string>>;

export const USUAL_CUTS: Cuts = { 0: 'T', 9: 'N' };

/** Each habit, with the share of callers who have it or one listed before it. */
export const HABITS: readonly { cuts: Cuts; upToShare: number }[] = [
  { cuts: {}, upToShare: 0.35 },
  { cuts: USUAL_CUTS, upToShare: 0.8 },
  { cuts: { 0: 'O', 9: 'N' }, upToShare: 0.9 },
  { cuts: { ...USUAL_CUTS, 1: 'A' }, upToShare: 0.96 },
  { cuts: { ...USUAL_CUTS, 1: 'A', 5: 'E' }, upToShare: 1 },
];

const DIGITS: Cuts = { T: '0', O: '0', A: '1', E: '5', N: '9' };

export const isNumber = (text: string): boolean => /^\d+$/.test(text);

export const withCuts = (number: string, cuts: Cuts): string =>
  number.replace(/\d/g, (digit) => cuts[digit] ?? digit);

/** A number as one caller keys it. */
export function cutByHabit(number: string, dice: Dice): string {
  const share = dice.fraction();
  return withCuts(number, HABITS.find((it) => share < it.upToShare)!.cuts);
}

/** The number that a word stands for, with no leading zeros: `T4N` is 49. */
export function numberIn(word: string, mostDigits: number): string | null {
  const digits = word
    .replace(/\D/g, (letter) => DIGITS[letter] ?? letter)
    .replace(/^0+(?=.)/, '');
  // The O of ON4AA is no leading zero.
  const { length } = isCall(word) ? word : digits;
  return isNumber(digits) && length <= mostDigits ? digits : null;
}
