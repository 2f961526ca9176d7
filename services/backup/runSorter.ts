import { isSameGroup, type Run, type RunRef } from '@/core/run';
import { upgrade, type Loaded } from '@/services/storage/formats';
import {
  improves,
  incomingRunIn,
  type IncomingRun,
} from '@/services/storage/incomingRuns';
import { runKey } from '@/services/storage/keys';

import type { DeviceData } from './deviceData';

/** How many of a backup's runs are not added, by the reason. */
export type Skipped = Record<'alreadyKept' | 'damaged' | 'newer', number>;

export const openRun = (row: unknown): Loaded<IncomingRun> =>
  incomingRunIn(upgrade('run:', () => row));

/** Sorts a backup's runs, in the file's order, into wanted and skipped ones. */
export class RunSorter {
  /** The ids of the runs that this device lacks, by their places in the file. */
  readonly wanted = new Map<number, string>();
  readonly skipped: Skipped = { alreadyKept: 0, damaged: 0, newer: 0 };
  private readonly ids = new Set<string>();
  private readonly keptById: Map<string, RunRef>;
  private taken = 0;

  constructor(
    private readonly device: DeviceData,
    kept: readonly RunRef[],
  ) {
    this.keptById = new Map(kept.map((ref) => [ref.id, ref]));
  }

  async take(rows: readonly unknown[]): Promise<void> {
    const overlapping = new Map<string, { run: Run; place: number }>();
    for (const row of rows) {
      const place = this.taken++;
      const { state, value } = openRun(row);
      const run = value?.run;
      if (!run || (await this.hasTakenId(run))) {
        this.skipped[state === 'newer' ? 'newer' : 'damaged']++;
        continue;
      }
      this.ids.add(run.id);
      if (this.keptById.has(run.id))
        overlapping.set(runKey('run', run), { run, place });
      else this.wanted.set(place, run.id);
    }
    await this.device.rows.scan([...overlapping.keys()], (present, key) => {
      const { run, place } = overlapping.get(key)!;
      if (improves(run, present)) this.wanted.set(place, run.id);
      else this.skipped.alreadyKept++;
    });
  }

  /** Whether an earlier run of the file has its id, or one of another group here. */
  private async hasTakenId(run: Run): Promise<boolean> {
    if (this.ids.has(run.id)) return true;
    const kept = this.keptById.get(run.id);
    if (!kept || isSameGroup(kept, run)) return false;
    const [other] = await this.device.history.loadMany([kept]);
    return other?.state === 'ok';
  }
}
