import { upTo } from '@/core/numbers';
import type { Run } from '@/core/run';
import type { Settings } from '@/core/settings';
import { packRun } from '@/services/storage/runRow';

import { historyOn, WatchedStore } from './watchedStore';
import { simulatedRun } from './operator';
import { runStartFor } from './runStart';

/** Up to 210 different setups. The first is the default one. */
const setupNumber = (n: number): Partial<Settings> => ({
  callers: 1 + ((n + 2) % 10),
  baseWpm: 20 + Math.floor(n / 10),
  qsb: n % 4,
  noise: n % 3,
});

/** Runs spread evenly over setups, by an operator who slowly improves. */
export const practice = (runs: number, setups: number): Run[] =>
  Array.from({ length: runs }, (_, n) =>
    simulatedRun(n + 1, setupNumber(n % setups), 0.3 + (0.5 * n) / runs),
  );

/** As `practice`, but quick for many thousands: a few runs are played, and repeated. */
export function longPractice(runs: number, setups: number): Run[] {
  const played = practice(setups * Math.ceil(200 / setups), setups);
  return upTo(runs).map((n) => {
    const run = played[n % played.length]!;
    const { id, startedAt } = runStartFor(run.setup, n + 1);
    return { ...run, id, startedAt };
  });
}

/** The rows that the app stores for these runs. */
export async function rowsFor(runs: Run[]): Promise<Record<string, string>> {
  const store = new WatchedStore();
  await historyOn(store).add(runs.map((run) => ({ run, row: packRun(run) })));
  return Object.fromEntries(store.texts);
}
