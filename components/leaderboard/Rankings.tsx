import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CALLER_OPTIONS, Filter, optionsIn } from '@/components/common/Filter';
import { ScoreList } from '@/components/publish/ScoreList';
import { ScoreRow } from '@/components/publish/ScoreRow';
import { Words } from '@/components/common/Words';
import { RANGES } from '@/constants/settings';
import { WPM_BANDS, type ScoreFilter } from '@/core/api/scores';
import { useLeaderboard } from '@/hooks/useScores';
import { t } from '@/i18n';
import { clockText } from '@/i18n/format';
import { useAccount } from '@/store/useAccount';
import { layout, space } from '@/theme/look';

const BANDS = WPM_BANDS.map((value) => ({ value, label: value }));
const LENGTHS = optionsIn(RANGES.runLengthSec, clockText);

export function Rankings({ initial }: { initial: ScoreFilter }): ReactElement {
  const [filter, setFilter] = useState(initial);
  const narrow = (patch: ScoreFilter): void =>
    setFilter({ ...filter, ...patch });
  const userId = useAccount(({ profile }) => profile?.userId);
  return (
    <ScoreList
      pages={useLeaderboard(filter)}
      emptyText={t('leaderboard.empty')}
      above={
        <>
          <View style={layout.wrap}>
            <Filter
              name={t('leaderboard.callers')}
              options={CALLER_OPTIONS}
              value={filter.callers}
              onChange={(callers) => narrow({ callers })}
            />
            <Filter
              name={t('leaderboard.band')}
              options={BANDS}
              value={filter.wpmBand}
              onChange={(wpmBand) => narrow({ wpmBand })}
            />
            <Filter
              name={t('leaderboard.length')}
              options={LENGTHS}
              value={filter.runLengthSec}
              onChange={(runLengthSec) => narrow({ runLengthSec })}
            />
          </View>
          <Words as="caption" tone="muted">
            {t('leaderboard.selfDeclared')}
          </Words>
        </>
      }
      renderRow={(score, index) => (
        <ScoreRow
          score={score}
          own={score.userId === userId}
          before={
            <Words as="heading" tone="muted" style={{ minWidth: space(7) }}>
              {index + 1}
            </Words>
          }
        />
      )}
    />
  );
}
