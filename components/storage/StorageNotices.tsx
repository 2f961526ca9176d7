import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { useHistory } from '@/store/useHistory';

import { RoomNotice } from './RoomNotice';
import { SettingsNotice } from './SettingsNotice';
import { UnsavedRuns } from './UnsavedRuns';

/** On Home: whatever is wrong with storage that the next run would meet. */
export function StorageNotices(): ReactElement {
  const count = useHistory(({ unsaved }) => unsaved.length);
  return (
    <>
      <RoomNotice />
      {count > 0 && (
        <UnsavedRuns title={t('storage.unsaved.title', { count })} />
      )}
      <SettingsNotice />
    </>
  );
}
