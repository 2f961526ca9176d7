import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/common/RoundButton';
import { onWebKeys } from '@/components/common/webProps';
import type { Range } from '@/constants/settings';
import { clamp } from '@/core/numbers';
import { t } from '@/i18n';
import { layout, THUMB, tint } from '@/theme/look';

interface Props {
  name: string;
  range: Range;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

/** A slider between buttons, which hit an exact value where a thumb cannot. */
export function Dial({
  name,
  range,
  value,
  valueText,
  onChange,
}: Props): ReactElement {
  const set = (next: number): void => onChange(clamp(Math.round(next), range));
  const less = (): void => set(value - range.step);
  const more = (): void => set(value + range.step);
  return (
    <View style={layout.row}>
      <RoundButton
        icon="remove"
        label={t('common.less', { name })}
        onPress={less}
        tabIndex={-1}
      />
      <Slider
        style={styles.slider}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        value={value}
        onValueChange={set}
        tapToSeek
        minimumTrackTintColor={tint.action}
        maximumTrackTintColor={tint.track}
        thumbTintColor={tint.action}
        aria-label={name}
        accessibilityLabel={name}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        tabIndex={0}
        {...onWebKeys({
          ArrowLeft: less,
          ArrowDown: less,
          ArrowRight: more,
          ArrowUp: more,
          Home: () => set(range.min),
          End: () => set(range.max),
        })}
      />
      <RoundButton
        icon="add"
        label={t('common.more', { name })}
        onPress={more}
        tabIndex={-1}
      />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: THUMB } });
