import { cutByHabit, numberIn, USUAL_CUTS, withCuts } from './cutNumbers';
import type { ExchangeRules } from './exchange';
import { oneWord } from './reading';

const HIGHEST = 1800;
/** The share of callers who fill a number out to three digits with zeros. */
const PADDING = 0.6;

/** A contest such as CQ WPX: `5NN 1T4`. */
export const serial: ExchangeRules = {
  ...oneWord('serial', (word) => numberIn(word, 4)),
  draw(_, dice) {
    // Most entrants are casual, so low numbers are the commonest.
    const number = 1 + Math.floor(HIGHEST * dice.fraction() * dice.fraction());
    // Typed by itself, 599 is taken for the report.
    return String(number === 599 ? 600 : number);
  },
  callerSends: (number, _, dice) =>
    `5NN ${cutByHabit(number.padStart(dice.chance(PADDING) ? 3 : 0, '0'), dice)}`,
  youSend: (_, contactNumber) =>
    `5NN ${withCuts(String(contactNumber), USUAL_CUTS)}`,
};
