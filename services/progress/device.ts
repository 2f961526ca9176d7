import type { CallFilters, CallList } from '@/core/calls/callList';
import type { CallGroup } from '@/core/pileup/pool';
import { weakSpotsListOf } from '@/core/progress/drill';
import { weakSpotsIn } from '@/core/progress/weakSpots';
import { history } from '@/services/storage/device';

import { recentDigests } from './progress';

/**
 * The call source "weak spots". With no history, or one that cannot be read,
 * it is simply bundled calls.
 */
export async function weakSpotsList(
  bundledGroups: readonly CallGroup[],
  filters: CallFilters,
  operator: string | null,
): Promise<CallList> {
  const recent = await recentDigests(history, operator).catch(() => []);
  return weakSpotsListOf(weakSpotsIn(recent, filters), bundledGroups);
}
