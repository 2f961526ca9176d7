import { EMPTY_DIRECTORY } from '@/core/calls/directory';
import { EVENTS } from '@/core/onAir/events';
import { ownCallOf } from '@/core/onAir/messages';
import { OnAirGame } from '@/core/onAir/onAirGame';
import { contactsByCall, firstTryOf, ratePerHour } from '@/core/onAir/record';
import { wasMissed } from '@/core/review/figures';

import type { Kind } from './kind';
import { pileup } from './pileup';

/** A pileup whose callers hear you. Its result is good contacts an hour. */
export const onAir: Kind = {
  ...pileup,
  names: ['onAir', ...pileup.names],
  // A run on air is never re-run, so only today's rules exist.
  rules: {
    3: (scenario) =>
      new OnAirGame({
        ...scenario,
        rules: EVENTS[scenario.settings.exchange],
        directory: scenario.pool.directory ?? EMPTY_DIRECTORY,
      }),
  },
  unusedOptions: [],
  twoWay: true,
  listenerSettings: (chosen, callsign) => ({
    ...chosen,
    ownCall: ownCallOf(chosen.ownCall, callsign),
  }),
  figure: ({ total, durationSec }) => ratePerHour(total, durationSec),
  mistakes: ({ results }) => [
    ...results.filter(({ wrongAttempts }) => wrongAttempts > 0),
    ...results.filter((caller) => wasMissed(caller) && !caller.wrongAttempts),
  ],
  firstHearings(run) {
    const { count, outOf } = firstTryOf(run);
    return [count, outOf];
  },
  fatesIn(run) {
    const contacts = contactsByCall(run);
    return ({ call }) => {
      const result = contacts.get(call)?.result ?? 'notWorked';
      return result === 'good' ? 'copied' : result;
    };
  },
  // A call can be asked for again, so a copy says little of the copy speed.
  excludes: (_, purpose) => (purpose === 'bests' ? null : 'onAir'),
};
