import { Mutex } from 'async-mutex';

import { submissionFor } from '@/core/api/scores';
import { publishedAs, unlistedAs } from '@/core/publishing';
import { refOf, type Publication, type RunRef } from '@/core/run';
import type { Hearings } from '@/services/storage/hearings';
import type { History } from '@/services/storage/history';
import type {
  PendingPublish,
  PublishQueue,
} from '@/services/storage/publishQueue';

import type { AccountClient } from './accountClient';
import {
  asOf,
  deadlinesOf,
  withoutWait,
  isFinal,
  LONGEST_PAUSE_MS,
  withWait,
  retried,
  setbackFrom,
  stageOf,
  type Setback,
  type EntryStage,
} from './attempts';
import { ErrorReply, Unreachable } from './failure';
import type { PublicationSync } from './publicationSync';

/** Longer than a request can take. */
const LOOK_AGAIN_MS = 15_000;

export interface PublisherParts {
  history: History;
  hearings: Hearings;
  queue: PublishQueue;
  publicationSync: PublicationSync;
  /** Whose runs may be sent now: nobody's while signed out, lapsed or offline. */
  sender(): AccountClient | null;
}

/** Sends the queued runs, one at a time, and records what became of each. */
export class Publisher {
  private readonly sending = new Mutex();
  private alarm: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly parts: PublisherParts) {}

  /** Queues a run, or retries a queued one, if this account owns it or can claim it. */
  async enqueue(ref: RunRef, userId: string): Promise<void> {
    const { publicationSync, queue } = this.parts;
    const run = await publicationSync.claim(ref, userId);
    if (!run) return;
    const fresh = { attempts: 0, lastError: null, notBefore: 0, retryAt: 0 };
    await queue.change(run, (entry) =>
      entry ? retried(entry) : { run: refOf(run), userId, ...fresh },
    );
    this.wake();
  }

  async retryAll(userId: string): Promise<void> {
    await this.updateAll(await this.parts.queue.entriesOf(userId), retried);
    this.wake();
  }

  /** Ends the entries' own waits, as a launch, a sign-in or a reconnect does. */
  resume(): void {
    this.inBackground(async () => {
      const client = this.parts.sender();
      if (!client) return;
      const entries = await this.parts.queue.entriesOf(client.userId);
      const waiting = entries.filter(({ retryAt }) => retryAt > 0);
      await this.updateAll(waiting, withoutWait);
      await this.sendDue();
    });
  }

  /** Used when storage has failed, or another tab that may close is sending. */
  lookAgainLater(): void {
    this.wakeIn(LOOK_AGAIN_MS);
  }

  /** Resolves once nothing is being sent. */
  idle(): Promise<void> {
    return this.sending.waitForUnlock();
  }

  stop(): void {
    clearTimeout(this.alarm);
  }

  private wake(): void {
    this.inBackground(() => this.sendDue());
  }

  private wakeIn(waitMs: number): void {
    this.stop();
    const boundedMs = Math.min(waitMs, LONGEST_PAUSE_MS);
    this.alarm = setTimeout(() => this.wake(), boundedMs);
  }

  private inBackground(task: () => Promise<void>): void {
    this.sending.runExclusive(task).catch(() => this.lookAgainLater());
  }

  private async sendDue(): Promise<void> {
    const { queue, sender } = this.parts;
    this.stop();
    const client = sender();
    if (!client) return;
    for (const entry of await this.endWaits(client.userId)) {
      if (sender() !== client) return;
      if (await this.send(entry, client)) break;
    }
    const deadlines = (await queue.entriesOf(client.userId)).flatMap(
      deadlinesOf,
    );
    if (deadlines.length > 0) this.wakeIn(Math.min(...deadlines) - Date.now());
  }

  /** Returns the entries to send now, with the least tried first. */
  private async endWaits(userId: string): Promise<PendingPublish[]> {
    const now = Date.now();
    const stored = await this.parts.queue.entriesOf(userId);
    const ended = stored.filter((entry) =>
      deadlinesOf(entry).some((deadline) => deadline <= now),
    );
    await this.updateAll(ended, (entry) => asOf(entry, now));
    const entries = stored.map((entry) => asOf(entry, now));
    // The server's pause holds for all of the account's runs.
    const paused = entries.find(({ notBefore }) => notBefore > 0);
    if (!paused) {
      return entries
        .filter((entry) => stageOf(entry) === 'due')
        .sort((a, b) => a.attempts - b.attempts);
    }
    const { lastError, notBefore } = paused;
    await this.share(userId, { lastError, notBefore });
    return [];
  }

  /** Resolves to whether the server failed, so that the others must wait. */
  private async send(
    { run: ref, userId, attempts }: PendingPublish,
    client: AccountClient,
  ): Promise<boolean> {
    const { history, hearings, publicationSync, queue, sender } = this.parts;
    // Earlier releases queued a guest's run without claiming it.
    const run = await publicationSync.claim(ref, userId);
    const first = run && (await hearings.firstInPlaceOf(run));
    if (first) await this.enqueue(first, userId);
    const submission = run && !first && submissionFor(run);
    if (!submission) return queue.drop(ref).then(() => false);

    const settle = async (publication: Publication): Promise<false> => {
      await history.recordPublication(
        ref,
        publication,
        ({ owner }) => owner === userId,
      );
      await queue.drop(ref);
      return false;
    };
    try {
      return await settle(publishedAs(await client.publish(submission)));
    } catch (error) {
      if (error instanceof ErrorReply && isFinal(error)) {
        const { status, message } = error;
        if (status === 410) return settle(unlistedAs({ reason: 'removed' }));
        await queue.noteRefusal(ref);
        return settle(unlistedAs({ reason: 'refused', message }));
      }
      if (!(error instanceof ErrorReply || error instanceof Unreachable))
        throw error;
      // A lost network or an ended sign-in is not the run's failure.
      if (sender() !== client) return true;
      const now = Date.now();
      const setback = setbackFrom(error, now);
      // Two tabs that make the same attempt count it once.
      await queue.update(ref, (entry) =>
        withWait({ ...entry, attempts: attempts + 1 }, setback, now),
      );
      await this.share(userId, setback);
      return true;
    }
  }

  /** Tells the runs that a setback holds up why they wait. */
  private async share(userId: string, setback: Setback): Promise<void> {
    const entries = await this.parts.queue.entriesOf(userId);
    const at = (stage: EntryStage): PendingPublish[] =>
      entries.filter((entry) => stageOf(entry) === stage);
    const now = Date.now();
    await this.updateAll(at('due'), (entry) => withWait(entry, setback, now));
    if (setback.notBefore === 0) return;
    await this.updateAll(at('waiting'), (entry) => ({ ...entry, ...setback }));
  }

  private async updateAll(
    entries: PendingPublish[],
    next: (entry: PendingPublish) => PendingPublish,
  ): Promise<void> {
    for (const { run } of entries) await this.parts.queue.update(run, next);
  }
}
