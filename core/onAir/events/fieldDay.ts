import type { OnAirEvent, Part } from './event';
import { STATE } from './parts';

/** How many transmitters a station has, and a letter for its site and power. */
const CLASS: Part = {
  name: 'class',
  valueOf: (word) => (/^\d\d?[A-Z]$/.test(word) ? word : null),
  isLikely: (word) => /^\d\d?[A-F]$/.test(word),
};

/** An ARRL or RAC section, or DX. Many sections are whole states. */
const SECTION: Part = {
  name: 'section',
  valueOf: (word) => (/^[A-Z]{2,3}$/.test(word) ? word : null),
  isLikely: STATE.isLikely,
};

/** ARRL Field Day. You are one transmitter at home, which is class 1D. */
export const fieldDay: OnAirEvent = {
  parts: [CLASS, SECTION],
  dxShare: 0.01,
  isContest: true,
  exchangeOf: (caller) => `${caller.class} ${caller.section}`,

  cq: 'CQ FD {your.call}',
  yourExchange: '1D {your.section}',
  theirExchange: () => ({
    '{class} {section}': 4,
    'R {class} {section}': 2,
    'TU {class} {section}': 2,
    '{class} {class} {section} {section}': 1,
    'QSL {class} {section} {class} {section}': 1,
  }),
  request: 'AGN?',
  close: 'TU',
};
