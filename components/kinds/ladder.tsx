import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LadderCard } from '@/components/progress/LadderCard';
import { speedText } from '@/components/progress/speedText';
import { Figure, Total } from '@/components/review/Figure';
import { summaryOf } from '@/core/bests/group';
import { figureOf } from '@/core/kinds';
import { ladderBound } from '@/core/kinds/ladder';
import { fastestCopiedWpm } from '@/core/review/figures';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { resultText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

import { pileup } from './pileup';
import type { KindView } from './view';

function Headline({ run, gold }: { run: Run; gold: boolean }): ReactElement {
  const wpm = figureOf(run);
  const bound = wpm === null && ladderBound(run);
  const unsettled = bound ? 'setup.noFigure' : 'progress.ladder.limit';
  const fastest = fastestCopiedWpm(run.results);
  return (
    <>
      <Figure
        label={t(wpm === null ? unsettled : 'review.settled')}
        value={bound ? speedText(bound) : resultText(run.setup, summaryOf(run))}
        gold={gold}
        testID="review-settled"
      />
      <View style={[layout.wrap, { columnGap: space(4) }]}>
        <Figure
          label={t('review.fastest')}
          value={fastest === null ? '–' : t('common.wpm', { wpm: fastest })}
          testID="review-fastest"
          small
        />
        <Total run={run} small />
      </View>
    </>
  );
}

export const ladder: KindView = { ...pileup, Headline, Cards: LadderCard };
