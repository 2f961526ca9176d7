import { useLayoutEffect, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

/** The row of each cell that is in its right place. */
const placed = new WeakMap<Element, number>();

/** Moves a cell to before the later rows, and returns what forgets its place. */
function place(cell: Element, index: number): () => void {
  const list = cell.parentElement!;
  const next = [...list.children].find((it) => (placed.get(it) ?? -1) > index);
  if (cell.nextElementSibling !== (next ?? null)) {
    const focused = cell.querySelector<HTMLElement>(':focus');
    list.insertBefore(cell, next ?? null);
    focused?.focus({ preventScroll: true });
  }
  placed.set(cell, index);
  return () => placed.delete(cell);
}

/**
 * A list's cell in a browser. FlashList sorts and recycles cells by their
 * position alone, but the keyboard and screen readers follow the document.
 */
export function OrderedCell({ index, ref, ...view }: Props): ReactElement {
  useLayoutEffect(
    () => place(ref.current as unknown as Element, index),
    [ref, index],
  );
  return <View ref={ref} {...view} />;
}
