import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { COMMANDS } from '@/core/onAir/intent';
import { t } from '@/i18n';
import { useRun } from '@/store/useRun';
import { corner, layout, space, tint, type Tint } from '@/theme/look';

import { onAirFigures, previewOf } from './liveGame';

const REQUESTS = ['askAgain', 'askSlower', 'giveUp'] as const;
const SIZED = { maxFontSizeMultiplier: 1.3 };

interface FactProps {
  label: string;
  text: string | undefined;
  tone: Tint;
  testID: string;
}

function Fact({ label, text, tone, testID }: FactProps): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Words as="caption" tone="muted" {...SIZED}>
        {label}
      </Words>
      <Words as="call" tone={tone} testID={testID} {...SIZED}>
        {text}
      </Words>
    </View>
  );
}

function Standing(): ReactElement {
  const { lastSent, working, unsent } = useRun(({ readout }) =>
    onAirFigures(readout),
  );
  return (
    <View style={[layout.spread, styles.standing]}>
      <Fact
        label={t(unsent ? 'onAir.sending' : 'onAir.sent')}
        text={lastSent}
        tone={unsent ? 'action' : 'secondary'}
        testID="last-sent"
      />
      {!!working && (
        <Fact
          label={t('onAir.working')}
          text={working}
          tone="gold"
          testID="working"
        />
      )}
    </View>
  );
}

/** A second tap, before the first has been sent, would give up a second station. */
function request(command: string): void {
  const { readout, enter } = useRun.getState();
  const { lastSent, unsent } = onAirFigures(readout);
  const next = previewOf(command);
  const repeated = next?.to !== 'refuse' && next?.message === lastSent;
  if (!(repeated && unsent)) enter(command);
}

/**
 * What you last sent, whom you are working, and buttons for three requests. Each
 * button shows the word that does the same when it is typed.
 */
export function YourStation(): ReactElement {
  return (
    <View style={[layout.tight, styles.zone]}>
      <Standing />
      <View style={layout.wrap}>
        {REQUESTS.map((name) => (
          <Tap
            key={name}
            onPress={() => request(COMMANDS[name])}
            style={[layout.centre, styles.request]}
          >
            <Words as="strong" tone="action" {...SIZED}>
              {t(`onAir.ask.${name}`)}
            </Words>
            <Words as="caption" tone="secondary" {...SIZED}>
              {COMMANDS[name]}
            </Words>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { paddingHorizontal: space(3), paddingBottom: space(2) },
  standing: { paddingHorizontal: space(1) },
  fact: { flexShrink: 1 },
  request: {
    flexGrow: 1,
    minWidth: space(20),
    borderRadius: corner.small,
    backgroundColor: tint.actionWash,
  },
});
