import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/hooks/routes';
import { useHistory } from '@/store/useHistory';

import { SavingNotice } from './SavingNotice';

/** On Review: says that the run is not saved, and offers the ways to mend it. */
export function UnsavedNotice(): ReactElement | null {
  const { id } = useRoute<ScreenProps<'Review'>['route']>().params;
  const refused = useHistory(({ unsaved }) =>
    unsaved.some((run) => run.id === id),
  );
  return refused ? <SavingNotice unsaved="thisRun" /> : null;
}
