import {
  bestOf,
  withoutRun,
  withRun,
  type Ledger,
  type Standing,
} from '@/core/bests/group';
import type { GroupRef, Publication, Run, RunRef } from '@/core/run';
import { setupOf } from '@/core/settings';

import { groupKey, HISTORY_KINDS, runKey } from './keys';
import { Ledgers } from './ledgers';
import type { Reading, Rows } from './rows';
import { isCheckpoint, packRun, runRow } from './runRow';

/** The stored runs, one key each, and the bests that follow from them. */
export class History {
  private readonly ledgers: Ledgers;

  constructor(private readonly rows: Rows) {
    this.ledgers = new Ledgers(rows);
  }

  /** Stores a run as it starts, and again as it ends. */
  save(run: Run): Promise<void> {
    return this.rows.exclusive(() =>
      this.ledgers.change(
        run,
        () => this.rows.write(runKey('run', run), packRun(run)),
        (ledger) => ({
          ...ledger,
          setup: setupOf(run.setup),
          runs: withRun(ledger.runs, run),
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
    return this.rows.exclusive(async () => {
      const key = runKey('run', ref);
      const { value } = await this.rows.read(key, runRow);
      if (value)
        await this.rows.write(key, packRun({ ...value, ...publication }));
    });
  }

  load(ref: RunRef): Promise<Reading<Run>> {
    return this.rows.exclusive(async () => {
      const reading = await this.rows.read(runKey('run', ref), runRow);
      if (reading.state !== 'ok') await this.ledgers.rebuild(ref);
      return reading;
    });
  }

  standing(group: GroupRef): Promise<Standing> {
    return this.rows.exclusive(() => this.ledgers.standing(group));
  }

  standings(): Promise<Standing[]> {
    return this.rows.exclusive(() => this.ledgers.standings());
  }

  ledger(group: GroupRef): Promise<Ledger> {
    return this.rows.exclusive(() => this.ledgers.read(group));
  }

  /** A ledger with its latest runs in full. They and its best are verified. */
  study(
    group: GroupRef,
    latest: number,
  ): Promise<{ ledger: Ledger; recent: Run[] }> {
    return this.rows.exclusive(async () => {
      const ledger = await this.ledgers.read(group);
      const read = (ids: string[]): Promise<Reading<Run>[]> =>
        this.rows.readMany(
          ids.map((id) => runKey('run', { ...group, id })),
          runRow,
        );
      const recent = await read(ledger.runs.slice(-latest).map(({ id }) => id));
      const bestId = bestOf(ledger.runs)?.id;
      const best = await read(bestId ? [bestId] : []);
      const sound = [...recent, ...best].every(({ value }) => value);
      return {
        ledger: sound ? ledger : await this.ledgers.rebuild(group),
        recent: recent.flatMap(({ value }) => value ?? []),
      };
    });
  }

  deleteRun(ref: RunRef): Promise<void> {
    return this.rows.exclusive(() =>
      this.ledgers.change(
        ref,
        () => this.rows.remove([runKey('queued', ref), runKey('run', ref)]),
        (ledger) => ({ ...ledger, runs: withoutRun(ledger.runs, ref.id) }),
      ),
    );
  }

  deleteGroup(group: GroupRef): Promise<void> {
    return this.deleteRows(HISTORY_KINDS.map((kind) => groupKey(kind, group)));
  }

  deleteAll(): Promise<void> {
    return this.deleteRows(HISTORY_KINDS.map((kind) => `${kind}:`));
  }

  private deleteRows(prefixes: string[]): Promise<void> {
    return this.rows.exclusive(async () => {
      for (const prefix of prefixes) {
        await this.rows.remove(await this.rows.keys(prefix));
      }
    });
  }
}
