import { create } from 'zustand';

import { publishModeFor } from '@/core/publishing';
import type { GroupRef, Run, RunRef } from '@/core/run';
import type { Settings } from '@/core/settings';
import { outdate } from '@/services/queryClient';
import { history } from '@/services/storage/device';

import { useAccount } from './useAccount';
import { usePreferences } from './usePreferences';
import { usePublishing } from './usePublishing';

interface Ended {
  run: Run;
  /** Who was signed in when it started. */
  userId: string | undefined;
}

interface Records {
  /** The run that ended last, so that its review waits for no storage. */
  latest: Run | null;
  /** Ended runs that storage refused. They exist only here. */
  unsaved: Ended[];
  keep(ended: Ended): Promise<void>;
  retrySaving(): Promise<void>;
  deleteRun(run: RunRef): Promise<void>;
  deleteGroup(group: GroupRef): Promise<void>;
  deleteAll(): Promise<void>;
}

/** Only a complete run, made by the account now signed in, is ever offered. */
function modeFor({ run, userId }: Ended): Settings['publishMode'] {
  const { profile } = useAccount.getState();
  return run.complete && profile?.callsign && profile.userId === userId
    ? publishModeFor(usePreferences.getState().settings, userId)
    : 'manual';
}

export const useRecords = create<Records>((set, get) => {
  async function save(ended: Ended): Promise<void> {
    const saved = await history.save(ended.run).then(
      () => true,
      () => false,
    );
    const others = get().unsaved.filter((each) => each !== ended);
    set({ unsaved: saved ? others : [...others, ended] });
    outdate('history');
    if (!saved || modeFor(ended) !== 'auto') return;
    const queued = usePublishing.getState().publish(ended.run);
    // A run that could not be queued shows Publish, as in manual mode.
    await queued.catch(() => undefined);
  }

  function afterDeleting(deletion: Promise<void>): Promise<void> {
    set({ latest: null });
    return deletion.finally(() => outdate('history'));
  }

  return {
    latest: null,
    unsaved: [],

    keep(ended) {
      set({ latest: ended.run });
      if (modeFor(ended) === 'prompt') {
        usePublishing.getState().askAbout(ended.run.id);
      }
      return save(ended);
    },

    async retrySaving() {
      for (const ended of get().unsaved) await save(ended);
    },

    deleteRun: (run) => afterDeleting(history.deleteRun(run)),
    deleteGroup: (group) => afterDeleting(history.deleteGroup(group)),
    deleteAll: () => afterDeleting(history.deleteAll()),
  };
});
