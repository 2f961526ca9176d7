import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { useStored } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { deviceRows } from '@/services/storage/device';
import { ERASED_KEY } from '@/services/storage/keys';

/** Says that the browser erased the database, until a dismissal or an import. */
export function ErasedNotice(): ReactElement | null {
  const stack = useStack();
  const { data: marks = [], refetch } = useStored([ERASED_KEY], () =>
    deviceRows.keys(ERASED_KEY),
  );
  if (marks.length === 0) return null;
  return (
    <Notice
      title={t('storage.erased.title')}
      text={t('storage.erased.text')}
      actionLabel={t('backup.import.action')}
      onAction={() => stack.navigate('Backup')}
    >
      <Pill
        label={t('storage.erased.dismiss')}
        tone="warning"
        onPress={() => void deviceRows.remove(marks).finally(refetch)}
      />
    </Notice>
  );
}
