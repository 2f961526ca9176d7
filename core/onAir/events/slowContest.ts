import type { OnAirEvent } from './event';
import { NAME, STATE } from './parts';

/** K1USN's slow speed test, the SST, which leaves time for a greeting. */
export const slowContest: OnAirEvent = {
  parts: [NAME, STATE],
  dxShare: 0.05,
  isContest: true,
  exchangeOf: ({ name, state }) => `${name} ${state}`,

  cq: 'CQ SST {your.call}',
  yourExchange: 'GE {your.name} {your.state}',
  theirExchange: () => ({
    'GE {your.name} {name} {state}': 4,
    'TU {your.name} {name} {state}': 1,
    'GA {your.name} {name} {state}': 1,
    'TU {name} {state} {name} {state}': 1,
    'TU {name} {state}': 1,
    '{name} {state}': 2,
  }),
  request: 'AGN?',
  close: 'GL {name} TU',
};
