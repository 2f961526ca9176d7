import { useRef, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';

import { adjustable } from '@/components/common/adjustable';
import { Words } from '@/components/common/Words';
import { acrossBand, hzAcross } from '@/components/run/bandScale';
import type { RunSettings } from '@/core/settings';
import {
  FILTER_STEP_HZ,
  filterRangeHz,
  movedTo,
  narrower,
  wider,
} from '@/core/signal/filter';
import { useAnyWebKey } from '@/hooks/useAnyWebKey';
import { t } from '@/i18n';
import { isTouchDevice } from '@/services/device/touch';
import { layout, space, tint } from '@/theme/look';

import { useFilter } from './useFilter';

/** The receiver's filter, drawn over the band and dragged along it. */
export function BandFilter({ setup }: { setup: RunSettings }): ReactElement {
  const [filter, set] = useFilter(setup);
  const { centreHz, widthHz } = filter;
  const range = filterRangeHz(setup);
  const band = useRef({ pageX: 0, width: 1 });

  const moveTo = (hz: number): void => set(movedTo(hz, filter, setup));
  const less = (): void => moveTo(centreHz - FILTER_STEP_HZ);
  const more = (): void => moveTo(centreHz + FILTER_STEP_HZ);

  useAnyWebKey(({ key, shiftKey, target }) => {
    if (key === 'ArrowUp') return shiftKey ? () => set(wider(filter)) : more;
    if (key === 'ArrowDown')
      return shiftKey ? () => set(narrower(filter)) : less;
    // Left and right belong to the caret whenever there is text to edit.
    if (target instanceof HTMLInputElement && target.value) return undefined;
    return { ArrowLeft: less, ArrowRight: more }[key];
  });

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, width } = band.current;
    moveTo(range.min + hzAcross((nativeEvent.pageX - pageX) / width));
  }

  function grab(event: GestureResponderEvent): boolean {
    band.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
    // On Android this keeps the scroll view around it from taking the drag.
    return true;
  }

  return (
    <View
      style={styles.surface}
      onLayout={({ nativeEvent }) =>
        (band.current.width = nativeEvent.layout.width)
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={grab}
      onResponderMove={follow}
      onResponderTerminationRequest={() => false}
      tabIndex={0}
      {...adjustable({
        name: t('onAir.filter.place'),
        range,
        value: centreHz,
        valueText: widthHz
          ? t('onAir.filter.spoken', { centreHz, widthHz })
          : t('onAir.filter.wide'),
        less,
        more,
      })}
      testID="filter"
    >
      <View aria-hidden style={[layout.fill, styles.picture]}>
        {widthHz === null ? (
          <Words
            as="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.hint}
          >
            {t(isTouchDevice() ? 'onAir.filter.unused' : 'onAir.filter.keys')}
          </Words>
        ) : (
          <View
            style={[
              styles.passband,
              {
                left: acrossBand(centreHz - widthHz / 2 - range.min),
                width: acrossBand(widthHz),
              },
            ]}
          >
            <View style={[styles.shade, styles.below]} />
            <View style={[styles.shade, styles.above]} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    ...Platform.select<object>({
      web: { touchAction: 'pinch-zoom', userSelect: 'none', cursor: 'pointer' },
    }),
  },
  // A touch is then always measured along the band itself.
  picture: { pointerEvents: 'none' },
  hint: { alignSelf: 'flex-end', marginTop: space(1), marginRight: -space(4) },
  passband: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: tint.actionWash,
  },
  // Each shade is wider than any band, and the picture's edge cuts it off.
  shade: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '500%',
    borderColor: tint.action,
    backgroundColor: `${tint.ground}80`,
  },
  below: { right: '100%', borderRightWidth: 2 },
  above: { left: '100%', borderLeftWidth: 2 },
});
