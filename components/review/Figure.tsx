import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/common/Words';
import type { Run } from '@/core/run';
import { kindText } from '@/i18n/format';

interface Props {
  label: string;
  value: string | number;
  small?: boolean;
  gold?: boolean;
  testID?: string;
}

/** One of the figures at the head of a Review. */
export function Figure({
  label,
  value,
  small,
  gold,
  testID,
}: Props): ReactElement {
  const size = String(value).length < 5 ? 'hero' : 'display';
  return (
    <View accessible>
      <Words as={small ? 'caption' : 'label'} tone="muted">
        {label}
      </Words>
      <Words
        as={small ? 'strong' : size}
        tone={gold ? 'gold' : small ? 'text' : 'action'}
        testID={testID}
      >
        {value}
      </Words>
    </View>
  );
}

export function Total({
  run,
  ...look
}: { run: Run } & Pick<Props, 'small' | 'gold'>): ReactElement {
  return (
    <Figure
      label={kindText(run.setup, 'total')}
      value={run.total}
      testID="review-total"
      {...look}
    />
  );
}
