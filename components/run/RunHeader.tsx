import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/common/Meter';
import { RoundButton } from '@/components/common/RoundButton';
import { TitleCard } from '@/components/common/TitleCard';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { clockText } from '@/i18n/format';
import { useRun } from '@/store/useRun';
import { layout, space } from '@/theme/look';

// Each figure is a component of its own, so that a change redraws nothing else.

function TimeLeft({ as }: { as: 'display' | 'heading' }): ReactElement {
  const secondsLeft = useRun(({ readout }) => readout.secondsLeft);
  return (
    <Words as={as} testID="time-left">
      {clockText(secondsLeft)}
    </Words>
  );
}

function ActiveCount({ as }: { as: 'title' | 'caption' }): ReactElement {
  const activeCount = useRun(({ readout }) => readout.activeCount);
  return (
    <Words as={as} tone="action" testID="active-count">
      {activeCount}
    </Words>
  );
}

function TimeUsed(): ReactElement {
  const share = useRun(
    ({ readout, lengthSec }) => 1 - readout.secondsLeft / lengthSec,
  );
  return <Meter share={share} gold />;
}

function Stop(): ReactElement {
  const stop = useRun((state) => state.stop);
  return (
    <RoundButton
      icon="stop"
      label={t('run.stop')}
      onPress={stop}
      testID="stop-run"
      filled
    />
  );
}

/** The header in one row with the score card, where a keyboard leaves little height. */
export function LowHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[layout.wrap, styles.low]}>
      <Stop />
      <View accessible role="timer" style={layout.centre}>
        <TimeLeft as="heading" />
        <Words as="caption" tone="muted" maxFontSizeMultiplier={1.3}>
          {t('run.calling')} <ActiveCount as="caption" />
        </Words>
      </View>
      <View style={styles.lowCard}>{children}</View>
    </View>
  );
}

export function RunHeader(): ReactElement {
  return (
    <>
      <TitleCard
        left={<Stop />}
        right={
          <View accessible style={layout.centre}>
            <Words as="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {t('run.calling')}
            </Words>
            <ActiveCount as="title" />
          </View>
        }
      >
        <View accessible role="timer" style={layout.centre}>
          <Words as="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {t('run.timeLeft')}
          </Words>
          <TimeLeft as="display" />
        </View>
      </TitleCard>
      <View style={styles.meter}>
        <TimeUsed />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  low: { flexShrink: 0, paddingHorizontal: space(3), paddingTop: space(1) },
  lowCard: { flex: 1, minWidth: space(40) },
  meter: { marginHorizontal: space(4) },
});
