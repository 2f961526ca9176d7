import { CopyGame } from '@/core/pileup/copyGame';
import { SPECIFIED } from '@/core/pileup/copyRules';
import { Ladder, settledWpm } from '@/core/pileup/ladder';
import { copyRate } from '@/core/review/figures';

import type { Kind } from './kind';
import { pileup } from './pileup';

export const MOST_LADDER_CALLERS = 3;

/** With fewer copies than this, the rung says nothing of the operator. */
const FEWEST_COPIES = 3;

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
  unusedOptions: [...pileup.unusedOptions, 'speedSpread', 'farnsworthWpm'],
  // More repeats raise the settled speed, and more callers lower it. With as
  // many of one as of the other, it stays at the operator's limit.
  fit(setup) {
    const callers = Math.min(setup.callers, MOST_LADDER_CALLERS);
    return { ...setup, callers, repeats: callers };
  },
  figure: ({ results, rungs, endedAtMs }) =>
    copyRate(results).copied < FEWEST_COPIES
      ? null
      : Math.round(settledWpm(rungs, endedAtMs)),
  excludes: (_, purpose) => (purpose === 'publishing' ? 'ladder' : null),
};
