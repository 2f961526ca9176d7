import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { ModeName } from '@/constants/settings';
import type { RunStart } from '@/core/run';
import { isDrill } from '@/core/settings';
import { useGroupSummary } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';
import { useRun } from '@/store/useRun';
import { layout, space } from '@/theme/look';

import { RecentEntries } from './RecentEntries';
import { Flash } from './VerdictEffects';

/** Below this height, as above a small phone's keyboard, all goes side by side. */
const ROOMY = 220;

interface ScoreProps {
  mode: ModeName;
  /** The total to beat, if there is one. */
  best: number | undefined;
  roomy: boolean;
}

/** It stands alone, so that a copy redraws nothing else around it. */
function ScoreFigure(look: ComponentProps<typeof Words>): ReactElement {
  const score = useRun(({ readout }) => readout.score);
  return (
    <Words {...look} testID="score">
      {score}
    </Words>
  );
}

function Score({ mode, best, roomy }: ScoreProps): ReactElement {
  const rungWpm = useRun(({ readout }) => readout.rungWpm);
  const beaten = useRun(({ readout }) => readout.score > (best ?? Infinity));
  return (
    <View accessible style={roomy ? [layout.fill, layout.centre] : styles.side}>
      {roomy && (
        <Words as="label" tone="muted" maxFontSizeMultiplier={1.3}>
          {t(mode === 'tape' ? 'common.callsCopied' : 'run.score')}
        </Words>
      )}
      <ScoreFigure
        as={roomy ? 'hero' : 'display'}
        tone={beaten ? 'gold' : 'text'}
      />
      <Words
        as={roomy ? 'small' : 'caption'}
        tone="secondary"
        maxFontSizeMultiplier={1.3}
        testID="run-aims"
      >
        {dotted(
          rungWpm !== null && t('run.rung', { wpm: rungWpm }),
          best !== undefined &&
            t(beaten ? 'run.beaten' : 'run.toBeat', { total: best }),
        )}
      </Words>
    </View>
  );
}

export function ScoreCard({ start }: { start: RunStart }): ReactElement {
  const { setup, heardBefore } = start;
  const stored = useGroupSummary(setup).data?.best?.total;
  const best = isDrill(setup) || heardBefore ? undefined : stored;
  // The card's height matters only where it is too small for everything.
  const [height, setHeight] = useState(ROOMY);
  const roomy = height === ROOMY;
  return (
    <Card
      style={[layout.fill, styles.card, !roomy && layout.row]}
      onLayout={({ nativeEvent }) =>
        setHeight(Math.min(ROOMY, nativeEvent.layout.height))
      }
    >
      <Flash />
      <Score mode={setup.mode} best={best} roomy={roomy} />
      <RecentEntries setup={setup} within={roomy ? null : height} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0, overflow: 'hidden' },
  side: { maxWidth: space(20) },
});
