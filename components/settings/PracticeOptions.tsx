import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { Pill } from '@/components/common/Pill';
import { Words } from '@/components/common/Words';
import type { CallSource } from '@/constants/settings';
import { sourceOfList } from '@/core/calls/ownList';
import { kindOf } from '@/core/kinds';
import { DEFAULT_OPTIONS, isStandard, OPTION_NAMES } from '@/core/settings';
import { useChosenCalls } from '@/hooks/useChosenCalls';
import { useOwnLists } from '@/hooks/useOwnLists';
import { useSetting } from '@/hooks/useSetting';
import { t } from '@/i18n';
import { callsText, dotted } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';

import { Caption } from './Caption';
import { SettingCard } from './SettingCard';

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
  const labels = new Map<CallSource, string>([
    ['bundled', t('settings.source.bundled')],
    ['weakSpots', t('settings.source.weakSpots')],
  ]);
  for (const list of lists) labels.set(sourceOfList(list.id), list.name);
  return (
    <Card>
      <Caption name={name} hint={hint} />
      <Choices
        options={[...labels.keys()]}
        labelOf={(source) => labels.get(source)!}
        {...{ name, value, onChange }}
      />
    </Card>
  );
}

const CHOSEN_ELSEWHERE = ['mode', 'tape'];

/** The options that make a run easier, or other, than the standard one. */
export function PracticeOptions(): ReactElement {
  const settings = useSettings((state) => state.settings);
  const hidden = [...CHOSEN_ELSEWHERE, ...kindOf(settings).unusedOptions];
  const shown = OPTION_NAMES.filter((name) => !hidden.includes(name));
  const change = useSettings((state) => state.change);
  return (
    <>
      <Words as="small" tone="secondary">
        {t('settings.ownBests')}
      </Words>
      {shown.map((name) =>
        name === 'callSource' ? (
          <SourceSetting key={name} />
        ) : (
          <SettingCard key={name} field={name} />
        ),
      )}
      <Pill
        label={t('settings.backToStandard')}
        icon="refresh"
        onPress={() => change(DEFAULT_OPTIONS)}
        disabled={isStandard(settings)}
      />
    </>
  );
}
