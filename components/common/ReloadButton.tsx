import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { t } from '@/i18n';

import { Pill } from './Pill';

/** Only a reload gives Safari back a connection to storage that it has lost. */
export function ReloadButton(): ReactElement | null {
  if (Platform.OS !== 'web') return null;
  return (
    <Pill
      label={t('storage.reload')}
      tone="warning"
      onPress={() => location.reload()}
    />
  );
}
