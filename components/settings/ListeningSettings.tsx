import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { PITCH_HZ } from '@/constants/rules';
import { pitchBand } from '@/core/pileup/pitch';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

import { RangeSetting } from './RangeSetting';
import { Toggle } from './Toggle';

function bandHint(spreadHz: number): string {
  const { min, max } = pitchBand(spreadHz);
  const full = max === PITCH_HZ.max;
  return t(full ? 'settings.spreadFull' : 'settings.spreadHint', { min, max });
}

export function ListeningSettings(): ReactElement {
  const on = useSettings(({ settings }) => settings.binaural);
  const change = useSettings((state) => state.change);
  return (
    <>
      <SectionLabel>{t('settings.listening')}</SectionLabel>
      <RangeSetting
        field="pitchSpreadHz"
        name={t('settings.spread')}
        textOf={(hz) => t('common.hz', { hz })}
        hintOf={bandHint}
      />
      <Card>
        <Toggle
          name={t('settings.binaural')}
          hint={t('settings.binauralHint')}
          on={on}
          onChange={(binaural) => change({ binaural })}
        />
      </Card>
    </>
  );
}
