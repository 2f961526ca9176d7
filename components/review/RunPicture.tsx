import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Line, Path } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Plot } from '@/components/common/Plot';
import { Words } from '@/components/common/Words';
import { pitchBand } from '@/core/pileup/pitch';
import { sendAt } from '@/core/pileup/send';
import { fateOf, type Fate } from '@/core/review/figures';
import type { CallerResult, Run } from '@/core/run';
import { heardHz } from '@/core/signal/toneCentre';
import { t } from '@/i18n';
import { clockText } from '@/i18n/format';
import { layout, tint } from '@/theme/look';

const HEIGHT = 112;
const EDGE = 5;

/** Each kind has a line of its own, so that colour is not the only sign. */
const KINDS = [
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
  { status: 'cutOff', tone: 'muted', thickness: 2, dashes: '2 2', sign: '┄' },
] as const;

/** Each caller as a bar from its first send to its last, at its pitch. */
export function RunPicture({ run }: { run: Run }): ReactElement {
  const { min, max } = pitchBand(run.setup.pitchSpreadHz);
  const lengthMs = Math.max(1, run.durationSec) * 1000;
  const yOf = (hz: number): number =>
    EDGE + ((max - hz) / (max - min)) * (HEIGHT - 2 * EDGE);
  const having = (status: Fate): CallerResult[] =>
    run.results.filter((each) => fateOf(each) === status);

  function barOf(caller: CallerResult, width: number): string {
    const [firstMs, lastMs] = [caller.sends[0], caller.sends.at(-1)];
    if (firstMs === undefined || lastMs === undefined) return '';
    const xOf = (ms: number): string =>
      (Math.min(1, ms / lengthMs) * width).toFixed(1);
    const y = yOf(caller.pitchHz).toFixed(1);
    return `M${xOf(firstMs)} ${y}H${xOf(sendAt(caller, lastMs).endMs)}`;
  }

  const [lowest, highest] = [min, max].map((hz) => heardHz(hz, run.setup));
  const description = t('review.pictureSpoken', {
    copied: having('copied').length,
    missed: having('missed').length,
    cutOff: having('cutOff').length,
    seconds: run.durationSec,
    lowest,
    highest,
  });
  return (
    <Card style={layout.tight}>
      <View style={layout.spread} aria-hidden>
        <Words as="caption" tone="muted">
          {t('common.hz', { hz: highest })}
        </Words>
        <View style={layout.wrap}>
          {KINDS.map(({ status, tone, sign }) => (
            <Words key={status} as="caption" tone={tone}>
              {`${sign} ${t(`review.status.${status}`)}`}
            </Words>
          ))}
        </View>
      </View>
      <Plot height={HEIGHT} description={description}>
        {(width) => (
          <>
            {[min, (min + max) / 2, max].map((hz) => (
              <Line
                key={hz}
                x1={0}
                x2={width}
                y1={yOf(hz)}
                y2={yOf(hz)}
                stroke={tint.hairline}
              />
            ))}
            {KINDS.map(({ status, tone, thickness, dashes }) => (
              <Path
                key={status}
                d={having(status)
                  .map((each) => barOf(each, width))
                  .join('')}
                stroke={tint[tone]}
                strokeWidth={thickness}
                strokeDasharray={dashes}
              />
            ))}
          </>
        )}
      </Plot>
      <View style={layout.spread} aria-hidden>
        <Words as="caption" tone="muted">
          {t('common.hz', { hz: lowest })}
        </Words>
        <Words as="caption" tone="muted">
          {clockText(run.durationSec)}
        </Words>
      </View>
    </Card>
  );
}
