import type { ReactElement } from 'react';

import type { Overview } from '@/core/progress/overview';
import {
  weekFirstHearings,
  weeksOnAir,
  weekSpeeds,
} from '@/core/progress/week';
import { t } from '@/i18n';
import { percentText } from '@/i18n/format';

import { speedName, speedText } from './speedText';
import { WeeksCard } from './WeeksCard';

/** The scale of speeds reaches this far past the figures. */
const ROOM_WPM = 2;

function SharesCard({
  title,
  weeks,
}: {
  title: string;
  weeks: { monday: string; percent: number }[];
}): ReactElement {
  const shares = weeks.map(({ monday, percent }) => ({
    monday,
    value: percent,
    text: percentText(percent),
  }));
  return <WeeksCard title={title} weeks={shares} scale={[0, 100]} />;
}

/** The copy speed and the share copied at the first hearing, each by week. */
export function CopyingByWeek({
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
      {/* One week would only repeat today's copy speed. */}
      {speeds.length > 1 && (
        <WeeksCard
          title={t('progress.weeks.title', { name: speedName(spaced) })}
          weeks={speeds}
          scale={speeds.flatMap(({ value }) => [
            value - ROOM_WPM,
            value + ROOM_WPM,
          ])}
        />
      )}
      <SharesCard
        title={t('progress.weeks.firstHearing')}
        weeks={weekFirstHearings(weeks)}
      />
    </>
  );
}

/** The accuracy, the requests for a repeat and the first tries on air, each by week. */
export function OnAirByWeek({
  overview,
}: {
  overview: Overview;
}): ReactElement {
  const weeks = weeksOnAir(overview.weeks);
  const repeats = weeks.map(({ monday, repeats: value }) => ({
    monday,
    value,
    text: String(value),
  }));
  return (
    <>
      <SharesCard
        title={t('progress.weeks.accuracy')}
        weeks={weeks.map((week) => ({ ...week, percent: week.accuracy }))}
      />
      <WeeksCard
        title={t('progress.weeks.repeats')}
        weeks={repeats}
        scale={[0, 1, ...repeats.map(({ value }) => value)]}
      />
      <SharesCard
        title={t('onAir.firstTry')}
        weeks={weeks.map((week) => ({ ...week, percent: week.firstTry }))}
      />
    </>
  );
}
