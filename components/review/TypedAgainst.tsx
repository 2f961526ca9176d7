import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { alignCalls } from '@/core/review/alignment';
import { t } from '@/i18n';
import { spelled } from '@/i18n/format';
import { space } from '@/theme/look';

const SIDES = ['sent', 'typed'] as const;
const MARKS = { sent: 'right', typed: 'wrong' } as const;

/** A wrong entry under the real call, with what differs underlined. */
export function TypedAgainst({
  call,
  text,
}: {
  call: string;
  text: string;
}): ReactElement {
  const pairs = alignCalls(call, text);
  return (
    <View
      accessible
      role="img"
      aria-label={t('review.typedSpoken', { typed: spelled(text) })}
      style={styles.table}
    >
      <View style={styles.labels}>
        {SIDES.map((side) => (
          <Words key={side} as="caption" tone="muted">
            {t(`review.${side}`)}
          </Words>
        ))}
      </View>
      {pairs.map((pair, i) => {
        const differs = pair.sent !== pair.typed;
        return (
          <View key={i} style={styles.pair}>
            {SIDES.map((side) => (
              <Words
                key={side}
                as="call"
                tone={differs ? MARKS[side] : 'secondary'}
                style={differs && styles.differs}
              >
                {pair[side] || '·'}
              </Words>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space(2) },
  labels: { minWidth: space(12), justifyContent: 'space-around' },
  pair: { minWidth: space(5), alignItems: 'center' },
  differs: { textDecorationLine: 'underline' },
});
