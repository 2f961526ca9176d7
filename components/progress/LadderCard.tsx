import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { figureOf } from '@/core/kinds';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { clockText } from '@/i18n/format';
import { layout, tint } from '@/theme/look';

import { Chart, ChartLine } from './Chart';

/** A Ladder's rungs over its run, with the settled speed across the second half. */
export function LadderCard({ run }: { run: Run }): ReactElement | null {
  const { rungs, endedAtMs } = run;
  if (rungs.length === 0 || endedAtMs === 0) return null;
  const speeds = rungs.map(({ wpm }) => wpm);
  const settled = figureOf(run);
  const description = t('progress.ladder.spoken', {
    first: speeds[0],
    lowest: Math.min(...speeds),
    highest: Math.max(...speeds),
    last: speeds[speeds.length - 1],
  });
  return (
    <Card style={layout.tight} testID="ladder-climb">
      <Words as="strong">{t('progress.ladder.title')}</Words>
      <Chart
        values={speeds}
        ends={[clockText(0), clockText(run.durationSec)]}
        description={description}
      >
        {(pointAt) => (
          <>
            <ChartLine
              through={rungs.flatMap(({ atMs, wpm }, i) => [
                pointAt(atMs / endedAtMs, wpm),
                pointAt((rungs[i + 1]?.atMs ?? endedAtMs) / endedAtMs, wpm),
              ])}
            />
            {settled !== null && (
              <ChartLine
                through={[pointAt(0.5, settled), pointAt(1, settled)]}
                stroke={tint.gold}
                strokeDasharray={[5, 4]}
              />
            )}
          </>
        )}
      </Chart>
    </Card>
  );
}
