import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { StartButton } from '@/components/common/StartButton';
import type { RunSettings } from '@/core/settings';
import { useChosenCalls } from '@/hooks/useChosenCalls';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout, space } from '@/theme/look';

import { SpeedStepper } from './SpeedStepper';

/** The speed and Start, or the reason why this setup has no calls to start with. */
export function StartRun({ setup }: { setup: RunSettings }): ReactElement {
  const { problem, retry } = useChosenCalls();
  const change = useSettings((state) => state.change);
  if (problem) {
    return setup.callSource === 'bundled' ? (
      <Notice text={problem} onAction={retry} />
    ) : (
      <Notice
        text={problem}
        actionLabel={t('home.useBundled')}
        onAction={() => change({ callSource: 'bundled' })}
      />
    );
  }
  return (
    <View style={[layout.wrap, styles.row]}>
      <SpeedStepper setup={setup} />
      <StartButton
        plan={{ setup }}
        label={t('home.start')}
        icon="play"
        style={layout.grow}
        testID="start-run"
        filled
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', columnGap: space(3) },
});
