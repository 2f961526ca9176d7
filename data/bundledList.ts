import { BUNDLED_LIST_ID } from '@/constants/rules';
import { listOfGroups } from '@/core/calls/callList';
import type { Pool } from '@/core/pileup/pool';
import { DEFAULT_OPTIONS } from '@/core/settings';

import callsigns from './callsigns.json';

export const bundledGroups = callsigns.groups;

export const bundledList = listOfGroups(BUNDLED_LIST_ID, bundledGroups);

/** The whole bundled list, in the order in which this seed draws it. */
export const bundledPool = (seed: number): Pool =>
  bundledList.pool(seed, DEFAULT_OPTIONS);
