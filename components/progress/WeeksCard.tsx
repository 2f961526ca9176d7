import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { Overview } from '@/core/progress/overview';
import { weekSpeeds } from '@/core/progress/week';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import { layout, tint } from '@/theme/look';

import { Chart, Course, type Place } from './Chart';
import { speedText } from './speedText';

/** The scale reaches this far past the figures, so that luck does not look large. */
const ROOM_WPM = 2;

/** Noon, local time, so that the date is the same in every time zone. */
const mondayText = (monday: string): string => dayText(`${monday}T12:00:00`);

/** The copy speed of each of the latest weeks that have one. */
export function WeeksCard({
  weeks,
}: Pick<Overview, 'weeks'>): ReactElement | null {
  const shown = weekSpeeds(weeks);
  const [first, last] = [shown[0], shown[shown.length - 1]];
  if (!first || !last) return null;

  function draw(place: Place): ReactElement {
    const [fromMs, toMs] = [first!, last!].map((it) => Date.parse(it.monday));
    const dots = shown.map(({ monday, speed }) =>
      place((Date.parse(monday) - fromMs!) / (toMs! - fromMs!), speed.wpm),
    );
    return (
      <>
        <Course through={dots} />
        {shown.map(({ monday, speed }, i) => (
          <Circle
            key={monday}
            {...dots[i]}
            r={3}
            fill={speed.kind === 'measured' ? tint.action : tint.card}
            stroke={tint.action}
            strokeWidth={1.5}
          />
        ))}
      </>
    );
  }

  const spoken = shown.map(({ monday, speed }) =>
    t('progress.weeks.week', {
      day: mondayText(monday),
      speed: speedText(speed),
    }),
  );
  return (
    <Card style={layout.tight}>
      <View style={layout.spread}>
        <Words as="strong">{t('progress.weeks.title')}</Words>
        <Words as="caption" tone="muted">
          {t('progress.weeks.unit')}
        </Words>
      </View>
      {first === last ? (
        <Words as="small" tone="muted">
          {`${spoken[0]} ${t('progress.weeks.waiting')}`}
        </Words>
      ) : (
        <Chart
          values={shown.flatMap(({ speed: { wpm } }) => [
            wpm - ROOM_WPM,
            wpm + ROOM_WPM,
          ])}
          ends={[mondayText(first.monday), mondayText(last.monday)]}
          description={t('progress.weeks.spoken', { weeks: spoken.join(' ') })}
        >
          {draw}
        </Chart>
      )}
      {first !== last && shown.some((it) => it.speed.kind !== 'measured') && (
        <Words as="caption" tone="muted">
          {t('progress.weeks.bounds')}
        </Words>
      )}
    </Card>
  );
}
