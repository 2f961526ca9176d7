import { expect, test, vi } from 'vitest';

import { plainRun } from '@/services/storage/testing/runs';
import { historyOn, WatchedStore } from '@/tools/simulation/watchedStore';

import { useHistory } from './useHistory';

const device = vi.hoisted(() => ({ history: null }));
vi.mock('@/services/storage/device', () => ({
  get history() {
    return device.history;
  },
}));
vi.mock('@/services/storage/deviceStore', () => ({ deviceStore: {} }));

const RUNS = [plainRun(1), plainRun(2), plainRun(3, { callers: 5 })];

test.each([
  ['deleteRun', RUNS.slice(1)],
  ['deleteGroup', RUNS.slice(2)],
  ['deleteAll', []],
])('%s leaves Retry no deleted run to bring back', async (deletion, left) => {
  const store = new WatchedStore();
  device.history = historyOn(store);
  store.spy = (call) => {
    if (call === 'write') throw new Error('storage is full');
  };
  for (const run of RUNS) await useHistory.getState().save(run);
  expect(useHistory.getState().unsaved).toEqual(RUNS);

  await useHistory.getState()[deletion](RUNS[0]);
  expect(useHistory.getState().unsaved).toEqual(left);
});
