import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { RANGES } from '@/constants/settings';
import { useSettings } from '@/store/useSettings';

import { Caption } from './Caption';
import { Dial } from './Dial';

interface Props {
  field: 'callers' | 'baseWpm' | 'runLengthSec' | 'pitchSpreadHz';
  name: string;
  textOf: (value: number) => string;
  hintOf?: (value: number) => string;
}

export function RangeSetting({
  field,
  name,
  textOf,
  hintOf,
}: Props): ReactElement {
  const value = useSettings(({ settings }) => settings[field]);
  const change = useSettings((state) => state.change);
  const valueText = textOf(value);
  return (
    <Card>
      <Caption name={name} hint={hintOf?.(value)} valueText={valueText} />
      <Dial
        name={name}
        range={RANGES[field]}
        value={value}
        valueText={valueText}
        onChange={(next) => change({ [field]: next })}
      />
    </Card>
  );
}
