import { expect, test } from 'vitest';

import { compareRun } from '@/core/bests/comparison';
import { upTo } from '@/core/numbers';
import { DELETED_ACCOUNT } from '@/core/publishing';
import { historyOn } from '@/tools/simulation/watchedStore';
import { CopyingStore } from '@/tools/simulation/nativeStore';
import { simulatedRun } from '@/tools/simulation/operator';

import { PAGE_RUNS } from './groupDigests';
import { runKey } from './keys';
import { phoneStore } from './phoneStore';
import { plainRun, recomputed, shown, storeWith } from './testing/runs';

const row = (store, run) => JSON.parse(store.texts.get(runKey('run', run)));

function edit(store, run, change) {
  const edited = change(row(store, run));
  store.texts.set(runKey('run', run), JSON.stringify(edited));
}

async function play(history, run) {
  await history.save({ ...run, ending: 'unfinished', complete: false });
  await history.save(run);
}

test('a record comes back exactly, with its holds, entries and rungs', async () => {
  const ladder = simulatedRun(3, { mode: 'ladder', farnsworthWpm: 10 });
  const stray = { atMs: ladder.endedAtMs, text: '=1+1' };
  const run = {
    ...ladder,
    log: [
      { type: 'hold', fromMs: 5, toMs: 90 },
      ...ladder.log,
      { type: 'entry', ...stray },
    ],
    entries: [...ladder.entries, { ...stray, match: 'unknown', call: null }],
  };
  const history = historyOn(await storeWith([run]));
  expect(run.rungs.length).toBeGreaterThan(1);
  expect((await history.load(run)).value).toEqual(run);
});

test("a run stays readable outside today's ranges", async () => {
  const wider = { callers: 15, baseWpm: 3, runLengthSec: 45, repeats: 9 };
  const run = simulatedRun(1, wider);
  const store = await storeWith([run]);
  expect((await historyOn(store).load(run)).value.setup).toMatchObject(wider);
});

test('a write keeps the fields that it does not know', async () => {
  const run = plainRun(1, { total: 9 });
  const store = await storeWith([run]);
  edit(store, run, (it) => ({
    ...it,
    note: 1,
    setup: { ...it.setup, rit: 2 },
  }));
  await historyOn(store).recordPublication(run, { published: true });
  expect(row(store, run)).toMatchObject({
    published: true,
    note: 1,
    setup: { rit: 2 },
  });
});

test("a deleted account's runs are marked as such, and no others are", async () => {
  const published = { published: true, remoteId: 'r' };
  const runs = ['gone', 'other'].map((owner, n) => ({
    ...plainRun(n, { total: 9 }),
    ...published,
    owner,
  }));
  const history = historyOn(await storeWith(runs));
  await history.disown('gone');
  expect(await history.loadMany(runs)).toMatchObject([
    { value: { owner: DELETED_ACCOUNT, published: false, remoteId: null } },
    { value: { owner: 'other', ...published } },
  ]);
});

test('an index is right across its pages, and a save touches only one', async () => {
  const runs = upTo(2 * PAGE_RUNS + 2).map((n) =>
    plainRun(n, { total: (n * 37) % 211 }),
  );
  const store = await storeWith(runs.slice(0, -4));
  const history = historyOn(store);
  await history.summary(runs[0]);
  for (const run of runs.slice(-4)) {
    const touched = new Set();
    store.spy = (_call, key) => touched.add(key);
    await play(history, run);
    expect(touched.size).toBe(2);
  }
  const ids = async () =>
    (await history.index(runs[0])).runs.map((it) => it.id);
  expect(await ids()).toEqual(runs.map(({ id }) => id));
  expect(shown(await history.summaries())).toEqual(recomputed(runs));

  for (const run of runs.splice(3)) await history.deleteRun(run);
  expect(await ids()).toEqual(runs.map(({ id }) => id));
  expect(await store.keys('digests:')).toHaveLength(1);
});

test('with storage full, refused saves never cause the runs to be read again', async () => {
  const runs = upTo(5).map((n) => plainRun(n, { total: n }));
  const store = await storeWith(runs);
  const begun = plainRun(9, { ending: 'unfinished' });
  const read = new Set();
  store.spy = (call, key) => {
    if (call === 'write') throw new Error('full');
    if (call === 'read' && key.startsWith('run:')) read.add(key);
  };
  for (let tries = 0; tries < 3; tries++)
    await expect(historyOn(store).save(begun)).rejects.toThrow('full');
  await historyOn(store).load(begun);
  expect((await historyOn(store).summary(begun)).runCount).toBe(5);
  expect(read).toEqual(
    new Set([begun, runs[4]].map((it) => runKey('run', it))),
  );
});

test.each([
  ['Home', (history, run) => history.summary(run)],
  [
    'Bests',
    async (history) => {
      await history.checkBest((await history.summaries())[0]);
      return (await history.summaries())[0];
    },
  ],
  ['a comparison', (history, run) => history.index(run)],
])(
  'a best that is cut short is reported on %s, and is removed alone',
  async (_, look) => {
    const [low, best] = [
      plainRun(1, { total: 200 }),
      plainRun(2, { total: 250 }),
    ];
    const store = await storeWith([low, best]);
    const key = runKey('run', best);
    store.texts.set(key, store.texts.get(key).slice(0, -9));
    const history = historyOn(store);
    expect(await look(history, best)).toMatchObject({ damaged: 1 });
    expect((await history.summary(best)).best.figure).toBe(200);

    await history.deleteDamaged(best);
    expect(await history.summaries()).toMatchObject([
      { damaged: 0, runCount: 1 },
    ]);
    expect(await store.keys('run:')).toEqual([runKey('run', low)]);
  },
);

test('a run found damaged when it is opened leaves the lists, and screens are told', async () => {
  const [low, best] = [1, 2].map((n) => plainRun(n, { total: 100 * n }));
  const store = await storeWith([low, best]);
  store.texts.set(runKey('run', low), 'null');
  const history = historyOn(store);
  let told = 0;
  history.subscribe(() => told++);
  expect(await history.latestRuns(best, 5)).toEqual([best]);
  await history.load(low);
  expect(told).toBe(1);
  for (const each of [history, historyOn(store)])
    expect(await each.summary(best)).toMatchObject({ runCount: 1, damaged: 1 });
});

test("lists follow a change of a run's owner", async () => {
  const run = plainRun(1, { total: 9 });
  const store = await storeWith([run]);
  const history = historyOn(store);
  const owners = () =>
    Promise.all(
      [history, historyOn(store)].map(
        async (each) => (await each.summary(run)).best.owner,
      ),
    );
  expect(await owners()).toEqual([null, null]);
  await history.recordPublication(run, { owner: 'me' });
  expect(await owners()).toEqual(['me', 'me']);
  await history.disown('me');
  expect(await owners()).toEqual([DELETED_ACCOUNT, DELETED_ACCOUNT]);
});

test('digests of another version are made again', async () => {
  const run = plainRun(1, { total: 9 });
  const store = await storeWith([run]);
  const key = runKey('digests', run);
  const text = store.texts.get(key);
  const page = JSON.parse(text);
  const digests = [{ ...page.digests[0], seconds: 1 }];
  store.texts.set(key, JSON.stringify({ ...page, digests, version: 0 }));
  expect((await historyOn(store).summary(run)).best.seconds).toBe(120);
  expect(store.texts.get(key)).toBe(text);
});

test('a phone lists all its keys once, and again only after a call has failed', async () => {
  const runs = upTo(4).map((n) => plainRun(n, { total: 9, callers: 1 + n }));
  const native = new CopyingStore((await storeWith(runs.slice(1))).texts);
  const history = historyOn(phoneStore(native));
  await history.summary(runs[1]);
  await history.save(runs[0]);
  await history.deleteRun(runs[3]);
  expect(shown(await history.summaries())).toEqual(
    recomputed(runs.slice(0, 3)),
  );
  expect(native.listings).toBe(1);

  const write = native.multiSet.bind(native);
  native.multiSet = (texts) => write(texts).then(() => Promise.reject(Error()));
  await expect(history.save(runs[3])).rejects.toThrow();
  expect(shown(await history.summaries())).toEqual(recomputed(runs));
});

test("a run dated after the present is not a setup's latest, and is still the best to beat", async () => {
  const startedAt = '2999-01-01T00:00:00.000Z';
  const ahead = { ...plainRun(1, { total: 250 }), startedAt };
  const run = plainRun(2, { total: 200 });
  const history = historyOn(await storeWith([ahead, run]));
  expect(await history.latestRuns(run, 1)).toEqual([run]);
  expect((await history.summary(run)).lastPlayedAt).toBe(run.startedAt);
  expect(compareRun(run, (await history.index(run)).runs)).toMatchObject({
    outcome: 'short',
    margin: 50,
  });
});
