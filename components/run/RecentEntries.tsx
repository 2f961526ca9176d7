import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import { controlsOf } from '@/components/kinds/controlsOf';
import { clamp } from '@/core/numbers';
import type { RunSettings } from '@/core/settings';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { useRun, type NumberedVerdict } from '@/store/useRun';
import { layout, space } from '@/theme/look';

/** How many of the latest entries stay by the field. */
const RECENT_ENTRIES = 3;
const LINE = 28;
const SIZED = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

interface LineProps {
  verdict: NumberedVerdict | undefined;
  setup: RunSettings;
  latest?: boolean;
  /** It shares the card's width with the score. */
  narrow: boolean;
}

function Line({ verdict, setup, latest, narrow }: LineProps): ReactElement {
  const copied = verdict?.kind === 'copied';
  const large = latest && (copied || !narrow);
  return (
    <View style={[layout.row, styles.line]} testID={verdict && 'recent-entry'}>
      <Words
        as="call"
        tone={latest ? 'text' : 'muted'}
        style={[styles.call, narrow && styles.narrowCall]}
        {...SIZED}
      >
        {verdict?.text}
      </Words>
      {/* A browser speaks what appears in a status, unless tones say it. */}
      <View
        role={latest && !setup.resultTones ? 'status' : undefined}
        testID={latest ? 'verdict' : undefined}
      >
        {verdict && (
          <Words
            key={verdict.serial}
            as={large ? 'heading' : 'small'}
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
  /** The height to keep within, beside the score; null if it is below it. */
  within: number | null;
}

/** The last few entries and what each came to, the latest nearest the field. */
export function RecentEntries({ setup, within }: Props): ReactElement {
  const verdicts = useRun((state) => state.verdicts);
  const soundOver = useRun(({ readout }) => readout.soundOver);
  // A line over the field would already say what to do.
  const untold = verdicts.length === 0 && !controlsOf(setup).FieldLine;
  const hint = soundOver ? 'tapeOver' : untold && 'hint';
  const fitting = clamp(Math.floor((within ?? Infinity) / LINE), {
    min: 1,
    max: RECENT_ENTRIES,
  });
  const earlier = verdicts.slice(-(hint ? 1 : fitting), -1);
  const shared = { setup, narrow: within !== null };
  return (
    <View style={shared.narrow ? styles.beside : styles.below}>
      {hint && (
        <Words as="small" tone="muted" centred maxFontSizeMultiplier={1.3}>
          {t(`run.${hint}`)}
        </Words>
      )}
      {earlier.map((verdict) => (
        <Line key={verdict.serial} verdict={verdict} {...shared} />
      ))}
      <Line verdict={verdicts.at(-1)} {...shared} latest />
    </View>
  );
}

const styles = StyleSheet.create({
  below: {
    height: RECENT_ENTRIES * LINE,
    marginBottom: space(3),
    justifyContent: 'flex-end',
  },
  beside: { flex: 1, marginLeft: space(2) },
  call: { flexShrink: 1, letterSpacing: 0 },
  narrowCall: { fontSize: 14 },
  line: { maxHeight: LINE },
});
