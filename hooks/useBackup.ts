import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { MAX_BACKUP_BYTES } from '@/core/backup/file';
import {
  exportBackup,
  exportCsv,
  type Exported,
} from '@/services/backup/export';
import type { DeviceData, OnProgress } from '@/services/backup/deviceData';
import {
  applyImport,
  planImport,
  type Added,
  type ImportPlan,
} from '@/services/backup/import';
import { recordBackup } from '@/services/backup/lastBackup';
import { ownLists } from '@/services/callLists';
import { pickFile, saveFile, shareFile } from '@/services/device/files';
import type { NewFile, Written } from '@/services/device/pickedFile';
import { queryClient, TOPICS } from '@/services/queryClient';
import { deviceRows, history, publishQueue } from '@/services/storage/device';
import { ERASED_KEY } from '@/services/storage/keys';
import { useAccount } from '@/store/useAccount';
import { useHistory } from '@/store/useHistory';
import { usePublishing } from '@/store/usePublishing';
import { useSettings } from '@/store/useSettings';

/** A long task, and the share of it that is done; null until it has begun. */
export type Task<Result, Input = void> = UseMutationResult<
  Result,
  Error,
  Input
> & { share: number | null };

function useTask<Result, Input = void>(
  work: (onProgress: OnProgress, input: Input) => Promise<Result>,
): Task<Result, Input> {
  const [share, setShare] = useState<number | null>(null);
  const mutation = useMutation({
    mutationFn: (input: Input) => work(setShare, input),
    onSettled: () => setShare(null),
    // A plan holds whole call lists, so it is let go at once.
    gcTime: 0,
  });
  return { ...mutation, share };
}

const deviceData = (): DeviceData => ({
  rows: deviceRows,
  history,
  queue: publishQueue,
  publish: usePublishing.getState().publish,
  lists: ownLists,
  userId: useAccount.getState().profile?.userId ?? null,
});

/** A file is saved to a place of the operator's, or handed to the share sheet. */
export type Outlet = 'save' | 'share';

export type Made = Written<Exported> & { name: string };

/** The result is null if the operator picked no place for the file. */
export type ExportTask = Task<Made | null, Outlet>;

async function make(
  outlet: Outlet,
  file: NewFile<Exported>,
): Promise<Made | null> {
  const written = await (outlet === 'save' ? saveFile : shareFile)(file);
  return written && { ...written, name: file.name };
}

/** Whether importing the file would bring back all that this device holds. */
const isWhole = (made: Made): boolean =>
  !made.partial &&
  made.runsLeftOut + made.listsLeftOut === 0 &&
  made.size <= MAX_BACKUP_BYTES;

/** The local time, as in 2027-01-31-184502, so that no file replaces another. */
const stampOf = (now: Date): string =>
  new Date(now.getTime() - now.getTimezoneOffset() * 60_000)
    .toISOString()
    .replace(/T(..):(..):(..).*/, '-$1$2$3');

export const useBackupExport = (): ExportTask =>
  useTask(async (onProgress, outlet) => {
    const now = new Date();
    const { settings } = useSettings.getState();
    const { unsaved } = useHistory.getState();
    const made = await make(outlet, {
      name: `pileup-backup-${stampOf(now)}.json`,
      type: 'application/json',
      fill: (write) =>
        exportBackup(
          deviceData(),
          { settings, unsaved, now },
          write,
          onProgress,
        ),
    });
    // A share may have been cancelled, so it does not count.
    if (made && outlet === 'save' && isWhole(made)) {
      // The file is made, even if storage is too full to record that.
      await recordBackup(deviceRows, now).catch(() => undefined);
      void queryClient.invalidateQueries({ queryKey: TOPICS.history });
    }
    return made;
  });

export const useCsvExport = (): ExportTask =>
  useTask((onProgress, outlet) =>
    make(outlet, {
      name: `pileup-callers-${stampOf(new Date())}.csv`,
      type: 'text/csv',
      fill: (write) =>
        exportCsv(
          deviceData(),
          useHistory.getState().unsaved,
          write,
          onProgress,
        ),
    }),
  );

/** Picks a backup and reads it. The result is null if none was chosen. */
export const useImportPlan = (): Task<ImportPlan | null> =>
  useTask(async (onProgress) => {
    const file = await pickFile();
    if (!file) return null;
    onProgress(0);
    return planImport(deviceData(), file, onProgress);
  });

export type Imported = Added & { settings?: 'replaced' | 'refused' };

export const useImport = (): Task<
  Imported,
  { plan: ImportPlan; settings: boolean }
> =>
  useTask(async (onProgress, { plan, settings }) => {
    onProgress(0);
    const added = await applyImport(deviceData(), plan, onProgress);
    await deviceRows.remove([ERASED_KEY]);
    if (!settings || !plan.settings) return added;
    const stored = await useSettings.getState().replace(plan.settings);
    return { ...added, settings: stored ? 'replaced' : 'refused' };
  });
