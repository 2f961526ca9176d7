import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { SectionLabel } from '@/components/common/SectionLabel';
import { IMPAIRMENTS, LEVEL, type Impairment } from '@/constants/settings';
import { valuesIn } from '@/core/numbers';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { space } from '@/theme/look';

import { Toggle } from './Toggle';

/** Level 0 is the switch turned off. */
const LEVELS = valuesIn({ ...LEVEL, min: 1 });

function ImpairmentSetting({ field }: { field: Impairment }): ReactElement {
  const [level, setLevel] = useSetting(field);
  const [lastLevel, setLastLevel] = useState(1);
  const name = t(`settings.impairment.${field}.name`);

  function toggle(on: boolean): void {
    if (!on) setLastLevel(level);
    setLevel(on ? lastLevel : 0);
  }

  return (
    <>
      <Toggle
        name={name}
        hint={t(`settings.impairment.${field}.hint`)}
        on={level > 0}
        onChange={toggle}
      />
      {level > 0 && (
        <Choices
          name={t('settings.levelOf', { name })}
          options={LEVELS}
          labelOf={(each) => t('settings.level', { level: each })}
          value={level}
          onChange={setLevel}
        />
      )}
    </>
  );
}

export function ImpairmentSettings(): ReactElement {
  return (
    <>
      <SectionLabel>{t('settings.impairments')}</SectionLabel>
      <Card style={{ gap: space(2) }}>
        {IMPAIRMENTS.map((field) => (
          <ImpairmentSetting key={field} field={field} />
        ))}
      </Card>
    </>
  );
}
