import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/common/Words';
import { deductions } from '@/core/review/figures';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { signedText } from '@/i18n/format';
import { layout } from '@/theme/look';

/** How a run's points add up to its total. */
export function PointsLine({ run }: { run: Run }): ReactElement {
  const terms = [
    ['base', run.basePoints],
    ['challenge', run.challengePoints],
    ['deductions', -deductions(run)],
  ] as const;
  return (
    <View accessible style={layout.spread}>
      {terms.map(([name, points]) => (
        <Words key={name} as="caption" tone="muted">
          {`${t(`review.${name}`)} `}
          <Words as="caption" testID={`review-${name}`}>
            {signedText(points)}
          </Words>
        </Words>
      ))}
    </View>
  );
}
