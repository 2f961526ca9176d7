import { expect, test } from 'vitest';

import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { tapeSettings } from '@/core/tape/tape';
import {
  historyOn,
  WatchedStore,
  rowsOn,
} from '@/tools/simulation/watchedStore';
import { simulatedRun } from '@/tools/simulation/operator';

import { Hearings } from './hearings';
import { leftAt } from './testing/runs';

const tape = dailyTape('2027-01-01', 'slow');
const whole = simulatedRun(tape.seed, tapeSettings(tape, DEFAULT_RUN_SETTINGS));
const endedAt = (ms, ending) => leftAt(whole, ms, ending);

function device() {
  const store = new WatchedStore();
  const history = historyOn(store);
  const hearings = new Hearings(rowsOn(store), history);
  /** Asks as the next launch would, which remembers only what is stored. */
  const heard = (asked = new Hearings(rowsOn(store), history), owner = null) =>
    asked.hasHeard({ ...whole, owner });
  const heardBy = async (...owners) => {
    const answers = [];
    for (const owner of owners) answers.push(await heard(undefined, owner));
    return answers;
  };
  return { store, history, hearings, heard, heardBy };
}

test.each([
  [9999, false],
  [10_000, true],
])('a stop at %i ms is a hearing: %s', async (ms, expected) => {
  const { history, hearings, heard } = device();
  await history.save(endedAt(ms, 'stopped'));
  await hearings.record(endedAt(ms, 'stopped'));
  expect(await heard()).toBe(expected);
});

test('a tape during which the app was killed has been heard, also once its run is deleted', async () => {
  const { history, heard } = device();
  await history.save(endedAt(30_000, 'unfinished'));
  expect(await heard()).toBe(true);
  await history.deleteAll();
  expect(await heard()).toBe(true);
});

test('deleting the runs does not make a tape new', async () => {
  const { history, hearings, heard } = device();
  await history.save(whole);
  await hearings.record(whole);
  await history.deleteAll();
  expect(await heard()).toBe(true);
});

test('a tape that full storage could not note has been heard all the same', async () => {
  const { store, hearings, heard } = device();
  store.spy = (call) => {
    if (call === 'write') throw new Error('storage is full');
  };
  await hearings.record(whole);
  expect(await heard(hearings)).toBe(true);
});

test('a tape heard since the launch stays heard when storage cannot be read', async () => {
  const { store, hearings, heard } = device();
  await hearings.record(whole);
  store.spy = () => {
    throw new Error('storage is gone');
  };
  expect(await heard(hearings)).toBe(true);
});

test.each([
  ['ann', [true, false, false]],
  [null, [false, false, true]],
])(
  'a hearing by %s counts for Ann, Bob and a guest: %o',
  async (owner, expected) => {
    const { hearings, heardBy } = device();
    await hearings.record({ ...whole, owner });
    expect(await heardBy('ann', 'bob', null)).toEqual(expected);
  },
);

test.each([
  ['no run', [], [false, true]],
  ["Ann's first hearing", [{ owner: 'ann' }], [true, false]],
  ['only a later hearing', [{ owner: 'ann', heardBefore: true }], [true, true]],
])(
  'a row of release 1.1 beside %s counts for Ann and a guest as it should',
  async (_, runs, expected) => {
    const { store, history, heardBy } = device();
    store.texts.set(`heard:${tape.code}`, '{"format":1}');
    for (const changes of runs) await history.save({ ...whole, ...changes });
    expect(await heardBy('ann', null)).toEqual(expected);
    await history.deleteAll();
    expect(await heardBy('ann', null)).toEqual(expected);
  },
);

test("a row on the tape's board is that account's hearing", async () => {
  const { hearings, heardBy } = device();
  await hearings.recordOnBoard(tape.code, 'ann');
  expect(await heardBy('ann', 'bob')).toEqual([true, false]);
});
