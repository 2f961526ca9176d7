import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { sum, upTo } from '@/core/numbers';
import { copySpeedFrom } from '@/core/progress/copySpeed';
import { evidenceIn, measuresSpeed, pooled } from '@/core/progress/evidence';
import { packRun } from '@/services/storage/runRow';
import { format1Texts } from '@/services/storage/testing/browser';
import sample from '@/services/storage/testing/format1.json';
import { WatchedStore } from '@/tools/simulation/watchedStore';
import { simulatedRun } from '@/tools/simulation/operator';
import { rowsFor } from '@/tools/simulation/practice';
import { progressOn, readToEnd } from '@/tools/simulation/progress';

import { mondayOf } from './calendar';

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
const checkpointOf = (run) => ({
  ...run,
  ending: 'unfinished',
  complete: false,
  durationSec: 5,
});

/** What must be shown for these runs, worked out the plain way. */
function expected(runs) {
  const evidence = (some) => pooled(some.flatMap(evidenceIn));
  const mondays = new Set(runs.map((run) => mondayOf(run.startedAt)));
  return {
    speed: copySpeedFrom(evidence(runs.filter(measuresSpeed).slice(-10))),
    notes: runs
      .slice(-40)
      .reverse()
      .map(({ id, durationSec }) => ({ id, seconds: durationSec })),
    weeks: [...mondays].map((monday) => {
      const its = runs.filter((run) => mondayOf(run.startedAt) === monday);
      return {
        monday,
        seconds: sum(its.map(({ durationSec }) => durationSec)),
        speed: copySpeedFrom(evidence(its.filter(measuresSpeed))),
      };
    }),
  };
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
      let app = progressOn(store);
      for (const [action, runs] of [...steps, ['read', []]]) {
        if (action === 'kill') app = progressOn(store);
        if (action === 'readALittle') await app.tracker.read();
        if (action === 'import') await app.history.add(arrivals(runs));
        if (action === 'delete') await app.history.deleteRuns(runs);
        if (action === 'save')
          for (const it of runs) await app.history.save(it);
        runs.forEach((it) => kept[action === 'delete' ? 'delete' : 'add'](it));
        if (action !== 'read') continue;
        expect(await readToEnd(app.tracker)).toMatchObject(
          expected(RUNS.filter((run) => kept.has(run))),
        );
      }
    }),
    { numRuns: 25 },
  );
});

test('a first reading goes in short steps, and a later one reads only what is new', async () => {
  const store = await storeWith(RUNS.slice(0, -1));
  const first = progressOn(store).tracker;
  expect(await first.read()).toEqual({ runsRead: 10, runCount: 59 });
  await readToEnd(first);

  const { history, tracker } = progressOn(store);
  const touched = [];
  store.spy = (_call, key) => touched.push(key);
  await history.save(RUNS.at(-1));
  expect(touched.filter((key) => key.startsWith('progress'))).toEqual([]);

  const read = runRowsRead(store);
  expect((await tracker.read()).overview).toMatchObject(expected(RUNS));
  expect(new Set(read).size).toBe(1);
});

test('a drill after a run reads that run, and neither lists nor writes rows', async () => {
  const run = RUNS[5];
  vi.setSystemTime(Date.parse(run.startedAt) + 5000);
  const store = await storeWith(RUNS.slice(0, 5));
  const { history, tracker } = progressOn(store);
  await readToEnd(tracker);
  await history.save(checkpointOf(run));
  await readToEnd(tracker);
  await history.save(run);

  const calls = [];
  store.spy = (call) => calls.push(call);
  expect(await tracker.latestNotes()).toMatchObject(
    expected(RUNS.slice(0, 6)).notes,
  );
  expect(calls).toEqual(['read']);
  expect(await readToEnd(tracker)).toMatchObject(expected(RUNS.slice(0, 6)));
});

test('a drill does not wait for a first reading', async () => {
  const store = await storeWith(RUNS);
  const read = runRowsRead(store);
  expect(await progressOn(store).tracker.latestNotes()).toHaveLength(10);
  expect(new Set(read).size).toBe(10);
});

test('a run that is going on in another tab counts as it stands, and then whole', async () => {
  const [run] = RUNS;
  vi.setSystemTime(Date.parse(run.startedAt) + 5000);
  const store = await storeWith([checkpointOf(run)]);
  const look = () => readToEnd(progressOn(store).tracker);
  expect(await look()).toMatchObject(expected([checkpointOf(run)]));
  await progressOn(store).history.save(run);
  expect(await look()).toMatchObject(expected([run]));
});

test.each([
  ['a late save', (history, run) => history.save(run)],
  ['an import', (history, run) => history.add(arrivals([run]))],
])('an old checkpoint that %s replaces counts whole', async (_, replace) => {
  const run = RUNS[1];
  const store = await storeWith([checkpointOf(run)]);
  const { history, tracker } = progressOn(store);
  await readToEnd(tracker);
  await replace(history, run);
  expect(await readToEnd(tracker)).toMatchObject(expected([run]));
  const restarted = progressOn(store).tracker;
  expect(await readToEnd(restarted)).toMatchObject(expected([run]));
});

test('a damaged run is left out, damaged progress is made again, and full storage changes nothing', async () => {
  const store = await storeWith(RUNS);
  await readToEnd(progressOn(store).tracker);
  for (const key of store.texts.keys()) {
    if (key.startsWith('progress:') || key.endsWith(RUNS[0].id))
      store.texts.set(key, '{"format":1,"tags":');
  }
  store.spy = (call) => {
    if (call === 'write') throw new Error('The disk is full');
  };
  expect(await readToEnd(progressOn(store).tracker)).toMatchObject(
    expected(RUNS.slice(1)),
  );
});

test('nothing of deleted runs stays behind', async () => {
  const store = await storeWith(RUNS.slice(0, 5));
  const { history, tracker } = progressOn(store);
  await readToEnd(tracker);
  await history.deleteRuns(RUNS.slice(0, 5));
  await readToEnd(tracker);
  expect([...store.texts.keys()]).toEqual([]);
});

test('runs of format 1 count', async () => {
  const { tracker } = progressOn(new WatchedStore(format1Texts()));
  const { notes, speedRuns } = await readToEnd(tracker);
  expect(notes.map(({ id }) => id).sort()).toEqual(
    sample.runs.map(({ id }) => id).sort(),
  );
  expect(speedRuns).toBeGreaterThan(0);
});

test('a week runs from Monday to Sunday, in local time', () => {
  expect(mondayOf('2027-01-03T23:59:00')).toBe('2026-12-28');
  expect(mondayOf('2027-01-04T00:01:00')).toBe('2027-01-04');
  expect(mondayOf('2027-01-04T00:01:00', 1)).toBe('2026-12-28');
});
