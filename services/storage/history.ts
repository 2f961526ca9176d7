import {
  compareText,
  misdatedFirst,
  summariseGroup,
  type GroupIndex,
  type GroupSummary,
} from '@/core/bests/group';
import { DELETED_ACCOUNT } from '@/core/publishing';
import {
  refOf,
  UNPUBLISHED,
  type GroupRef,
  type Publication,
  type Run,
  type RunRef,
} from '@/core/run';

import { Catalogue, type Step } from './catalogue';
import { improves, runIn, type IncomingRun } from './incomingRuns';
import { prefixOf, refIn, runKey } from './keys';
import type { Tabs } from './otherTabs';
import type { RecoveryCopies } from './recoveryCopies';
import { inBatches, openRow, rowText, type Loaded, type Rows } from './rows';
import { packRun } from './runRow';

type Amendment = Partial<Publication & Pick<Run, 'owner' | 'heardBefore'>>;

/** One run, one group, or with no field at all every run. */
export type RunScope = Partial<RunRef>;

export interface HistoryChange {
  /** What the operator has deleted, if anything. */
  deleted?: RunScope;
}

const keyOf = (run: RunRef): string => runKey('run', run);

/** The stored runs, one key each, and the bests that follow from them. */
export class History {
  private readonly catalogue: Catalogue;
  private readonly listeners = new Set<(change: HistoryChange) => void>();
  /** The row last written as a checkpoint, which is known without being parsed. */
  private lastCheckpoint: string | undefined;

  constructor(
    private readonly rows: Rows,
    private readonly otherTabs?: Tabs,
    private readonly recoveryCopies?: RecoveryCopies,
  ) {
    this.catalogue = new Catalogue(rows);
    otherTabs?.listen('history', (change) => {
      // This is queued first, so a screen that reads again finds it closed.
      void rows.exclusive(async () => this.catalogue.close());
      this.listeners.forEach((listener) => listener(change as HistoryChange));
    });
  }

  /** Calls back after each change but a checkpoint, in any tab. */
  subscribe(listener: (change: HistoryChange) => void): void {
    this.listeners.add(listener);
  }

  /** Stores a run as it starts, and again as it ends. */
  async save(run: Run): Promise<void> {
    const [key, row] = [keyOf(run), packRun(run)];
    this.recoveryCopies?.keep(key, rowText(key, row));
    await this.change(() => this.write([{ run, row }]));
    if (run.ending !== 'unfinished') this.recoveryCopies?.drop(key);
  }

  /** Updates a run in progress, but never replaces a finished or deleted one. */
  async checkpoint(run: Run): Promise<void> {
    const key = keyOf(run);
    const text = rowText(key, packRun(run));
    this.recoveryCopies?.keep(key, text);
    const isCheckpoint = (present: string | null): boolean =>
      present === this.lastCheckpoint ||
      openRow(key, present).value?.ending === 'unfinished';
    await this.rows.exclusive(async () => {
      if (await this.rows.replaceText(key, text, isCheckpoint))
        this.lastCheckpoint = text;
    });
  }

  /**
   * Stores the copies that a closed page left. If storage refuses them, the
   * result holds those that had ended, so that Retry can be offered.
   */
  async recoverRuns(): Promise<Run[]> {
    const copies = this.recoveryCopies?.all() ?? [];
    try {
      await this.add(copies);
    } catch {
      return copies
        .map(({ run }) => run)
        .filter(({ ending }) => ending !== 'unfinished');
    }
    for (const { run } of copies) this.recoveryCopies?.drop(keyOf(run));
    return [];
  }

  /** Merges runs in by id, a batch at a time. */
  async add(incoming: readonly IncomingRun[]): Promise<void> {
    // A batch of few groups rewrites few of the catalogue's pages.
    const grouped = [...incoming].sort((a, b) =>
      compareText(a.run.setupSignature, b.run.setupSignature),
    );
    for (const batch of inBatches(grouped))
      await this.change(() => this.write(batch, improves));
  }

  /** Records what the server said of a run, if it is kept and `when` agrees. */
  recordPublication(
    ref: RunRef,
    amendment: Amendment,
    when?: (run: Run) => boolean,
  ): Promise<void> {
    return this.amend([keyOf(ref)], amendment, when);
  }

  /** Records that a run of a tape has turned out not to be its operator's first. */
  recordHeardBefore(ref: RunRef): Promise<void> {
    return this.amend([keyOf(ref)], { heardBefore: true });
  }

  /** Marks a deleted account's runs as such, and as unpublished. */
  async disown(userId: string): Promise<void> {
    const unowned = { ...UNPUBLISHED, owner: DELETED_ACCOUNT };
    for (const keys of inBatches(await this.rows.keys('run:')))
      await this.amend(keys, unowned, ({ owner }) => owner === userId);
  }

  /** Every stored run of every setup, in no order. No row is read for it. */
  refs(): Promise<RunRef[]> {
    return this.rows.exclusive(async () =>
      (await this.rows.keys('run:')).map(refIn),
    );
  }

  /** A listed run that turns out not to open is taken off the lists. */
  loadMany(refs: readonly RunRef[]): Promise<Loaded<Run>[]> {
    return this.rows.exclusive(async () => {
      const runs = await this.rows.scan(refs.map(keyOf), runIn);
      for (const ref of refs.filter((_, i) => !runs[i]!.value)) {
        if (!(await this.catalogue.lists(ref))) continue;
        await this.catalogue.drop([ref]);
        this.announce();
      }
      return runs;
    });
  }

  async load(ref: RunRef): Promise<Loaded<Run>> {
    return (await this.loadMany([ref]))[0]!;
  }

  /** One short step towards the indexes of all groups, or of one. */
  step(only?: GroupRef): Promise<Step> {
    return this.rows.exclusive(() => this.catalogue.step(only));
  }

  /** Takes steps until every run has been read. */
  async lastStep(only?: GroupRef): Promise<Step> {
    let step = await this.step(only);
    while (step.runsRead < step.runCount) step = await this.step(only);
    return step;
  }

  /** A group's index, whose best has been checked. */
  async index(group: GroupRef): Promise<GroupIndex> {
    const index = (await this.indexes(group))[0]!;
    const whole = await this.checkBest(summariseGroup(index));
    return whole ? index : this.index(group);
  }

  private async indexes(only?: GroupRef): Promise<GroupIndex[]> {
    const step = await this.lastStep(only);
    const now = new Date().toISOString();
    return step
      .indexes()
      .map((index) => ({ ...index, runs: misdatedFirst(index.runs, now) }));
  }

  /** Takes a best that has been cut short off the lists, and says whether it was whole. */
  async checkBest({ best, ...group }: GroupSummary): Promise<boolean> {
    if (!best) return true;
    const ref = { ...group, id: best.id };
    const [row] = await this.rows.scan([keyOf(ref)], ({ value }) => value);
    if (Array.isArray(row?.results)) return true;
    await this.load(ref);
    return false;
  }

  async summary(group: GroupRef): Promise<GroupSummary> {
    return summariseGroup(await this.index(group));
  }

  /** Every group, with its best unchecked, since reading them all is slow. */
  async summaries(): Promise<GroupSummary[]> {
    return (await this.indexes())
      .filter(({ runs, damaged, newer }) => runs.length + damaged + newer > 0)
      .sort((a, b) => compareText(prefixOf('run', a), prefixOf('run', b)))
      .map(summariseGroup);
  }

  /** A group's latest runs in full. */
  async latestRuns(group: GroupRef, count: number): Promise<Run[]> {
    const { runs } = await this.index(group);
    const refs = runs.slice(-count).map(({ id }) => ({ ...group, id }));
    return (await this.loadMany(refs)).flatMap(({ value }) => value ?? []);
  }

  deleteRun(ref: RunRef): Promise<void> {
    return this.change(() => this.remove([ref]), { deleted: refOf(ref) });
  }

  /** Deletes a group's damaged runs, and no others. */
  deleteDamaged(group: GroupRef): Promise<void> {
    return this.change(async () => {
      const damaged = await this.rows.scan(
        await this.rows.keys(prefixOf('run', group)),
        (row, key) => (runIn(row, key).state === 'damaged' ? refIn(key) : []),
      );
      await this.remove(damaged.flat());
    });
  }

  deleteGroup({ algoVersion, setupSignature }: GroupRef): Promise<void> {
    const group = { algoVersion, setupSignature };
    return this.change(() => this.clear(group), { deleted: group });
  }

  deleteAll(): Promise<void> {
    return this.change(() => this.clear(), { deleted: {} });
  }

  /**
   * Runs a task under the lock, and announces it even if it fails, because it
   * may have done part of its work. Other tabs are also told beforehand, in case
   * this one is closed halfway. They read again once the lock is free.
   */
  private async change(
    task: () => Promise<unknown>,
    done?: HistoryChange,
  ): Promise<void> {
    try {
      await this.rows.exclusive(() => {
        this.otherTabs?.tell('history', {});
        return task();
      });
    } catch (error) {
      this.announce();
      throw error;
    }
    this.announce(done);
  }

  private announce(change: HistoryChange = {}): void {
    this.otherTabs?.tell('history', change);
    this.listeners.forEach((listener) => listener(change));
  }

  /** A run goes with its digest, its recovery copy and its entry in the publish queue. */
  private async remove(refs: readonly RunRef[]): Promise<void> {
    await this.catalogue.drop(refs);
    await this.rows.remove(refs.map((ref) => runKey('queued', ref)));
    refs.forEach((ref) => this.recoveryCopies?.drop(keyOf(ref)));
    await this.rows.remove(refs.map(keyOf));
  }

  private async clear(only?: GroupRef): Promise<void> {
    this.catalogue.close(only);
    for (const kind of ['digests', 'queued', 'run'] as const) {
      const keys = await this.rows.keys(prefixOf(kind, only));
      this.recoveryCopies?.drop(prefixOf(kind, only));
      await this.rows.remove(keys);
    }
  }

  private async write(
    incoming: IncomingRun[],
    when: typeof improves = () => true,
  ): Promise<void> {
    const runs = new Map(incoming.map(({ run }) => [keyOf(run), run]));
    try {
      const written = await this.rows.writeMany(
        incoming.map(({ run, row }) => [keyOf(run), row]),
        (present, key) => when(runs.get(key)!, present),
      );
      await this.catalogue.add(written.map((key) => runs.get(key)!));
    } catch (error) {
      // Some of the runs may have been stored.
      runs.forEach((run) => this.catalogue.close(run));
      throw error;
    }
  }

  private amend(
    keys: string[],
    amendment: Amendment,
    when: (run: Run) => boolean = () => true,
  ): Promise<void> {
    return this.change(async () => {
      const loaded = await this.rows.scan(keys, runIn);
      const runs = loaded.flatMap(({ value }) => value ?? []).filter(when);
      // These two are the only parts of an ended run's digest that can change.
      await this.catalogue.drop(
        runs.filter((run) => {
          const { owner, heardBefore } = { ...run, ...amendment };
          return owner !== run.owner || heardBefore !== run.heardBefore;
        }),
      );
      return this.rows.writeMany(runs.map((run) => [keyOf(run), amendment]));
    });
  }
}
