import type { OnAirEvent } from './event';

/** A rare station's pileup, in which only the call is copied. */
export const dxpedition: OnAirEvent = {
  parts: [],
  isContest: false,
  exchangeOf: () => '',

  cq: 'CQ {your.call}',
  yourExchange: '5NN',
  theirExchange: () => ({
    '5NN TU': 6,
    'R 5NN': 2,
    'TU 5NN': 1,
    'R 5NN TU': 1,
  }),
  request: 'AGN?',
  close: 'TU',
};
