import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import { kindOf } from '@/core/kinds';
import type { RunStart } from '@/core/run';
import type { RunSettings } from '@/core/settings';
import { useGroupSummary } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { dotted, figureText, kindText } from '@/i18n/format';
import { useRun } from '@/store/useRun';
import { layout, space } from '@/theme/look';

import { RecentEntries } from './RecentEntries';
import { Flash } from './VerdictEffects';

/** Below this height, as above a small phone's keyboard, all goes side by side. */
const ROOMY = 220;

interface ScoreProps {
  setup: RunSettings;
  /** The figure to beat, if there is one. */
  best: number | undefined;
  roomy: boolean;
}

function Score({ setup, best, roomy }: ScoreProps): ReactElement {
  const readout = useRun((state) => state.readout);
  // A kind that is not ranked by its score has no such words.
  const beaten =
    (readout.figureIfNoMore ?? readout.score) > (best ?? Infinity) &&
    kindText(setup, 'beaten', { best });
  return (
    <View accessible style={roomy ? [layout.fill, layout.centre] : styles.side}>
      {roomy && (
        <Words as="label" tone="muted" maxFontSizeMultiplier={1.3}>
          {kindText(setup, 'score')}
        </Words>
      )}
      <Words
        as={roomy ? 'hero' : 'display'}
        tone={beaten ? 'gold' : 'text'}
        testID="score"
      >
        {readout.score}
      </Words>
      <Words
        as={roomy ? 'small' : 'caption'}
        tone="secondary"
        maxFontSizeMultiplier={1.3}
        testID="run-aims"
      >
        {dotted(
          kindText(setup, 'aim', readout),
          beaten ||
            (best !== undefined &&
              t('run.toBeat', { total: figureText(setup, best) })),
        )}
      </Words>
    </View>
  );
}

export function ScoreCard({ start }: { start: RunStart }): ReactElement {
  const { setup } = start;
  const stored = useGroupSummary(setup).data?.best?.figure;
  const best = kindOf(setup).excludes(start, 'bests') ? undefined : stored;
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
      <Score setup={setup} best={best} roomy={roomy} />
      <RecentEntries setup={setup} within={roomy ? null : height} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, minHeight: 54, gap: 0, overflow: 'hidden' },
  side: { maxWidth: space(20) },
});
