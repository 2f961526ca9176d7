import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { IMPAIRMENTS, RANGES, type Impairment } from '@/constants/settings';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

import { Dial } from './Dial';
import { Toggle } from './Toggle';

function ImpairmentSetting({ field }: { field: Impairment }): ReactElement {
  const level = useSettings(({ settings }) => settings[field]);
  const change = useSettings((state) => state.change);
  const [lastLevel, setLastLevel] = useState(1);
  const name = t(`settings.impairment.${field}.name`);
  const valueText = t('settings.levelValue', { level, max: RANGES.level.max });

  function toggle(on: boolean): void {
    if (!on) setLastLevel(level);
    change({ [field]: on ? lastLevel : 0 });
  }

  return (
    <Card>
      <Toggle
        name={name}
        hint={t(`settings.impairment.${field}.hint`)}
        valueText={level > 0 ? valueText : undefined}
        on={level > 0}
        onChange={toggle}
      />
      <Dial
        name={t('settings.levelOf', { name })}
        range={RANGES.level}
        value={level}
        valueText={valueText}
        onChange={(next) => change({ [field]: next })}
      />
    </Card>
  );
}

export function ImpairmentSettings(): ReactElement {
  return (
    <>
      <SectionLabel>{t('settings.impairments')}</SectionLabel>
      {IMPAIRMENTS.map((field) => (
        <ImpairmentSetting key={field} field={field} />
      ))}
    </>
  );
}
