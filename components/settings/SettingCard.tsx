import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Choices';
import { SETTINGS } from '@/constants/settings';
import type { Setting } from '@/constants/settingTypes';
import type { RunSettings } from '@/core/settings';
import { useSetting } from '@/hooks/useSetting';
import { settingText } from '@/i18n/format';

import { Caption } from './Caption';
import { Dial } from './Dial';
import { Toggle } from './Toggle';

interface Props {
  field: keyof RunSettings;
  /** Takes the place of the setting's own hint. */
  hint?: string;
  /** Ends the slider early, where the kind of run allows no more. */
  max?: number;
  children?: ReactNode;
}

/** The control that a setting's declaration calls for: a switch, a slider or choices. */
export function SettingCard({
  field,
  hint = settingText(field, 'hint'),
  max = Infinity,
  children,
}: Props): ReactElement {
  const setting: Setting = SETTINGS[field];
  const [stored, onChange] = useSetting(field);
  const value = typeof stored === 'number' ? Math.min(stored, max) : stored;
  const name = settingText(field, 'name');
  const textOf = (each: unknown): string => settingText(field, 'value', each);
  const caption = {
    name,
    hint,
    valueText:
      typeof value === 'number' && setting.type === 'range'
        ? textOf(value)
        : undefined,
  };
  const { whenOn } = setting;
  return (
    <Card>
      {typeof value === 'boolean' ? (
        <Toggle {...caption} on={value} onChange={onChange} />
      ) : typeof whenOn === 'number' ? (
        <Toggle
          {...caption}
          on={value !== null}
          onChange={(on) => onChange(on ? whenOn : null)}
        />
      ) : (
        <Caption {...caption} />
      )}
      {setting.type === 'range' && typeof value === 'number' && (
        <Dial
          name={settingText(field, 'dial') || name}
          range={{ ...setting, max: Math.min(setting.max, max) }}
          valueText={textOf(value)}
          {...{ value, onChange }}
        />
      )}
      {setting.type === 'choice' && (
        <Choices
          options={setting.choices}
          labelOf={textOf}
          {...{ name, value, onChange }}
        />
      )}
      {children}
    </Card>
  );
}
