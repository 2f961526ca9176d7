import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { adjustable } from '@/components/common/adjustable';
import { RoundButton } from '@/components/common/RoundButton';
import { onWebKeys } from '@/components/common/webProps';
import type { Range } from '@/constants/settingTypes';
import { clamp } from '@/core/numbers';
import { useCramped } from '@/hooks/useWidth';
import { t } from '@/i18n';
import { layout, THUMB, tint } from '@/theme/look';

import { useSlide } from './useSlide';

interface Props {
  name: string;
  range: Range;
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

/**
 * A slider between buttons, which hit an exact value where a thumb cannot.
 * The platform's slider only shows the value. The view around it takes touches,
 * keys and a screen reader's swipes, which the slider itself gets wrong.
 */
export function Dial({
  name,
  range,
  value,
  valueText,
  onChange,
}: Props): ReactElement {
  // On a zoomed page the track is above the buttons, which leave it no room.
  const cramped = useCramped();
  const { min, max, step } = range;
  function set(wanted: number): void {
    const next = clamp(min + step * Math.round((wanted - min) / step), range);
    if (next !== value) onChange(next);
  }
  const less = (): void => set(value - step);
  const more = (): void => set(value + step);
  const { surface, onTap } = useSlide((value - min) / (max - min), (share) =>
    set(min + share * (max - min)),
  );
  return (
    <View style={[layout.row, cramped && styles.underTrack]}>
      <RoundButton
        icon="remove"
        label={t('common.less', { name })}
        onPress={less}
        tabIndex={-1}
      />
      <View style={[styles.surface, cramped && styles.above]} {...surface}>
        <Pressable
          onPress={onTap}
          {...adjustable({ name, range, value, valueText, less, more })}
          {...onWebKeys({
            ArrowLeft: less,
            ArrowDown: less,
            ArrowRight: more,
            ArrowUp: more,
            Home: () => set(min),
            End: () => set(max),
          })}
        >
          <View aria-hidden style={styles.untouchable}>
            <Slider
              accessibilityRole="none"
              style={{ height: THUMB }}
              minimumValue={min}
              maximumValue={max}
              step={step}
              value={value}
              minimumTrackTintColor={tint.action}
              maximumTrackTintColor={tint.track}
              thumbTintColor={tint.action}
            />
          </View>
        </Pressable>
      </View>
      <RoundButton
        icon="add"
        label={t('common.more', { name })}
        onPress={more}
        tabIndex={-1}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    // A browser scrolls for a vertical swipe, and leaves a sideways one to us.
    ...Platform.select<object>({
      web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' },
    }),
  },
  underTrack: { paddingTop: THUMB, justifyContent: 'space-between' },
  above: { position: 'absolute', top: 0, left: 0, right: 0 },
  untouchable: { pointerEvents: 'none' },
});
