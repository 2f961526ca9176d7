import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Words } from '@/components/common/Words';
import type { FieldLineProps } from '@/components/kinds/controls';
import type { Preview } from '@/core/onAir/intent';
import { useRun } from '@/store/useRun';
import { space, type Tint } from '@/theme/look';

import { enterText } from './enterText';
import { onAirFigures, previewOf } from './liveGame';

/** In a narrower window the line is set smaller, so that it seldom wraps. */
const FULL_SIZE_FROM = 360;

/** Every exchange is unfinished while it is being typed, so that is no warning. */
function toneOf(preview: Preview | undefined): Tint {
  if (preview?.to !== 'refuse') return 'action';
  return preview.why === 'unfinished' ? 'secondary' : 'warning';
}

/** The line over the field that says what Enter will do with what is in it. */
export function EnterLine({
  id,
  typed,
  setup,
  refused,
}: FieldLineProps): ReactElement {
  // A key's refusal is shown only while it still holds.
  const entry = useRun(() =>
    refused && previewOf(refused)?.to === 'refuse' ? refused : typed,
  );
  const text = useRun(({ readout }) => {
    const next = previewOf(entry);
    return next && enterText(next, onAirFigures(readout), setup);
  });
  const tone = useRun(() => (typed ? toneOf(previewOf(typed)) : 'secondary'));
  return (
    <Words
      as={useWindowDimensions().width < FULL_SIZE_FROM ? 'caption' : 'small'}
      tone={entry === refused ? 'warning' : tone}
      centred
      maxFontSizeMultiplier={1.3}
      style={styles.line}
      id={id}
      testID="enter-line"
    >
      {text}
    </Words>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space(2) } });
