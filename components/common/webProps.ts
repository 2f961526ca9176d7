import { Platform, type GestureResponderEvent } from 'react-native';

const onWeb = (props: object): object => (Platform.OS === 'web' ? props : {});

/** Acts on these keys in a browser, in place of what they would do. */
export const onWebKeys = (actions: Record<string, () => void>): object =>
  onWeb({
    // Captured, because a text field keeps its keys from bubbling.
    onKeyDownCapture(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  });

/** Gives the point of a tap. In a browser only a click tells one from a swipe. */
export const onTapAt = (act: (x: number, y: number) => void): object =>
  Platform.select<object>({
    web: {
      onClick: ({ nativeEvent: at }: { nativeEvent: MouseEvent }) =>
        act(at.offsetX, at.offsetY),
    },
    default: {
      onStartShouldSetResponder: () => true,
      onResponderRelease: ({ nativeEvent: at }: GestureResponderEvent) =>
        act(at.locationX, at.locationY),
    },
  });

/** In a browser, a press on this view leaves the focus in its field. */
export const KEEPS_FOCUS = onWeb({
  onMouseDown(event: MouseEvent) {
    if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
  },
});

const preventDefault = (event: Event): void => event.preventDefault();

/** In a browser, a press on this view neither clicks nor moves the focus. */
export const ABSORBS_PRESSES = onWeb({
  onMouseDown: preventDefault,
  onTouchEnd: preventDefault,
});

/** In a browser, nothing in this view can be focused, pressed or read out. */
export const OUT_OF_REACH = onWeb({ inert: true });

const FOCUSABLE: object = { tabIndex: -1, style: { outlineStyle: 'none' } };

/** In a browser, this can be given the focus, though Tab passes it by. */
export const HOLDS_FOCUS = onWeb(FOCUSABLE);

/** In a browser, focuses this as it appears, so that a screen reader says it. */
export const TAKES_FOCUS = onWeb({
  ...FOCUSABLE,
  ref: (element: HTMLElement | null) => element?.focus({ preventScroll: true }),
});
