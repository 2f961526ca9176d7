import { BUNDLED_LIST_ID } from '@/constants/rules';
import { listOfGroups, type CallList } from '@/core/calls/callList';
import type { Pool } from '@/core/pileup/pool';
import { DEFAULT_OPTIONS } from '@/core/settings';

import callsigns from './callsigns.json';

/** The calls of each list in `BUNDLED_LIST_IDS`. */
export const BUNDLED_GROUPS = new Map([['3d8020ad', callsigns.groups]]);

/** The bundled list that a record or a tape names, if this release has it. */
export function bundledListNamed(id: string): CallList | undefined {
  const groups = BUNDLED_GROUPS.get(id);
  return groups && listOfGroups(id, groups);
}

export const bundledGroups = BUNDLED_GROUPS.get(BUNDLED_LIST_ID)!;

export const bundledList = listOfGroups(BUNDLED_LIST_ID, bundledGroups);

/** The whole bundled list, in the order in which this seed draws it. */
export const bundledPool = (seed: number): Pool =>
  bundledList.pool(seed, DEFAULT_OPTIONS);
