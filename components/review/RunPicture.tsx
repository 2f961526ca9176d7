import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Path, Rect } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Plot } from '@/components/common/Plot';
import { Words } from '@/components/common/Words';
import { kindOf } from '@/core/kinds';
import { pitchBand } from '@/core/pileup/pitch';
import { wasMistyped, type Fate } from '@/core/review/figures';
import type { CallerResult, Run } from '@/core/run';
import { heardHz } from '@/core/signal/toneCentre';
import { useWide } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { clockText, kindText } from '@/i18n/format';
import { layout, space, tint, type Tint } from '@/theme/look';

import {
  marksOf,
  nearestMark,
  PICTURE_EDGE,
  PICTURE_HEIGHT,
  type Mark,
} from './marks';

interface FateLine {
  status: Fate;
  tone: Tint;
  /** It stands for the line in the legend. */
  sign: string;
  thickness?: number;
  dashes?: string;
}

/** Each fate has a line of its own, so that colour is not the only sign. */
const LINES: FateLine[] = [
  { status: 'copied', tone: 'right', sign: '▬', thickness: 5 },
  { status: 'missed', tone: 'wrong', sign: '―' },
  { status: 'busted', tone: 'wrong', sign: '―' },
  { status: 'givenUp', tone: 'wrong', sign: '╌', dashes: '6 3' },
  { status: 'cutOff', tone: 'muted', sign: '┄', dashes: '2 2' },
  { status: 'notWorked', tone: 'muted', sign: '┄', dashes: '2 2' },
];

const BOX = PICTURE_EDGE - 1;

/** A caller who drew a wrong attempt is boxed whole, so that no moment is implied. */
const boxAround = ({ left, right, y }: Mark): string =>
  `M${left} ${y - BOX}H${right}V${y + BOX}H${left}Z`;

interface Props {
  run: Run;
  /** The caller whose row is open. */
  chosen: CallerResult | undefined;
  onChoose: (caller: CallerResult) => void;
}

/** The callers by time and pitch. */
export function RunPicture({ run, chosen, onChoose }: Props): ReactElement {
  const { min, max } = pitchBand(run.setup.pitchSpreadHz);
  const height = PICTURE_HEIGHT[useWide() ? 'wide' : 'narrow'];
  const fateOf = kindOf(run.setup).fatesIn(run);
  const having = (status: Fate): CallerResult[] =>
    run.results.filter((each) => fateOf(each) === status);

  function choose(x: number, y: number, width: number): void {
    const mark = nearestMark(marksOf(run, width, height), x, y);
    if (mark) onChoose(mark.caller);
  }

  function draw(width: number): ReactElement {
    const marks = marksOf(run, width, height);
    const ringed = marks.find(({ caller }) => caller.call === chosen?.call);
    return (
      <>
        {[PICTURE_EDGE, height / 2, height - PICTURE_EDGE].map((y) => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={tint.hairline}
          />
        ))}
        {LINES.map(({ status, tone, thickness = 2, dashes }) => (
          <Path
            key={status}
            d={marks
              .filter(({ caller }) => fateOf(caller) === status)
              .map(
                ({ left, right, y }) =>
                  `M${left.toFixed(1)} ${y.toFixed(1)}H${right.toFixed(1)}`,
              )
              .join('')}
            stroke={tint[tone]}
            strokeWidth={thickness}
            strokeDasharray={dashes}
          />
        ))}
        <Path
          d={marks
            .filter(({ caller }) => wasMistyped(caller))
            .map(boxAround)
            .join('')}
          stroke={tint.warning}
          fill="none"
        />
        {ringed && (
          <Rect
            x={ringed.left - 2}
            y={ringed.y - PICTURE_EDGE}
            width={ringed.right - ringed.left + 4}
            height={2 * PICTURE_EDGE}
            rx={PICTURE_EDGE}
            stroke={tint.action}
            strokeWidth={2}
            fill="none"
            testID="chosen-mark"
          />
        )}
      </>
    );
  }

  const [lowest, highest] = [min, max].map((hz) => heardHz(hz, run.setup));
  const description = kindText(run.setup, 'pictureSpoken', {
    copied: having('copied').length,
    missed: having('missed').length,
    cutOff: having('cutOff').length,
    busted: having('busted').length,
    givenUp: having('givenUp').length,
    seconds: run.durationSec,
    lowest,
    highest,
  });
  return (
    <Card style={styles.card} testID="run-picture">
      <View style={layout.spread} aria-hidden>
        <Words as="caption" tone="muted">
          {t('common.hz', { hz: highest })}
        </Words>
        <View style={layout.wrap}>
          {LINES.filter(({ status }) => having(status).length > 0).map(
            ({ status, tone, sign }) => (
              <Words key={status} as="caption" tone={tone}>
                {`${sign} ${kindText(run.setup, 'mark', { context: status })}`}
              </Words>
            ),
          )}
          {run.results.some(wasMistyped) && (
            <Words
              as="caption"
              tone="warning"
            >{`□ ${t('review.mistyped')}`}</Words>
          )}
        </View>
      </View>
      <Plot height={height} description={description} onPress={choose}>
        {draw}
      </Plot>
      <View style={layout.spread} aria-hidden>
        <Words as="caption" tone="muted">
          {t('common.hz', { hz: lowest })}
        </Words>
        <Words as="caption" tone="action">
          {t('review.pictureHint')}
        </Words>
        <Words as="caption" tone="muted">
          {clockText(run.durationSec)}
        </Words>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space(1) },
});
