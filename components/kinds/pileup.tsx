import { callerRows, type CallerLines } from '@/components/review/CallerRow';
import { entryRow } from '@/components/review/EntryRow';
import { Total } from '@/components/review/Figure';
import { MissFacts } from '@/components/review/MissFacts';
import { PointsLine } from '@/components/review/PointsLine';
import { Ranking } from '@/components/review/Ranking';
import { UseSetupButton } from '@/components/setup/UseSetupButton';
import { filterFor } from '@/core/api/scores';
import { copyRate, wasMissed, wasMistyped } from '@/core/review/figures';

import type { KindView } from './view';

/** The lists of a run in which calls are copied, with these lines in a caller's row. */
export const listsWith =
  (Lines: CallerLines): KindView['listsOf'] =>
  ({ results, log, entries }) => ({
    callers: callerRows(results, Lines),
    missed: callerRows(results.filter(wasMissed), Lines),
    ...(results.some(wasMistyped) && {
      mistyped: callerRows(results.filter(wasMistyped), Lines),
    }),
    // A run from before logs were kept has no entries to list.
    ...(log && { entries: entries.map(entryRow) }),
  });

export const pileup: KindView = {
  Headline: Total,
  Ranking,
  ringPercent: ({ results }) => copyRate(results).percent,
  listsOf: listsWith(MissFacts),
  Points: PointsLine,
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
