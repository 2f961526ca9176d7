import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Stats } from '@/components/common/Stats';
import { Words } from '@/components/common/Words';
import type { Overview } from '@/core/progress/overview';
import { t } from '@/i18n';
import { mondayOf } from '@/services/progress/calendar';

/** From this many hours on, the minutes are left out. */
const MANY_HOURS = 10;

function timeText(seconds = 0): string {
  if (seconds > 0 && seconds < 60) return t('progress.time.underMinute');
  const minutes = Math.floor(seconds / 60);
  if (minutes < 100) return t('common.minutes', { min: minutes });
  const hours = minutes / 60;
  return t('progress.time.hours', {
    hours: Number(hours.toFixed(hours < MANY_HOURS ? 1 : 0)),
  });
}

export function TimeCard({
  overview: { weeks, seconds },
  nowMs,
}: {
  overview: Overview;
  nowMs: number;
}): ReactElement {
  const inWeek = (weeksAgo: number): string => {
    const wanted = mondayOf(nowMs, weeksAgo);
    return timeText(weeks.find(({ monday }) => monday === wanted)?.seconds);
  };
  return (
    <Card>
      <Words as="strong">{t('progress.time.title')}</Words>
      <Stats
        stats={[
          { label: t('progress.time.thisWeek'), value: inWeek(0) },
          { label: t('progress.time.lastWeek'), value: inWeek(1) },
          { label: t('progress.time.inAll'), value: timeText(seconds) },
        ]}
      />
    </Card>
  );
}
