import type { ReactElement } from 'react';

import { Pill } from '@/components/common/Pill';
import type { Listed } from '@/core/bests/listing';
import { switchingTo } from '@/core/exercises';
import { useGoToTab } from '@/hooks/routes';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

/** Puts a group's setup in force. The listener's own choices stay as they are. */
export function UseSetupButton({
  group,
  pitchSpreadHz,
}: {
  group: Listed;
  pitchSpreadHz: number;
}): ReactElement {
  const goToTab = useGoToTab();
  const { settings, change } = useSettings();
  function use(): void {
    change(switchingTo({ ...group.setup, pitchSpreadHz }, settings));
    goToTab('Home');
  }

  return <Pill label={t('setup.use')} onPress={use} filled large />;
}
