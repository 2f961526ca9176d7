import { useState, type ReactElement } from 'react';

import { Choices, type Option } from '@/components/common/Choices';
import {
  PRESET_NAMES,
  presetNameOf,
  presetOf,
  PRESETS,
  type Preset,
  type PresetName,
} from '@/core/presets';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

const NAMED: Option<PresetName | null>[] = PRESET_NAMES.map((value) => ({
  value,
  label: t(`home.preset.${value}`),
}));
const WITH_OWN = [...NAMED, { value: null, label: t('home.preset.own') }];

/** One tap sets a whole setup. The one that it replaced stays a tap away. */
export function Presets(): ReactElement {
  const chosen = useSettings(({ settings }) => presetNameOf(settings));
  const [own, setOwn] = useState<Preset>();

  function choose(name: PresetName | null): void {
    if (name === chosen) return;
    const { settings, change } = useSettings.getState();
    if (chosen === null) setOwn(presetOf(settings));
    change(name === null ? { ...own } : PRESETS[name]);
  }

  return (
    <Choices
      name={t('home.presets')}
      options={own || chosen === null ? WITH_OWN : NAMED}
      value={chosen}
      onChange={choose}
      quiet
    />
  );
}
