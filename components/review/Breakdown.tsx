import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Stats } from '@/components/common/Stats';
import { Words } from '@/components/common/Words';
import { callsPerMinute, copyRate, deductions } from '@/core/review/figures';
import type { Tally } from '@/core/run';
import { t } from '@/i18n';
import { signedText } from '@/i18n/format';
import { layout, space, tint } from '@/theme/look';

export function Breakdown({ tally }: { tally: Tally }): ReactElement {
  const { copied, heard, percent } = copyRate(tally.results);
  const lines = [
    ['base', tally.basePoints],
    ['challenge', tally.challengePoints],
    ['deductions', -deductions(tally)],
  ] as const;
  return (
    <Card>
      <Stats
        stats={[
          {
            label: t('review.accuracy'),
            value: percent === null ? '–' : `${percent}%`,
          },
          {
            label: t('review.copied'),
            value: t('review.copiedOf', { copied, heard }),
          },
          { label: t('review.rate'), value: callsPerMinute(tally).toFixed(1) },
        ]}
      />
      <View style={[layout.tight, styles.lines]}>
        {lines.map(([name, points]) => (
          <View key={name} accessible style={layout.spread}>
            <Words tone="secondary">{t(`review.${name}`)}</Words>
            <Words as="strong" testID={`review-${name}`}>
              {signedText(points)}
            </Words>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: {
    borderTopWidth: 1,
    borderColor: tint.hairline,
    paddingTop: space(3),
  },
});
