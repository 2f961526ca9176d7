import * as z from 'zod';

// A long history has half a million callers and entries. Zod's tuples would
// take seconds over them on a phone, so they are checked by plain guards.
// These let an infinity pass, which the bounds of a possible run then refuse.

type Guard<T> = (value: unknown) => value is T;

export const isNumber: Guard<number> = (value) => typeof value === 'number';

export const isText: Guard<string> = (value) => typeof value === 'string';

export function isListOf<T>(list: unknown, isItem: Guard<T>): list is T[] {
  if (!Array.isArray(list)) return false;
  for (let i = 0; i < list.length; i++) if (!isItem(list[i])) return false;
  return true;
}

/** The schema of a list whose items pass a guard. It makes no copy. */
export const listOf = <T>(isItem: Guard<T>): z.ZodType<T[]> =>
  z.custom<T[]>((list) => isListOf(list, isItem));
