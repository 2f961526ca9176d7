import { useState, type ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { ReloadButton } from '@/components/common/ReloadButton';
import { Sheet } from '@/components/common/Sheet';
import { Words } from '@/components/common/Words';
import { useStorageFault } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import { deviceRows, history } from '@/services/storage/device';
import { deviceStore } from '@/services/storage/deviceStore';
import { oldRuns, type OldRuns } from '@/services/storage/room';
import { retrySaving } from '@/store/endRun';

function ConfirmRemoval({
  old: { runs, until },
  onClose,
}: {
  old: OldRuns;
  onClose: () => void;
}): ReactElement {
  if (until === null) {
    return (
      <Sheet title={t('storage.full.title')} onClose={onClose}>
        <Words tone="secondary">{t('storage.old.none')}</Words>
        <Pill label={t('common.close')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Confirm
      title={t('storage.old.title')}
      body={t('storage.old.body', {
        runs: t('common.runs', { count: runs.length }),
        date: dayText(until),
      })}
      onConfirm={() => history.deleteRuns(runs)}
      onClose={onClose}
      afterClose={retrySaving}
    />
  );
}

/** Warns that a new run could not be kept, before it is played. */
export function FaultNotice(): ReactElement {
  const { data: fault } = useStorageFault();
  const [old, setOld] = useState<OldRuns | null>(null);
  return (
    <>
      {deviceStore.blocked && (
        <Notice
          title={t('storage.blocked.title')}
          text={t('storage.blocked.text')}
        />
      )}
      {fault && !fault.full && (
        <Notice
          title={t('storage.failed.title')}
          text={t('storage.failed.text', { detail: fault.detail })}
        >
          <ReloadButton />
        </Notice>
      )}
      {fault?.full && (
        <Notice
          title={t('storage.full.title')}
          text={t('storage.full.text')}
          actionLabel={t('storage.full.action')}
          onAction={() => oldRuns(history, deviceRows).then(setOld)}
        />
      )}
      {old && <ConfirmRemoval old={old} onClose={() => setOld(null)} />}
    </>
  );
}
