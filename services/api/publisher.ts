import { Mutex } from 'async-mutex';

import {
  refOf,
  type Publication,
  type RunRef,
  type Unlisted,
} from '@/core/run';
import type { History } from '@/services/storage/history';
import type {
  PendingPublish,
  PublishQueue,
} from '@/services/storage/publishQueue';

import type { ApiClient } from './client';
import { Refusal, Unreachable } from './failure';

const MAX_ATTEMPTS = 5;
/** For a 408 or 429 that names no time of its own. */
const DEFAULT_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 24 * 3600_000;

export const hasGivenUp = ({ attempts }: PendingPublish): boolean =>
  attempts >= MAX_ATTEMPTS;

export const unlistedAs = (unlisted: Unlisted): Publication => ({
  published: false,
  remoteId: null,
  unlisted,
});

export interface PublisherSetting {
  api: ApiClient;
  history: History;
  queue: PublishQueue;
  /** Whose runs may be sent now: nobody's while signed out or offline. */
  sender(): string | null;
  /** A run's publish state has changed. */
  onChange(): void;
}

/** Sends the queued runs, one at a time, and records what became of each. */
export class Publisher {
  private readonly sending = new Mutex();
  private alarm: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly setting: PublisherSetting) {}

  /** Queues a run, or gives a queued one a fresh set of attempts. */
  async enqueue(run: RunRef, userId: string): Promise<void> {
    const { queue, onChange } = this.setting;
    const queued = await queue.find(run);
    await queue.put({
      run: refOf(run),
      userId,
      attempts: queued && !hasGivenUp(queued) ? queued.attempts : 0,
      lastError: null,
      notBefore: queued?.notBefore ?? 0,
    });
    onChange();
  }

  /** Flushes in the background. If storage fails, the entries stay queued. */
  wake(): void {
    this.flush().catch(() => undefined);
  }

  flush(): Promise<void> {
    return this.sending.runExclusive(async () => {
      clearTimeout(this.alarm);
      const { queue, sender, onChange } = this.setting;
      const userId = sender();
      if (!userId) return;
      const entries = await queue.entriesOf(userId);
      const notBefore = Math.max(...entries.map((each) => each.notBefore));
      if (notBefore > Date.now()) return this.flushAt(notBefore);
      for (const entry of entries.filter((each) => !hasGivenUp(each))) {
        const goOn = await this.send(entry).finally(onChange);
        if (!goOn) return;
      }
    });
  }

  /** Returns whether it is worth trying the next entry now. */
  private async send(entry: PendingPublish): Promise<boolean> {
    const { api, history, sender } = this.setting;
    const { value: run } = await history.load(entry.run);
    if (!run) return this.settle(entry, null);
    if (sender() !== entry.userId) return false;
    try {
      const remoteId = await api.publish(run);
      return this.settle(entry, { published: true, remoteId, unlisted: null });
    } catch (error) {
      if (error instanceof Refusal) return this.hear(entry, error);
      if (!(error instanceof Unreachable)) throw error;
      await this.countFailure(entry, null, 0);
      return false;
    }
  }

  private async hear(
    entry: PendingPublish,
    { status, message, retryAfterMs }: Refusal,
  ): Promise<boolean> {
    // 401, 408 and 429 do not refuse the score, so dropping it would lose it.
    if (status === 401) return false;
    const busy = status === 408 || status === 429;
    if (status >= 500 || busy) {
      const waitMs = retryAfterMs ?? (busy ? DEFAULT_WAIT_MS : null);
      const notBefore =
        waitMs === null ? 0 : Date.now() + Math.min(waitMs, LONGEST_WAIT_MS);
      await this.countFailure(entry, message, notBefore);
      if (notBefore > 0) this.flushAt(notBefore);
      return notBefore === 0;
    }
    const unlisted: Unlisted =
      status === 410 ? { reason: 'removed' } : { reason: 'refused', message };
    return this.settle(entry, unlistedAs(unlisted));
  }

  private async settle(
    entry: PendingPublish,
    publication: Publication | null,
  ): Promise<true> {
    const { history, queue } = this.setting;
    if (publication) await history.notePublication(entry.run, publication);
    await queue.drop(entry.run);
    return true;
  }

  private countFailure(
    entry: PendingPublish,
    lastError: string | null,
    notBefore: number,
  ): Promise<void> {
    const attempts = entry.attempts + 1;
    return this.setting.queue.update({
      ...entry,
      attempts,
      lastError,
      notBefore,
    });
  }

  private flushAt(time: number): void {
    this.alarm = setTimeout(() => this.wake(), time - Date.now());
  }
}
