import { bestOf, oldestFirst, type RunSummary } from '@/core/bests/group';
import { upTo } from '@/core/numbers';
import { refOf, type GroupRef, type RunRef } from '@/core/run';

import type { History } from './history';
import { isFull } from './isFull';
import { runKey } from './keys';
import type { Rows } from './rows';

const TRIAL_KEY = 'trial';

/** About 50 kB, like a long run. It is random, so no database compresses it. */
const filler = (): number[] => upTo(2500).map(() => Math.random());

/** What storage said when it failed. */
export interface StorageFault {
  full: boolean;
  detail: string;
}

/** Tries a write, since no platform says reliably how much room is left. */
export async function tryStorage(rows: Rows): Promise<StorageFault | null> {
  try {
    await rows.write(TRIAL_KEY, { filler: filler() });
    await rows.remove([TRIAL_KEY]);
    return null;
  } catch (error) {
    return { full: isFull(error), detail: String(error) };
  }
}

export interface OldRuns {
  runs: RunRef[];
  /** When the latest of them was played; null if there are none. */
  until: string | null;
}

/** The older half of the runs that are neither a best nor waiting to be published. */
export async function oldRuns(history: History, rows: Rows): Promise<OldRuns> {
  const queued = new Set(await rows.keys('queued:'));
  const others: (GroupRef & RunSummary)[] = [];
  for (const { algoVersion, setupSignature, runs } of await history.indexes()) {
    const best = bestOf(runs);
    for (const summary of runs) {
      const run = { algoVersion, setupSignature, ...summary };
      if (summary !== best && !queued.has(runKey('queued', run)))
        others.push(run);
    }
  }
  const older = others.sort(oldestFirst).slice(0, Math.ceil(others.length / 2));
  return {
    runs: older.map(refOf),
    until: older[older.length - 1]?.startedAt ?? null,
  };
}
