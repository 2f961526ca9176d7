import * as z from 'zod';

import { readBackup } from '@/core/backup/file';
import {
  listCopySchema,
  ListRefused,
  type ListCopy,
} from '@/core/calls/ownList';
import { consentOf, DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import {
  incomingRunIn,
  lacking,
  type IncomingRun,
} from '@/services/storage/incomingRuns';
import { upgrade } from '@/services/storage/formats';
import { runKey } from '@/services/storage/keys';
import { inBatches } from '@/services/storage/rows';
import { checkSettings } from '@/services/storage/settingsRow';

import type { DeviceData, OnProgress } from './deviceData';

/** What importing a backup would do. Making a plan changes nothing. */
export interface ImportPlan {
  exportedAt: string;
  /** The runs that this device lacks. */
  runs: IncomingRun[];
  alreadyKept: number;
  damaged: number;
  newer: number;
  lists: ListCopy[];
  damagedLists: number;
  /** By run id, the account that was waiting to publish it and is signed in. */
  queued: Map<string, string>;
  /** Null when the backup's settings are damaged. */
  settings: Partial<Settings> | null;
}

const queuedSchema = z.object({
  run: z.object({ id: z.string() }),
  userId: z.string(),
});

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

async function planRuns(
  { rows }: DeviceData,
  given: unknown[],
  onProgress?: OnProgress,
): Promise<Pick<ImportPlan, 'runs' | 'alreadyKept' | 'damaged' | 'newer'>> {
  const wanted = new Map<string, IncomingRun>();
  const skipped = { damaged: 0, newer: 0 };
  const batches = inBatches(given);
  for (const [i, batch] of batches.entries()) {
    const sound = batch.flatMap((row) => {
      const { state, value } = incomingRunIn(upgrade('run:', () => row));
      if (!value) skipped[state === 'newer' ? 'newer' : 'damaged']++;
      return value ?? [];
    });
    for (const each of await lacking(rows, sound))
      wanted.set(runKey('run', each.run), each);
    onProgress?.((i + 1) / batches.length);
  }
  const others = given.length - skipped.damaged - skipped.newer - wanted.size;
  return { runs: [...wanted.values()], alreadyKept: others, ...skipped };
}

/** Reads a backup against what is kept here. It throws `BackupRefused`. */
export async function planImport(
  device: DeviceData,
  text: string,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const { userId } = device;
  const backup = readBackup(text);
  const lists = validIn(backup.lists, listCopySchema);
  const kept = new Set((await device.lists.copies()).map((it) => it.calls));
  const ownQueue = validIn(backup.queue, queuedSchema).filter(
    (entry) => entry.userId === userId,
  );
  return {
    exportedAt: backup.exportedAt,
    ...(await planRuns(device, backup.runs, onProgress)),
    lists: lists.filter(({ calls }) => !kept.has(calls)),
    damagedLists: backup.lists.length - lists.length,
    queued: new Map(ownQueue.map((entry) => [entry.run.id, entry.userId])),
    settings: settingsFor(userId, backup.settings),
  };
}

/**
 * Adds a plan's runs and lists, and resolves to the number of lists taken. It
 * only ever adds, so after a kill or a fault it can simply be done again.
 */
export async function applyImport(
  { history, publish, lists }: DeviceData,
  plan: ImportPlan,
  onProgress?: OnProgress,
): Promise<number> {
  await history.add(plan.runs, (done) => onProgress?.(done / plan.runs.length));
  for (const { run } of plan.runs) {
    // Another tab may have signed someone else in since the plan was made.
    const userId = plan.queued.get(run.id);
    if (userId) await publish(run, userId);
  }

  let taken = 0;
  for (const list of plan.lists) {
    try {
      await lists.restore(list);
      taken++;
    } catch (error) {
      if (!(error instanceof ListRefused)) throw error;
    }
  }
  return taken;
}
