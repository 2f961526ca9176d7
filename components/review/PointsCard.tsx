import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { deductions } from '@/core/review/figures';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { signedText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

/** How a run's points add up. */
export function PointsCard({ run }: { run: Run }): ReactElement {
  const lines = [
    ['base', run.basePoints],
    ['challenge', run.challengePoints],
    ['deductions', -deductions(run)],
  ] as const;
  return (
    <Card style={{ gap: 0, paddingVertical: space(2) }}>
      {lines.map(([name, points]) => (
        <View key={name} accessible style={layout.spread}>
          <Words as="small" tone="secondary">
            {t(`review.${name}`)}
          </Words>
          <Words as="small" testID={`review-${name}`}>
            {signedText(points)}
          </Words>
        </View>
      ))}
    </Card>
  );
}
