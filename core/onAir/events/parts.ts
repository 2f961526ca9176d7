import { STATES } from '@/core/calls/districts';

import { cutByHabit, numberIn } from './cutNumbers';
import type { Part } from './event';

// These are the parts that more than one event has.

/** A report is often typed with no space after it, as in `59914`. */
const withoutReport = (word: string): string =>
  word.replace(/^(?:5NN|599)(?=.)/, '');

/** The `paddingShare` of callers fill it out with zeros to `paddedTo` digits. */
export const numberPart = (
  name: string,
  size: { mostDigits: number; paddedTo: number; paddingShare: number },
): Part => ({
  name,
  valueOf: (word) => numberIn(withoutReport(word), size.mostDigits),
  isLikely: () => true,
  keyed(number, dice) {
    const length = dice.chance(size.paddingShare) ? size.paddedTo : 0;
    return cutByHabit(number.padStart(length, '0'), dice);
  },
});

/** A state, a province or DX. Any two letters are taken, so a slip is busted. */
export const STATE: Part = {
  name: 'state',
  valueOf: (word) => /^[A-Z]{2}$/.exec(withoutReport(word))?.[0] ?? null,
  isLikely: (word) => word === 'DX' || STATES.includes(word),
};

export const NAME: Part = {
  name: 'name',
  valueOf: (word) => (/^[A-Z]{2,}$/.test(word) ? word : null),
  isLikely: (word) => /^[A-Z]{3,}$/.test(word),
};
