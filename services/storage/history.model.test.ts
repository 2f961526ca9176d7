import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { WatchedStore } from '@/tools/simulation/watchedStore';

import { twoTabs } from './testing/browser';
import { plainRun, recomputed, shown } from './testing/runs';

const callers = fc.integer({ min: 1, max: 3 });
const total = fc.integer({ min: 0, max: 4 });
const playing = (ending) =>
  fc.record({
    kind: fc.constant('play'),
    ending: fc.constant(ending),
    callers,
    total,
    early: fc.boolean(),
  });
const picking = (kind) =>
  fc.record({ kind: fc.constant(kind), pick: fc.nat() });

const anyStep = fc.oneof(
  { weight: 6, arbitrary: playing('timeUp') },
  { weight: 2, arbitrary: playing('stopped') },
  playing('unfinished'),
  { weight: 3, arbitrary: picking('deleteRun') },
  ...[
    'deleteGroup',
    'clear',
    'restart',
    'loseDigests',
    'otherTab',
    'newVersion',
  ].map(picking),
);

const sameGroup = (a, b) =>
  a.algoVersion === b.algoVersion && a.setupSignature === b.setupSignature;

const STEPS = {
  async play(world, { ending, early, ...facts }, n) {
    // An early run is one made after the device's clock was put back.
    const make = (how) =>
      plainRun(early ? 100 - n : 100 + n + 1, {
        ...facts,
        algoVersion: world.algoVersion,
        ending: how,
      });
    await world.history.save({
      ...make('unfinished'),
      total: 0,
      basePoints: 0,
      results: [],
    });
    await world.history.checkpoint(make('unfinished'));
    if (ending !== 'unfinished') await world.history.save(make(ending));
    world.runs.push(make(ending));
  },
  async deleteRun(world, { pick }) {
    const [run] = world.runs.splice(pick % world.runs.length, 1);
    if (run) await world.history.deleteRun(run);
  },
  async deleteGroup(world, { pick }) {
    const group = world.runs[pick % world.runs.length];
    if (group) await world.history.deleteGroup(group);
    world.runs = world.runs.filter((run) => !sameGroup(run, group));
  },
  async clear(world) {
    await world.history.deleteAll();
    world.runs = [];
    expect(world.store.texts.size).toBe(0);
  },
  restart(world) {
    Object.assign(world, twoTabs(world.store));
  },
  otherTab(world) {
    [world.history, world.other] = [world.other, world.history];
  },
  async loseDigests({ store }, { pick }) {
    const keys = await store.keys('digests:');
    store.texts.delete(keys[pick % keys.length]);
  },
  newVersion(world) {
    world.algoVersion++;
  },
};

test('bests always agree with a plain recomputation from the runs', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyStep, fc.boolean()), { maxLength: 30, size: 'max' }),
      async (steps) => {
        const store = new WatchedStore();
        const world = {
          store,
          ...twoTabs(store),
          runs: [],
          algoVersion: 1,
        };
        for (const [n, [step, look]] of steps.entries()) {
          await STEPS[step.kind](world, step, n);
          // Looking repairs things, so it must not happen after every step.
          if (!look && n < steps.length - 1) continue;
          const expected = recomputed(world.runs);
          const oneByOne = await Promise.all(
            world.runs.map((run) => world.history.summary(run)),
          );
          expect(shown(oneByOne)).toEqual(expected);
          expect(shown(await world.history.summaries())).toEqual(expected);
        }
        for (const run of world.runs)
          expect((await world.history.load(run)).value).toEqual(run);
      },
    ),
    { numRuns: 80 },
  );
});
