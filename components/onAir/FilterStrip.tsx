import { useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';

import { adjustable } from '@/components/common/adjustable';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import {
  FILTER_STEP_HZ,
  filterRangeHz,
  movedTo,
  narrower,
  wideFilter,
  wider,
  type Filter,
} from '@/core/signal/filter';
import type { Tuning } from '@/core/signal/toneCentre';
import { useAnyWebKey } from '@/hooks/useAnyWebKey';
import { t } from '@/i18n';
import { isTouchDevice } from '@/services/device/touch';
import { useRun } from '@/store/useRun';
import { corner, layout, space, THUMB, tint } from '@/theme/look';

/** The strip is wider than the callers' band, so a narrow filter fits at its ends. */
const STRIP_HZ = 620;

const SIZED = { maxFontSizeMultiplier: 1.3 };

const percent = (hz: number): `${number}%` => `${(100 * hz) / STRIP_HZ}%`;

/**
 * The receiver's filter, drawn on the band with the low pitches at the left. It
 * shows nothing of the callers, who must be found by ear.
 */
export function FilterStrip({ tuning }: { tuning: Tuning }): ReactElement {
  const setFilter = useRun((state) => state.setFilter);
  const [filter, show] = useState(wideFilter(tuning));
  const { centreHz, widthHz } = filter;
  const lowestHz = tuning.toneCentreHz - STRIP_HZ / 2;
  const strip = useRef({ pageX: 0, width: 1 });

  function set(next: Filter): void {
    if (next.centreHz === centreHz && next.widthHz === widthHz) return;
    setFilter(next);
    show(next);
  }
  const moveTo = (hz: number): void => set(movedTo(hz, filter, tuning));
  const less = (): void => moveTo(centreHz - FILTER_STEP_HZ);
  const more = (): void => moveTo(centreHz + FILTER_STEP_HZ);

  function nextWidth(): void {
    const next = narrower(filter);
    set(next.widthHz === widthHz ? { centreHz, widthHz: null } : next);
  }

  useAnyWebKey(({ key, shiftKey, target }) => {
    if (key === 'ArrowUp') return shiftKey ? () => set(wider(filter)) : more;
    if (key === 'ArrowDown')
      return shiftKey ? () => set(narrower(filter)) : less;
    // Left and right belong to the caret whenever there is text to edit.
    if (target instanceof HTMLInputElement && target.value) return undefined;
    return { ArrowLeft: less, ArrowRight: more }[key];
  });

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const { pageX, width } = strip.current;
    moveTo(lowestHz + (STRIP_HZ * (nativeEvent.pageX - pageX)) / width);
  }

  function grab(event: GestureResponderEvent): void {
    strip.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
  }

  const width = widthHz
    ? t('onAir.filter.width', { widthHz })
    : t('onAir.filter.wide');
  return (
    <View style={[layout.tight, styles.zone]}>
      <View style={layout.row}>
        <View
          style={styles.strip}
          onLayout={({ nativeEvent }) =>
            (strip.current.width = nativeEvent.layout.width)
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={grab}
          onResponderMove={follow}
          onResponderTerminationRequest={() => false}
          tabIndex={0}
          {...adjustable({
            name: t('onAir.filter.place'),
            range: filterRangeHz(tuning),
            value: centreHz,
            valueText: widthHz
              ? t('onAir.filter.spoken', { centreHz, widthHz })
              : width,
            less,
            more,
          })}
          testID="filter-strip"
        >
          <View aria-hidden style={[layout.centre, styles.picture]}>
            {widthHz === null ? (
              <Words as="caption" tone="muted" centred {...SIZED}>
                {t('onAir.filter.unused')}
              </Words>
            ) : (
              <View
                style={[
                  layout.centre,
                  styles.passband,
                  {
                    left: percent(centreHz - widthHz / 2 - lowestHz),
                    width: percent(widthHz),
                  },
                ]}
              >
                <Words as="caption" centred {...SIZED}>
                  {t('onAir.filter.hz', { hz: centreHz })}
                </Words>
              </View>
            )}
          </View>
        </View>
        <Tap
          onPress={nextWidth}
          style={[layout.centre, styles.width]}
          testID="filter-width"
        >
          <Words as="strong" tone="action" {...SIZED}>
            {t('onAir.filter.name')}
          </Words>
          <Words as="caption" tone="secondary" aria-live="polite" {...SIZED}>
            {width}
          </Words>
        </Tap>
      </View>
      {!isTouchDevice() && (
        <Words as="caption" tone="muted" centred>
          {t('onAir.filter.keys')}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { paddingHorizontal: space(3), paddingBottom: space(2) },
  strip: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: corner.small,
    backgroundColor: tint.hairline,
    ...Platform.select<object>({
      web: { touchAction: 'pinch-zoom', userSelect: 'none', cursor: 'pointer' },
    }),
  },
  // A touch is then always measured along the strip itself.
  picture: { minHeight: THUMB, pointerEvents: 'none' },
  passband: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 2,
    borderColor: tint.actionEdge,
    borderRadius: corner.small,
    backgroundColor: tint.actionWash,
  },
  width: {
    minWidth: 84,
    paddingHorizontal: space(2),
    borderRadius: corner.small,
    backgroundColor: tint.actionWash,
  },
});
