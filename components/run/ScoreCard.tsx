import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Words } from '@/components/common/Words';
import { stepOf } from '@/core/courses/courses';
import { kindOf } from '@/core/kinds';
import type { RunStart } from '@/core/run';
import type { RunSettings } from '@/core/settings';
import { useGroupSummary } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { dotted, figureText, kindText } from '@/i18n/format';
import { useRun } from '@/store/useRun';
import { layout, space, tint } from '@/theme/look';

import { RecentEntries } from './RecentEntries';
import { useRunLater } from './useRunLater';
import { Flash, GoldFlash } from './VerdictEffects';

const SIZED = { maxFontSizeMultiplier: 1.3 };

// Each figure is a component of its own, so that an entry redraws little.

function Score({ beaten }: { beaten: boolean }): ReactElement {
  const score = useRun(({ readout }) => readout.score);
  return (
    <Words as="display" tone={beaten ? 'gold' : 'text'} testID="score">
      {score}
    </Words>
  );
}

function Aims({
  setup,
  best,
}: {
  setup: RunSettings;
  best: string;
}): ReactElement {
  const readout = useRunLater((state) => state.readout);
  return (
    <Words as="caption" tone="secondary" testID="run-aims" {...SIZED}>
      {dotted(kindText(setup, 'aim', readout), best)}
    </Words>
  );
}

/** The way to a course step's mark, which turns gold once it is reached. */
function WayToMark({
  setup,
  mark,
}: {
  setup: RunSettings;
  mark: number;
}): ReactElement {
  const count = useRunLater((state) => state.copies);
  const reached = count >= mark;
  return (
    <View style={[layout.row, styles.mark]}>
      <Icon
        name={reached ? 'star' : 'star-outline'}
        tone={reached ? 'gold' : 'muted'}
        size={16}
      />
      <Words
        as="small"
        tone={reached ? 'gold' : 'text'}
        testID="run-mark"
        {...SIZED}
      >
        {reached
          ? t('run.markReached', { mark })
          : t('run.wayToMark', { done: count, mark, context: setup.mode })}
      </Words>
    </View>
  );
}

interface Props {
  start: RunStart;
  /** It shares one row with the header, where a keyboard leaves little height. */
  low: boolean;
  /** The log stands beside it, and so it lists no entries itself. */
  logShown: boolean;
}

export function ScoreCard({ start, low, logShown }: Props): ReactElement {
  const { setup } = start;
  const stored = useGroupSummary(setup).data?.best?.figure;
  const best = kindOf(setup).excludes(start, 'bests') ? undefined : stored;
  const past = useRun(
    ({ readout }) =>
      (readout.figureIfNoMore ?? readout.score) > (best ?? Infinity),
  );
  // A kind that is not ranked by its score has no such words.
  const beaten = past ? kindText(setup, 'beaten', { best }) : '';
  const toBeat =
    best === undefined
      ? ''
      : t('run.toBeat', { total: figureText(setup, best) });
  const mark = stepOf(setup)?.mark;
  const reached = useRun(({ copies }) => copies >= (mark ?? Infinity));
  return (
    <Card style={[styles.card, low && styles.low, reached && styles.reached]}>
      <Flash />
      {reached && <GoldFlash />}
      <View style={low ? layout.row : layout.spread}>
        <View accessible style={styles.score}>
          {!low && (
            <Words as="label" tone="muted" {...SIZED}>
              {kindText(setup, 'score')}
            </Words>
          )}
          <Score beaten={!!beaten} />
        </View>
        <RecentEntries setup={setup} low={low} logShown={logShown} />
      </View>
      <View style={layout.spread}>
        <Aims setup={setup} best={beaten || toBeat} />
        {mark !== undefined && <WayToMark setup={setup} mark={mark} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space(2), gap: 0, overflow: 'hidden' },
  low: { paddingVertical: 0, paddingHorizontal: space(3), paddingBottom: 2 },
  reached: { borderColor: tint.gold },
  score: { maxWidth: '50%' },
  mark: { gap: space(1) },
});
