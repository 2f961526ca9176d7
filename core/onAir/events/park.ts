import type { Profile } from '@/core/calls/directory';
import { Dice } from '@/core/random';

import type { OnAirEvent, Part } from './event';
import { STATE } from './parts';
import { SMALL_TALK } from './smallTalk';

/** The share of hunters who are in a park themselves. */
const ACTIVATORS = 0.1;
const PARK_NUMBERS = { min: 1000, max: 6400 };
const PARK = /^(?:[A-Z]{2} )?\d{4,5}$/;

const isPark = (text: string): boolean => PARK.test(text);

/** A call is in the same park in every run, if it is in one at all. */
function parkOf({ call, country }: Profile): string | null {
  const prefix = { K: 'US', KH6: 'US', KL: 'US', VE: 'CA' }[country];
  const dice = new Dice(0, `park ${call}`);
  return prefix && dice.chance(ACTIVATORS)
    ? `${prefix} ${dice.integer(PARK_NUMBERS)}`
    : null;
}

/** A park is right as `US 1234`, as `US1234` and as `1234`. */
const STATE_OR_PARK: Part = {
  name: 'stateOrPark',
  valueOf(word) {
    const spaced = word.replace(/^[A-Z]{2}(?=\d)/, '$& ');
    return isPark(spaced) ? spaced : STATE.valueOf(word);
  },
  isLikely: STATE.isLikely,
  joined: (words) =>
    words
      .join(' ')
      .replace(/\b([A-Z]{2}) (?=\d{4,5}\b)/g, (apart, prefix: string) =>
        SMALL_TALK.has(prefix) ? apart : prefix,
      )
      .split(' '),
  meant: (typed, sent) => (sent.endsWith(` ${typed}`) ? sent : typed),
};

const SHORT = {
  'TU {rst} {stateOrPark} {stateOrPark} BK': 2,
  'UR {rst} {stateOrPark} {stateOrPark} BK': 2,
  'R {rst} {stateOrPark} BK': 1,
};

const CHATTY = {
  'BK GM UR {rst} {rst} {stateOrPark} {stateOrPark} BK': 5,
  'BK TU {rst} {rst} {stateOrPark} {stateOrPark} BK': 3,
  'R TU {rst} {rst} IN {stateOrPark} 73 BK': 1,
  'RR {rst} {stateOrPark} {stateOrPark} TU {your.name} BK': 2,
  'GM {your.name} UR {rst} {rst} {stateOrPark} {stateOrPark} BK': 3,
  'BK GA UR {rst} {stateOrPark} {stateOrPark} TNX FER PARK BK': 1,
  'BK QSL {stateOrPark} {stateOrPark} UR {rst} {rst} BK': 1,
  'R GM ES TU UR {rst} QTH {stateOrPark} {stateOrPark} 73 K': 1,
  'BK OK FB {rst} HR IN {stateOrPark} {stateOrPark} GL BK': 1,
};

const FROM_A_PARK = {
  'BK TU UR {rst} {rst} AT {stateOrPark} {stateOrPark} BK': 3,
  'R GM UR {rst} {rst} P2P {stateOrPark} {stateOrPark} BK': 2,
  'BK UR {rst} {stateOrPark} {stateOrPark} TNX P2P BK': 2,
};

/** An activation in Parks on the Air. The skill is to find the state in the talk. */
export const park: OnAirEvent = {
  parts: [STATE_OR_PARK],
  dxShare: 0.05,
  isContest: false,
  exchangeOf: (caller, _, isPatient) =>
    (!isPatient && parkOf(caller)) || caller.state,

  cq: 'CQ POTA DE {your.call}',
  afterCall: (exchange) => (isPark(exchange) ? 'P2P' : ''),
  yourExchange: 'GM {rst} {rst} BK',
  theirExchange(exchange, isPatient) {
    if (isPatient || exchange === 'DX') return SHORT;
    return isPark(exchange) ? FROM_A_PARK : { ...SHORT, ...CHATTY };
  },
  request: 'QTH?',
  close: 'TU {stateOrPark} 73 EE',
  signOffShare: 0.6,
};
