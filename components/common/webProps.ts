import { Platform } from 'react-native';

/** Acts on these keys in a browser, in place of what they would do. */
export const onWebKeys = (actions: Record<string, () => void>): object =>
  Platform.select({
    web: {
      onKeyDown(event: KeyboardEvent) {
        const action = actions[event.key];
        if (!action) return;
        event.preventDefault();
        action();
      },
    },
    default: {},
  });

/** In a browser, a press inside this view leaves the focus where it is. */
export const KEEPS_FOCUS: object = Platform.select({
  web: {
    onMouseDown(event: MouseEvent) {
      if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
    },
  },
  default: {},
});

/** In a browser, focuses this as it appears, so that a screen reader says it. */
export const TAKES_FOCUS: object = Platform.select({
  web: {
    tabIndex: -1,
    ref: (element: HTMLElement | null) =>
      element?.focus({ preventScroll: true }),
    style: { outlineStyle: 'none' },
  },
  default: {},
});
