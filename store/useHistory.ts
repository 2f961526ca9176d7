import { create } from 'zustand';

import { isSameGroup, type GroupRef, type Run, type RunRef } from '@/core/run';
import { history } from '@/services/storage/device';
import { deviceStore } from '@/services/storage/deviceStore';
import { dropOldIndexes } from '@/services/storage/migrations';

interface HistoryState {
  /** The run that ended last, so that its review waits for no storage. */
  latest: Run | null;
  /** Ended runs that storage refused. They wait here to be tried again. */
  unsaved: Run[];
  /** Takes in what an older release, or a page that closed, left behind. */
  open(): Promise<void>;
  /** Resolves to whether storage took the run. */
  save(run: Run): Promise<boolean>;
  deleteRun(run: RunRef): Promise<void>;
  deleteGroup(group: GroupRef): Promise<void>;
  deleteAll(): Promise<void>;
}

export const useHistory = create<HistoryState>((set, get) => {
  let askedToKeep = false;

  /** Unsaved runs are deleted too, or Retry would bring them back. */
  async function deleting(
    deletion: Promise<void>,
    goes: (run: Run) => boolean,
  ): Promise<void> {
    set({ latest: null });
    await deletion;
    set({ unsaved: get().unsaved.filter((run) => !goes(run)) });
  }

  return {
    latest: null,
    unsaved: [],

    async open() {
      // If this fails, the next launch does it.
      await dropOldIndexes(deviceStore.texts).catch(() => undefined);
      const refused = await history.recoverSpares();
      set({ unsaved: [...refused, ...get().unsaved] });
    },

    async save(run) {
      set({ latest: run });
      const saved = await history.save(run).then(
        () => true,
        () => false,
      );
      const others = get().unsaved.filter(({ id }) => id !== run.id);
      set({ unsaved: saved ? others : [...others, run] });
      // Firefox asks the user, so this waits until there is a run to keep.
      if (saved && run.complete && !askedToKeep) {
        askedToKeep = true;
        deviceStore.askToKeep?.().catch(() => undefined);
      }
      return saved;
    },

    deleteRun: (run) =>
      deleting(history.deleteRun(run), ({ id }) => id === run.id),

    deleteGroup: (group) =>
      deleting(history.deleteGroup(group), (run) => isSameGroup(run, group)),
    deleteAll: () => deleting(history.deleteAll(), () => true),
  };
});
