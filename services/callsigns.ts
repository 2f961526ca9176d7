import { weightedPool, type Pool } from '@/core/pileup/pool';
import list from '@/data/callsigns.json';

/** The bundled list, in the order that this seed draws it. */
export const bundledPool = (seed: number): Pool =>
  weightedPool(list.groups, seed);
