import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LadderCard } from '@/components/progress/LadderCard';
import { Figure, Total } from '@/components/review/Figure';
import { PointsCard } from '@/components/review/PointsCard';
import { settledWpm } from '@/core/pileup/ladder';
import { fastestCopiedWpm } from '@/core/review/figures';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { layout, space } from '@/theme/look';

import { pileup } from './pileup';
import type { KindView } from './view';

function Headline({ run, gold }: { run: Run; gold: boolean }): ReactElement {
  const wpm = Math.round(settledWpm(run.rungs, run.endedAtMs));
  const fastest = fastestCopiedWpm(run.results);
  return (
    <>
      <Figure
        label={t('review.settled')}
        value={t('common.wpm', { wpm })}
        testID="review-settled"
      />
      <View style={[layout.wrap, { columnGap: space(4) }]}>
        <Figure
          label={t('review.fastest')}
          value={fastest === null ? '–' : t('common.wpm', { wpm: fastest })}
          testID="review-fastest"
          small
        />
        <Total run={run} gold={gold} small />
      </View>
    </>
  );
}

function Cards({ run }: { run: Run }): ReactElement {
  return (
    <>
      <LadderCard run={run} />
      <PointsCard run={run} />
    </>
  );
}

export const ladder: KindView = { ...pileup, Headline, Cards };
