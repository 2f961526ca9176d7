import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { ReloadButton } from '@/components/common/ReloadButton';
import { useStorageFault } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { deviceStore } from '@/services/storage/deviceStore';
import { isFull } from '@/services/storage/isFull';
import { retrySaving } from '@/store/endRun';
import { useHistory } from '@/store/useHistory';

interface Props {
  /** Which of the refused runs to speak of, if not all: how many, or the one on screen. */
  unsaved?: number | 'thisRun';
}

/** Says that runs are not being saved, and why. It never offers to delete any. */
export function SavingNotice(props: Props): ReactElement | null {
  const refusedCount = useHistory((state) => state.unsaved.length);
  const { unsaved = refusedCount } = props;
  const { data: fault, refetch } = useStorageFault();
  const stack = useStack();
  const route = useRoute();

  async function retry(): Promise<void> {
    await retrySaving();
    const { data: lasting } = await refetch();
    const waiting = useHistory.getState();
    if (waiting.unsaved.length > 0) throw waiting.refusal;
    if (lasting) throw new Error(lasting);
  }

  if (deviceStore.blocked) {
    return (
      <Notice
        title={t('storage.blocked.title')}
        text={t('storage.blocked.text')}
      />
    );
  }
  if (!fault && !unsaved) return null;
  const full = isFull(fault);
  const sentences = [
    fault && t(full ? 'storage.full.text' : 'storage.failed', { fault }),
    unsaved && t('storage.unsaved.text'),
  ];
  return (
    <Notice
      title={
        unsaved === 'thisRun'
          ? t('storage.unsaved.thisRun')
          : t('storage.unsaved.title', { count: unsaved })
      }
      text={sentences.filter(Boolean).join(' ')}
      onAction={retry}
      testID="storage-notice"
    >
      {route.name !== 'Backup' && (
        <Pill
          label={t('storage.backUp')}
          tone="warning"
          onPress={() => stack.navigate('Backup')}
        />
      )}
      {fault && !full && <ReloadButton />}
    </Notice>
  );
}
