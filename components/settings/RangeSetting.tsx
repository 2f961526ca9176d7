import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { RANGES } from '@/constants/settings';
import { useSetting } from '@/hooks/useSetting';

import { Caption } from './Caption';
import { Dial } from './Dial';
import { Toggle } from './Toggle';

type Optional = 'farnsworthWpm' | 'longestCall';
type Always = Exclude<keyof typeof RANGES, Optional | 'level' | 'repeats'>;

interface Props<Field> {
  field: Field;
  name: string;
  hint?: string;
  textOf: (value: number) => string;
}

export function RangeSetting({
  field,
  name,
  hint,
  textOf,
}: Props<Always>): ReactElement {
  const [value, onChange] = useSetting(field);
  const valueText = textOf(value);
  return (
    <Card>
      <Caption name={name} hint={hint} valueText={valueText} />
      <Dial range={RANGES[field]} {...{ name, value, valueText, onChange }} />
    </Card>
  );
}

/** A setting that is off until it is wanted, and only then shows its slider. */
export function OptionalRangeSetting({
  field,
  name,
  hint,
  textOf,
  dialName,
}: Props<Optional> & { dialName: string }): ReactElement {
  const [value, onChange] = useSetting(field);
  const range = RANGES[field];
  return (
    <Card>
      <Toggle
        name={name}
        hint={hint}
        valueText={value === null ? undefined : textOf(value)}
        on={value !== null}
        onChange={(on) => onChange(on ? range.initial : null)}
      />
      {value !== null && (
        <Dial
          name={dialName}
          valueText={textOf(value)}
          {...{ range, value, onChange }}
        />
      )}
    </Card>
  );
}
