import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { VersionNotice } from '@/components/common/VersionNotice';
import { Words } from '@/components/common/Words';
import { MarkResult } from '@/components/courses/MarkResult';
import { viewOf } from '@/components/kinds';
import { SetupLines } from '@/components/setup/SetupLines';
import { whyUncounted } from '@/core/kinds';
import { callsPerMinute, copyRate } from '@/core/review/figures';
import { isCompletion, type Run } from '@/core/run';
import { useComparison } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { layout, space } from '@/theme/look';

import { CopiedRing } from './CopiedRing';

/** What a run came to, how it stands against others, and what it was. */
export function Outcome({ run }: { run: Run }): ReactElement {
  const { setup, ending } = run;
  const comparison = useComparison(run).data;
  const { Headline, Points, Ranking, ringPercent } = viewOf(setup);
  const unranked = whyUncounted(run, 'bests');
  const rate = copyRate(run.results);
  const pace = kindText(setup, 'pace', {
    ...rate,
    perMinute: callsPerMinute(run).toFixed(1),
  });
  // A first run is a best too, but has beaten nothing.
  const gold = comparison?.rank === 1 && comparison.outOf > 1;
  return (
    <>
      <MarkResult run={run} />
      <Card style={[styles.card, gold && cardStyles.gold]}>
        <View style={layout.spread}>
          <View style={styles.headline}>
            <SetupLines setup={setup} />
            <Headline run={run} gold={gold} />
          </View>
          <CopiedRing
            percent={ringPercent(run)}
            label={kindText(setup, 'ring')}
            gold={gold}
          />
        </View>
        {Points && <Points run={run} />}
        {pace !== '' && <Words as="small">{pace}</Words>}
        {comparison && Ranking && <Ranking {...{ run, comparison, gold }} />}
        {run.complete && unranked && (
          <Words as="small" tone="secondary" testID="review-unranked">
            {kindText(setup, 'unranked', { context: unranked })}
          </Words>
        )}
        {ending === 'poolExhausted' && (
          <Words as="small" tone="secondary">
            {t('review.usedUp')}
          </Words>
        )}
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
  card: { gap: space(1), paddingVertical: space(2) },
  headline: { flexGrow: 1, flexBasis: space(32) },
});
