import { CALLER_HEADER, callerRows } from '@/core/backup/callerTable';
import { BACKUP_CLOSING, backupLine, backupOpening } from '@/core/backup/file';
import { oldestFirst } from '@/core/bests/group';
import { csvLines, csvText } from '@/core/csv';
import type { Run } from '@/core/run';
import type { Settings } from '@/core/settings';
import type { Write } from '@/services/device/pickedFile';
import {
  incomingRunIn,
  type IncomingRun,
} from '@/services/storage/incomingRuns';
import { runKey } from '@/services/storage/keys';
import { inBatches, rowText, type Rows } from '@/services/storage/rows';
import { packRun } from '@/services/storage/runRow';

import type { DeviceData, OnProgress } from './deviceData';

/** What a file holds, and what it lacks. */
export interface Exported {
  runCount: number;
  listCount: number;
  /** How many stored runs and lists are known of, but could not be read. */
  runsLeftOut: number;
  listsLeftOut: number;
  /** Storage failed, so the file may lack anything that is stored. */
  partial: boolean;
}

async function keysOldestFirst(rows: Rows): Promise<string[]> {
  const dated = await rows.scan(await rows.keys('run:'), ({ value }, key) => ({
    id: key,
    startedAt: typeof value?.startedAt === 'string' ? value.startedAt : '',
  }));
  return dated.sort(oldestFirst).map(({ id }) => id);
}

/**
 * One export's reading of storage. It goes on when storage fails, because the
 * file is then the only way to keep the runs that are in memory.
 */
class Gathering {
  readonly counts: Exported = {
    runCount: 0,
    listCount: 0,
    runsLeftOut: 0,
    listsLeftOut: 0,
    partial: false,
  };

  orNone<T>(reading: Promise<T[]>): Promise<T[]> {
    return reading.catch(() => {
      this.counts.partial = true;
      return [];
    });
  }

  /** Writes the stored runs, oldest first, and then those that storage refused. */
  async writeRuns(
    rows: Rows,
    unsaved: readonly Run[],
    textOf: (each: IncomingRun, index: number) => string,
    write: Write,
    onProgress?: OnProgress,
  ): Promise<void> {
    const writeAll = (runs: IncomingRun[]): void =>
      write(runs.map((each) => textOf(each, this.counts.runCount++)).join(''));
    const inMemory = new Map(unsaved.map((run) => [runKey('run', run), run]));
    const keys = await this.orNone(keysOldestFirst(rows));
    const batches = inBatches(keys.filter((key) => !inMemory.has(key)));
    for (const [i, batch] of batches.entries()) {
      const loaded = await this.orNone(rows.scan(batch, incomingRunIn));
      const runs = loaded.flatMap(({ value }) => value ?? []);
      this.counts.runsLeftOut += batch.length - runs.length;
      writeAll(runs);
      onProgress?.((i + 1) / batches.length);
    }
    writeAll(
      Array.from(inMemory, ([key, run]) => ({
        run,
        row: JSON.parse(rowText(key, packRun(run))),
      })),
    );
  }
}

/** Everything that the operator has made, and nothing of the sign-in. */
export async function exportBackup(
  { rows, queue, lists, userId }: DeviceData,
  present: { settings: Settings; unsaved: readonly Run[]; now: Date },
  write: Write,
  onProgress?: OnProgress,
): Promise<Exported> {
  const gathering = new Gathering();
  const kept = await gathering.orNone(lists.all());
  const head = {
    exportedAt: present.now.toISOString(),
    settings: present.settings,
    lists: await gathering.orNone(lists.copies()),
    queue: userId ? await gathering.orNone(queue.entriesOf(userId)) : [],
  };
  write(backupOpening(head));
  await gathering.writeRuns(
    rows,
    present.unsaved,
    ({ row }, index) => backupLine(row, index),
    write,
    onProgress,
  );
  write(BACKUP_CLOSING);
  const listCount = head.lists.length;
  return {
    ...gathering.counts,
    listCount,
    listsLeftOut: kept.length - listCount,
  };
}

/** A table for a spreadsheet, with a row for each caller of each run. */
export async function exportCsv(
  { rows, lists }: DeviceData,
  unsaved: readonly Run[],
  write: Write,
  onProgress?: OnProgress,
): Promise<Exported> {
  const gathering = new Gathering();
  const ownLists = await gathering.orNone(lists.all());
  const listNames = new Map(ownLists.map(({ id, name }) => [id, name]));
  write(csvText([CALLER_HEADER]));
  await gathering.writeRuns(
    rows,
    unsaved,
    ({ run }) => csvLines(callerRows(run, listNames)),
    write,
    onProgress,
  );
  return gathering.counts;
}
