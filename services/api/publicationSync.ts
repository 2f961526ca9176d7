import type { OwnScore, RunState } from '@/core/api/scores';
import { isPublishable } from '@/core/kinds';
import { holderOf, isOpenTo, publishedAs, unlistedAs } from '@/core/publishing';
import {
  UNPUBLISHED,
  type Publication,
  type Run,
  type RunRef,
} from '@/core/run';
import type { Hearings } from '@/services/storage/hearings';
import type { History } from '@/services/storage/history';
import type { PublishQueue } from '@/services/storage/publishQueue';

import type { AccountClient } from './accountClient';
import type { ApiClient } from './client';
import { everyRow } from './paging';

const REMOVED = unlistedAs({ reason: 'removed' });

const runOf = (score: OwnScore): RunRef => ({ ...score, id: score.runId });

const publicationIn = ({ score }: RunState): Publication =>
  score ? publishedAs(score.id) : REMOVED;

/** Tells whether nothing has been published or removed between two loads of a run. */
const isUnchanged = (before: Run, now: Run): boolean =>
  before.owner === now.owner &&
  before.remoteId === now.remoteId &&
  before.unlisted?.reason === now.unlisted?.reason;

/** Keeps what this device says of each run in step with the server. */
export class PublicationSync {
  constructor(
    private readonly api: ApiClient,
    private readonly history: History,
    private readonly hearings: Hearings,
    private readonly queue: PublishQueue,
  ) {}

  /** Asks what became of a run, which another device may have changed. */
  async check(ref: RunRef, client: AccountClient | null): Promise<void> {
    const { value: run } = await this.history.load(ref);
    if (!run) return;
    const holder = holderOf(run, await this.queue.find(run));
    if (holder && holder !== client?.userId) {
      const { deleted } = await this.api.existence(holder);
      if (deleted) await this.release(holder);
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

  /**
   * Returns a run that this account is to publish, and first makes it the
   * account's own. Nobody can claim from an account that the server has.
   */
  async claim(ref: RunRef, userId: string): Promise<Run | undefined> {
    const { value: run } = await this.history.load(ref);
    if (!run || !isPublishable(run)) return undefined;
    if (run.owner === userId) return run;
    const holder = holderOf(run, await this.queue.find(run));
    if (holder && holder !== userId) {
      if ((await this.api.existence(holder)).exists) return undefined;
      await this.queue.drop(run);
    }
    await this.history.recordPublication(
      run,
      { ...UNPUBLISHED, owner: userId },
      ({ owner }) => owner === run.owner,
    );
    await this.hearings.merge([run]);
    const { value: claimed } = await this.history.load(ref);
    return claimed?.owner === userId ? claimed : undefined;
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

  /** Leaves a deleted account's runs unpublished, and free to be claimed. */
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
      (run) => isOpenTo(run, userId) && when(run),
    );
    await this.queue.change(ref, (entry) =>
      entry?.userId === userId ? null : entry,
    );
  }
}
