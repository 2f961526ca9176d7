import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { DrawnLater } from '@/components/common/DrawnLater';
import { optionsIn } from '@/components/common/Filter';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CALLER_WPM } from '@/constants/rules';
import { RANGES } from '@/constants/settings';
import { clamp } from '@/core/numbers';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { lengthText } from '@/i18n/format';

import { Caption } from './Caption';
import { RangeSetting } from './RangeSetting';

/** Says at which speeds the callers will send. */
export function useSpeedHint(): string {
  const [mode] = useSetting('mode');
  const [wpm] = useSetting('baseWpm');
  const [spread] = useSetting('speedSpread');
  if (mode === 'ladder') return t('settings.ladderSpeedHint', { wpm });
  if (spread === 0) return t('settings.oneSpeedHint', { wpm });
  return t('settings.baseWpmHint', {
    min: clamp(wpm - spread, CALLER_WPM),
    max: clamp(wpm + spread, CALLER_WPM),
  });
}

function SpeedSetting(): ReactElement {
  return (
    <RangeSetting
      field="baseWpm"
      name={t('settings.baseWpm')}
      hint={useSpeedHint()}
      textOf={(wpm) => t('common.wpm', { wpm })}
    />
  );
}

const REPEATS = [
  ...optionsIn(RANGES.repeats, String),
  { value: null, label: '∞', spoken: t('settings.unlimited') },
];

function RepeatsSetting(): ReactElement {
  const [mode] = useSetting('mode');
  const [value, onChange] = useSetting('repeats');
  const name = t('settings.repeats');
  const hint =
    mode === 'ladder' && value === null
      ? t('settings.ladderRepeatsHint', { max: RANGES.repeats.max })
      : t('settings.repeatsHint');
  return (
    <Card>
      <Caption name={name} hint={hint} />
      <Choices options={REPEATS} {...{ name, value, onChange }} />
    </Card>
  );
}

export function PileupSettings(): ReactElement {
  return (
    <>
      <SectionLabel>{t('settings.pileup')}</SectionLabel>
      <RangeSetting
        field="callers"
        name={t('settings.callers')}
        hint={t('settings.callersHint')}
        textOf={String}
      />
      <SpeedSetting />
      <RangeSetting
        field="runLengthSec"
        name={t('settings.runLength')}
        textOf={lengthText}
      />
      <DrawnLater>
        <RepeatsSetting />
      </DrawnLater>
    </>
  );
}
