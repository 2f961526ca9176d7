import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** A finger that has moved less than this is still making a tap. */
const SLOP = 8;
/** The thumb's centre stops about this far from each end of the track. */
const INSET = 12;

interface Touch {
  /** Where it came down, on the page and along the slider. */
  pageX: number;
  pageY: number;
  alongX: number;
  dx: number;
  dy: number;
  kind: 'tap' | 'slide' | 'scroll';
  shareBefore: number;
}

interface Slide {
  /** For a view around the slider, which takes over a touch that goes sideways. */
  surface: ViewProps;
  /** For a press on the slider. */
  onTap: () => void;
}

/**
 * Tells a slide from a scroll, which the platforms' sliders do not: they move
 * under any touch that begins on them. A share runs from 0 to 1 along the track.
 */
export function useSlide(
  share: number,
  moveTo: (share: number) => void,
): Slide {
  const width = useRef(0);
  const touch = useRef<Touch>(null);

  const moveToFinger = ({ alongX, dx }: Touch): void =>
    moveTo((alongX + dx - INSET) / (width.current - 2 * INSET));

  function follow({ nativeEvent }: GestureResponderEvent): boolean {
    if (!touch.current) return false;
    const dx = nativeEvent.pageX - touch.current.pageX;
    const dy = nativeEvent.pageY - touch.current.pageY;
    let { kind } = touch.current;
    if (kind === 'tap' && Math.hypot(dx, dy) > SLOP) {
      kind = Math.abs(dx) > 2 * Math.abs(dy) ? 'slide' : 'scroll';
    }
    touch.current = { ...touch.current, dx, dy, kind };
    if (kind === 'slide') moveToFinger(touch.current);
    return kind === 'slide';
  }

  /** A thumb that set off sideways and then swept up or down was scrolling. */
  function end(): void {
    const ended = touch.current;
    touch.current = null;
    if (ended && Math.abs(ended.dy) > Math.max(Math.abs(ended.dx), SLOP)) {
      moveTo(ended.shareBefore);
    }
  }

  return {
    surface: {
      onLayout: ({ nativeEvent }) => (width.current = nativeEvent.layout.width),
      onStartShouldSetResponderCapture({ nativeEvent }) {
        const { pageX, pageY, locationX: alongX } = nativeEvent;
        touch.current = {
          pageX,
          pageY,
          alongX,
          dx: 0,
          dy: 0,
          kind: 'tap',
          shareBefore: share,
        };
        return false;
      },
      onMoveShouldSetResponderCapture: follow,
      // On Android this keeps the page from taking the touch during a slide.
      onResponderGrant: () => true,
      onResponderMove: follow,
      onResponderTerminationRequest: () => false,
      onResponderRelease: end,
      onResponderTerminate: end,
    },
    onTap() {
      if (touch.current?.kind === 'tap') moveToFinger(touch.current);
      touch.current = null;
    },
  };
}
