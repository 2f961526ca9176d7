import { isSameGroup, type Run, type RunRef } from '@/core/run';
import { upgrade, type Reading } from '@/services/storage/formats';
import {
  incomingRunIn,
  lacking,
  type IncomingRun,
} from '@/services/storage/incomingRuns';

import type { DeviceData } from './deviceData';

/** How many of a backup's runs are not added, by the reason. */
export type Skipped = Record<'alreadyKept' | 'damaged' | 'newer', number>;

export const openRun = (row: unknown): Reading<IncomingRun> =>
  incomingRunIn(upgrade('run:', () => row));

/** Sorts a backup's runs, in the file's order, into wanted and skipped ones. */
export class RunSorter {
  /** The ids of the runs that this device lacks, by their places in the file. */
  readonly wanted = new Map<number, string>();
  readonly skipped: Skipped = { alreadyKept: 0, damaged: 0, newer: 0 };
  private readonly placesById = new Map<string, number>();
  private readonly keptById: Map<string, RunRef>;
  private taken = 0;

  constructor(
    private readonly device: DeviceData,
    kept: readonly RunRef[],
  ) {
    this.keptById = new Map(kept.map((ref) => [ref.id, ref]));
  }

  async take(rows: readonly unknown[]): Promise<void> {
    const sound: IncomingRun[] = [];
    for (const row of rows) {
      const place = this.taken++;
      const { state, value } = openRun(row);
      if (value && !(await this.hasTakenId(value.run))) {
        this.placesById.set(value.run.id, place);
        sound.push(value);
      } else {
        this.skipped[state === 'newer' ? 'newer' : 'damaged']++;
      }
    }
    const wanted = await lacking(this.device.rows, sound);
    for (const { run } of wanted)
      this.wanted.set(this.placesById.get(run.id)!, run.id);
    this.skipped.alreadyKept += sound.length - wanted.length;
  }

  /** Whether an earlier run of the file has its id, or one of another group here. */
  private async hasTakenId(run: Run): Promise<boolean> {
    if (this.placesById.has(run.id)) return true;
    const kept = this.keptById.get(run.id);
    if (!kept || isSameGroup(kept, run)) return false;
    const [other] = await this.device.history.loadMany([kept]);
    return other?.state === 'ok';
  }
}
