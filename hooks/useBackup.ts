import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { MAX_BACKUP_BYTES } from '@/core/backup/file';
import { dayOf } from '@/core/tape/tape';
import {
  exportBackup,
  exportCsv,
  type Exported,
} from '@/services/backup/export';
import type { DeviceData, OnProgress } from '@/services/backup/deviceData';
import {
  applyImport,
  planImport,
  type ImportPlan,
} from '@/services/backup/import';
import { noteBackup } from '@/services/backup/lastBackup';
import { ownLists } from '@/services/callLists';
import { pickFile, saveFile } from '@/services/device/files';
import { queryClient } from '@/services/queryClient';
import { deviceRows, history, publishQueue } from '@/services/storage/device';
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
    // A plan holds a whole history, so it is let go at once.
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

export type Saved = Omit<Exported, 'text'> & { name: string; length: number };

async function save(
  name: string,
  type: 'application/json' | 'text/csv',
  { text, ...counts }: Exported,
): Promise<Saved> {
  await saveFile({ name, type, text });
  return { ...counts, name, length: text.length };
}

export const useBackupExport = (): Task<Saved> =>
  useTask(async (onProgress) => {
    const now = new Date();
    const { settings } = useSettings.getState();
    const { unsaved } = useHistory.getState();
    const saved = await save(
      `pileup-backup-${dayOf(now)}.json`,
      'application/json',
      await exportBackup(deviceData(), { settings, unsaved, now }, onProgress),
    );
    // The file is made, even if storage is too full to note that.
    await noteBackup(deviceRows, now).catch(() => undefined);
    void queryClient.invalidateQueries({ queryKey: ['history'] });
    return saved;
  });

export const useCsvExport = (): Task<Saved> =>
  useTask(async (onProgress) =>
    save(
      `pileup-callers-${dayOf(new Date())}.csv`,
      'text/csv',
      await exportCsv(deviceData(), useHistory.getState().unsaved, onProgress),
    ),
  );

/** Picks a backup and reads it. The result is null if none was chosen. */
export const useImportPlan = (): Task<ImportPlan | null> =>
  useTask(async (onProgress) => {
    const file = await pickFile(MAX_BACKUP_BYTES);
    if (!file) return null;
    onProgress(0);
    return planImport(deviceData(), await file.text(), onProgress);
  });

export interface Imported {
  runs: number;
  lists: number;
  settings: boolean;
}

export const useImport = (): Task<
  Imported,
  { plan: ImportPlan; settings: boolean }
> =>
  useTask(async (onProgress, { plan, settings }) => {
    onProgress(0);
    const lists = await applyImport(deviceData(), plan, onProgress);
    if (settings && plan.settings) useSettings.getState().change(plan.settings);
    return { runs: plan.runs.length, lists, settings };
  });
