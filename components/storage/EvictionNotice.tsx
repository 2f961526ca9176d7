import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useNeedsBackup } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';

/** Says so when the browser may clear the runs, and no recent backup has them. */
export function EvictionNotice(): ReactElement | null {
  const stack = useStack();
  if (!useNeedsBackup().data) return null;
  return (
    <Notice
      text={t('storage.eviction')}
      actionLabel={t('storage.backUp')}
      onAction={() => stack.navigate('Backup')}
    />
  );
}
