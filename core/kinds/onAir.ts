import { EMPTY_DIRECTORY } from '@/core/onAir/exchanges/exchange';
import { EXCHANGE_RULES } from '@/core/onAir/exchanges/exchanges';
import { OnAirGame } from '@/core/onAir/onAirGame';
import { ratePerHour } from '@/core/onAir/record';

import type { Kind } from './kind';
import { pileup } from './pileup';

/** A pileup whose callers hear you. Its result is good contacts an hour. */
export const onAir: Kind = {
  ...pileup,
  names: ['onAir', ...pileup.names],
  rules: {
    2: (scenario) =>
      new OnAirGame({
        ...scenario,
        rules: EXCHANGE_RULES[scenario.settings.exchange],
        directory: EMPTY_DIRECTORY,
      }),
  },
  unusedOptions: [],
  figure: ({ total, durationSec }) => ratePerHour(total, durationSec),
  // A call can be asked for again, so a copy says little of the copy speed.
  excludes: (_, purpose) => (purpose === 'bests' ? null : 'onAir'),
};
