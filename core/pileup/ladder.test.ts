import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { driverOf } from '@/core/kinds';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { anySeed } from '@/core/testing/arbitraries';
import { anyRunSettings, playLive, scenarioOf } from '@/core/testing/played';

import { settledWpm } from './ladder';

const ladder = (changes, seed = 1) =>
  driverOf(
    scenarioOf(
      {
        ...DEFAULT_RUN_SETTINGS,
        mode: 'ladder',
        callers: 1,
        repeats: 1,
        ...changes,
      },
      seed,
    ),
  );

function copyEveryone(driver) {
  while (!driver.completion) {
    driver.advanceTo(driver.elapsedMs + 100);
    const [caller] = driver.active;
    if (caller?.state === 'sending') driver.enter(caller.call);
  }
  return driver.tally().results.map(({ wpm }) => wpm);
}

test('each copy raises the next caller by one, up to 60 WPM', () => {
  const speeds = copyEveryone(ladder({ baseWpm: 50 }));
  expect(speeds.slice(0, 13)).toEqual([
    50, 51, 52, 53, 54, 55, 56, 57, 58, 59, 60, 60, 60,
  ]);
});

test('each miss lowers the next caller by one, down to 5 WPM', () => {
  const driver = ladder({ baseWpm: 10, runLengthSec: 300 });
  driver.advanceTo(300_000);
  const speeds = driver.tally().results.map(({ wpm }) => wpm);
  expect(speeds.slice(0, 8)).toEqual([10, 9, 8, 7, 6, 5, 5, 5]);
});

test('a caller who sent only while another was being copied costs no rung', () => {
  const driver = ladder({ callers: 2 });
  const [copied, missed] = driver.active;
  driver.advanceTo(3500);
  driver.enter(copied.call);
  while (missed.state !== 'done') driver.advanceTo(driver.elapsedMs + 10);
  expect(driver.tally().rungs.map(({ wpm }) => wpm)).toEqual([20, 21]);
});

test('a copy never changes a caller who joins within 50 ms of it', () => {
  let raised = 0;
  for (let seed = 1; seed <= 30; seed++) {
    for (const earlyMs of [20, 50, 51]) {
      const driver = ladder({ callers: 2, repeats: 5 }, seed);
      const [first, second] = driver.active;
      driver.advanceTo(200);
      driver.enter(first.call);
      const joining = () =>
        driver.forecast(20_000).find(({ station }) => station.id === 2);
      const { startMs } = joining();
      driver.advanceTo(startMs - earlyMs);
      driver.enter(second.call);
      expect(joining().station.wpm).toBe(earlyMs > 50 ? 22 : 21);
      raised += Number(earlyMs > 50);
    }
  }
  expect(raised).toBe(30);
});

test('rungs move by one within 5 to 60 WPM, and callers always give up', () => {
  fc.assert(
    fc.property(anyRunSettings('ladder'), anySeed, (settings, seed) => {
      const { rungs } = playLive(scenarioOf(settings, seed)).tally;
      expect([rungs[0], settings.repeats === null]).toEqual([
        { atMs: 0, wpm: settings.baseWpm },
        false,
      ]);
      rungs.slice(1).forEach(({ atMs, wpm }, i) => {
        expect([
          Math.abs(wpm - rungs[i].wpm),
          atMs >= rungs[i].atMs,
          wpm >= 5 && wpm <= 60,
        ]).toEqual([1, true, true]);
      });
    }),
    { numRuns: 15 },
  );
});

test('the settled speed is the mean rung over the second half', () => {
  const rungs = [
    { atMs: 0, wpm: 10 },
    { atMs: 20_000, wpm: 20 },
    { atMs: 90_000, wpm: 30 },
  ];
  expect(settledWpm(rungs, 120_000)).toBe(25);
});
