import { afterEach, expect, test, vi } from 'vitest';

import { historyOn, WatchedStore } from '@/tools/simulation/watchedStore';

import { keepCheckpoints } from './checkpoints';
import { plainRun } from './testing/runs';

afterEach(() => vi.useRealTimers());

test('a run in which nothing is typed is stored every 3 s, until it stops', async () => {
  vi.useFakeTimers({ now: 0 });
  const history = historyOn(new WatchedStore());
  const soFar = () =>
    plainRun(1, { ending: 'unfinished', durationSec: Date.now() / 1000 });
  const checkpoints = keepCheckpoints(history, soFar);
  const stored = [];
  for (let second = 1; second <= 10; second++) {
    await vi.advanceTimersByTimeAsync(1000);
    stored.push((await history.load(soFar())).value.durationSec);
    if (second === 7) checkpoints.stop();
  }
  expect(stored).toEqual([0, 0, 3, 3, 3, 6, 6, 6, 6, 6]);
});

test('late in an hour, a run is still stored after every entry', async () => {
  vi.useFakeTimers({ now: 3_000_000 });
  const soFar = vi.fn(() =>
    plainRun(1, { ending: 'unfinished', durationSec: Date.now() / 1000 }),
  );
  const checkpoints = keepCheckpoints(historyOn(new WatchedStore()), soFar);
  for (let second = 0; second < 59; second++) {
    checkpoints.writeSoon();
    await vi.advanceTimersByTimeAsync(1000);
  }
  checkpoints.stop();
  expect(soFar).toHaveBeenCalledTimes(1 + 59);
});
