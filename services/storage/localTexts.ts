/** A browser's `localStorage`, which is read and written without waiting. */
export type LocalTexts = Pick<
  Storage,
  'length' | 'key' | 'getItem' | 'setItem' | 'removeItem'
>;

export const keysIn = (local: LocalTexts): string[] =>
  Array.from({ length: local.length }, (_, i) => local.key(i) ?? '');
