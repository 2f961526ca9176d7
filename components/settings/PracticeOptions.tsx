import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import { sourceOfList } from '@/core/calls/ownList';
import { DEFAULT_OPTIONS, isStandard } from '@/core/settings';
import { useChosenCalls } from '@/hooks/useChosenCalls';
import { useOwnLists } from '@/hooks/useOwnLists';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { callsText, dotted } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';

import { Caption } from './Caption';
import { useSpeedHint } from './PileupSettings';
import { OptionalRangeSetting, RangeSetting } from './RangeSetting';
import { SwitchSetting } from './SwitchSetting';

const BUILT_IN_SOURCES = (['bundled', 'weakSpots'] as const).map((value) => ({
  value,
  label: t(`settings.source.${value}`),
}));

function SourceSetting(): ReactElement {
  const [value, onChange] = useSetting('callSource');
  const { data: lists = [] } = useOwnLists();
  const { count } = useChosenCalls();
  const name = t('settings.callSource');
  const hint =
    value === 'weakSpots'
      ? t('settings.weakSpotsHint')
      : dotted(
          t(value === 'bundled' ? 'settings.bundledHint' : 'lists.label'),
          count !== undefined && callsText(count),
        );
  const options = [
    ...BUILT_IN_SOURCES,
    ...lists.map((list) => ({
      value: sourceOfList(list.id),
      label: list.name,
    })),
  ];
  return (
    <Card>
      <Caption name={name} hint={hint} />
      <Choices {...{ name, options, value, onChange }} />
    </Card>
  );
}

/** The options that make a run easier, or other, than the standard one. */
export function PracticeOptions(): ReactElement {
  const standard = useSettings(({ settings }) => isStandard(settings));
  const change = useSettings((state) => state.change);
  return (
    <>
      <Words as="small" tone="secondary">
        {t('settings.ownBests')}
      </Words>
      <RangeSetting
        field="speedSpread"
        name={t('settings.speedSpread')}
        hint={useSpeedHint()}
        textOf={(wpm) => t('settings.speedSpreadValue', { wpm })}
      />
      <RangeSetting
        field="strengthSpreadDb"
        name={t('settings.strengthSpread')}
        hint={t('settings.strengthSpreadHint')}
        textOf={(db) => t('common.db', { db })}
      />
      <OptionalRangeSetting
        field="farnsworthWpm"
        name={t('settings.farnsworth')}
        dialName={t('settings.farnsworthSpeed')}
        hint={t('settings.farnsworthHint')}
        textOf={(wpm) => t('common.wpm', { wpm })}
      />
      <SourceSetting />
      <OptionalRangeSetting
        field="longestCall"
        name={t('settings.shortCalls')}
        dialName={t('settings.longestCall')}
        hint={t('settings.shortCallsHint')}
        textOf={(length) => t('settings.longestCallValue', { length })}
      />
      <SwitchSetting field="noPortables" />
      <Pill
        label={t('settings.backToStandard')}
        icon="refresh"
        onPress={() => change(DEFAULT_OPTIONS)}
        disabled={standard}
      />
    </>
  );
}
