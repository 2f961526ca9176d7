import { describe, expect, test } from 'vitest';

import { historyOn, WatchedStore } from '@/tools/simulation/watchedStore';

import { runKey } from './keys';
import { packRun } from './runRow';
import { atEachCall, FAULTS, twoTabs } from './testing/browser';
import { plainRun, recomputed, shown, storeWith } from './testing/runs';

const [LOW, BEST] = [plainRun(1, { total: 200 }), plainRun(2, { total: 250 })];
const OTHER = plainRun(3, { total: 90, callers: 6 });
const KEPT = [LOW, BEST, OTHER];
const BEGUN = plainRun(4, { ending: 'unfinished', durationSec: 0 });
const CHECKPOINT = plainRun(4, {
  ending: 'unfinished',
  total: 280,
  durationSec: 117,
});
const FINISHED = plainRun(4, { total: 300 });

/** What each action starts from, and the runs that it adds or takes away. */
const ACTIONS = {
  'starting a run': {
    before: KEPT,
    act: (h) => h.save(BEGUN),
    after: [...KEPT, BEGUN],
  },
  'a checkpoint': {
    before: [...KEPT, BEGUN],
    act: (h) => h.checkpoint(CHECKPOINT),
    after: [...KEPT, CHECKPOINT],
  },
  'finishing a run': {
    before: [...KEPT, CHECKPOINT],
    act: (h) => h.save(FINISHED),
    after: [...KEPT, FINISHED],
  },
  'saving a first run': {
    before: [OTHER],
    act: (h) => h.save(FINISHED),
    after: [OTHER, FINISHED],
  },
  'importing a run': {
    before: KEPT,
    act: (h) => h.add([{ run: FINISHED, row: packRun(FINISHED) }]),
    after: [...KEPT, FINISHED],
  },
  'deleting the best': {
    before: KEPT,
    act: (h) => h.deleteRun(BEST),
    after: [LOW, OTHER],
  },
  'deleting an only run': {
    before: KEPT,
    act: (h) => h.deleteRun(OTHER),
    after: [LOW, BEST],
  },
  'deleting a setup': {
    before: KEPT,
    act: (h) => h.deleteGroup(BEST),
    after: [OTHER],
  },
  'deleting everything': { before: KEPT, act: (h) => h.deleteAll(), after: [] },
};

async function expectSound(store, history, { before, after }, acknowledged) {
  const survivors = [];
  for (const ref of new Map(
    [...before, ...after].map((run) => [run.id, run]),
  ).values()) {
    const text = store.texts.get(runKey('run', ref));
    const found =
      text &&
      (await historyOn(new WatchedStore(new Map(store.texts))).load(ref)).value;
    const versionIn = (runs) => runs.find(({ id }) => id === ref.id);
    expect(
      acknowledged ? [versionIn(after)] : [versionIn(before), versionIn(after)],
    ).toContainEqual(found);
    if (found) survivors.push(found);
  }
  const oneByOne = await Promise.all(
    survivors.map((run) => history.summary(run)),
  );
  expect(shown(oneByOne)).toEqual(recomputed(survivors));
  expect(shown(await history.summaries())).toEqual(recomputed(survivors));
}

describe.each(Object.entries(FAULTS))(
  'when %s at each storage call in turn',
  (_, fails) => {
    test.each(Object.entries(ACTIONS))(
      '%s loses nothing',
      async (_name, action) => {
        const calls = await atEachCall(fails, async (spy) => {
          const store = await storeWith(action.before);
          const history = historyOn(store);
          await history.summaries();
          store.spy = spy;
          const acknowledged = await action.act(history).then(
            () => true,
            () => false,
          );
          const left = new WatchedStore(new Map(store.texts));
          await expectSound(left, historyOn(left), action, acknowledged);
          // The app that met the fault must be right too, if it lives on.
          store.spy = () => {};
          await expectSound(store, history, action, acknowledged);
        });
        expect(calls).toBeGreaterThan(1);
      },
    );
  },
);

test.each(Object.entries(ACTIONS).filter(([name]) => name !== 'a checkpoint'))(
  'a tab that is closed while %s leaves another tab right',
  (_name, action) =>
    atEachCall(FAULTS['the app is killed'], async (spy) => {
      const store = await storeWith(action.before);
      const { history, other, close } = twoTabs(store);
      await other.summaries();
      store.spy = (call) => {
        try {
          spy(call);
        } catch (error) {
          close();
          throw error;
        }
      };
      await action.act(history).catch(() => undefined);
      store.spy = () => {};
      await expectSound(store, other, action, false);
    }),
);

describe('a late checkpoint', () => {
  test('never overwrites a finished run', async () => {
    const history = historyOn(await storeWith([BEGUN, FINISHED]));
    await history.checkpoint(CHECKPOINT);
    expect((await history.load(FINISHED)).value).toEqual(FINISHED);
  });

  test('never brings back a deleted run', async () => {
    const store = await storeWith([BEGUN]);
    await historyOn(store).deleteRun(BEGUN);
    await historyOn(store).checkpoint(CHECKPOINT);
    expect(store.texts.size).toBe(0);
  });
});

test('with storage full, bests are still shown', async () => {
  const store = await storeWith(KEPT);
  store.spy = (call) => {
    if (call === 'write') throw new Error('full');
  };
  await expect(historyOn(store).save(FINISHED)).rejects.toThrow('full');
  expect(shown(await historyOn(store).summaries())).toEqual(recomputed(KEPT));
});

describe.each([
  ['damaged', '{"format":1,"id":'],
  ['damaged', '{"format":1,"results":"none"}'],
  ['damaged', 'null'],
  ['newer', '{"format":99,"anything":true}'],
])('a %s record, %s', (kind, text) => {
  test('is left in place and reported, and the next highest run is the best', async () => {
    const store = await storeWith(KEPT);
    store.texts.set(runKey('run', BEST), text);
    const history = historyOn(store);
    expect(await history.index(BEST)).toMatchObject({ [kind]: 1 });
    expect(await history.latestRuns(BEST, 100)).toEqual([LOW]);
    expect(await history.load(BEST)).toEqual({ state: kind });
    await history.save(plainRun(5, { total: 1 }));
    expect(await history.summary(BEST)).toMatchObject({
      [kind]: 1,
      runCount: 2,
      best: { figure: 200 },
    });
    expect(store.texts.get(runKey('run', BEST))).toBe(text);
  });
});

test('nothing overwrites or deletes rows of a newer format', async () => {
  const store = await storeWith([LOW]);
  const newer = new Map(
    [...store.texts.keys()].map((key) => [key, '{"format":99}']),
  );
  newer.forEach((text, key) => store.texts.set(key, text));
  const history = historyOn(store);
  await expect(history.save(LOW)).rejects.toThrow();
  await history.save(BEST);
  expect(await history.summary(BEST)).toMatchObject({
    newer: 1,
    best: { figure: 250 },
  });
  await history.deleteAll();
  expect(store.texts).toEqual(newer);
});

test('Home and Bests read no run but the bests, and saving touches only its own setup', async () => {
  const store = await storeWith(KEPT);
  const touched = [];
  store.spy = (_call, key) => touched.push(key);
  await historyOn(store).summary(BEST);
  await historyOn(store).summaries();
  expect(touched).not.toContain(runKey('run', LOW));
  touched.length = 0;
  await historyOn(store).save(FINISHED);
  expect(
    touched.filter((key) => !key.includes(FINISHED.setupSignature)),
  ).toEqual([]);
  expect(touched).not.toContain(runKey('run', BEST));
});
