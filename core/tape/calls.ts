import type { CallList } from '@/core/calls/callList';
import { rerun } from '@/core/rerun';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';

import { tapeSettings, type Tape } from './tape';

/** A tape's calls in the order of their coming, given the list that its code names. */
export function callsOn(tape: Tape, list: CallList): string[] {
  const { seed, algoVersion } = tape;
  const settings = tapeSettings(tape, DEFAULT_RUN_SETTINGS);
  const pool = list.pool(seed, settings);
  const { results } = rerun({ settings, seed, algoVersion, pool }, [])!;
  return results.map(({ call }) => call);
}
