import type { OnAirEvent } from './event';
import { numberPart } from './parts';

/** A contest such as CQ WW. */
export const zoneContest: OnAirEvent = {
  parts: [
    numberPart('zone', { mostDigits: 2, paddedTo: 2, paddingShare: 0.5 }),
  ],
  isContest: true,
  exchangeOf: ({ zone }) => zone,

  cq: 'CQ TEST {your.call}',
  yourExchange: '5NN {your.zone}',
  theirExchange: () => ({
    '5NN {zone}': 6,
    'TU 5NN {zone}': 3,
    'R 5NN {zone}': 1,
  }),
  request: 'NR?',
  close: 'TU',
};
