import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Filter } from '@/components/common/Filter';
import { SETTINGS } from '@/constants/settings';
import { WPM_BANDS, type ScoreFilter } from '@/core/api/scores';
import { valuesIn } from '@/core/numbers';
import { t } from '@/i18n';
import { clockText } from '@/i18n/format';
import { layout } from '@/theme/look';

interface Props {
  filter: ScoreFilter;
  onChange: (filter: ScoreFilter) => void;
}

export function BoardFilters({ filter, onChange }: Props): ReactElement {
  return (
    <View style={layout.wrap}>
      <Filter
        name={t('leaderboard.callers')}
        options={valuesIn(SETTINGS.callers)}
        value={filter.callers}
        onChange={(callers) => onChange({ ...filter, callers })}
      />
      <Filter
        name={t('leaderboard.band')}
        options={WPM_BANDS}
        value={filter.wpmBand}
        onChange={(wpmBand) => onChange({ ...filter, wpmBand })}
      />
      <Filter
        name={t('leaderboard.length')}
        options={valuesIn(SETTINGS.runLengthSec)}
        labelOf={clockText}
        value={filter.runLengthSec}
        onChange={(runLengthSec) => onChange({ ...filter, runLengthSec })}
      />
    </View>
  );
}
