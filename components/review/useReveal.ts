import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

interface Reveal<Row> {
  list: RefObject<FlashListRef<Row> | null>;
  /** Scrolls no further than it must to show a row that is now this high. */
  reveal(index: number, height: number): void;
}

export function useReveal<Row>(): Reveal<Row> {
  const list = useRef<FlashListRef<Row>>(null);
  function reveal(index: number, height: number): void {
    const view = list.current;
    const place = view?.getLayout(index);
    if (!view || !place) return;
    const top = view.getFirstItemOffset() + place.y;
    const offset = top + height - view.getWindowSize().height;
    if (offset > view.getAbsoluteLastScrollOffset()) {
      view.scrollToOffset({ offset, animated: true });
    }
  }
  return { list, reveal };
}
