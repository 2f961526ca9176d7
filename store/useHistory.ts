import { create } from 'zustand';

import { isSameGroup, type GroupRef, type Run } from '@/core/run';
import { history } from '@/services/storage/device';
import { deviceStore } from '@/services/storage/deviceStore';
import type { HistoryChange, RunScope } from '@/services/storage/history';
import { dropOldIndexes } from '@/services/storage/migrations';

interface HistoryState {
  /** The run that ended last, so that its review waits for no storage. */
  latest: Run | null;
  /** Ended runs that storage refused. They wait here to be tried again. */
  unsaved: Run[];
  /** What storage last gave as its reason. */
  refusal: unknown;
  /** Follows the history from now on, and takes in what a closed page left. */
  open(): Promise<void>;
  /** Resolves to whether storage took the run. */
  save(run: Run): Promise<boolean>;
}

const covers = (scope: RunScope, run: Run): boolean =>
  Object.entries(scope).every(
    ([name, value]) => run[name as keyof RunScope] === value,
  );

export const useHistory = create<HistoryState>((set, get) => {
  let askedToKeep = false;

  /** Whichever tab deletes a run, neither Review nor Retry may bring it back. */
  function forget(scope: RunScope): void {
    const { latest, unsaved } = get();
    set({
      latest: latest && covers(scope, latest) ? null : latest,
      unsaved: unsaved.filter((run) => !covers(scope, run)),
    });
  }

  /** Another tab or an import may have stored a run that is waiting here. */
  async function dropStored(): Promise<void> {
    const loaded = await history.loadMany(get().unsaved).catch(() => []);
    const isStored = ({ id, ending }: Run): boolean =>
      loaded.some(({ value }) => value?.id === id && value.ending === ending);
    set({ unsaved: get().unsaved.filter((run) => !isStored(run)) });
  }

  function follow({ deleted }: HistoryChange): void {
    if (deleted) forget(deleted);
    else if (get().unsaved.length > 0) void dropStored();
  }

  return {
    latest: null,
    unsaved: [],
    refusal: null,

    async open() {
      history.subscribe(follow);
      // If this fails, the next launch does it.
      await dropOldIndexes(deviceStore.texts).catch(() => undefined);
      const refused = await history.recoverRuns();
      set({ unsaved: [...refused, ...get().unsaved] });
    },

    async save(run) {
      set({ latest: run });
      const saved = await history.save(run).then(
        () => true,
        (refusal: unknown) => {
          set({ refusal });
          return false;
        },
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
  };
});

/** A group's ended runs that storage refused. */
export const useUnsavedIn = (group: GroupRef): Run[] =>
  useHistory(({ unsaved }) => unsaved).filter((run) => isSameGroup(run, group));
