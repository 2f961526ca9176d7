import type { GroupIndex, GroupSummary } from '@/core/bests/group';
import {
  refOf,
  type GroupRef,
  type Publication,
  type Run,
  type RunRef,
} from '@/core/run';

import { merge, type IncomingRun } from './incomingRuns';
import { Indexes, runIn } from './indexes';
import { byGroup, GROUP_KINDS, groupKey, refIn, runKey } from './keys';
import type { Tabs } from './otherTabs';
import { inBatches, type Reading, type Rows } from './rows';
import { isCheckpoint, packRun } from './runRow';
import type { Spares } from './spares';

export type HistoryChange =
  | { kind: 'saved'; run: RunRef }
  /** An amendment changes only whose a run is, or whether it is published. */
  | { kind: 'amended' | 'added' | 'removed' };

type Amendment = Partial<Publication & Pick<Run, 'owner'>>;

const keyOf = (run: RunRef): string => runKey('run', run);

/** The stored runs, one key each, and the bests that follow from them. */
export class History {
  private readonly indexes: Indexes;
  private readonly listeners = new Set<(change: HistoryChange) => void>();
  private readonly checkpoints = new Map<string, Run>();

  constructor(
    private readonly rows: Rows,
    private readonly browser: { otherTabs?: Tabs; spares?: Spares } = {},
  ) {
    this.indexes = new Indexes(rows);
    browser.otherTabs?.listen('history', (change) =>
      this.announce(change as HistoryChange),
    );
  }

  /** Calls back after each change but a checkpoint, in any tab, until stopped. */
  subscribe(listener: (change: HistoryChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Stores a run as it starts, and again as it ends. */
  async save(run: Run): Promise<void> {
    this.browser.spares?.keep(run);
    await this.rows.exclusive(() =>
      this.indexes.put(run, async () => {
        let known = false;
        await this.rows.write(keyOf(run), packRun(run), (present) => {
          known = present !== undefined;
          return true;
        });
        return known;
      }),
    );
    if (run.ending !== 'unfinished') this.browser.spares?.drop(keyOf(run));
    this.announceEverywhere({ kind: 'saved', run: refOf(run) });
  }

  /**
   * Updates a run in progress, but never replaces a finished or deleted one.
   * Checkpoints that wait for the lock together become one write of the latest.
   */
  async checkpoint(run: Run): Promise<void> {
    this.browser.spares?.keep(run);
    this.checkpoints.set(run.id, run);
    await this.rows.exclusive(async () => {
      const latest = this.checkpoints.get(run.id);
      this.checkpoints.delete(run.id);
      if (latest)
        await this.rows.write(keyOf(run), packRun(latest), isCheckpoint);
    });
  }

  /** Stores the spares that a closed page left. Returns ended ones refused. */
  async recoverSpares(): Promise<Run[]> {
    const spares = this.browser.spares?.all() ?? [];
    if (spares.length === 0) return [];
    try {
      await this.add(spares);
    } catch {
      return spares
        .map(({ run }) => run)
        .filter(({ ending }) => ending !== 'unfinished');
    }
    for (const { run } of spares) this.browser.spares?.drop(keyOf(run));
    return [];
  }

  /** Has every screen read again, after runs were stored by other means. */
  announceAdded(): void {
    this.announceEverywhere({ kind: 'added' });
  }

  /** Merges runs in by id, a batch at a time, and reports how many are done. */
  add(
    incoming: readonly IncomingRun[],
    onProgress?: (done: number) => void,
  ): Promise<void> {
    const grouped = [...byGroup(incoming, ({ run }) => run).values()].flat();
    return this.change('added', async () => {
      let done = 0;
      for (const batch of inBatches(grouped)) {
        await this.rows.exclusive(() => merge(this.rows, this.indexes, batch));
        onProgress?.((done += batch.length));
      }
    });
  }

  /** Records what the server said of a run, if it is kept and `when` agrees. */
  notePublication(
    ref: RunRef,
    amendment: Amendment,
    when: (run: Run) => boolean = () => true,
  ): Promise<void> {
    return this.change('amended', () =>
      this.amend([keyOf(ref)], amendment, when),
    );
  }

  /** Makes a deleted account's runs a guest's, and unpublished. */
  disown(userId: string): Promise<void> {
    const unowned = {
      owner: null,
      published: false,
      remoteId: null,
      unlisted: null,
    };
    return this.change('amended', async () => {
      for (const keys of inBatches(await this.rows.keys('run:')))
        await this.amend(keys, unowned, ({ owner }) => owner === userId);
    });
  }

  /** Every stored run of every setup, in no order. No row is read for it. */
  refs(): Promise<RunRef[]> {
    return this.rows.exclusive(async () =>
      (await this.rows.keys('run:')).map(refIn),
    );
  }

  loadMany(refs: readonly RunRef[]): Promise<Reading<Run>[]> {
    return this.rows.exclusive(() => this.rows.scan(refs.map(keyOf), runIn));
  }

  /** If the run cannot be opened, its group is recounted without it. */
  load(ref: RunRef): Promise<Reading<Run>> {
    return this.rows.exclusive(async () => {
      const [run] = await this.rows.scan([keyOf(ref)], runIn);
      if (run!.value) return run!;
      const { runs } = await this.indexes.read(ref);
      if (runs.some(({ id }) => id === ref.id)) await this.indexes.rebuild(ref);
      return run!;
    });
  }

  summary(group: GroupRef): Promise<GroupSummary> {
    return this.rows.exclusive(() => this.indexes.summary(group));
  }

  summaries(): Promise<GroupSummary[]> {
    return this.rows.exclusive(() => this.indexes.summaries());
  }

  /** The summaries as they were last stored. It is quick, and checks nothing. */
  sealedSummaries(): Promise<GroupSummary[]> {
    return this.rows.exclusive(() => this.indexes.sealed());
  }

  index(group: GroupRef): Promise<GroupIndex> {
    return this.rows.exclusive(() => this.indexes.read(group));
  }

  /** A group's latest runs in full, and its new index if one was damaged. */
  latestRuns(
    group: GroupRef,
    latest: number,
  ): Promise<{ runs: Run[]; recounted: GroupIndex | null }> {
    return this.rows.exclusive(async () => {
      const index = await this.indexes.read(group);
      const recent = await this.rows.scan(
        index.runs.slice(-latest).map(({ id }) => keyOf({ ...group, id })),
        runIn,
      );
      const sound = recent.every(({ value }) => value);
      return {
        recounted: sound ? null : await this.indexes.rebuild(group),
        runs: recent.flatMap(({ value }) => value ?? []),
      };
    });
  }

  deleteRun(ref: RunRef): Promise<void> {
    return this.deleteRuns([ref]);
  }

  /** Deletes runs, with any publish of theirs that is waiting. */
  deleteRuns(refs: readonly RunRef[]): Promise<void> {
    return this.change('removed', async () => {
      for (const doomed of byGroup(refs, (ref) => ref).values()) {
        await this.rows.exclusive(() =>
          this.indexes.drop(doomed, () => this.removeRuns(doomed)),
        );
      }
    });
  }

  /** Deletes a group's damaged runs, and no others. */
  deleteDamaged(group: GroupRef): Promise<void> {
    return this.change('removed', () =>
      this.rows.exclusive(async () => {
        const damaged = await this.rows.scan(
          await this.rows.keys(groupKey('run', group)),
          (row, key) => (runIn(row, key).state === 'damaged' ? refIn(key) : []),
        );
        await this.rows.remove([groupKey('best', group)]);
        await this.removeRuns(damaged.flat());
      }),
    );
  }

  deleteGroup(group: GroupRef): Promise<void> {
    return this.deleteRows(GROUP_KINDS.map((kind) => groupKey(kind, group)));
  }

  /** The `progress` rows are derived from the runs, so they go too. */
  deleteAll(): Promise<void> {
    return this.deleteRows(
      [...GROUP_KINDS, 'progress'].map((kind) => `${kind}:`),
    );
  }

  private amend(
    keys: string[],
    amendment: Amendment,
    when: (run: Run) => boolean,
  ): Promise<unknown> {
    return this.rows.exclusive(async () => {
      const runs = await this.rows.scan(keys, runIn);
      return this.rows.writeMany(
        runs.flatMap(({ value }) =>
          value && when(value) ? [[keyOf(value), amendment]] : [],
        ),
      );
    });
  }

  private removeRuns(refs: readonly RunRef[]): Promise<void> {
    refs.forEach((ref) => this.browser.spares?.drop(keyOf(ref)));
    return this.rows.remove([
      ...refs.map((ref) => runKey('queued', ref)),
      ...refs.map(keyOf),
    ]);
  }

  private deleteRows(prefixes: string[]): Promise<void> {
    return this.change('removed', () =>
      this.rows.exclusive(async () => {
        for (const prefix of prefixes) {
          this.browser.spares?.drop(prefix);
          await this.rows.remove(await this.rows.keys(prefix));
        }
      }),
    );
  }

  /** A task that fails may have done part of its work, so it is announced too. */
  private async change(
    kind: 'amended' | 'added' | 'removed',
    task: () => Promise<unknown>,
  ): Promise<void> {
    await task().finally(() => this.announceEverywhere({ kind }));
  }

  private announceEverywhere(change: HistoryChange): void {
    this.browser.otherTabs?.tell('history', change);
    this.announce(change);
  }

  private announce(change: HistoryChange): void {
    this.listeners.forEach((listener) => listener(change));
  }
}
