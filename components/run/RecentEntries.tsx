import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { controlsOf } from '@/components/kinds/controlsOf';
import type { RunSettings } from '@/core/settings';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { useRun, type NumberedVerdict } from '@/store/useRun';
import { layout } from '@/theme/look';

import { useRunLater } from './useRunLater';

const LINE = 26;
const SIZED = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

interface LineProps {
  verdict: NumberedVerdict | undefined;
  setup: RunSettings;
  latest?: boolean;
  /** The log has the text that was entered. */
  verdictOnly?: boolean;
}

function Line({
  verdict,
  setup,
  latest,
  verdictOnly,
}: LineProps): ReactElement {
  const copied = verdict?.kind === 'copied';
  return (
    <View style={[layout.row, styles.line]} testID={verdict && 'recent-entry'}>
      <Words
        as="call"
        tone={latest ? 'text' : 'muted'}
        style={styles.call}
        {...SIZED}
      >
        {!verdictOnly && verdict?.text}
      </Words>
      {/* A browser speaks what appears in a status, unless tones say it. */}
      <View
        role={latest && !setup.resultTones ? 'status' : undefined}
        testID={latest ? 'verdict' : undefined}
      >
        {verdict && (
          <Words
            key={latest ? verdict.serial : undefined}
            as={verdictOnly || (latest && copied) ? 'heading' : 'small'}
            tone={copied ? 'right' : 'wrong'}
            {...SIZED}
          >
            {kindText(setup, verdict.kind, verdict)}
          </Words>
        )}
      </View>
    </View>
  );
}

interface Props {
  setup: RunSettings;
  low: boolean;
  logShown: boolean;
}

/** The last two entries and what each came to, the latest nearer the field. */
export function RecentEntries({ setup, low, logShown }: Props): ReactElement {
  const verdicts = useRun((state) => state.verdicts);
  const soundOver = useRun(({ readout }) => readout.soundOver);
  // A line over the field would already say what to do.
  const untold = verdicts.length === 0 && !controlsOf(setup).FieldLine;
  const firstHint = setup.callers > 1 && !low ? 'pickOne' : 'hint';
  const hint = soundOver ? 'tapeOver' : untold && firstHint;
  const before = useRunLater((state) => state.verdicts.at(-2));
  const earlier = !hint && !low && !logShown && before;
  return (
    <View style={[layout.fill, !low && styles.entries]}>
      {hint && (
        <Words
          as="caption"
          tone="secondary"
          maxFontSizeMultiplier={1.3}
          style={styles.hint}
        >
          {t(`run.${hint}`)}
        </Words>
      )}
      {earlier && <Line verdict={earlier} setup={setup} />}
      <Line
        verdict={verdicts.at(-1)}
        setup={setup}
        verdictOnly={logShown}
        latest
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a page that is zoomed in, they go under the score.
  entries: { minWidth: 136, minHeight: 2 * LINE, justifyContent: 'flex-end' },
  hint: { textAlign: 'right' },
  call: { flexShrink: 1, fontSize: 16, letterSpacing: 0 },
  line: { maxHeight: LINE, justifyContent: 'flex-end' },
});
