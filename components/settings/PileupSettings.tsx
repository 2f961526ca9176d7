import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { DrawnLater } from '@/components/common/DrawnLater';
import { optionsIn } from '@/components/common/Filter';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CALLER_WPM } from '@/constants/rules';
import { SETTINGS } from '@/constants/settings';
import { runSettingsOf } from '@/core/kinds';
import { clamp } from '@/core/numbers';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { kindText, lengthText } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';

import { Caption } from './Caption';
import { SettingCard } from './SettingCard';

function SpeedSetting(): ReactElement {
  const hint = useSettings(({ settings }) => {
    const {
      baseWpm: wpm,
      speedSpread: count,
      farnsworthWpm,
    } = runSettingsOf(settings);
    const min = clamp(wpm - count, CALLER_WPM);
    const max = clamp(wpm + count, CALLER_WPM);
    const speeds = kindText(settings, 'speedHint', { wpm, count, min, max });
    return farnsworthWpm
      ? t('settings.spacedHint', { speeds, farnsworthWpm })
      : speeds;
  });
  return <SettingCard field="baseWpm" hint={hint} />;
}

const REPEATS = [
  ...optionsIn(SETTINGS.repeats, String),
  { value: null, label: '∞', spoken: t('settings.unlimited') },
];

function RepeatsSetting(): ReactElement {
  const [value, onChange] = useSetting('repeats');
  const name = t('settings.repeats');
  const hint = useSettings(({ settings }) => kindText(settings, 'repeatsHint'));
  const setByKind = useSettings(
    ({ settings }) =>
      runSettingsOf({ ...settings, repeats: null }).repeats !== null,
  );
  return (
    <Card>
      <Caption name={name} hint={hint} />
      {!setByKind && (
        <Choices options={REPEATS} {...{ name, value, onChange }} />
      )}
    </Card>
  );
}

export function PileupSettings(): ReactElement {
  const callersHint = useSettings(({ settings }) =>
    kindText(settings, 'callersHint'),
  );
  const mostCallers = useSettings(
    ({ settings }) =>
      runSettingsOf({ ...settings, callers: SETTINGS.callers.max }).callers,
  );
  return (
    <>
      <SectionLabel>{t('settings.pileup')}</SectionLabel>
      <SettingCard field="callers" hint={callersHint} max={mostCallers} />
      <SpeedSetting />
      <SettingCard field="runLengthSec" textOf={lengthText} />
      <DrawnLater>
        <RepeatsSetting />
      </DrawnLater>
    </>
  );
}
