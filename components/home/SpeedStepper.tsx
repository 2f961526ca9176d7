import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/common/RoundButton';
import { Words } from '@/components/common/Words';
import type { RunSettings } from '@/core/settings';
import { speedOf, speedsMovedBy } from '@/core/speed';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';
import { layout, space } from '@/theme/look';

const BUTTONS = {
  down: { icon: 'remove', changeWpm: -1 },
  up: { icon: 'add', changeWpm: 1 },
} as const;

/** Changes the speed of the chosen exercise, and nothing else of it. */
export function SpeedStepper({ setup }: { setup: RunSettings }): ReactElement {
  const change = useSettings((state) => state.change);

  function button(way: keyof typeof BUTTONS): ReactElement {
    const speeds = speedsMovedBy(setup, BUTTONS[way].changeWpm);
    return (
      <RoundButton
        icon={BUTTONS[way].icon}
        label={t(`home.speed.${way}`)}
        onPress={() => change(speeds)}
        disabled={speeds.baseWpm === setup.baseWpm}
        testID={`speed-${way}`}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {button('down')}
      <View accessible aria-live="polite" style={[layout.centre, styles.speed]}>
        <Words as="title">{speedOf(setup)}</Words>
        <Words as="caption" tone="muted">
          {t('home.speed.unit')}
        </Words>
      </View>
      {button('up')}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  speed: { minWidth: space(14) },
});
