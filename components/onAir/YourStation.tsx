import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RoundButton } from '@/components/common/RoundButton';
import { Words } from '@/components/common/Words';
import type { PanelProps } from '@/components/kinds/controls';
import { COMMANDS } from '@/core/onAir/intent';
import { t } from '@/i18n';
import { useRun } from '@/store/useRun';
import { layout, space, type Tint } from '@/theme/look';

import { onAirFigures } from './liveGame';
import { Requests } from './Requests';

const SIZED = { maxFontSizeMultiplier: 1.3 };

interface FactProps {
  label: string;
  text: string | undefined;
  tone: Tint;
  testID: string;
  style?: ViewStyle;
}

function Fact({ label, text, tone, testID, style }: FactProps): ReactElement {
  return (
    <View accessible style={style}>
      <Words as="caption" tone="muted" {...SIZED}>
        {label}
      </Words>
      <Words
        as="call"
        tone={tone}
        style={styles.text}
        testID={testID}
        {...SIZED}
      >
        {text}
      </Words>
    </View>
  );
}

function Contact(): ReactElement {
  const { lastSent, working, unsent, canStop } = useRun(({ readout }) =>
    onAirFigures(readout),
  );
  const enter = useRun((state) => state.enter);
  return (
    <View style={layout.row}>
      <RoundButton
        icon="hand-left"
        label={t('onAir.stop')}
        disabled={!canStop}
        onPress={() => enter(COMMANDS.stop)}
      />
      <Fact
        label={t(unsent ? 'onAir.sending' : 'onAir.sent')}
        text={lastSent}
        tone={unsent ? 'action' : 'secondary'}
        testID="last-sent"
        style={layout.fill}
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

/** What you last sent, whom you are working, and what you can ask of them. */
export function YourStation(props: PanelProps): ReactElement {
  return (
    <View style={[layout.tight, styles.zone]}>
      <Contact />
      <Requests {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { paddingHorizontal: space(3) },
  text: { fontSize: 16, letterSpacing: 0 },
});
