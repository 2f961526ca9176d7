import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { VersionNotice } from '@/components/common/VersionNotice';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import type { Comparison } from '@/core/bests/comparison';
import { kindOf, whyUncounted } from '@/core/kinds';
import { callsPerMinute, copyRate } from '@/core/review/figures';
import { isCompletion, type Run } from '@/core/run';
import { useComparison } from '@/hooks/historyQueries';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { dotted, kindText, setupDetail, setupTitle } from '@/i18n/format';
import { useRun } from '@/store/useRun';
import { layout, space } from '@/theme/look';

import { CopiedRing } from './CopiedRing';

interface RankingProps {
  run: Run;
  comparison: Comparison;
  gold: boolean;
}

function Ranking({ run, comparison, gold }: RankingProps): ReactElement {
  const { outcome, margin, rank, outOf } = comparison;
  const isNew = useRun(
    ({ stage }) => stage.name === 'ended' && stage.run.id === run.id,
  );
  const amount = kindText(run.setup, 'amount', { count: margin });
  return (
    <View accessible testID="review-comparison">
      <Words as="strong" tone={gold ? 'gold' : 'text'}>
        {t(
          `review.outcome.${isNew && outcome === 'best' ? 'newBest' : outcome}`,
          { amount },
        )}
      </Words>
      {outOf > 1 && (
        <Words as="small" tone="secondary">
          {t('review.rank', { rank, outOf })}
        </Words>
      )}
    </View>
  );
}

/** What a run came to, how it stands against others, and what it was. */
export function Outcome({ run }: { run: Run }): ReactElement {
  const { setup, ending } = run;
  const comparison = useComparison(run).data;
  const listName = useListName(setup);
  const { Headline, ringPercent } = viewOf(setup);
  const unranked = whyUncounted(run, 'bests');
  const rate = copyRate(run.results);
  const pace = kindText(setup, 'pace', {
    ...rate,
    perMinute: callsPerMinute(run).toFixed(1),
  });
  const gold = comparison?.rank === 1;
  return (
    <>
      <Card style={[styles.card, gold && cardStyles.gold]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Headline run={run} gold={gold} />
          </View>
          <CopiedRing
            percent={ringPercent(run)}
            label={kindText(setup, 'ring')}
            gold={gold}
          />
        </View>
        {pace !== '' && <Words as="small">{pace}</Words>}
        {comparison && !kindOf(setup).handedIn && (
          <Ranking {...{ run, comparison, gold }} />
        )}
        {run.complete && unranked && (
          <Words as="small" tone="secondary" testID="review-unranked">
            {t(`review.unranked.${unranked}`, {
              context: kindOf(setup).names[0],
              defaultValue: '',
            })}
          </Words>
        )}
        <Words as="caption" tone="muted" testID="review-setup">
          {dotted(setupTitle(setup), setupDetail(setup, listName))}
        </Words>
      </Card>
      {!run.complete && !isCompletion(ending) && (
        <Notice
          title={t('review.incomplete')}
          text={`${t(`review.why.${ending}`)} ${t('review.doesNotCount')}`}
          testID="review-incomplete"
        />
      )}
      <VersionNotice group={run} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space(1), paddingVertical: space(3) },
});
