import { upTo } from '@/core/numbers';

import type { Rows } from './rows';

const TRIAL_KEY = 'trial';

/** About 50 kB, like a long run. It is random, so no database compresses it. */
const filler = (): number[] => upTo(2500).map(() => Math.random());

/**
 * Tries a write, since no platform says reliably how much room is left. The
 * result is what storage said if it failed, and otherwise null.
 */
export async function tryStorage(rows: Rows): Promise<string | null> {
  try {
    await rows.write(TRIAL_KEY, { filler: filler() });
    await rows.remove([TRIAL_KEY]);
    return null;
  } catch (error) {
    return String(error);
  }
}
