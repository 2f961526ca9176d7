import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

/** Says so when the settings in use are not the ones that are stored. */
export function SettingsNotice(): ReactElement | null {
  const fault = useSettings((state) => state.fault);
  const repair = useSettings((state) => state.repair);
  if (!fault) return null;
  const damaged = fault === 'damaged' || fault === 'partlyDamaged';
  return (
    <Notice
      text={t(`storage.settings.${fault}`)}
      onAction={fault === 'newer' ? undefined : repair}
      actionLabel={damaged ? t('storage.settings.replace') : undefined}
      testID="settings-notice"
    />
  );
}
