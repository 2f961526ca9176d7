import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { Chart, ChartLine, type PointAt } from '@/components/progress/Chart';
import type { Scored } from '@/core/bests/group';
import { movingAverage } from '@/core/progress/chart';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import { layout, tint } from '@/theme/look';

/** With more runs than this, their dots would merge. */
const MOST_DOTS = 40;
/** One figure varies by about a fifth through luck, so several are averaged. */
const AVERAGED_RUNS = 5;

interface Props {
  /** Oldest first, and at least two. */
  runs: Scored[];
  best: Scored;
  textOf: (figure: number) => string;
}

function describe({ runs, best, textOf }: Props, averages: number[]): string {
  const [first, last] = [runs[0]!, runs.at(-1)!];
  return [
    t('progress.totals.spoken', {
      runs: t('common.runs', { count: runs.length }),
      first: textOf(first.figure),
      from: dayText(first.startedAt),
      last: textOf(last.figure),
      to: dayText(last.startedAt),
    }),
    t('progress.totals.spokenBest', {
      total: textOf(best.figure),
      day: dayText(best.startedAt),
    }),
    ...averages.slice(-1).map((latest) =>
      t('progress.totals.spokenAverage', {
        first: textOf(Math.round(averages[0]!)),
        last: textOf(Math.round(latest)),
      }),
    ),
  ].join(' ');
}

/** Every complete run's figure in order, with the best ringed and an average. */
export function FiguresChart({ runs, best, textOf }: Props): ReactElement {
  const figures = runs.map(({ figure }) => figure);
  const averages = movingAverage(figures, AVERAGED_RUNS);
  const average = averages.at(-1);

  function draw(pointAt: PointAt): ReactElement {
    const at = (run: number, figure: number): ReturnType<PointAt> =>
      pointAt(run / (runs.length - 1), figure);
    const dots = figures.map((figure, run) => at(run, figure));
    const few = runs.length <= MOST_DOTS;
    return (
      <>
        <ChartLine
          through={dots}
          stroke={tint.muted}
          strokeWidth={few ? 1 : 0.5}
        />
        {few &&
          dots.map((dot, i) => (
            <Circle key={i} {...dot} r={2.5} fill={tint.secondary} />
          ))}
        <ChartLine
          through={averages.map((each, i) => at(i + AVERAGED_RUNS - 1, each))}
          strokeWidth={few ? 3 : 1.5}
        />
        <Circle
          {...dots[runs.findIndex(({ id }) => id === best.id)]}
          r={6}
          fill={tint.card}
          stroke={tint.gold}
          strokeWidth={3}
        />
      </>
    );
  }

  return (
    <Card style={layout.tight}>
      <Words as="strong">{t('progress.totals.title')}</Words>
      <View style={layout.spread}>
        {average !== undefined && (
          <Words as="caption" tone="action">
            {t('progress.totals.average', {
              total: textOf(Math.round(average)),
            })}
          </Words>
        )}
        <Words as="caption" tone="gold">
          {t('progress.totals.best', { total: textOf(best.figure) })}
        </Words>
      </View>
      <Chart
        values={[0, ...figures]}
        ends={[dayText(runs[0]!.startedAt), dayText(runs.at(-1)!.startedAt)]}
        description={describe({ runs, best, textOf }, averages)}
      >
        {draw}
      </Chart>
    </Card>
  );
}
