import { distance } from 'fastest-levenshtein';

import { NEAR_MISS_DISTANCE } from '@/constants/rules';

import type { Order } from './intent';
import type { OnAirCaller, OnAirScenario } from './pile';

/**
 * The callers who take a whole or partial call to be meant for them. An exact
 * call fits its owner alone. Otherwise it fits every call that contains it,
 * with an inner `?` for any character, and failing that the nearest calls.
 */
export function whoFits<Caller extends { call: string }>(
  text: string,
  callers: readonly Caller[],
): Caller[] {
  const exact = callers.filter(({ call }) => call === text);
  if (exact.length > 0) return exact;

  const stem = text.replace(/^\?+|\?+$/g, '');
  const pattern = new RegExp(stem.replace(/\?/g, '.'));
  const containing = callers.filter(({ call }) => pattern.test(call));
  if (containing.length > 0) return containing;

  const edits = callers.map(({ call }) => {
    const needed = distance(stem, call);
    return 2 * needed < call.length ? needed : Infinity;
  });
  const fewest = Math.min(NEAR_MISS_DISTANCE, ...edits);
  return callers.filter((_, i) => edits[i] === fewest);
}

/** Whether one call could be meant to put the other right. */
export const areAlike = (a: string, b: string): boolean =>
  a.includes(b) || whoFits(a, [{ call: b }]).length > 0;

/** However wrong a whole call is, it can only have been meant for a lone caller. */
export const whoTakes = <Caller extends { call: string }>(
  call: string,
  callers: readonly Caller[],
): Caller[] => (callers.length === 1 ? [...callers] : whoFits(call, callers));

/** Whom a message is for, given those who took your call. With nobody, it is for anyone. */
export function addresseesOf(
  order: Order,
  takers: OnAirCaller[],
  callers: OnAirCaller[],
  { rules }: OnAirScenario,
): OnAirCaller[] {
  if (order.to === 'work') return whoTakes(order.call, callers);
  if (order.to !== 'askPartial') return takers;
  if (takers.length > 0) {
    const chosen = whoFits(order.partial, takers);
    return chosen.length > 0 ? chosen : takers;
  }
  // `P2P?` is for those who add that to their calls.
  const asked = callers.filter(
    ({ exchange }) => `${rules.afterCall?.(exchange)}?` === order.partial,
  );
  return asked.length > 0 ? asked : whoFits(order.partial, callers);
}
