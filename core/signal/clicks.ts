import { Dice } from '@/core/random';

import { atLevel, type ByLevel } from './curve';

/** Morse Runner's edge: 5 ms from 10 to 90%. */
const CLEAN_EDGE_MS = 13.5;

const HARD_EDGE_MS: ByLevel = [
  { min: 5.5, max: 7 },
  { min: 2.7, max: 3.5 },
  { min: 0.9, max: 1.2 },
];

/** How long a caller's keying takes to rise or fall. Short edges click. */
export function edgeLengthMs(seed: number, level: number): number {
  const range = atLevel(HARD_EDGE_MS, level);
  return range ? new Dice(seed, 'clicks').between(range) : CLEAN_EDGE_MS;
}
