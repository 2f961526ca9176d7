import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill, type PillProps } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MB } from '@/core/backup/file';
import { useLastBackup } from '@/hooks/historyQueries';
import {
  useBackupExport,
  useCsvExport,
  type ExportTask,
  type Made,
  type Outlet,
} from '@/hooks/useBackup';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { HAS_SHARE_SHEET } from '@/services/device/files';
import { isFull } from '@/services/storage/isFull';

import { amountText } from './amountText';
import { Done } from './Done';
import { TaskCard } from './TaskCard';
import { TaskMeter } from './TaskMeter';

function MadeFile({ made }: { made: Made }): ReactElement {
  const { name, runCount, listCount, runsLeftOut, listsLeftOut, partial } =
    made;
  const text = t('backup.made', {
    name,
    what: amountText(runCount, listCount),
  });
  return (
    <>
      {partial ? (
        <Notice
          title={t('backup.partial.title')}
          text={`${text} ${t('backup.partial.text')}`}
        />
      ) : (
        <Done text={text} />
      )}
      {runsLeftOut + listsLeftOut > 0 && (
        <Notice
          text={t('backup.leftOut', {
            what: amountText(runsLeftOut, listsLeftOut),
          })}
        />
      )}
    </>
  );
}

interface ButtonsProps extends Omit<PillProps, 'onPress' | 'label'> {
  file: 'export' | 'csv';
  task: ExportTask;
}

function ExportButtons({
  file,
  task: { data, error, share, isPending, variables: outlet, mutate },
  ...pill
}: ButtonsProps): ReactElement {
  const pressFor = (
    own: Outlet,
  ): Pick<PillProps, 'onPress' | 'busy' | 'disabled'> => ({
    onPress: () => mutate(own),
    busy: isPending && outlet === own,
    disabled: isPending && outlet !== own,
  });
  return (
    <>
      <Pill
        {...pill}
        {...pressFor('save')}
        label={t(`backup.${file}.${HAS_SHARE_SHEET ? 'save' : 'action'}`)}
      />
      {HAS_SHARE_SHEET && (
        <Pill
          {...pressFor('share')}
          label={t(`backup.${file}.share`)}
          icon="share-outline"
        />
      )}
      <TaskMeter doing={t('backup.exporting')} share={share} />
      {error && (
        <Notice
          text={t(
            isFull(error) ? 'backup.noRoomToExport' : 'backup.exportFailed',
          )}
        />
      )}
      {data && <MadeFile made={data} />}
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
      <ExportButtons
        task={task}
        file="export"
        icon="download-outline"
        testID="backup-export"
        filled
      />
      {task.data && task.variables === 'share' && (
        <Words as="small" tone="secondary">
          {t('backup.shareNotCounted')}
        </Words>
      )}
      {task.data && task.data.size > MAX_BACKUP_BYTES && (
        <Notice text={t('backup.overLimit', { limit: MAX_BACKUP_MB })} />
      )}
    </TaskCard>
  );
}

export function CsvCard(): ReactElement {
  return (
    <TaskCard title={t('backup.csv.title')} hint={t('backup.csv.hint')}>
      <ExportButtons
        task={useCsvExport()}
        file="csv"
        icon="grid-outline"
        testID="csv-export"
      />
    </TaskCard>
  );
}
