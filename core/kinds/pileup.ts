import { CopyGame } from '@/core/pileup/copyGame';
import { SPECIFIED } from '@/core/pileup/copyRules';
import { firstHearings, listenedMisses } from '@/core/progress/attention';
import { fateOf } from '@/core/review/figures';
import { isStandard } from '@/core/settings';

import type { Kind } from './kind';

/** The specification's run. Every other kind says how it differs from this. */
export const pileup: Kind = {
  names: ['pileup'],
  rules: { 2: (scenario) => new CopyGame(scenario, SPECIFIED) },
  unusedOptions: ['manners', 'exchange'],
  handedIn: false,
  twoWay: false,
  fit: (setup) => setup,
  listenerSettings: (chosen) => chosen,
  isCompleteEarly: () => false,
  again: ({ setup }) => ({ setup }),
  figure: ({ total }) => total,
  mistakes: listenedMisses,
  fatesIn: () => fateOf,
  firstHearings,
  excludes: ({ setup }, purpose) =>
    purpose === 'publishing' && !isStandard(setup) ? 'options' : null,
};
