import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Polyline, type PolylineProps } from 'react-native-svg';

import { Plot } from '@/components/common/Plot';
import { Words } from '@/components/common/Words';
import { scaleFor } from '@/core/progress/chart';
import { layout, space, tint } from '@/theme/look';

const HEIGHT = 140;
/** The room round the drawing: enough for a dot, and half a label's height. */
const EDGE = 9;

export interface Point {
  cx: number;
  cy: number;
}

/** Places a value at a share, from 0 to 1, of the chart's width. */
export type PointAt = (share: number, value: number) => Point;

interface Props {
  /** The scale is made to hold all of these. */
  values: readonly number[];
  /** What the left and right ends stand for. */
  ends: [string, string];
  /** The same in words, for those who cannot see it. */
  description: string;
  children: (pointAt: PointAt) => ReactNode;
}

/** A drawing over a labelled scale. */
export function Chart({
  values,
  ends,
  description,
  children,
}: Props): ReactElement {
  const scale = scaleFor(values);
  const [least, most] = [scale[0]!, scale[scale.length - 1]!];
  const yOf = (value: number): number =>
    EDGE + ((most - value) / (most - least)) * (HEIGHT - 2 * EDGE);

  const draw = (width: number): ReactElement => (
    <>
      {scale.map(yOf).map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={tint.track} />
      ))}
      {children((share, value) => ({
        cx: EDGE + share * (width - 2 * EDGE),
        cy: yOf(value),
      }))}
    </>
  );

  return (
    <View style={styles.chart}>
      <View style={styles.scale} aria-hidden>
        {scale.map((value) => (
          <Words
            key={value}
            as="caption"
            tone="muted"
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {value}
          </Words>
        ))}
      </View>
      <View style={layout.fill}>
        <Plot height={HEIGHT} description={description}>
          {draw}
        </Plot>
        <View style={layout.spread} aria-hidden>
          {ends.map((text, i) => (
            <Words key={i} as="caption" tone="muted">
              {text}
            </Words>
          ))}
        </View>
      </View>
    </View>
  );
}

/** A line of a chart, through these points. */
export function ChartLine({
  through,
  ...look
}: { through: Point[] } & PolylineProps): ReactElement {
  return (
    <Polyline
      points={through
        .map(({ cx, cy }) => `${cx.toFixed(1)},${cy.toFixed(1)}`)
        .join(' ')}
      fill="none"
      stroke={tint.action}
      strokeWidth={2}
      strokeLinejoin="round"
      {...look}
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space(2) },
  scale: {
    height: HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  label: { lineHeight: 2 * EDGE },
});
