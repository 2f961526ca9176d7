import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import type { Run } from '@/core/run';
import { useCramped } from '@/hooks/useWidth';
import { kindText } from '@/i18n/format';
import { space } from '@/theme/look';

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
  const size = useCramped() || String(value).length > 4 ? 'display' : 'hero';
  return (
    <View accessible style={small ? styles.small : styles.large}>
      <Words
        as={small ? 'strong' : size}
        tone={gold ? 'gold' : small ? 'text' : 'action'}
        testID={testID}
      >
        {value}
      </Words>
      <Words
        as={small ? 'caption' : 'label'}
        tone="muted"
        style={!small && styles.label}
      >
        {label}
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

const styles = StyleSheet.create({
  small: { flexDirection: 'column-reverse' },
  label: { paddingBottom: space(1) },
  large: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space(2),
  },
});
