import { sum } from '@/core/numbers';
import {
  sizeOf,
  weightedPool,
  type CallGroup,
  type Pool,
} from '@/core/pileup/pool';
import type { PracticeOptions } from '@/core/settings';

export interface CallFilters extends Pick<
  PracticeOptions,
  'longestCall' | 'noPortables'
> {
  /** On air, fewer kinds of station call when callers are patient. */
  manners?: number;
  /** Leaves only the calls that take part in an event. */
  narrow?: (group: CallGroup) => CallGroup;
}

/** Where a run's calls come from: the bundled list, an own list or a drill. */
export interface CallList {
  /** Names its content, so that a run's record can say what it drew from. */
  id: string;
  /** How many calls pass these filters. */
  count(filters: CallFilters): number;
  /** Those calls, in the order in which this seed draws them. */
  pool(seed: number, filters: CallFilters): Pool;
}

/** Cuts from slash to slash, so that the other calls are never split apart. */
function withoutPortables(group: CallGroup): CallGroup {
  const { calls, callLength } = group;
  const kept: string[] = [];
  let from = 0;
  for (let at = calls.indexOf('/'); at >= 0; at = calls.indexOf('/', from)) {
    const portable = at - (at % callLength);
    kept.push(calls.slice(from, portable));
    from = portable + callLength;
  }
  return { ...group, calls: kept.join('') + calls.slice(from) };
}

export function filterGroups(
  groups: readonly CallGroup[],
  { longestCall, noPortables, narrow }: CallFilters,
): CallGroup[] {
  const short = (narrow ? groups.map(narrow) : groups).filter(
    ({ callLength }) => callLength <= (longestCall ?? Infinity),
  );
  return noPortables ? short.map(withoutPortables) : short;
}

/** Whether one call by itself would be left in by `filterGroups`. */
export const passesFilters = (call: string, filters: CallFilters): boolean =>
  filterGroups(
    [{ weight: 1, callLength: call.length, calls: call }],
    filters,
  ).some(({ calls }) => calls === call);

/** The groups must hold only sendable calls, and none of them twice. */
export const listOfGroups = (
  id: string,
  groups: readonly CallGroup[],
): CallList => ({
  id,
  count: (filters) => sum(filterGroups(groups, filters).map(sizeOf)),
  pool: (seed, filters) => weightedPool(filterGroups(groups, filters), seed),
});
