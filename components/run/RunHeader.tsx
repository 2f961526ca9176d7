import type { ReactElement } from 'react';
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

function TimeLeft(): ReactElement {
  const secondsLeft = useRun(({ readout }) => readout.secondsLeft);
  return (
    <Words as="display" testID="time-left">
      {clockText(secondsLeft)}
    </Words>
  );
}

function ActiveCount(): ReactElement {
  const activeCount = useRun(({ readout }) => readout.activeCount);
  return (
    <Words as="title" tone="action" testID="active-count">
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

export function RunHeader(): ReactElement {
  const stop = useRun((state) => state.stop);
  return (
    <>
      <TitleCard
        left={
          <RoundButton
            icon="stop"
            label={t('run.stop')}
            onPress={stop}
            testID="stop-run"
            filled
          />
        }
        right={
          <View accessible style={layout.centre}>
            <Words as="caption" tone="muted" maxFontSizeMultiplier={1.3}>
              {t('run.calling')}
            </Words>
            <ActiveCount />
          </View>
        }
      >
        <View accessible role="timer" style={layout.centre}>
          <Words as="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {t('run.timeLeft')}
          </Words>
          <TimeLeft />
        </View>
      </TitleCard>
      <View style={styles.meter}>
        <TimeUsed />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meter: { marginHorizontal: space(4), marginTop: space(2) },
});
