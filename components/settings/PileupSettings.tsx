import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { optionsIn } from '@/components/common/Filter';
import { SectionLabel } from '@/components/common/SectionLabel';
import { CALLER_WPM, WPM_VARIATION } from '@/constants/rules';
import { RANGES } from '@/constants/settings';
import { clamp } from '@/core/numbers';
import { t } from '@/i18n';
import { lengthText } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';

import { Caption } from './Caption';
import { RangeSetting } from './RangeSetting';

const speedHint = (baseWpm: number): string =>
  t('settings.baseWpmHint', {
    min: clamp(baseWpm - WPM_VARIATION, CALLER_WPM),
    max: clamp(baseWpm + WPM_VARIATION, CALLER_WPM),
  });

const REPEATS = [
  ...optionsIn(RANGES.repeats, String),
  { value: null, label: '∞', spoken: t('settings.unlimited') },
];

function RepeatsSetting(): ReactElement {
  const value = useSettings(({ settings }) => settings.repeats);
  const change = useSettings((state) => state.change);
  const name = t('settings.repeats');
  return (
    <Card>
      <Caption name={name} hint={t('settings.repeatsHint')} />
      <Choices
        name={name}
        options={REPEATS}
        value={value}
        onChange={(repeats) => change({ repeats })}
      />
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
        textOf={String}
        hintOf={() => t('settings.callersHint')}
      />
      <RangeSetting
        field="baseWpm"
        name={t('settings.baseWpm')}
        textOf={(wpm) => t('common.wpm', { wpm })}
        hintOf={speedHint}
      />
      <RangeSetting
        field="runLengthSec"
        name={t('settings.runLength')}
        textOf={lengthText}
      />
      <RepeatsSetting />
    </>
  );
}
