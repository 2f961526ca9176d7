import { runFrom } from '@/core/kinds';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { WatchedStore } from '@/tools/simulation/watchedStore';
import { rowsFor } from '@/tools/simulation/practice';
import { runStartFor } from '@/tools/simulation/runStart';

const POINTS_A_COPY = 60;

/** Callers whose points make this total. Each was copied before it was heard. */
const copiesWorth = (total) =>
  Array.from({ length: Math.ceil(total / POINTS_A_COPY) }, (_, i) => ({
    ...{ call: `K${i}AA`, wpm: POINTS_A_COPY, farnsworthWpm: null },
    ...{ pitchHz: 750, gainDb: 0, pan: 0, place: 0, seed: i, sends: [] },
    ...{ status: 'copied', cutOff: false, copiedAtMs: 0 },
    ...{ wrongAttempts: 0, wrongTexts: [] },
    points: Math.min(POINTS_A_COPY, total - i * POINTS_A_COPY),
  }));

/** A run with only the callers that its total needs. `n` gives its id and its place in time. */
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
    results: copiesWorth(total),
    basePoints: total,
    challengePoints: 0,
    total,
  };
  const start = runStartFor({ ...DEFAULT_SETTINGS, callers }, n);
  return { ...runFrom(start, tally, ending), algoVersion };
}

/** A played run, as if it had been left at this moment with nothing heard yet. */
export const leftAt = (run, endedAtMs, ending) => ({
  ...run,
  ...{ ending, complete: false, endedAtMs },
  durationSec: Math.ceil(endedAtMs / 1000),
  ...{ results: [], log: [], entries: [] },
  ...{ basePoints: 0, challengePoints: 0, total: 0 },
});

export const storeWith = async (runs) =>
  new WatchedStore(new Map(Object.entries(await rowsFor(runs))));

const nameOf = (group) => `${group.algoVersion}:${group.setupSignature}`;

/** What Bests must show for these runs, worked out the plain way. */
export function recomputed(runs) {
  const groups = {};
  for (const run of [...runs].sort((a, b) => a.seed - b.seed)) {
    const group = (groups[nameOf(run)] ??= { runCount: 0, best: null });
    group.runCount++;
    if (run.complete && run.total > (group.best?.figure ?? 0)) {
      group.best = { id: run.id, figure: run.total };
    }
  }
  return groups;
}

export const shown = (summaries) =>
  Object.fromEntries(
    summaries.map(({ runCount, best, ...group }) => [
      nameOf(group),
      { runCount, best: best && { id: best.id, figure: best.figure } },
    ]),
  );
