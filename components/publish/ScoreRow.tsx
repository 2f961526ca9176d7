import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, cardStyles } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { Score } from '@/core/api/scores';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import { useAccount } from '@/store/useAccount';
import { layout, space } from '@/theme/look';

interface Props {
  score: Pick<Score, 'userId' | 'callsign' | 'total' | 'createdAt'> &
    Partial<Pick<Score, 'replayed'>>;
  /** Lines below the callsign. The date follows them. */
  detail: string[];
  /** Its place on a board, where own rows are marked; null for a later hearing. */
  rank?: number | null;
  after?: ReactNode;
}

export function ScoreRow({ score, detail, rank, after }: Props): ReactElement {
  const own = useAccount(
    ({ profile }) => rank !== undefined && profile?.userId === score.userId,
  );
  return (
    <Card
      style={[cardStyles.listed, layout.row, own && cardStyles.gold]}
      testID="score-row"
    >
      {rank !== undefined && (
        <Words as="heading" tone="muted" style={styles.rank}>
          {rank ?? '–'}
        </Words>
      )}
      <View accessible style={layout.fill}>
        <View style={layout.spread}>
          <View style={layout.wrap}>
            <Words as="call">{score.callsign}</Words>
            {own && (
              <Words as="label" tone="gold">
                {t('leaderboard.you')}
              </Words>
            )}
          </View>
          <Words as="heading" tone={own ? 'gold' : 'action'}>
            {score.total}
          </Words>
        </View>
        <Words as="caption" tone="muted">
          {[...detail, dayText(score.createdAt)].join('\n')}
        </Words>
        {score.replayed === false && (
          <Words as="label" tone="warning">
            {t('leaderboard.notReplayed')}
          </Words>
        )}
        {rank === null && (
          <Words as="label" tone="warning">
            {t('leaderboard.tape.later')}
          </Words>
        )}
      </View>
      {after}
    </Card>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: space(7) } });
