import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { sum, upTo } from '@/core/numbers';
import { copySpeedFrom } from '@/core/progress/copySpeed';
import { evidenceIn, measuresSpeed, pooled } from '@/core/progress/evidence';
import { byWeek, measuredWpm } from '@/core/progress/week';
import { dueCalls } from '@/core/progress/weakSpots';
import { DEFAULT_OPTIONS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { tapeSetup } from '@/core/tape/tape';
import { packRun } from '@/services/storage/runRow';
import { format1Texts } from '@/services/storage/testing/browser';
import sample from '@/services/storage/testing/format1.json';
import { leftAt } from '@/services/storage/testing/runs';
import { historyOn, WatchedStore } from '@/tools/simulation/watchedStore';
import { simulatedRun } from '@/tools/simulation/operator';
import { rowsFor } from '@/tools/simulation/practice';
import { readToEnd } from '@/tools/simulation/progress';

import { mondayOf } from './calendar';
import { recentDigests, readProgress } from './progress';

/** Sixty runs, oldest first, over seven weeks. Every fifth is a drill. */
const RUNS = upTo(60).map((n) =>
  simulatedRun(4 * n + 1, {
    runLengthSec: 60,
    baseWpm: 20 + (n % 3),
    callSource: n % 5 ? 'bundled' : 'weakSpots',
  }),
);
const arrivals = (runs) => runs.map((run) => ({ run, row: packRun(run) }));
const storeWith = async (runs) =>
  new WatchedStore(new Map(Object.entries(await rowsFor(runs))));
async function oldStore() {
  const store = await storeWith(RUNS);
  await store.multiRemove(await store.keys('digests:'));
  return store;
}
const checkpointOf = (run) => leftAt(run, 5000, 'unfinished');

/** What must be shown for these runs, worked out the plain way. */
function expected(runs) {
  const evidence = (some) => pooled(some.flatMap(evidenceIn));
  const mondays = new Set(runs.map((run) => mondayOf(run.startedAt)));
  const weeks = [...mondays].map((monday) => {
    const its = runs.filter((run) => mondayOf(run.startedAt) === monday);
    return {
      monday,
      seconds: sum(its.map(({ durationSec }) => durationSec)),
      speed: copySpeedFrom(evidence(its.filter(measuresSpeed))),
    };
  });
  return {
    speed: copySpeedFrom(evidence(runs.filter(measuresSpeed).slice(-10))),
    recent: runs
      .slice(-40)
      .reverse()
      .map(({ id, durationSec }) => ({ id, seconds: durationSec })),
    weeks: weeks.map(({ speed, ...week }) => week).reverse(),
    speeds: weeks
      .filter(({ speed }) => speed.kind === 'measured')
      .map(({ monday, speed }) => ({ monday, value: speed.wpm })),
  };
}

async function shown(history) {
  const overview = await readToEnd(history);
  return { ...overview, speeds: byWeek(overview.weeks, measuredWpm(false)) };
}

function runRowsRead(store) {
  const keys = [];
  store.spy = (call, key) =>
    call === 'read' && key.startsWith('run:') && keys.push(key);
  return keys;
}

afterEach(() => vi.useRealTimers());

test('progress follows saves, imports and deletions, across kills at any step', async () => {
  const some = fc.subarray(RUNS);
  const step = fc.oneof(
    fc.tuple(fc.constant('save'), fc.subarray(RUNS, { maxLength: 2 })),
    fc.tuple(fc.constantFrom('import', 'delete'), some),
    fc.tuple(fc.constantFrom('kill', 'readALittle', 'read'), fc.constant([])),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 10 }), async (steps) => {
      const store = new WatchedStore();
      const kept = new Set();
      let history = historyOn(store);
      for (const [action, runs] of [...steps, ['read', []]]) {
        if (action === 'kill') history = historyOn(store);
        if (action === 'readALittle') await readProgress(history);
        if (action === 'import') await history.add(arrivals(runs));
        if (action === 'delete')
          for (const it of runs) await history.deleteRun(it);
        if (action === 'save') for (const it of runs) await history.save(it);
        runs.forEach((it) => kept[action === 'delete' ? 'delete' : 'add'](it));
        if (action !== 'read') continue;
        expect(await shown(history)).toMatchObject(
          expected(RUNS.filter((run) => kept.has(run))),
        );
      }
    }),
    { numRuns: 25 },
  );
});

test('a first reading goes in short steps, and goes on after a kill', async () => {
  const store = await oldStore();
  const read = runRowsRead(store);
  expect(await readProgress(historyOn(store))).toEqual({
    runsRead: 50,
    runCount: 60,
  });
  expect(await shown(historyOn(store))).toMatchObject(expected(RUNS));
  expect(read).toHaveLength(60);
});

test('a run that has been saved is never read for progress', async () => {
  const store = await storeWith(RUNS.slice(0, -1));
  await historyOn(store).save(RUNS.at(-1));
  const read = runRowsRead(store);
  expect(await shown(historyOn(store))).toMatchObject(expected(RUNS));
  expect(read).toEqual([]);
});

test('a drill does not wait for a first reading', async () => {
  const store = await oldStore();
  const read = runRowsRead(store);
  expect(await recentDigests(historyOn(store))).toHaveLength(40);
  expect(read).toHaveLength(50);
});

const TAPE = tapeSetup(dailyTape('2027-01-01', 'slow'));

test.each([
  ['a tape', TAPE, 'ann', ['ann']],
  ['a tape', TAPE, null, [null]],
  ['a drill', { callSource: 'weakSpots' }, null, [null]],
  ['a pileup', {}, null, ['ann', 'bob', null]],
])(
  'the misses of %s wait only for those who may hear them',
  async (_, setup, owner, operators) => {
    const run = { ...simulatedRun(1, setup, 0.3), owner };
    const history = historyOn(await storeWith([run]));
    for (const operator of ['ann', 'bob', null]) {
      const due = dueCalls(
        await recentDigests(history, operator),
        DEFAULT_OPTIONS,
      );
      expect(due.length > 0).toBe(operators.includes(operator));
    }
  },
);

test('a run that is going on in another tab counts as it stands, and then whole', async () => {
  const [run] = RUNS;
  vi.setSystemTime(Date.parse(run.startedAt) + 5000);
  const store = await storeWith([checkpointOf(run)]);
  const look = () => shown(historyOn(store));
  expect(await look()).toMatchObject(expected([checkpointOf(run)]));
  await historyOn(store).save(run);
  expect(await look()).toMatchObject(expected([run]));
});

test.each([
  ['a late save', (history, run) => history.save(run)],
  ['an import', (history, run) => history.add(arrivals([run]))],
])('an old checkpoint that %s replaces counts whole', async (_, replace) => {
  const run = RUNS[1];
  const store = await storeWith([checkpointOf(run)]);
  const history = historyOn(store);
  await shown(history);
  await replace(history, run);
  expect(await shown(history)).toMatchObject(expected([run]));
  const restarted = historyOn(store);
  expect(await shown(restarted)).toMatchObject(expected([run]));
});

test('a damaged run is left out, damaged digests are made again, and full storage changes nothing', async () => {
  const store = await storeWith(RUNS);
  await shown(historyOn(store));
  for (const key of store.texts.keys()) {
    if (key.startsWith('digests:') || key.endsWith(RUNS[0].id))
      store.texts.set(key, '{"format":1,"digests":');
  }
  store.spy = (call) => {
    if (call === 'write') throw new Error('The disk is full');
  };
  expect(await shown(historyOn(store))).toMatchObject(expected(RUNS.slice(1)));
});

test('runs dated a year ahead are never the latest, but count in the time practised', async () => {
  vi.setSystemTime(Date.parse(RUNS.at(-1).startedAt) + 60_000);
  const ahead = RUNS.slice(0, 15).map((run) => ({
    ...run,
    startedAt: run.startedAt.replace('2025', '2026'),
  }));
  const history = historyOn(await storeWith([...ahead, ...RUNS.slice(15)]));
  expect(await shown(history)).toMatchObject({
    ...expected(RUNS.slice(15)),
    seconds: sum(RUNS.map(({ durationSec }) => durationSec)),
  });
});

test('nothing of deleted runs stays behind', async () => {
  const store = await storeWith(RUNS.slice(0, 5));
  const history = historyOn(store);
  await shown(history);
  for (const run of RUNS.slice(0, 5)) await history.deleteRun(run);
  await shown(history);
  expect([...store.texts.keys()]).toEqual([]);
});

test('runs of format 1 count', async () => {
  const history = historyOn(new WatchedStore(format1Texts()));
  const { recent } = await shown(history);
  expect(recent.map(({ id }) => id).sort()).toEqual(
    sample.runs.map(({ id }) => id).sort(),
  );
  expect(recent.some(({ evidence }) => evidence)).toBe(true);
});

test('a week runs from Monday to Sunday, in local time', () => {
  expect(mondayOf('2027-01-03T23:59:00')).toBe('2026-12-28');
  expect(mondayOf('2027-01-04T00:01:00')).toBe('2027-01-04');
  expect(mondayOf('2027-01-04T00:01:00', 1)).toBe('2026-12-28');
});
