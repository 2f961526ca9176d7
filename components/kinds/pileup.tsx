import { Total } from '@/components/review/Figure';
import { PointsCard } from '@/components/review/PointsCard';
import { filterFor } from '@/core/api/scores';
import { setupDetail, setupTitle } from '@/i18n/format';

import type { KindView } from './view';

export const pileup: KindView = {
  Headline: Total,
  Cards: PointsCard,
  linesFor: (setup, listName) => [
    setupTitle(setup),
    setupDetail(setup, listName),
  ],
  openGroup: (stack, { algoVersion, setupSignature }) =>
    stack.navigate('Setup', { algoVersion, setupSignature }),
  openBoard: (stack, { setup, log }) =>
    stack.navigate('Leaderboard', {
      ...filterFor(setup),
      // A run with no record cannot be replayed, and is listed only there.
      ...(log === null && { view: 'all' }),
    }),
};
