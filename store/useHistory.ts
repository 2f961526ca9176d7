import { create } from 'zustand';

import type { GroupRef, Run, RunRef } from '@/core/run';
import { history } from '@/services/storage/device';

interface HistoryState {
  /** The run that ended last, so that its review waits for no storage. */
  latest: Run | null;
  /** Ended runs that storage refused. They exist only here. */
  unsaved: Run[];
  /** Resolves to whether storage took the run. */
  save(run: Run): Promise<boolean>;
  deleteRun(run: RunRef): Promise<void>;
  deleteGroup(group: GroupRef): Promise<void>;
  deleteAll(): Promise<void>;
}

export const useHistory = create<HistoryState>((set, get) => {
  function afterDeleting(deletion: Promise<void>): Promise<void> {
    set({ latest: null });
    return deletion;
  }

  return {
    latest: null,
    unsaved: [],

    async save(run) {
      set({ latest: run });
      const saved = await history.save(run).then(
        () => true,
        () => false,
      );
      const others = get().unsaved.filter(({ id }) => id !== run.id);
      set({ unsaved: saved ? others : [...others, run] });
      return saved;
    },

    deleteRun: (run) => afterDeleting(history.deleteRun(run)),
    deleteGroup: (group) => afterDeleting(history.deleteGroup(group)),
    deleteAll: () => afterDeleting(history.deleteAll()),
  };
});
