import { Total } from '@/components/review/Figure';
import { MissFacts } from '@/components/review/MissFacts';
import { PointsCard } from '@/components/review/PointsCard';
import { Ranking } from '@/components/review/Ranking';
import { UseSetupButton } from '@/components/setup/UseSetupButton';
import { filterFor } from '@/core/api/scores';
import { copyRate, wasMissed } from '@/core/review/figures';

import type { KindView } from './view';

export const pileup: KindView = {
  Headline: Total,
  Ranking,
  ringPercent: ({ results }) => copyRate(results).percent,
  listsOf: ({ results, log, entries }) => ({
    callers: results,
    missed: results.filter(wasMissed),
    // A run from before logs were kept has no entries to list.
    ...(log && { entries }),
  }),
  Cards: PointsCard,
  MissLines: MissFacts,
  rowTestID: 'bests-row',
  openGroup: (stack, { algoVersion, setupSignature }) =>
    stack.navigate('Setup', { algoVersion, setupSignature }),
  GroupButton: UseSetupButton,
  openBoard: (stack, { setup, log }) =>
    stack.navigate('Leaderboard', {
      ...filterFor(setup),
      // A run with no record cannot be replayed, and is listed only there.
      ...(log === null && { view: 'all' }),
    }),
};
