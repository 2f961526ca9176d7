import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { driverOf } from '@/core/kinds';
import { upTo } from '@/core/numbers';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { anySeed } from '@/core/testing/arbitraries';
import { anyRunSettings, playLive, scenarioOf } from '@/core/testing/played';

import { settledWpm, shrinkingSteps } from './ladder';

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

test('each copy raises the next caller by a quarter, up to 60 WPM', () => {
  const speeds = copyEveryone(ladder({ baseWpm: 20 }));
  expect(speeds.slice(0, 8)).toEqual([20, 25, 31, 39, 49, 60, 60, 60]);
});

test('each miss lowers the next caller by a quarter, down to 5 WPM', () => {
  const driver = ladder({ baseWpm: 10, runLengthSec: 300 });
  driver.advanceTo(300_000);
  const speeds = driver.tally().results.map(({ wpm }) => wpm);
  expect(speeds.slice(0, 8)).toEqual([10, 7, 5, 5, 5, 5, 5, 5]);
});

test('a caller who sent only while another was being copied costs no rung', () => {
  const driver = ladder({ callers: 2 });
  const [copied, missed] = driver.active;
  driver.advanceTo(3500);
  driver.enter(copied.call);
  while (missed.state !== 'done') driver.advanceTo(driver.elapsedMs + 10);
  expect(driver.tally().rungs.map(({ wpm }) => wpm)).toEqual([20, 25]);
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
      expect(joining().station.wpm).toBe(earlyMs > 50 ? 31 : 25);
      raised += Number(earlyMs > 50);
    }
  }
  expect(raised).toBe(30);
});

test('rungs move within 5 to 60 WPM, and callers always give up', () => {
  fc.assert(
    fc.property(anyRunSettings('ladder'), anySeed, (settings, seed) => {
      const { rungs } = playLive(scenarioOf(settings, seed)).tally;
      expect([rungs[0], settings.repeats === null]).toEqual([
        { atMs: 0, wpm: settings.baseWpm },
        false,
      ]);
      rungs.slice(1).forEach(({ atMs, wpm }, i) => {
        expect([
          wpm !== rungs[i].wpm,
          atMs >= rungs[i].atMs,
          wpm >= 5 && wpm <= 60,
        ]).toEqual([true, true, true]);
      });
    }),
    { numRuns: 15 },
  );
});

test('steps shrink with each turn, to 4% of the speed', () => {
  const stepAfter = (turns) =>
    shrinkingSteps(
      upTo(turns + 1).map((n) => ({ wpm: (turns - n) % 2 ? 60 : 48 })),
      1,
    );
  expect([0, 1, 2, 3, 20].map(stepAfter)).toEqual([12, 6, 4, 3, 2]);
});

test('the settled speed is the mean rung over the second half', () => {
  const rungs = [
    { atMs: 0, wpm: 10 },
    { atMs: 20_000, wpm: 20 },
    { atMs: 90_000, wpm: 30 },
  ];
  expect(settledWpm(rungs, 120_000)).toBe(25);
});
