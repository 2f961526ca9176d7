import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { alignCalls } from '@/core/review/alignment';
import { t } from '@/i18n';
import { spelled } from '@/i18n/format';
import { layout, space } from '@/theme/look';

const SIDES = ['sent', 'typed'] as const;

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
    >
      {SIDES.map((side) => (
        <View key={side} style={layout.row}>
          <Words as="caption" tone="muted" style={styles.side}>
            {t(`review.${side}`)}
          </Words>
          <Words as="call" style={styles.call}>
            {pairs.map((pair, i) => {
              const differs = pair.sent !== pair.typed;
              const marked = side === 'sent' ? 'right' : 'wrong';
              return (
                <Words
                  key={i}
                  as="call"
                  tone={differs ? marked : 'secondary'}
                  style={differs && styles.differs}
                >
                  {pair[side] || '·'}
                </Words>
              );
            })}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: space(10) },
  call: { flex: 1, letterSpacing: 3 },
  differs: { textDecorationLine: 'underline' },
});
