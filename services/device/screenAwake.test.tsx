import { beforeEach, expect, jest, test } from '@jest/globals';

import { keepScreenAwake } from './screenAwake';

let mockRefuses = false;
const mockLocks = new Set<string>();
const mockStrayReleases: string[] = [];

// As in a browser, which grants a lock late or not at all.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag: string) {
    await new Promise((resolve) => setTimeout(resolve, 10));
    if (mockRefuses) throw new Error('Not allowed');
    mockLocks.add(tag);
  },
  async deactivateKeepAwake(tag: string) {
    if (!mockLocks.delete(tag)) mockStrayReleases.push(tag);
  },
}));

const waitForLocks = () => jest.runAllTimersAsync();

beforeEach(() => {
  jest.useFakeTimers();
  mockRefuses = false;
  mockLocks.clear();
  mockStrayReleases.length = 0;
});

test('the screen stays awake until the last of two locks is released', async () => {
  const [releaseFirst, releaseSecond] = [keepScreenAwake(), keepScreenAwake()];
  await waitForLocks();

  releaseFirst();
  await waitForLocks();
  expect(mockLocks.size).toBe(1);

  releaseSecond();
  await waitForLocks();
  expect(mockLocks.size).toBe(0);
});

test('a lock released before it is granted does not stay on', async () => {
  keepScreenAwake()();
  await waitForLocks();
  expect(mockLocks.size).toBe(0);
  expect(mockStrayReleases).toEqual([]);
});

test('a refused lock has nothing to release', async () => {
  mockRefuses = true;
  const release = keepScreenAwake();
  await waitForLocks();
  release();
  await waitForLocks();
  expect(mockStrayReleases).toEqual([]);
});
