import { DEFAULT_SETTINGS, type Levels, type Settings } from '@/core/settings';

export const WORST: Levels = {
  fist: 3,
  chirp: 3,
  clicks: 3,
  hum: 3,
  qsb: 3,
  noise: 3,
};

/** The most work that a run can be. */
export const HEAVIEST: Settings = {
  ...DEFAULT_SETTINGS,
  ...WORST,
  callers: 10,
  baseWpm: 50,
  runLengthSec: 600,
  stationAsked: true,
};

export const UNRULY: Partial<Settings> = { mode: 'onAir', manners: 3 };
