import { SETTINGS } from '@/constants/settings';
import { CopyGame } from '@/core/pileup/copyGame';
import { SPECIFIED } from '@/core/pileup/copyRules';
import { Ladder } from '@/core/pileup/ladder';

import type { Kind } from './kind';
import { pileup } from './pileup';

/** A pileup whose speed rises with each copy and falls with each miss. */
export const ladder: Kind = {
  ...pileup,
  names: ['ladder', ...pileup.names],
  rules: {
    2: (scenario) =>
      new CopyGame(scenario, {
        ...SPECIFIED,
        ladder: Ladder.startingAt(scenario.settings.baseWpm),
      }),
  },
  unusedOptions: [...pileup.unusedOptions, 'speedSpread'],
  // It could never go down if callers never gave up.
  fit: (setup) => ({
    ...setup,
    repeats: setup.repeats ?? SETTINGS.repeats.max,
  }),
  excludes: (_, purpose) => (purpose === 'publishing' ? 'ladder' : null),
};
