import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import type { VolumeResult } from 'react-native-volume-manager';

import { fakeAppState } from './testing/appState';
import { watchMuted } from './volume';

let mockVolume = 0;
const mockListeners = new Set<(result: VolumeResult) => void>();

jest.mock('react-native-volume-manager', () => ({
  getVolume: async () => ({ volume: mockVolume }),
  addVolumeListener(listener: (result: VolumeResult) => void) {
    mockListeners.add(listener);
    // As on Android, where removing one listener ends the events for all.
    return { remove: () => mockListeners.clear() };
  },
}));

const setAppState = fakeAppState();
const emit = (result: VolumeResult) =>
  mockListeners.forEach((listener) => listener(result));
const waitForReadings = () => jest.runAllTimersAsync();
const stops: (() => void)[] = [];

function watchFrom(volume: number) {
  mockVolume = volume;
  const reports: boolean[] = [];
  const stop = watchMuted((muted) => reports.push(muted));
  stops.push(stop);
  return { reports, stop };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => stops.splice(0).forEach((stop) => stop()));

test.each([
  [0, true],
  [0.05, false],
])(
  'a starting volume of %d is reported as muted: %s',
  async (volume, muted) => {
    const { reports } = watchFrom(volume);
    await waitForReadings();
    expect(reports).toEqual([muted]);
  },
);

test('a first reading of 0 that does not last is never reported', async () => {
  const { reports } = watchFrom(0);
  await jest.advanceTimersByTimeAsync(100);
  mockVolume = 0.5;
  await waitForReadings();
  expect(reports).toEqual([false]);
});

test('each change to or from zero is reported once', async () => {
  const { reports } = watchFrom(0.5);
  await waitForReadings();
  for (const volume of [0.25, 0, 0, 0.25, 0.5]) emit({ volume });
  expect(reports).toEqual([false, true, false]);
});

test("Android's ringer is not the media volume", async () => {
  const { reports } = watchFrom(0.5);
  await waitForReadings();
  emit({ volume: 0, type: 'ring' });
  expect(reports).toEqual([false]);
  emit({ volume: 0, type: 'music' });
  expect(reports).toEqual([false, true]);
});

test('a change outranks a reading that began before it', async () => {
  const { reports } = watchFrom(0);
  emit({ volume: 0.5 });
  await waitForReadings();
  expect(reports).toEqual([false]);
});

test('a change made while the app was away is found on its return', async () => {
  const { reports } = watchFrom(0.5);
  await waitForReadings();
  mockVolume = 0;
  setAppState('active');
  await waitForReadings();
  expect(reports).toEqual([false, true]);
});

test('a stopped watcher hears nothing more, and another carries on', async () => {
  const stopped = watchFrom(0);
  const other = watchFrom(0);
  stopped.stop();
  setAppState('active');
  await waitForReadings();
  emit({ volume: 0.5 });

  expect(stopped.reports).toEqual([]);
  expect(other.reports).toEqual([true, false]);
  other.stop();
  expect(mockListeners.size).toBe(0);
});
