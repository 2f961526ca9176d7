import { CALLER_HEADER, callerRows } from '@/core/backup/callerTable';
import { backupText } from '@/core/backup/file';
import { oldestFirst } from '@/core/bests/group';
import { csvText } from '@/core/csv';
import type { Run } from '@/core/run';
import type { Settings } from '@/core/settings';
import {
  incomingRunIn,
  type IncomingRun,
} from '@/services/storage/incomingRuns';
import { runKey } from '@/services/storage/keys';
import { inBatches, openRow, rowText } from '@/services/storage/rows';
import { packRun } from '@/services/storage/runRow';

import type { DeviceData, OnProgress } from './deviceData';

export interface Exported {
  text: string;
  runCount: number;
  /** Stored runs that are damaged, or of a newer format, and so left out. */
  leftOut: number;
}

/**
 * Calls `digest` on every run, also on those that storage has refused, and
 * gives the results with the oldest run's first.
 */
async function eachRun<T>(
  { rows }: DeviceData,
  unsaved: readonly Run[],
  digest: (each: IncomingRun) => T,
  onProgress?: OnProgress,
): Promise<Omit<Exported, 'text'> & { digests: T[] }> {
  const found = new Map<string, Pick<Run, 'id' | 'startedAt'> & { is: T }>();
  const take: Parameters<typeof rows.scan>[1] = (row, key) => {
    const { value } = incomingRunIn(row);
    if (!value) return;
    const { id, startedAt } = value.run;
    found.set(key, { id, startedAt, is: digest(value) });
  };
  const keys = await rows.keys('run:');
  const batches = inBatches(keys);
  for (const [i, batch] of batches.entries()) {
    await rows.scan(batch, take);
    onProgress?.((i + 1) / batches.length);
  }
  for (const run of unsaved) {
    const key = runKey('run', run);
    take(openRow(key, rowText(key, packRun(run))), key);
  }
  return {
    digests: [...found.values()].sort(oldestFirst).map(({ is }) => is),
    runCount: found.size,
    leftOut: keys.filter((key) => !found.has(key)).length,
  };
}

/** Everything that the operator has made, and nothing of the sign-in. */
export async function exportBackup(
  device: DeviceData,
  present: { settings: Settings; unsaved: readonly Run[]; now: Date },
  onProgress?: OnProgress,
): Promise<Exported> {
  const { queue, lists, userId } = device;
  const { digests, ...counts } = await eachRun(
    device,
    present.unsaved,
    ({ row }) => JSON.stringify(row),
    onProgress,
  );
  const contents = {
    exportedAt: present.now.toISOString(),
    settings: present.settings,
    lists: await lists.copies(),
    queue: userId ? await queue.entriesOf(userId) : [],
  };
  return { text: backupText(contents, digests), ...counts };
}

/** A table for a spreadsheet, with a row for each caller of each run. */
export async function exportCsv(
  device: DeviceData,
  unsaved: readonly Run[],
  onProgress?: OnProgress,
): Promise<Exported> {
  const { digests, ...counts } = await eachRun(
    device,
    unsaved,
    ({ run }) => callerRows(run),
    onProgress,
  );
  return { text: csvText([CALLER_HEADER, ...digests.flat()]), ...counts };
}
