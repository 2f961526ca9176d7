import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Score } from '@/core/api/scores';
import { t } from '@/i18n';
import { dayText, dotted, lengthText } from '@/i18n/format';
import { layout } from '@/theme/look';

import { Card, cardStyles } from '@/components/common/Card';
import { Words } from '@/components/common/Words';

interface Props {
  score: Score;
  /** Marks the operator's own row among others. */
  own?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function ScoreRow({ score, own, before, after }: Props): ReactElement {
  const { callsign, total, callers, baseWpm, runLengthSec, createdAt } = score;
  return (
    <Card
      style={[cardStyles.listed, layout.row, own && cardStyles.gold]}
      testID="score-row"
    >
      {before}
      <View accessible style={layout.fill}>
        <View style={layout.spread}>
          <View style={layout.wrap}>
            <Words as="call">{callsign}</Words>
            {own && (
              <Words as="label" tone="gold">
                {t('leaderboard.you')}
              </Words>
            )}
          </View>
          <Words as="heading" tone={own ? 'gold' : 'action'}>
            {total}
          </Words>
        </View>
        <Words as="caption" tone="muted">
          {dotted(
            dayText(createdAt),
            t('common.callers', { count: callers }),
            t('common.wpm', { wpm: baseWpm }),
            runLengthSec !== null && lengthText(runLengthSec),
          )}
        </Words>
      </View>
      {after}
    </Card>
  );
}
