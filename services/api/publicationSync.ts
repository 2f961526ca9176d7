import type { OwnScore, RunState } from '@/core/api/scores';
import { publishedAs, unlistedAs } from '@/core/publishing';
import {
  UNPUBLISHED,
  type Publication,
  type Run,
  type RunRef,
} from '@/core/run';
import type { History } from '@/services/storage/history';
import type { PublishQueue } from '@/services/storage/publishQueue';

import type { AccountClient } from './accountClient';
import type { ApiClient } from './client';
import { everyRow } from './paging';

const REMOVED = unlistedAs({ reason: 'removed' });

const runOf = (score: OwnScore): RunRef => ({ ...score, id: score.runId });

const publicationIn = ({ score }: RunState): Publication =>
  score ? publishedAs(score.id) : REMOVED;

/** Tells whether nothing has been published or removed between two readings. */
const isUnchanged = (before: Run, now: Run): boolean =>
  before.owner === now.owner &&
  before.remoteId === now.remoteId &&
  before.unlisted?.reason === now.unlisted?.reason;

/** Keeps what this device says of each run in step with the server. */
export class PublicationSync {
  constructor(
    private readonly api: ApiClient,
    private readonly history: History,
    private readonly queue: PublishQueue,
  ) {}

  /** Asks what became of a run, which another device may have changed. */
  async check(ref: RunRef, client: AccountClient | null): Promise<void> {
    const { value: run } = await this.history.load(ref);
    if (!run) return;
    // A guest's run is held for the account that has queued it.
    const holder = run.owner ?? (await this.queue.find(run))?.userId;
    if (holder && holder !== client?.userId) {
      if (await this.api.wasDeleted(holder)) await this.release(holder);
      return;
    }
    if (!client) return;
    const state = await client.runState(run.id);
    const unchanged = (now: Run): boolean => isUnchanged(run, now);
    if (state) {
      return this.settle(run, client, publicationIn(state), unchanged);
    }
    // The server was restored from a backup that is older than this score.
    if (run.published && run.owner !== null) {
      await this.history.recordPublication(run, UNPUBLISHED, unchanged);
    }
  }

  async deleteScore(score: OwnScore, client: AccountClient): Promise<void> {
    await client.deleteScore(score.id);
    await this.settle(runOf(score), client, REMOVED);
  }

  /** Version 1.0 stored no owners, so only the server knows whose these are. */
  async claimPublished(client: AccountClient): Promise<void> {
    const scores = await everyRow((page) => client.ownScores(page));
    const kept = new Set((await this.history.refs()).map(({ id }) => id));
    for (const score of scores.filter(({ runId }) => kept.has(runId))) {
      await this.history.recordPublication(
        runOf(score),
        { owner: client.userId },
        ({ owner }) => owner === null,
      );
    }
  }

  /** Makes a deleted account's runs a guest's, unpublished. */
  async release(userId: string): Promise<void> {
    for (const { run } of await this.queue.entriesOf(userId)) {
      await this.queue.drop(run);
    }
    await this.history.disown(userId);
  }

  /** Records what the server holds for this account, and drops its queue entry. */
  private async settle(
    ref: RunRef,
    { userId }: AccountClient,
    publication: Publication,
    when: (run: Run) => boolean = () => true,
  ): Promise<void> {
    await this.history.recordPublication(
      ref,
      { ...publication, owner: userId },
      (run) => (run.owner ?? userId) === userId && when(run),
    );
    await this.queue.change(ref, (entry) =>
      entry?.userId === userId ? null : entry,
    );
  }
}
