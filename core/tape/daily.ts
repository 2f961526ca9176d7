import { Dice } from '@/core/random';

import type { DailySpeed, Recipe, Tape } from './tape';

// These recipes are written out in full, and owe nothing to the defaults,
// because a past day's code must give the same tape in every later release.
const CLEAN = {
  repeats: 2,
  fist: 0,
  chirp: 0,
  clicks: 0,
  hum: 0,
  qsb: 0,
  noise: 0,
  farnsworthWpm: null,
  longestCall: null,
  noPortables: false,
  pitchSpreadHz: 500,
};

const RECIPES: Record<DailySpeed, Recipe> = {
  slow: {
    ...CLEAN,
    callers: 2,
    baseWpm: 15,
    runLengthSec: 180,
    speedSpread: 2,
    strengthSpreadDb: 6,
    noPortables: true,
  },
  medium: {
    ...CLEAN,
    callers: 3,
    baseWpm: 24,
    runLengthSec: 180,
    speedSpread: 4,
    strengthSpreadDb: 10,
  },
  // Like the pileup contest at Dayton: about 100 calls in five minutes.
  fast: {
    ...CLEAN,
    callers: 4,
    baseWpm: 34,
    runLengthSec: 300,
    speedSpread: 6,
    strengthSpreadDb: 12,
  },
};

/**
 * The tape of a UTC date, which is given as 2027-03-01. The date is all that
 * names its rules and list, so a release can change them only for days to come.
 */
export const dailyTape = (day: string, speed: DailySpeed): Tape => ({
  code: `${day}-${speed}`,
  algoVersion: 2,
  listId: '3d8020ad',
  seed: new Dice(Number(day.replace(/-/g, '')), speed).seed(),
  recipe: RECIPES[speed],
  daily: { day, speed },
});
