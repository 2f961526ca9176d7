import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Path } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Plot } from '@/components/common/Plot';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import type { ReviewRow } from '@/components/kinds/view';
import { kindOf } from '@/core/kinds';
import { pitchBand } from '@/core/pileup/pitch';
import type { Fate } from '@/core/review/figures';
import type { CallerResult, Run } from '@/core/run';
import { heardHz } from '@/core/signal/toneCentre';
import { useReplay } from '@/hooks/useReplay';
import { t } from '@/i18n';
import { clockText, kindText } from '@/i18n/format';
import { layout, space, tint } from '@/theme/look';

import { marksOf, nearestMark, PICTURE_EDGE, PICTURE_HEIGHT } from './marks';

/** Each fate has a line of its own, so that colour is not the only sign. */
const LINES = [
  {
    status: 'copied',
    tone: 'right',
    thickness: 6,
    dashes: undefined,
    sign: '▬',
  },
  {
    status: 'missed',
    tone: 'wrong',
    thickness: 2,
    dashes: undefined,
    sign: '―',
  },
  {
    status: 'busted',
    tone: 'wrong',
    thickness: 2,
    dashes: undefined,
    sign: '―',
  },
  { status: 'givenUp', tone: 'wrong', thickness: 2, dashes: '6 3', sign: '╌' },
  { status: 'cutOff', tone: 'muted', thickness: 2, dashes: '2 2', sign: '┄' },
  {
    status: 'notWorked',
    tone: 'muted',
    thickness: 2,
    dashes: '2 2',
    sign: '┄',
  },
] as const;

/** A caller has the same row under the picture as in Review's lists. */
const rowOf = (run: Run, { call }: CallerResult): ReviewRow | undefined =>
  Object.values(viewOf(run.setup).listsOf(run))
    .flat()
    .find((row) => row.call === call);

/** The callers by time and pitch. A tap on one plays it, and shows its row. */
export function RunPicture({ run }: { run: Run }): ReactElement {
  const { min, max } = pitchBand(run.setup.pitchSpreadHz);
  const replay = useReplay(run);
  const fateOf = kindOf(run.setup).fatesIn(run);
  const having = (status: Fate): CallerResult[] =>
    run.results.filter((each) => fateOf(each) === status);

  function play(x: number, y: number, width: number): void {
    const mark = nearestMark(marksOf(run, width), x, y);
    if (mark) replay.toggle(mark.caller);
  }

  function draw(width: number): ReactElement {
    const marks = marksOf(run, width);
    return (
      <>
        {[PICTURE_EDGE, PICTURE_HEIGHT / 2, PICTURE_HEIGHT - PICTURE_EDGE].map(
          (y) => (
            <Line
              key={y}
              x1={0}
              x2={width}
              y1={y}
              y2={y}
              stroke={tint.hairline}
            />
          ),
        )}
        {LINES.map(({ status, tone, thickness, dashes }) => (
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
    <View style={layout.stack} testID="run-picture">
      <Card style={styles.card}>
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
          </View>
        </View>
        <Plot height={PICTURE_HEIGHT} description={description} onPress={play}>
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
      {replay.choice && rowOf(run, replay.choice.caller)?.draw({ run, replay })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space(2) },
});
