import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { VersionNotice } from '@/components/common/VersionNotice';
import { Words } from '@/components/common/Words';
import type { Comparison } from '@/core/bests/comparison';
import { copyRate } from '@/core/review/figures';
import { isComplete, type Run } from '@/core/run';
import { useComparison } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { dotted, setupDetail, setupTitle } from '@/i18n/format';

import { TotalRing } from './TotalRing';

const isRecord = ({ outcome }: Comparison): boolean =>
  outcome === 'newBest' || outcome === 'first';

function Ranking({
  comparison,
  gold,
}: {
  comparison: Comparison;
  gold: boolean;
}): ReactElement {
  const { outcome, margin, earlierBest, rank, outOf } = comparison;
  const points = t('common.points', { count: margin });
  return (
    <View accessible testID="review-comparison">
      <Words as="heading" tone={gold ? 'gold' : 'text'} centred>
        {t(`review.outcome.${outcome}`, { points })}
      </Words>
      {outOf > 1 && (
        <Words as="small" tone="secondary" centred>
          {dotted(
            t('review.rank', { rank, outOf }),
            earlierBest !== null &&
              t('review.earlierBest', { total: earlierBest }),
          )}
        </Words>
      )}
    </View>
  );
}

/** The total, ringed by the accuracy, and how it stands against other runs. */
export function Outcome({ run }: { run: Run }): ReactElement {
  const comparison = useComparison(run).data;
  const { ending } = run;
  const gold = !!comparison && isRecord(comparison) && run.total > 0;
  return (
    <>
      <TotalRing
        total={run.total}
        share={(copyRate(run.results).percent ?? 0) / 100}
        gold={gold}
      />
      {comparison && <Ranking comparison={comparison} gold={gold} />}
      <Words as="small" tone="muted" centred>
        {`${setupTitle(run.setup)}\n${setupDetail(run.setup)}`}
      </Words>
      {!isComplete(ending) && (
        <Notice
          title={t('review.incomplete')}
          text={`${t(`review.why.${ending}`)} ${t('review.doesNotCount')}`}
          testID="review-incomplete"
        />
      )}
      <VersionNotice algoVersion={run.algoVersion} />
    </>
  );
}
