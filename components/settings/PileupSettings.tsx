import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { DrawnLater } from '@/components/common/DrawnLater';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CALLER_WPM } from '@/constants/rules';
import { LONG_RUNS_SEC, SETTINGS } from '@/constants/settings';
import { runSettingsOf } from '@/core/kinds';
import { clamp, valuesIn } from '@/core/numbers';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { kindText, lengthText, settingText } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';

import { Caption } from './Caption';
import { Dial } from './Dial';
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

const LENGTHS_SEC = [...valuesIn(SETTINGS.runLengthSec), ...LONG_RUNS_SEC];

/** The lengths are not evenly spaced, so the slider moves through their list. */
function LengthSetting(): ReactElement {
  const [chosenSec, onChange] = useSetting('runLengthSec');
  const longestSec = useSettings(
    ({ settings }) =>
      runSettingsOf({ ...settings, runLengthSec: Math.max(...LENGTHS_SEC) })
        .runLengthSec,
  );
  const seconds = Math.min(chosenSec, longestSec);
  const name = settingText('runLengthSec', 'name');
  const valueText = lengthText(seconds);
  return (
    <Card>
      <Caption {...{ name, valueText }} />
      <Dial
        {...{ name, valueText }}
        range={{ min: 0, max: LENGTHS_SEC.indexOf(longestSec), step: 1 }}
        value={LENGTHS_SEC.indexOf(seconds)}
        onChange={(index) => onChange(LENGTHS_SEC[index]!)}
      />
    </Card>
  );
}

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
        <Choices
          options={[...valuesIn(SETTINGS.repeats), null]}
          labelOf={(count) => String(count ?? '∞')}
          spokenOf={(count) => (count ? undefined : t('settings.unlimited'))}
          {...{ name, value, onChange }}
        />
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
      <LengthSetting />
      <DrawnLater>
        <RepeatsSetting />
      </DrawnLater>
    </>
  );
}
