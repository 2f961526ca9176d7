import { create } from 'zustand';

import { publishModeFor } from '@/core/publishing';
import { isPublishable, type Run, type RunRef } from '@/core/run';
import { Publisher } from '@/services/api/publisher';
import { api } from '@/services/api/server';
import { watchOnline } from '@/services/device/connectivity';
import { refetch } from '@/services/queryClient';
import { history, publishQueue } from '@/services/storage/device';

import { useAccount } from './useAccount';
import { useSettings } from './useSettings';

interface Publishing {
  /** False until the device has said otherwise. */
  online: boolean;
  /** The run that has just ended, if the operator is to be asked about it. */
  askingAbout: string | null;
  /** Sends the queue now, on each sign-in, and whenever the network returns. */
  watch(): () => void;
  /** Queues a run that has just been saved, or asks about it, as agreed. */
  offer(run: Run): Promise<void>;
  publish(run: RunRef): Promise<void>;
  askAbout(runId: string | null): void;
}

export const usePublishing = create<Publishing>((set, get) => {
  const publisher = new Publisher({
    api,
    history,
    queue: publishQueue,
    sender: () =>
      get().online ? (useAccount.getState().profile?.userId ?? null) : null,
    onChange: () => refetch('history', 'leaderboard', 'ownScores'),
  });

  return {
    online: false,
    askingAbout: null,

    watch() {
      const stops = [
        useAccount.subscribe((now, before) => {
          if (now.profile?.userId !== before.profile?.userId) publisher.wake();
        }),
        watchOnline((online) => {
          set({ online });
          if (!online) return;
          refetch('leaderboard', 'ownScores');
          publisher.wake();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },

    async offer(run) {
      const { profile } = useAccount.getState();
      const own = profile?.callsign && profile.userId === run.owner;
      if (!own || !isPublishable(run)) return;
      const mode = publishModeFor(
        useSettings.getState().settings,
        profile.userId,
      );
      if (mode === 'prompt') get().askAbout(run.id);
      // A run that could not be queued shows Publish, as in manual mode.
      if (mode === 'auto')
        await get()
          .publish(run)
          .catch(() => undefined);
    },

    async publish(run) {
      const { profile } = useAccount.getState();
      if (!profile) return;
      await publisher.enqueue(run, profile.userId);
      publisher.wake();
    },

    askAbout: (askingAbout) => set({ askingAbout }),
  };
});
