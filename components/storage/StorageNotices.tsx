import type { ReactElement } from 'react';

import { runSettingsOf } from '@/core/kinds';
import { useBestIsRead } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { useHistory } from '@/store/useHistory';
import { useSettings } from '@/store/useSettings';

import { FaultNotice } from './FaultNotice';
import { SettingsNotice } from './SettingsNotice';
import { UnsavedRuns } from './UnsavedRuns';

/** On Home: whatever is wrong with storage that the next run would meet. */
export function StorageNotices(): ReactElement {
  const settings = useSettings((state) => state.settings);
  const bestIsRead = useBestIsRead(runSettingsOf(settings));
  const count = useHistory(({ unsaved }) => unsaved.length);
  return (
    <>
      {bestIsRead && <FaultNotice />}
      {count > 0 && (
        <UnsavedRuns title={t('storage.unsaved.title', { count })} />
      )}
      <SettingsNotice />
    </>
  );
}
