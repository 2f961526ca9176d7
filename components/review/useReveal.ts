import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

interface Reveal<Item> {
  list: RefObject<FlashListRef<Item> | null>;
  /** Brings a row into view, so that it is drawn. One that is in view stays put. */
  approach(index: number): void;
  /** Scrolls no further than it must to show the end of a row that is now this high. */
  reveal(index: number, height: number): void;
}

export function useReveal<Item>(): Reveal<Item> {
  const list = useRef<FlashListRef<Item>>(null);
  function approach(index: number): void {
    const view = list.current;
    if (!view) return;
    const { startIndex, endIndex } = view.computeVisibleIndices();
    if (index > startIndex && index <= endIndex) return;
    void view.scrollToIndex({ index, viewPosition: 1 });
  }
  function reveal(index: number, height: number): void {
    const view = list.current;
    const box = view?.getLayout(index);
    if (!view || !box) return;
    const top = view.getFirstItemOffset() + box.y;
    const offset = top + height - view.getWindowSize().height;
    if (offset > view.getAbsoluteLastScrollOffset()) {
      view.scrollToOffset({ offset, animated: true });
    }
  }
  return { list, approach, reveal };
}
