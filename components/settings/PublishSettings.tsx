import { useState, type ReactElement } from 'react';

import {
  AutoPausedNotice,
  ConfirmAuto,
} from '@/components/publish/AutoPublishing';
import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { SectionLabel } from '@/components/common/SectionLabel';
import { PUBLISH_MODES } from '@/constants/settings';
import { consentOf, DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

import { Caption } from './Caption';

export function PublishSettings(): ReactElement {
  const mode = useSettings(({ settings }) => settings.publishMode);
  const change = useSettings((state) => state.change);
  const [asking, setAsking] = useState(false);
  const name = t('settings.publishMode');

  function choose(publishMode: Settings['publishMode']): void {
    if (publishMode === mode) return;
    if (publishMode === 'auto') setAsking(true);
    else change({ ...consentOf(DEFAULT_SETTINGS), publishMode });
  }

  return (
    <>
      <SectionLabel>{t('settings.publishing')}</SectionLabel>
      <Card>
        <Caption name={name} hint={t(`settings.modeHint.${mode}`)} />
        <Choices
          name={name}
          options={PUBLISH_MODES}
          labelOf={(each) => t(`settings.mode.${each}`)}
          value={mode}
          onChange={choose}
        />
      </Card>
      <AutoPausedNotice />
      {asking && <ConfirmAuto onClose={() => setAsking(false)} />}
    </>
  );
}
