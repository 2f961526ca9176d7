import * as z from 'zod';

import type { Rows } from '@/services/storage/rows';

const KEY = 'backup';
const RECENT_MS = 30 * 24 * 3600_000;

const backupRow = z.object({ exportedAt: z.iso.datetime() });

/** When a backup was last exported from this device; null if none was. */
export async function lastBackupAt(rows: Rows): Promise<string | null> {
  return (await rows.read(KEY, backupRow)).value?.exportedAt ?? null;
}

export async function recordBackup(rows: Rows, now: Date): Promise<void> {
  await rows.write(KEY, { exportedAt: now.toISOString() });
}

export const isRecent = (backupAt: string | null, now: Date): boolean =>
  backupAt !== null && now.getTime() - Date.parse(backupAt) < RECENT_MS;
