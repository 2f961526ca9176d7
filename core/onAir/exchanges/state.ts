import { STATES, statesOf } from '@/core/calls/districts';
import { clamp } from '@/core/numbers';

import { USUAL_CUTS, withCuts } from './cutNumbers';
import type { ExchangeRules } from './exchange';
import { oneWord } from './reading';

const LIKE_A_STATE = /^(?!TU$)[A-Z]{2,3}$/;
const DB_AN_S_UNIT = 4;
/** The share of callers who send 579 as 57N. Everyone cuts 599. */
const CUTTING = 0.6;

/** A path is as good one way as the other, so a weak caller hears you weakly. */
function reportAt(gainDb: number): string {
  const strength = clamp(9 + Math.round(gainDb / DB_AN_S_UNIT), {
    min: 3,
    max: 9,
  });
  return `${Math.min(5, strength)}${strength}9`;
}

/** A park activation: `57N OH OH`. */
export const state: ExchangeRules = {
  ...oneWord('state', (word) => (LIKE_A_STATE.test(word) ? word : null)),
  districtsOnly: true,
  draw: (facts, dice) =>
    facts.state ?? dice.oneOf(statesOf(facts.district) ?? STATES),
  callerSends(where, gainDb, dice) {
    const report = reportAt(gainDb);
    const cuts = dice.chance(CUTTING) || report === '599' ? USUAL_CUTS : {};
    return `${withCuts(report, cuts)} ${where} ${where}`;
  },
  youSend: () => '5NN',
};
