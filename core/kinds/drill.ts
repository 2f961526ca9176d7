import { SETTINGS } from '@/constants/settings';
import type { PracticeOptions } from '@/core/settings';

import type { Kind, Plan, PlannedSetup } from './kind';

export const isDrill = ({
  callSource,
}: Pick<PracticeOptions, 'callSource'>): boolean => callSource === 'weakSpots';

/**
 * A drill in these conditions: of the named list, or else of the weak spots.
 * On air it keeps the event, and has one patient caller at a time.
 */
export const drillPlan = (setup: PlannedSetup, listId?: string): Plan => ({
  setup: {
    ...setup,
    ...(setup.mode === 'onAir'
      ? { callers: 1, manners: 0 }
      : { mode: 'pileup' }),
    // A Ladder's few sends are there to measure, and are too few to learn from.
    ...(setup.mode === 'ladder' && { repeats: SETTINGS.repeats.initial }),
    tape: null,
    callSource: 'weakSpots',
  },
  listId,
});

/** A kind of run played on known calls. It counts for nothing, and repeats its list. */
export const drill = (kind: Kind): Kind => ({
  ...kind,
  names: ['drill', ...kind.names],
  again: ({ setup, listId }) => ({ setup, listId: listId ?? undefined }),
  excludes: () => 'drill',
});
