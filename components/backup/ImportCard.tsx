import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { BackupRefused, MAX_BACKUP_MB } from '@/core/backup/file';
import { useImport, useImportPlan, type Imported } from '@/hooks/useBackup';
import { t } from '@/i18n';
import { isFull } from '@/services/storage/isFull';

import { amountText } from './amountText';
import { Done } from './Done';
import { ImportPreview } from './ImportPreview';
import { TaskCard } from './TaskCard';
import { TaskMeter } from './TaskMeter';

function whyRefused(error: Error): string {
  const fault = error instanceof BackupRefused ? error.fault : 'unreadable';
  return t(`backup.refused.${fault}`, { limit: MAX_BACKUP_MB });
}

function importedText({ runs, lists, queued, settings }: Imported): string {
  const added = t(
    settings === 'replaced' ? 'backup.addedWithSettings' : 'backup.added',
    {
      what: amountText(runs, lists),
    },
  );
  return queued > 0
    ? `${added} ${t('backup.queued', { count: queued })}`
    : added;
}

export function ImportCard(): ReactElement {
  const reading = useImportPlan();
  const adding = useImport();
  const plan = reading.data;

  function choose(): void {
    adding.reset();
    reading.mutate();
  }

  return (
    <TaskCard title={t('backup.import.title')} hint={t('backup.import.hint')}>
      {plan ? (
        <ImportPreview
          plan={plan}
          busy={adding.isPending}
          onConfirm={(settings) =>
            adding.mutate({ plan, settings }, { onSuccess: reading.reset })
          }
          onCancel={reading.reset}
        />
      ) : (
        <Pill
          label={t('backup.import.action')}
          icon="folder-open-outline"
          onPress={choose}
          busy={reading.share !== null}
          testID="backup-import"
        />
      )}
      <TaskMeter doing={t('backup.reading')} share={reading.share} />
      <TaskMeter doing={t('backup.adding')} share={adding.share} />
      {reading.error && (
        <Notice
          title={t('backup.refused.title')}
          text={whyRefused(reading.error)}
          testID="backup-refused"
        />
      )}
      {adding.error && (
        <Notice
          text={t(
            isFull(adding.error)
              ? 'backup.noRoomToImport'
              : 'backup.importFailed',
          )}
        />
      )}
      {adding.data && <Done text={importedText(adding.data)} />}
      {adding.data?.settings === 'refused' && (
        <Notice text={t('backup.settingsRefused')} />
      )}
    </TaskCard>
  );
}
