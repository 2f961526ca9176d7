import { expect, test } from 'vitest';

import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { makeTape } from '@/core/tape/madeCode';
import { tapeSettings } from '@/core/tape/tape';
import { Hearings } from '@/services/storage/hearings';
import { leftAt } from '@/services/storage/testing/runs';
import { simulatedRun } from '@/tools/simulation/operator';
import {
  historyOn,
  rowsOn,
  WatchedStore,
} from '@/tools/simulation/watchedStore';

import { notHandedIn } from './notHandedIn';

const NOW = new Date('2025-01-10T12:00:00Z');
const [made, daily] = [
  makeTape(DEFAULT_RUN_SETTINGS, 7),
  dailyTape('2025-01-01', 'slow'),
].map((tape) => ({
  ...simulatedRun(tape.seed, tapeSettings(tape, DEFAULT_RUN_SETTINGS)),
  startedAt: '2025-01-04T12:00:00.000Z',
}));

async function deviceWith(run) {
  const store = new WatchedStore();
  const history = historyOn(store);
  await history.save(run);
  return { history, hearings: new Hearings(rowsOn(store), history) };
}

test.each([
  ['a complete run', daily, [daily.id]],
  ['an interrupted made tape', leftAt(made, 15_000, 'background'), []],
  ['a published run', { ...made, published: true, remoteId: 'a' }, []],
  ["another's run", { ...made, owner: 'bob' }, []],
  ['an old run', { ...made, startedAt: '2025-01-02T12:00:00.000Z' }, []],
])('what Ann is reminded of after %s', async (_, run, expected) => {
  const waiting = await notHandedIn(await deviceWith(run), 'ann', NOW);
  expect(waiting.map((each) => each.run.id)).toEqual(expected);
});

test('a tape that was handed in on another device needs no reminder', async () => {
  const device = await deviceWith(made);
  await device.hearings.recordOnBoard(made.setup.tape, 'ann');
  expect(await notHandedIn(device, 'ann', NOW)).toEqual([]);
});
