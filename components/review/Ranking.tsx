import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/common/Words';
import type { Comparison } from '@/core/bests/comparison';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { useRun } from '@/store/useRun';
import { layout } from '@/theme/look';

interface Props {
  run: Run;
  comparison: Comparison;
  gold: boolean;
}

/** How a run stands against the best of the others, and its rank among them. */
export function Ranking({ run, comparison, gold }: Props): ReactElement {
  const { outcome, margin, rank, outOf } = comparison;
  const isNew = useRun(
    ({ stage }) => stage.name === 'ended' && stage.run.id === run.id,
  );
  const amount = kindText(run.setup, 'amount', { count: margin });
  return (
    <View accessible style={layout.spread} testID="review-comparison">
      <Words as="strong" tone={gold ? 'gold' : 'text'}>
        {t(
          `review.outcome.${isNew && outcome === 'best' ? 'newBest' : outcome}`,
          { amount },
        )}
      </Words>
      {outOf > 1 && (
        <Words as="caption" tone="muted">
          {t('review.rank', { rank, outOf })}
        </Words>
      )}
    </View>
  );
}
