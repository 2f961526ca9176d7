import { create } from 'zustand';

import type { RunRef } from '@/core/run';
import { Publisher } from '@/services/api/publisher';
import { api } from '@/services/api/server';
import { watchOnline } from '@/services/device/connectivity';
import { outdate } from '@/services/queryClient';
import { history, publishQueue } from '@/services/storage/device';

import { useAccount } from './useAccount';

interface Publishing {
  /** False until the device has said otherwise. */
  online: boolean;
  /** The run that has just ended, if the operator is to be asked about it. */
  askingAbout: string | null;
  /** Sends the queue now, on each sign-in, and whenever the network returns. */
  watch(): () => void;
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
    onChange: () => outdate('history', 'leaderboard', 'ownScores'),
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
          outdate('leaderboard', 'ownScores');
          publisher.wake();
        }),
      ];
      return () => stops.forEach((stop) => stop());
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
