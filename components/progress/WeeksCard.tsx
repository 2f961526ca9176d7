import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { WeekFigure } from '@/core/progress/week';
import { t } from '@/i18n';
import { dateText, percentText } from '@/i18n/format';
import { layout, tint } from '@/theme/look';

import { Chart, ChartLine, type PointAt } from './Chart';

interface Props {
  title: string;
  /** Oldest first. */
  weeks: WeekFigure[];
  /** The scale holds these, so that luck does not look large. It is percent unless given. */
  scale?: number[];
  textOf?: (value: number) => string;
}

/** One figure for the latest week that has it, and its chart if more weeks do. */
export function WeeksCard({
  title,
  weeks,
  scale = [0, 100],
  textOf = percentText,
}: Props): ReactElement | null {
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
        {dots.map((dot) => (
          <Circle key={dot.cx} {...dot} r={3.5} fill={tint.action} />
        ))}
      </>
    );
  }

  const spoken = weeks
    .map(({ monday, value }) =>
      t('progress.weeks.week', { day: dateText(monday), text: textOf(value) }),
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
        <Words as="title">{textOf(last.value)}</Words>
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
    </Card>
  );
}

/** With less room than this for the name, the figure goes under it. */
const styles = StyleSheet.create({ name: { flex: 1, minWidth: 120 } });
