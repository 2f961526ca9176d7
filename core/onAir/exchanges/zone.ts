import { cutByHabit, numberIn } from './cutNumbers';
import type { ExchangeRules } from './exchange';
import { oneWord } from './reading';

const ZONES = { min: 1, max: 40 };
/** The share of callers who send zone 5 as 05. */
const PADDING = 0.5;

/** A contest such as CQ WW: `5NN 14`. */
export const zone: ExchangeRules = {
  ...oneWord('zone', (word) => numberIn(word, 2)),
  draw: (facts, dice) => facts.zone ?? String(dice.integer(ZONES)),
  callerSends: (number, _, dice) =>
    `5NN ${cutByHabit(number.padStart(dice.chance(PADDING) ? 2 : 0, '0'), dice)}`,
  youSend: (you) => (you.zone ? `5NN ${you.zone}` : '5NN'),
};
