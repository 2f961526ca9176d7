import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { CardLabel } from '@/components/common/CardLabel';
import { dailyTape } from '@/core/tape/daily';
import { DAILY_SPEEDS } from '@/core/tape/tape';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';

import { TapeRow } from './TapeRow';

export function TodaysTapes(): ReactElement {
  const day = useToday();
  return (
    <Card>
      <CardLabel label={t('tape.today')} detail={t('tape.todayHint')} />
      {DAILY_SPEEDS.map((speed) => (
        <TapeRow
          key={speed}
          tape={dailyTape(day, speed)}
          title={t(`tape.speed.${speed}`)}
        />
      ))}
    </Card>
  );
}
