import * as z from 'zod';

import { readBackup, type ByteSource } from '@/core/backup/file';
import {
  addsTo,
  listCopySchema,
  ListRefused,
  type ListCopy,
} from '@/core/calls/ownList';
import { mayPublish } from '@/core/publishing';
import { consentOf, DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { Hearings } from '@/services/storage/hearings';
import type { IncomingRun } from '@/services/storage/incomingRuns';
import { pendingRow } from '@/services/storage/publishQueue';
import { checkSettings } from '@/services/storage/settingsRow';

import type { DeviceData, OnProgress } from './deviceData';
import { openRun, RunSorter, type Skipped } from './runSorter';

/** Each addition to the history has a cost of its own, so runs are gathered. */
const BYTES_AN_ADDITION = 8 * 1024 * 1024;

const queuedSchema = pendingRow.pick({ run: true, userId: true });
type Queued = z.infer<typeof queuedSchema>;

/** What importing a backup would do. Making a plan changes nothing. */
export interface ImportPlan extends Skipped {
  file: ByteSource;
  exportedAt: string;
  /** The ids of the runs that this device lacks, by their places in the file. */
  runs: Map<number, string>;
  lists: ListCopy[];
  damagedLists: number;
  /** What the signed-in account was waiting to publish, and is not queued here. */
  queue: Queued[];
  /** How many such runs wait for an account that is not signed in. */
  othersQueue: number;
  /** Null when the backup's settings are damaged. */
  settings: Partial<Settings> | null;
}

export interface Added {
  runs: number;
  lists: number;
  queued: number;
}

const validIn = <T>(items: unknown[], schema: z.ZodType<T>): T[] =>
  items.flatMap((item) => schema.safeParse(item).data ?? []);

/** Consent that another account gave is left out. */
function settingsFor(
  userId: string | null,
  given: Record<string, unknown>,
): Partial<Settings> | null {
  const { chosen, invalid } = checkSettings(given);
  if (invalid.length > 0) return null;
  const settings: Partial<Settings> = { ...DEFAULT_SETTINGS, ...chosen };
  const consent = consentOf({ ...DEFAULT_SETTINGS, ...chosen });
  if (consent.autoConfirmedAt !== null && consent.autoConfirmedFor !== userId) {
    for (const name of Object.keys(consent))
      delete settings[name as keyof Settings];
  }
  return settings;
}

/** The entries whose runs, kept or `coming`, are not queued, published or removed. */
async function stillToQueue(
  { history, queue }: DeviceData,
  entries: Queued[],
  coming = new Set<string>(),
): Promise<Queued[]> {
  const waiting = [];
  for (const entry of entries) {
    const run = (await history.loadMany([entry.run]))[0]?.value;
    const unsent =
      coming.has(entry.run.id) ||
      (run &&
        !run.published &&
        run.unlisted?.reason !== 'removed' &&
        mayPublish(run, entry.userId));
    if (unsent && !(await queue.find(entry.run))) waiting.push(entry);
  }
  return waiting;
}

/** Reads a backup against what is kept here. It throws `BackupRefused`. */
export async function planImport(
  device: DeviceData,
  file: ByteSource,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const { userId } = device;
  const sorter = new RunSorter(device, await device.history.refs());
  const backup = await readBackup(file, async (rows, share) => {
    await sorter.take(rows);
    onProgress?.(share);
  });
  const lists = validIn(backup.lists, listCopySchema);
  const kept = await device.lists.copies();
  const waiting = await stillToQueue(
    device,
    validIn(backup.queue, queuedSchema),
    new Set(sorter.wanted.values()),
  );
  const queue = waiting.filter((entry) => entry.userId === userId);
  return {
    file,
    exportedAt: backup.exportedAt,
    runs: sorter.wanted,
    ...sorter.skipped,
    lists: lists.filter((list) => addsTo(kept, list)),
    damagedLists: backup.lists.length - lists.length,
    queue,
    othersQueue: waiting.length - queue.length,
    settings: settingsFor(userId, backup.settings),
  };
}

/** A plan holds no run, so the file is read again. */
async function addRuns(
  { rows: stored, history }: DeviceData,
  { file, runs }: ImportPlan,
  onProgress?: OnProgress,
): Promise<void> {
  const hearings = new Hearings(stored, history);
  const gathered: IncomingRun[] = [];
  let [place, addedShare] = [0, 0];
  await readBackup(file, async (rows, share) => {
    for (const row of rows) {
      const wanted = runs.has(place++) && openRun(row).value;
      if (wanted) gathered.push(wanted);
    }
    if (share < 1 && (share - addedShare) * file.size < BYTES_AN_ADDITION)
      return;
    const added = gathered.splice(0);
    if (added.length > 0) await history.add(added);
    await hearings.merge(added.map(({ run }) => run));
    addedShare = share;
    onProgress?.(share);
  });
}

/** It only ever adds, so after a kill or a fault it can simply be done again. */
export async function applyImport(
  device: DeviceData,
  plan: ImportPlan,
  onProgress?: OnProgress,
): Promise<Added> {
  if (plan.runs.size > 0) await addRuns(device, plan, onProgress);

  // Since the plan was made, another tab may have published one of these, or
  // signed someone else in.
  const queue = await stillToQueue(device, plan.queue);
  for (const { run, userId } of queue) await device.publish(run, userId);

  let lists = 0;
  for (const list of plan.lists) {
    try {
      await device.lists.restore(list);
      lists++;
    } catch (error) {
      if (!(error instanceof ListRefused)) throw error;
    }
  }
  return { runs: plan.runs.size, lists, queued: queue.length };
}
