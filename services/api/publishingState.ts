import type { StateCreator, StoreApi } from 'zustand';

import { publishModeFor } from '@/core/publishing';
import type { Run, RunRef } from '@/core/run';
import type { Consent } from '@/core/settings';
import type { Tabs } from '@/services/storage/otherTabs';

import type { AccountState } from './accountState';
import { Publisher, type PublisherParts } from './publisher';

export interface PublishingState {
  /** False until the device has said otherwise. */
  online: boolean;
  /** The run that has just ended, if the operator is to be asked about it. */
  askingAbout: string | null;
  /** Sends the queue now, on each sign-in, and whenever the network returns. */
  watch(): () => void;
  /** Queues a run that has just been saved, or asks about it, as agreed. */
  offer(run: Run): Promise<void>;
  /** Claims and queues a run, or retries it, for the signed-in account unless one is named. */
  publish(run: RunRef, userId?: string): Promise<void>;
  retryAll(): Promise<void>;
  askAbout(runId: string | null): void;
  /** Resolves once nothing is being sent. */
  idle(): Promise<void>;
}

interface Device extends Omit<PublisherParts, 'sender'> {
  account: StoreApi<AccountState>;
  otherTabs: Tabs;
  consent(): Consent;
  watchOnline(onChange: (online: boolean) => void): () => void;
}

/** When one device publishes, and for whom. */
export const publishingState =
  ({ account, ...device }: Device): StateCreator<PublishingState> =>
  (set, get) => {
    const publisher = new Publisher({
      ...device,
      sender: () => (get().online ? account.getState().client : null),
    });

    return {
      online: false,
      askingAbout: null,

      watch() {
        const stops = [
          account.subscribe((now, before) => {
            if (now.profile?.userId !== before.profile?.userId)
              set({ askingAbout: null });
            if (now.client !== before.client) publisher.resume();
          }),
          device.otherTabs.listen('queue', () => publisher.lookAgainLater()),
          device.watchOnline((online) => {
            set({ online });
            publisher.resume();
          }),
        ];
        return () => {
          stops.forEach((stop) => stop());
          set({ online: false });
          publisher.stop();
        };
      },

      async offer(run) {
        const { profile } = account.getState();
        if (!profile?.callsign) return;
        const mode = publishModeFor(run, device.consent(), profile.userId);
        if (mode === 'prompt') set({ askingAbout: run.id });
        if (mode !== 'auto') return;
        // A run that could not be queued shows Publish, as in manual mode.
        await publisher.enqueue(run, profile.userId).catch(() => undefined);
      },

      async publish(run, userId = account.getState().profile?.userId) {
        if (userId) await publisher.enqueue(run, userId);
      },

      async retryAll() {
        const { client } = account.getState();
        if (client) await publisher.retryAll(client.userId);
      },

      askAbout: (askingAbout) => set({ askingAbout }),
      idle: () => publisher.idle(),
    };
  };
