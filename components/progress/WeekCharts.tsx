import type { ReactElement } from 'react';

import type { Overview } from '@/core/progress/overview';
import {
  accuracy,
  byWeek,
  firstHearing,
  firstTry,
  measuredWpm,
  repeatsAsked,
} from '@/core/progress/week';
import { t } from '@/i18n';

import { speedName } from './speedText';
import { WeeksCard } from './WeeksCard';

/** The scale of speeds reaches this far past the figures. */
const ROOM_WPM = 2;

/** The copy speed and the share copied at the first hearing, each by week. */
export function CopyingByWeek({ weeks, spaced }: Overview): ReactElement {
  const speeds = byWeek(weeks, measuredWpm(spaced));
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
          textOf={(wpm) => t('common.wpm', { wpm })}
        />
      )}
      <WeeksCard
        title={t('progress.weeks.firstHearing')}
        weeks={byWeek(weeks, firstHearing)}
      />
    </>
  );
}

/** The accuracy, the requests for a repeat and the first tries on air, each by week. */
export function OnAirByWeek({ weeks }: Overview): ReactElement {
  const repeats = byWeek(weeks, repeatsAsked);
  return (
    <>
      <WeeksCard
        title={t('progress.weeks.accuracy')}
        weeks={byWeek(weeks, accuracy)}
      />
      <WeeksCard
        title={t('progress.weeks.repeats')}
        weeks={repeats}
        scale={[0, 1, ...repeats.map(({ value }) => value)]}
        textOf={String}
      />
      <WeeksCard title={t('onAir.firstTry')} weeks={byWeek(weeks, firstTry)} />
    </>
  );
}
