import { EMPTY_DIRECTORY } from '@/core/calls/directory';
import { EXCHANGE_RULES } from '@/core/onAir/exchanges/exchanges';
import { ownCallOf } from '@/core/onAir/messages';
import { OnAirGame } from '@/core/onAir/onAirGame';
import { ratePerHour } from '@/core/onAir/record';
import { copyRate, wasMissed } from '@/core/review/figures';
import type { CallerResult } from '@/core/run';

import type { Kind } from './kind';
import { pileup } from './pileup';

const wasWorkedAtOnce = ({ status, call, texts = [] }: CallerResult): boolean =>
  status === 'copied' &&
  texts.filter((text) => text.includes(call)).length <= 1;

/** A pileup whose callers hear you. Its result is good contacts an hour. */
export const onAir: Kind = {
  ...pileup,
  names: ['onAir', ...pileup.names],
  rules: {
    2: (scenario) =>
      new OnAirGame({
        ...scenario,
        rules: EXCHANGE_RULES[scenario.settings.exchange],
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
  firstHearings: ({ results }) => [
    results.filter(wasWorkedAtOnce).length,
    copyRate(results).heard,
  ],
  // A call can be asked for again, so a copy says little of the copy speed.
  excludes: (_, purpose) => (purpose === 'bests' ? null : 'onAir'),
};
