import { runFrom } from '@/core/run';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { WatchedStore } from '@/tools/simulation/watchedStore';
import { rowsFor } from '@/tools/simulation/practice';
import { runStartFor } from '@/tools/simulation/runStart';

/** A run with no callers. `n` gives its id and its place in time. */
export function plainRun(
  n,
  {
    total = 0,
    ending = 'timeUp',
    callers = 3,
    algoVersion = 2,
    durationSec = 120,
  } = {},
) {
  const tally = {
    durationSec,
    endedAtMs: durationSec * 1000,
    log: [],
    entries: [],
    rungs: [],
    results: [],
    basePoints: total,
    challengePoints: 0,
    total,
  };
  const start = runStartFor({ ...DEFAULT_SETTINGS, callers }, n);
  return { ...runFrom(start, tally, ending), algoVersion };
}

export const storeWith = async (runs) =>
  new WatchedStore(new Map(Object.entries(await rowsFor(runs))));

const nameOf = (group) => `${group.algoVersion}:${group.setupSignature}`;

/** What Bests must show for these runs, worked out the plain way. */
export function recomputed(runs) {
  const groups = {};
  for (const run of [...runs].sort((a, b) => a.seed - b.seed)) {
    const group = (groups[nameOf(run)] ??= { runCount: 0, best: null });
    group.runCount++;
    if (run.complete && run.total > (group.best?.total ?? 0)) {
      group.best = { id: run.id, total: run.total };
    }
  }
  return groups;
}

export const shown = (summaries) =>
  Object.fromEntries(
    summaries.map(({ runCount, best, ...group }) => [
      nameOf(group),
      { runCount, best: best && { id: best.id, total: best.total } },
    ]),
  );
