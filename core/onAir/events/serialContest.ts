import type { OnAirEvent } from './event';
import { numberPart } from './parts';

const HIGHEST = 1800;

/** A contest such as CQ WPX. */
export const serialContest: OnAirEvent = {
  parts: [
    numberPart('serial', { mostDigits: 4, paddedTo: 3, paddingShare: 0.6 }),
  ],
  isContest: true,
  exchangeOf(_, dice) {
    // Most entrants are casual, so low numbers are the commonest.
    const number = 1 + Math.floor(HIGHEST * dice.fraction() * dice.fraction());
    // Typed by itself, 599 is taken for the report.
    return String(number === 599 ? 600 : number);
  },

  cq: 'CQ TEST {your.call}',
  yourExchange: '5NN {your.serial}',
  theirExchange: () => ({
    '5NN {serial}': 6,
    'TU 5NN {serial}': 3,
    'R 5NN {serial}': 1,
  }),
  request: 'NR?',
  close: 'TU',
};
