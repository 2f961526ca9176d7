import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { retrySaving } from '@/store/endRun';
import { useHistory } from '@/store/useHistory';

async function retry(): Promise<void> {
  await retrySaving();
  const { unsaved, refusal } = useHistory.getState();
  if (unsaved.length > 0) throw refusal;
}

/** Offers to store again the ended runs that storage refused. */
export function UnsavedRuns({ title }: { title: string }): ReactElement {
  const stack = useStack();
  return (
    <Notice title={title} text={t('storage.unsaved.text')} onAction={retry}>
      <Pill
        label={t('storage.backUp')}
        tone="warning"
        onPress={() => stack.navigate('Backup')}
      />
    </Notice>
  );
}
