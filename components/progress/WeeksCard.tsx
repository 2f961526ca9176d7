import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { dateText } from '@/i18n/format';
import { layout, tint } from '@/theme/look';

import { Chart, ChartLine, type PointAt } from './Chart';

interface Props {
  title: string;
  /** Oldest first. A value that is only a bound is drawn hollow. */
  weeks: { monday: string; value: number; text: string; bound?: boolean }[];
  /** The scale holds these, so that luck does not look large. */
  scale: number[];
}

/** One figure for the latest week that has it, and its chart if more weeks do. */
export function WeeksCard({ title, weeks, scale }: Props): ReactElement | null {
  const [first, last] = [weeks[0], weeks[weeks.length - 1]];
  if (!first || !last) return null;

  function draw(pointAt: PointAt): ReactElement {
    const [fromMs, toMs] = [first!, last!].map((it) => Date.parse(it.monday));
    const dots = weeks.map(({ monday, value }) =>
      pointAt((Date.parse(monday) - fromMs!) / (toMs! - fromMs!), value),
    );
    return (
      <>
        <ChartLine through={dots} />
        {weeks.map(({ monday, bound }, i) => (
          <Circle
            key={monday}
            {...dots[i]}
            r={3}
            fill={bound ? tint.card : tint.action}
            stroke={tint.action}
            strokeWidth={1.5}
          />
        ))}
      </>
    );
  }

  const spoken = weeks
    .map(({ monday, text }) =>
      t('progress.weeks.week', { day: dateText(monday), text }),
    )
    .join(' ');
  return (
    <Card style={layout.tight} testID="weekly-figure">
      <View style={layout.spread}>
        <View style={styles.name}>
          <Words as="strong">{title}</Words>
          <Words as="caption" tone="muted">
            {t('progress.weeks.of', { day: dateText(last.monday) })}
          </Words>
        </View>
        <Words as="title">{last.text}</Words>
      </View>
      {first !== last && (
        <Chart
          values={scale}
          ends={[dateText(first.monday), dateText(last.monday)]}
          description={t('progress.weeks.spoken', { title, weeks: spoken })}
        >
          {draw}
        </Chart>
      )}
      {first !== last && weeks.some(({ bound }) => bound) && (
        <Words as="caption" tone="muted">
          {t('progress.weeks.bounds')}
        </Words>
      )}
    </Card>
  );
}

/** With less room than this for the name, the figure goes under it. */
const styles = StyleSheet.create({ name: { flex: 1, minWidth: 120 } });
