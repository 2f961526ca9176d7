import { beforeEach, describe, expect, test, vi } from 'vitest';

import { packRun } from '@/services/storage/runRow';
import { twoTabs } from '@/services/storage/testing/browser';
import { plainRun } from '@/services/storage/testing/runs';
import { WatchedStore } from '@/tools/simulation/watchedStore';

import { useHistory } from './useHistory';

const device = vi.hoisted(() => ({}));
vi.mock('@/services/storage/device', () => ({
  get history() {
    return device.history;
  },
}));
vi.mock('@/services/storage/deviceStore', () => ({ deviceStore: device }));

const RUNS = [plainRun(1), plainRun(2), plainRun(3, { callers: 5 })];

beforeEach(async () => {
  const texts = new WatchedStore();
  Object.assign(device, { texts }, twoTabs(texts));
  await useHistory.getState().open();
  texts.spy = (call) => {
    if (call === 'write') throw new Error('storage is full');
  };
  for (const run of RUNS) await useHistory.getState().save(run);
  expect(useHistory.getState().unsaved).toEqual(RUNS);
});

describe.each([
  ['this tab', 'history'],
  ['another tab', 'other'],
])('in %s', (_, tab) => {
  test.each([
    ['deleteRun', RUNS.slice(1)],
    ['deleteGroup', RUNS.slice(2)],
    ['deleteAll', []],
  ])('%s leaves Retry and Review no deleted run', async (deletion, unsaved) => {
    await device[tab][deletion](RUNS[0]);
    expect(useHistory.getState()).toMatchObject({
      unsaved,
      latest: unsaved.at(-1) ?? null,
    });
  });

  test.each([
    ['storing', (history, run) => history.save(run)],
    ['importing', (history, run) => history.add([{ run, row: packRun(run) }])],
  ])('%s a refused run ends its wait', async (_name, store) => {
    device.texts.spy = () => {};
    await store(device[tab], { ...RUNS[1], ending: 'unfinished' });
    await store(device[tab], RUNS[0]);
    await vi.waitFor(() =>
      expect(useHistory.getState().unsaved).toEqual(RUNS.slice(1)),
    );
  });
});
