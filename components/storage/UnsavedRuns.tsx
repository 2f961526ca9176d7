import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { t } from '@/i18n';
import { retrySaving } from '@/store/endRun';
import { useHistory } from '@/store/useHistory';

async function retry(): Promise<void> {
  await retrySaving();
  if (useHistory.getState().unsaved.length > 0)
    throw new Error('Storage refused a run again');
}

/** Offers to store again the ended runs that storage refused. */
export function UnsavedRuns({ title }: { title: string }): ReactElement {
  return (
    <Notice title={title} text={t('storage.unsaved.text')} onAction={retry} />
  );
}
