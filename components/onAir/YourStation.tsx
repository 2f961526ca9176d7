import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/common/Words';
import type { PanelProps } from '@/components/kinds/controls';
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

function Contact(): ReactElement {
  const { lastSent, working, unsent } = useRun(({ readout }) =>
    onAirFigures(readout),
  );
  return (
    <View style={[layout.spread, styles.contact]}>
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
  contact: { paddingHorizontal: space(1) },
  fact: { flexShrink: 1 },
});
