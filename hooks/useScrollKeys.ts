import { Platform } from 'react-native';

import { useAnyWebKey } from './useAnyWebKey';

const SCROLL_KEYS = /^(Arrow(Up|Down)|Page(Up|Down)|Home|End)$/;

/** Give this to the view that scrolls a page. */
export const SCROLLS_THE_PAGE: object = Platform.select({
  web: { tabIndex: -1, dataSet: { scrolls: 'page' } },
  default: {},
});

/**
 * A browser's keys scroll only what holds the focus, and a page opens with the
 * focus on its title or in the rail. Such a key therefore moves the focus first.
 */
export function useScrollKeys(): void {
  useAnyWebKey(({ key, target }) => {
    if (!SCROLL_KEYS.test(key)) return;
    if (!(target as Element).matches('body, h1, nav *, [role=tab]')) return;
    Array.from(document.querySelectorAll<HTMLElement>('[data-scrolls]'))
      .find((view) => view.offsetParent)
      ?.focus({ preventScroll: true });
  });
}
