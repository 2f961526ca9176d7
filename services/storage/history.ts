import {
  bestOf,
  withoutRun,
  withRun,
  type GroupIndex,
  type GroupSummary,
} from '@/core/bests/group';
import type { GroupRef, Publication, Run, RunRef } from '@/core/run';
import { fullSetupOf } from '@/core/settings';

import { groupKey, HISTORY_KINDS, runKey } from './keys';
import { Indexes } from './indexes';
import type { Reading, Rows } from './rows';
import { isCheckpoint, packRun, runRow } from './runRow';

/** The stored runs, one key each, and the bests that follow from them. */
export class History {
  private readonly indexes: Indexes;

  private readonly listeners = new Set<() => void>();

  constructor(private readonly rows: Rows) {
    this.indexes = new Indexes(rows);
  }

  /** Calls back after each change but a checkpoint, until told to stop. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Stores a run as it starts, and again as it ends. */
  save(run: Run): Promise<void> {
    return this.change(() =>
      this.indexes.change(
        run,
        () => this.rows.write(runKey('run', run), packRun(run)),
        (index) => ({
          ...index,
          setup: fullSetupOf(run.setup),
          runs: withRun(index.runs, run),
        }),
      ),
    );
  }

  /** Updates a run in progress. It never replaces a finished or deleted one. */
  async checkpoint(run: Run): Promise<void> {
    await this.rows.exclusive(() =>
      this.rows.write(runKey('run', run), packRun(run), isCheckpoint),
    );
  }

  /** Records what the server said of a run, if the run is still kept. */
  notePublication(ref: RunRef, publication: Publication): Promise<void> {
    return this.change(async () => {
      const key = runKey('run', ref);
      const { value } = await this.rows.read(key, runRow);
      if (value)
        await this.rows.write(key, packRun({ ...value, ...publication }));
    });
  }

  load(ref: RunRef): Promise<Reading<Run>> {
    return this.rows.exclusive(async () => {
      const reading = await this.rows.read(runKey('run', ref), runRow);
      if (reading.state !== 'ok') await this.indexes.rebuild(ref);
      return reading;
    });
  }

  summary(group: GroupRef): Promise<GroupSummary> {
    return this.rows.exclusive(() => this.indexes.summary(group));
  }

  summaries(): Promise<GroupSummary[]> {
    return this.rows.exclusive(() => this.indexes.summaries());
  }

  index(group: GroupRef): Promise<GroupIndex> {
    return this.rows.exclusive(() => this.indexes.read(group));
  }

  /** An index with its latest runs in full. They and its best are verified. */
  study(
    group: GroupRef,
    latest: number,
  ): Promise<{ index: GroupIndex; recent: Run[] }> {
    return this.rows.exclusive(async () => {
      const index = await this.indexes.read(group);
      const read = (ids: string[]): Promise<Reading<Run>[]> =>
        this.rows.readMany(
          ids.map((id) => runKey('run', { ...group, id })),
          runRow,
        );
      const recent = await read(index.runs.slice(-latest).map(({ id }) => id));
      const bestId = bestOf(index.runs)?.id;
      const best = await read(bestId ? [bestId] : []);
      const sound = [...recent, ...best].every(({ value }) => value);
      return {
        index: sound ? index : await this.indexes.rebuild(group),
        recent: recent.flatMap(({ value }) => value ?? []),
      };
    });
  }

  deleteRun(ref: RunRef): Promise<void> {
    return this.change(() =>
      this.indexes.change(
        ref,
        () => this.rows.remove([runKey('queued', ref), runKey('run', ref)]),
        (index) => ({ ...index, runs: withoutRun(index.runs, ref.id) }),
      ),
    );
  }

  deleteGroup(group: GroupRef): Promise<void> {
    return this.deleteRows(HISTORY_KINDS.map((kind) => groupKey(kind, group)));
  }

  deleteAll(): Promise<void> {
    return this.deleteRows(HISTORY_KINDS.map((kind) => `${kind}:`));
  }

  private change(task: () => Promise<void>): Promise<void> {
    return this.rows
      .exclusive(task)
      .finally(() => this.listeners.forEach((listener) => listener()));
  }

  private deleteRows(prefixes: string[]): Promise<void> {
    return this.change(async () => {
      for (const prefix of prefixes) {
        await this.rows.remove(await this.rows.keys(prefix));
      }
    });
  }
}
