import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/hooks/routes';
import { t } from '@/i18n';
import { useHistory } from '@/store/useHistory';

import { FaultNotice } from './FaultNotice';
import { UnsavedRuns } from './UnsavedRuns';

/** On Review: says that the run is not saved, and offers the ways to mend it. */
export function UnsavedNotice(): ReactElement | null {
  const { id } = useRoute<ScreenProps<'Review'>['route']>().params;
  const refused = useHistory(({ unsaved }) =>
    unsaved.some((run) => run.id === id),
  );
  if (!refused) return null;
  return (
    <>
      <UnsavedRuns title={t('storage.unsaved.thisRun')} />
      <FaultNotice />
    </>
  );
}
