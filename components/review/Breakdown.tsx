import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Stats } from '@/components/common/Stats';
import { Words } from '@/components/common/Words';
import { callsPerMinute, copyRate, deductions } from '@/core/review/figures';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { signedText } from '@/i18n/format';
import { layout, space, tint } from '@/theme/look';

/** The run's figures, and how its points add up. A tape has no points. */
export function Breakdown({ run }: { run: Run }): ReactElement {
  const { copied, heard } = copyRate(run.results);
  const lines = [
    ['base', run.basePoints],
    ['challenge', run.challengePoints],
    ['deductions', -deductions(run)],
  ] as const;
  return (
    <Card>
      <Stats
        stats={[
          {
            label: t('review.copied'),
            value: t('review.copiedOf', { copied, heard }),
          },
          { label: t('review.rate'), value: callsPerMinute(run).toFixed(1) },
        ]}
      />
      {run.setup.mode !== 'tape' && (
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
      )}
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
