import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill, type PillProps } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MB } from '@/core/backup/file';
import { useLastBackup } from '@/hooks/historyQueries';
import {
  useBackupExport,
  useCsvExport,
  type Saved,
  type Task,
} from '@/hooks/useBackup';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';

import { Done } from './Done';
import { TaskCard } from './TaskCard';
import { TaskMeter } from './TaskMeter';

function ExportButton({
  task: { data, error, share, isPending, mutate },
  ...pill
}: Omit<PillProps, 'onPress'> & { task: Task<Saved> }): ReactElement {
  return (
    <>
      <Pill {...pill} onPress={() => mutate()} busy={isPending} />
      <TaskMeter doing={t('backup.exporting')} share={share} />
      {error && <Notice text={t('backup.exportFailed')} />}
      {data && (
        <Done
          text={t('backup.exported', {
            name: data.name,
            runs: t('common.runs', { count: data.runCount }),
          })}
        />
      )}
      {!!data?.leftOut && (
        <Notice text={t('backup.leftOut', { count: data.leftOut })} />
      )}
    </>
  );
}

export function BackupCard(): ReactElement {
  const task = useBackupExport();
  const { data: lastAt } = useLastBackup();
  return (
    <TaskCard title={t('backup.export.title')} hint={t('backup.export.hint')}>
      <Words as="small" tone="muted">
        {lastAt
          ? t('backup.last', { date: momentText(lastAt) })
          : t('backup.never')}
      </Words>
      <ExportButton
        task={task}
        label={t('backup.export.action')}
        icon="download-outline"
        testID="backup-export"
        filled
      />
      {task.data && task.data.length > MAX_BACKUP_BYTES && (
        <Notice text={t('backup.overLimit', { limit: MAX_BACKUP_MB })} />
      )}
    </TaskCard>
  );
}

export function CsvCard(): ReactElement {
  return (
    <TaskCard title={t('backup.csv.title')} hint={t('backup.csv.hint')}>
      <ExportButton
        task={useCsvExport()}
        label={t('backup.csv.action')}
        icon="grid-outline"
        testID="csv-export"
      />
    </TaskCard>
  );
}
