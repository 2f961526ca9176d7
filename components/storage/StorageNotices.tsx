import type { ReactElement } from 'react';

import { runSettingsOf } from '@/core/kinds';
import { useBestIsRead } from '@/hooks/historyQueries';
import { useSettings } from '@/store/useSettings';

import { ErasedNotice } from './ErasedNotice';
import { SavingNotice } from './SavingNotice';
import { SettingsNotice } from './SettingsNotice';

/** On Home: whatever is wrong with storage that the next run would meet. */
export function StorageNotices(): ReactElement {
  const settings = useSettings((state) => state.settings);
  const bestIsRead = useBestIsRead(runSettingsOf(settings));
  return (
    <>
      <ErasedNotice />
      {bestIsRead && <SavingNotice />}
      <SettingsNotice />
    </>
  );
}
