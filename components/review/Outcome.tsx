import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { VersionNotice } from '@/components/common/VersionNotice';
import { Words } from '@/components/common/Words';
import type { Comparison } from '@/core/bests/comparison';
import { settledWpm } from '@/core/pileup/ladder';
import { copyRate, fastestCopiedWpm } from '@/core/review/figures';
import { isComplete, isRanked, type Run } from '@/core/run';
import { isDrill } from '@/core/settings';
import { useComparison } from '@/hooks/historyQueries';
import { useListName } from '@/hooks/useOwnLists';
import { t } from '@/i18n';
import { dotted, setupDetail, setupTitle } from '@/i18n/format';
import { layout, space } from '@/theme/look';

import { CopiedRing } from './CopiedRing';

interface FigureProps {
  label: string;
  value: string | number;
  large?: boolean;
  gold?: boolean;
  testID?: string;
}

function Figure(props: FigureProps): ReactElement {
  const { label, value, large, gold, testID } = props;
  const size = String(value).length < 5 ? 'hero' : 'display';
  return (
    <View accessible>
      <Words as={large ? 'label' : 'caption'} tone="muted">
        {label}
      </Words>
      <Words
        as={large ? size : 'strong'}
        tone={gold ? 'gold' : large ? 'action' : 'text'}
        testID={testID}
      >
        {value}
      </Words>
    </View>
  );
}

/** The total, or on a Ladder the settled speed with the total beneath it. */
function Headline({ run, gold }: { run: Run; gold: boolean }): ReactElement {
  const ladder = run.rungs.length > 0;
  const total = (
    <Figure
      label={t(run.setup.tape ? 'common.callsCopied' : 'review.total')}
      value={run.total}
      large={!ladder}
      gold={gold}
      testID="review-total"
    />
  );
  if (!ladder) return total;
  const wpm = Math.round(settledWpm(run.rungs, run.endedAtMs));
  const fastest = fastestCopiedWpm(run.results);
  return (
    <>
      <Figure
        label={t('review.settled')}
        value={t('common.wpm', { wpm })}
        large
        testID="review-settled"
      />
      <View style={[layout.wrap, styles.apart]}>
        <Figure
          label={t('review.fastest')}
          value={fastest === null ? '–' : t('common.wpm', { wpm: fastest })}
          testID="review-fastest"
        />
        {total}
      </View>
    </>
  );
}

/** A later run has beaten the best that this one set or was measured against. */
const isOvertaken = (run: Run, { best, earlierBest }: Comparison): boolean =>
  best > Math.max(earlierBest ?? 0, run.total);

interface RankingProps {
  run: Run;
  comparison: Comparison;
  gold: boolean;
}

function Ranking({ run, comparison, gold }: RankingProps): ReactElement {
  const { outcome, margin, earlierBest, best, rank, outOf } = comparison;
  const overtaken = isOvertaken(run, comparison);
  const points = t('common.points', { count: margin });
  return (
    <View accessible testID="review-comparison">
      <Words as="strong" tone={gold ? 'gold' : 'text'}>
        {t(`review.${overtaken ? 'pastOutcome' : 'outcome'}.${outcome}`, {
          points,
        })}
      </Words>
      {outOf > 1 && (
        <Words as="small" tone="secondary">
          {dotted(
            t('review.rank', { rank, outOf }),
            overtaken
              ? t('review.bestNow', { total: best })
              : earlierBest !== null &&
                  t('review.earlierBest', { total: earlierBest }),
          )}
        </Words>
      )}
    </View>
  );
}

const whyUnranked = ({ setup, heardBefore }: Run): string =>
  t(
    `review.unranked.${isDrill(setup) ? 'drill' : heardBefore ? 'heardBefore' : 'noCopy'}`,
  );

/** What a run came to, how it stands against others, and what it was. */
export function Outcome({ run }: { run: Run }): ReactElement {
  const { setup, ending } = run;
  const comparison = useComparison(run).data;
  const listName = useListName(setup);
  const gold = comparison?.rank === 1;
  return (
    <>
      <Card style={[styles.card, gold && cardStyles.gold]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Headline run={run} gold={gold} />
          </View>
          <CopiedRing rate={copyRate(run.results)} gold={gold} />
        </View>
        {/* A tape has one ranked hearing, and so nothing to compare it with. */}
        {comparison && !setup.tape && (
          <Ranking {...{ run, comparison, gold }} />
        )}
        {run.complete && !isRanked(run) && (
          <Words as="small" tone="secondary" testID="review-unranked">
            {whyUnranked(run)}
          </Words>
        )}
        <Words as="caption" tone="muted" testID="review-setup">
          {dotted(setupTitle(setup), setupDetail(setup, listName))}
        </Words>
      </Card>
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

const styles = StyleSheet.create({
  card: { gap: space(1), paddingVertical: space(3) },
  apart: { columnGap: space(4) },
});
