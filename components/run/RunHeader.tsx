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

export function RunHeader(): ReactElement {
  const lengthSec = useRun((state) => state.lengthSec);
  const secondsLeft = useRun(({ readout }) => readout.secondsLeft);
  const activeCount = useRun(({ readout }) => readout.activeCount);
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
            <Words as="title" tone="action" testID="active-count">
              {activeCount}
            </Words>
          </View>
        }
      >
        <View accessible role="timer" style={layout.centre}>
          <Words as="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {t('run.timeLeft')}
          </Words>
          <Words as="display" testID="time-left">
            {clockText(secondsLeft)}
          </Words>
        </View>
      </TitleCard>
      <View style={styles.meter}>
        <Meter share={1 - secondsLeft / lengthSec} gold />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meter: { marginHorizontal: space(4), marginTop: space(2) },
});
