import { driverOf } from '@/core/kinds';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { directoryOf } from '@/data/exchangeList';

/** A pileup whose whole pool is these calls, at 20 WPM and full strength. */
export function scripted(calls, changes = {}, seed = 1) {
  const entrants = calls.map((call) => ({ call, wpm: 20, gainDb: 0 }));
  const settings = { ...DEFAULT_SETTINGS, callers: calls.length, ...changes };
  const pool = Object.assign((turn) => entrants[turn], {
    directory: directoryOf(),
  });
  return driverOf({ settings, seed, pool });
}
