import type { GroupIndex, GroupSummary } from '@/core/bests/group';
import {
  refOf,
  UNPUBLISHED,
  type GroupRef,
  type Publication,
  type Run,
  type RunRef,
} from '@/core/run';

import { Deletions } from './deletions';
import { HistoryChanges, type HistoryChange } from './historyChanges';
import { merge, type IncomingRun } from './incomingRuns';
import { Indexes, runIn } from './indexes';
import { byGroup, refIn, runKey } from './keys';
import type { Tabs } from './otherTabs';
import { inBatches, type Reading, type Rows } from './rows';
import { isCheckpoint, packRun } from './runRow';
import type { Spares } from './spares';

type Amendment = Partial<Publication & Pick<Run, 'owner'>>;

const keyOf = (run: RunRef): string => runKey('run', run);

/** The stored runs, one key each, and the bests that follow from them. */
export class History {
  private readonly indexes: Indexes;
  private readonly deletions: Deletions;
  private readonly changes: HistoryChanges;
  private readonly spares: Spares | undefined;
  /** The latest checkpoint of each run that is waiting for the lock. */
  private readonly checkpoints = new Map<string, Run>();

  constructor(
    private readonly rows: Rows,
    { otherTabs, spares }: { otherTabs?: Tabs; spares?: Spares } = {},
  ) {
    this.indexes = new Indexes(rows);
    this.deletions = new Deletions(rows, this.indexes, spares);
    this.changes = new HistoryChanges(otherTabs);
    this.spares = spares;
  }

  /** Calls back after each change but a checkpoint, in any tab, until stopped. */
  subscribe(listener: (change: HistoryChange) => void): () => void {
    return this.changes.subscribe(listener);
  }

  /** Stores a run as it starts, and again as it ends. */
  async save(run: Run): Promise<void> {
    this.spares?.keep(run);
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
    if (run.ending !== 'unfinished') this.spares?.drop(keyOf(run));
    this.changes.announce({ kind: 'saved', run: refOf(run) });
  }

  /**
   * Updates a run in progress, but never replaces a finished or deleted one.
   * Checkpoints that wait for the lock together become one write of the latest.
   */
  async checkpoint(run: Run): Promise<void> {
    this.spares?.keep(run);
    this.checkpoints.set(run.id, run);
    await this.rows.exclusive(async () => {
      const latest = this.checkpoints.get(run.id);
      this.checkpoints.delete(run.id);
      if (latest)
        await this.rows.write(keyOf(run), packRun(latest), isCheckpoint);
    });
  }

  /**
   * Stores the spares that a closed page left. If storage refuses them, the
   * result holds those that had ended, so that Retry can be offered.
   */
  async recoverSpares(): Promise<Run[]> {
    const spares = this.spares?.all() ?? [];
    if (spares.length === 0) return [];
    try {
      await this.add(spares);
    } catch {
      return spares
        .map(({ run }) => run)
        .filter(({ ending }) => ending !== 'unfinished');
    }
    for (const { run } of spares) this.spares?.drop(keyOf(run));
    return [];
  }

  /** Has every screen read again, after runs were stored by other means. */
  announceAdded(): void {
    this.changes.announce({ kind: 'added' });
  }

  /** Merges runs in by id, a batch at a time, and reports how many are done. */
  add(
    incoming: readonly IncomingRun[],
    onProgress?: (done: number) => void,
  ): Promise<void> {
    const grouped = [...byGroup(incoming, ({ run }) => run).values()].flat();
    return this.changes.announceAfter('added', async () => {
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
    return this.changes.announceAfter('amended', () =>
      this.amend([keyOf(ref)], amendment, when),
    );
  }

  /** Makes a deleted account's runs a guest's, and unpublished. */
  disown(userId: string): Promise<void> {
    const unowned = { ...UNPUBLISHED, owner: null };
    return this.changes.announceAfter('amended', async () => {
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

  /** A group's latest runs in full. If one is damaged, the group is recounted. */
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

  deleteRuns(refs: readonly RunRef[]): Promise<void> {
    return this.changes.announceAfter('removed', () =>
      this.deletions.runs(refs),
    );
  }

  /** Deletes a group's damaged runs, and no others. */
  deleteDamaged(group: GroupRef): Promise<void> {
    return this.changes.announceAfter('removed', () =>
      this.deletions.damagedRuns(group),
    );
  }

  deleteGroup(group: GroupRef): Promise<void> {
    return this.changes.announceAfter('removed', () =>
      this.deletions.group(group),
    );
  }

  deleteAll(): Promise<void> {
    return this.changes.announceAfter('removed', () =>
      this.deletions.everything(),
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
}
