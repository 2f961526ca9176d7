import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Line, Polyline } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Plot } from '@/components/common/Plot';
import { Words } from '@/components/common/Words';
import type { Scored } from '@/core/bests/group';
import { t } from '@/i18n';
import { dayText } from '@/i18n/format';
import { layout, tint } from '@/theme/look';

const HEIGHT = 132;
const EDGE = 9;
/** With more runs than this, their dots would merge. */
const MOST_DOTS = 40;

interface Props {
  /** Oldest first, and at least one. */
  runs: Scored[];
  best: Scored;
}

/** Every complete run's total from zero up, in order, with the best ringed. */
export function TotalsChart({ runs, best }: Props): ReactElement {
  const [first, last] = [runs[0]!, runs.at(-1)!];
  const yOf = (total: number): number =>
    HEIGHT - EDGE - (total / Math.max(1, best.total)) * (HEIGHT - 2 * EDGE);
  const description = t('setup.chartSpoken', {
    runs: t('common.runs', { count: runs.length }),
    first: first.total,
    from: dayText(first.startedAt),
    last: last.total,
    to: dayText(last.startedAt),
    best: best.total,
    bestDay: dayText(best.startedAt),
  });

  function draw(width: number): ReactElement {
    const dots = runs.map(({ total }, i) => ({
      cx:
        EDGE +
        (runs.length > 1 ? i / (runs.length - 1) : 0.5) * (width - 2 * EDGE),
      cy: yOf(total),
    }));
    const top = dots[runs.findIndex(({ id }) => id === best.id)];
    const few = runs.length <= MOST_DOTS;
    return (
      <>
        <Line x1={0} x2={width} y1={yOf(0)} y2={yOf(0)} stroke={tint.track} />
        <Line
          x1={0}
          x2={width}
          y1={EDGE}
          y2={EDGE}
          stroke={tint.goldEdge}
          strokeDasharray={[4, 4]}
        />
        <Polyline
          points={dots
            .map(({ cx, cy }) => `${cx.toFixed(1)},${cy.toFixed(1)}`)
            .join(' ')}
          fill="none"
          stroke={tint.action}
          strokeWidth={few ? 2 : 1}
          strokeLinejoin="round"
        />
        {few &&
          dots.map((dot, i) => (
            <Circle key={i} {...dot} r={3} fill={tint.action} />
          ))}
        <Circle
          {...top}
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
      <View style={layout.spread}>
        <Words as="strong">{t('setup.chart')}</Words>
        <Words as="caption" tone="gold">
          {t('run.toBeat', { total: best.total })}
        </Words>
      </View>
      <Plot height={HEIGHT} description={description}>
        {draw}
      </Plot>
      <View style={layout.spread} aria-hidden>
        {[first, last].map(({ startedAt }, i) => (
          <Words key={i} as="caption" tone="muted">
            {dayText(startedAt)}
          </Words>
        ))}
      </View>
    </Card>
  );
}
