import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CALLER_OPTIONS, Filter, optionsIn } from '@/components/common/Filter';
import { SETTINGS } from '@/constants/settings';
import { WPM_BANDS, type ScoreFilter } from '@/core/api/scores';
import { t } from '@/i18n';
import { clockText } from '@/i18n/format';
import { layout } from '@/theme/look';

const BANDS = WPM_BANDS.map((value) => ({ value, label: value }));
const LENGTHS = optionsIn(SETTINGS.runLengthSec, clockText);

interface Props {
  filter: ScoreFilter;
  onChange: (filter: ScoreFilter) => void;
}

export function BoardFilters({ filter, onChange }: Props): ReactElement {
  return (
    <View style={layout.wrap}>
      <Filter
        name={t('leaderboard.callers')}
        options={CALLER_OPTIONS}
        value={filter.callers}
        onChange={(callers) => onChange({ ...filter, callers })}
      />
      <Filter
        name={t('leaderboard.band')}
        options={BANDS}
        value={filter.wpmBand}
        onChange={(wpmBand) => onChange({ ...filter, wpmBand })}
      />
      <Filter
        name={t('leaderboard.length')}
        options={LENGTHS}
        value={filter.runLengthSec}
        onChange={(runLengthSec) => onChange({ ...filter, runLengthSec })}
      />
    </View>
  );
}
