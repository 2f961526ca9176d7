import type { ReactElement } from 'react';

import type { Overview } from '@/core/progress/overview';
import { weekFirstHearings, weekSpeeds } from '@/core/progress/week';
import { t } from '@/i18n';

import { speedName, speedText } from './speedText';
import { WeeksCard } from './WeeksCard';

/** The scale of speeds reaches this far past the figures. */
const ROOM_WPM = 2;

/** The copy speed and the share copied at the first hearing, each by week. */
export function WeekCharts({
  overview: { weeks, spaced },
}: {
  overview: Overview;
}): ReactElement {
  const speeds = weekSpeeds(weeks, spaced).map(({ monday, speed }) => ({
    monday,
    value: speed.wpm,
    text: speedText(speed),
    bound: speed.kind !== 'measured',
  }));
  return (
    <>
      <WeeksCard
        title={t('progress.weeks.title', { name: speedName(spaced) })}
        unit={t('progress.weeks.unit')}
        weeks={speeds}
        scale={speeds.flatMap(({ value }) => [
          value - ROOM_WPM,
          value + ROOM_WPM,
        ])}
      />
      <WeeksCard
        title={t('progress.weeks.firstHearing')}
        unit="%"
        weeks={weekFirstHearings(weeks).map(({ monday, percent }) => ({
          monday,
          value: percent,
          text: `${percent}%`,
        }))}
        scale={[0, 100]}
      />
    </>
  );
}
