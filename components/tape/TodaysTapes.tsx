import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { dailyTape } from '@/core/tape/daily';
import { DAILY_SPEEDS } from '@/core/tape/tape';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';

import { TapeRow } from './TapeRow';

export function TodaysTapes(): ReactElement {
  const day = useToday();
  return (
    <Card>
      <View>
        <Words as="label" tone="secondary">
          {t('tape.today')}
        </Words>
        <Words as="small" tone="muted">
          {t('tape.todayHint')}
        </Words>
      </View>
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
