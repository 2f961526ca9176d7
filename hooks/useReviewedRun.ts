import type { Run, RunRef } from '@/core/run';
import { useHistory } from '@/store/useHistory';

import { useStoredRun } from './historyQueries';

interface Reviewed {
  run: Run | undefined;
  /** Storage refused it, so it exists only in memory. */
  unsaved: boolean;
  query: ReturnType<typeof useStoredRun>;
}

/** A run from storage, or from memory until storage has taken it whole. */
export function useReviewedRun(ref: RunRef): Reviewed {
  const query = useStoredRun(ref);
  const refused = useHistory(({ unsaved }) =>
    unsaved.find(({ id }) => id === ref.id),
  );
  const justEnded = useHistory(({ latest }) =>
    latest?.id === ref.id ? latest : undefined,
  );
  const stored = query.data?.value;
  const whole = stored?.ending === 'unfinished' ? undefined : stored;
  return {
    run: refused ?? whole ?? justEnded ?? stored,
    unsaved: refused !== undefined,
    query,
  };
}
