import { isCall } from '@/core/calls/shape';

import { cutByHabit, isNumber, numberIn } from './cutNumbers';
import type { OnAirEvent, Part } from './event';
import { NAME, STATE } from './parts';

const MOST_DIGITS = 6;
/** These are small talk too, but a guest from Scotland does send GM. */
const COUNTRIES = ['ES', 'GM', 'HR', 'OM', 'TU', 'UR'];

const isCutNumber = (word: string): boolean =>
  numberIn(word, MOST_DIGITS) !== null;

/** A member's number, or else a guest's state or country. */
const MEMBER: Part = {
  name: 'member',
  valueOf: (word) =>
    isCutNumber(word) || (/^[A-Z\d]{1,6}$/.test(word) && !isCall(word))
      ? word.replace(/^0+(?=.)/, '')
      : null,
  isLikely: (word) =>
    isCutNumber(word) || STATE.isLikely(word) || COUNTRIES.includes(word),
  keyed: (value, dice) => (isNumber(value) ? cutByHabit(value, dice) : value),
  // NE is Nebraska from one caller, and 95 from another.
  meant(typed, sent) {
    const isDigits = isNumber(sent) || /\d.*\d/.test(typed);
    return (
      (typed !== sent && isDigits && numberIn(typed, MOST_DIGITS)) || typed
    );
  },
};

/** The CWops club's CWT, which has no report. */
export const clubSprint: OnAirEvent = {
  parts: [NAME, MEMBER],
  isContest: true,
  exchangeOf: ({ name, member }) => `${name} ${member}`,

  cq: 'CQ CWT {your.call}',
  yourExchange: '{your.name} {your.member}',
  theirExchange: () => ({ '{name} {member}': 7, 'TU {name} {member}': 3 }),
  request: 'NR?',
  close: 'TU',
};
