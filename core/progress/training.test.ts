// What Progress, the drills and the Ladder say of model operators.
import { expect, test } from 'vitest';

import { bestOf, summaryOf } from '@/core/bests/group';
import { figureOf, runSettingsOf, whyUncounted } from '@/core/kinds';
import { ladderBound } from '@/core/kinds/ladder';
import { upTo } from '@/core/numbers';
import { wasMissed } from '@/core/review/figures';
import { DEFAULT_OPTIONS, DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { scripted } from '@/core/testing/scripted';
import { weekStart } from '@/services/progress/calendar';
import { modelWithLimit, runByModel } from '@/tools/simulation/modelOperator';
import { ladderError, lateTypingTrial } from '@/tools/simulation/trials';

import { listenedMisses } from './attention';
import { digestOf } from './digest';
import { missesId, missesList } from './drill';
import { overviewOf } from './overview';
import { dueCalls } from './weakSpots';
import { byWeek, firstHearing, measuredWpm } from './week';

test.each([1, 2, 3, 4, 8])(
  'a Ladder started with %i callers settles within 2 WPM of the limit',
  (callers) => {
    const errors = upTo(9).map((seed) =>
      ladderError(20, seed, { callers, baseWpm: 24, runLengthSec: 300 }),
    );
    expect(errors.sort((a, b) => a - b)[4]).toBeLessThanOrEqual(2);
  },
);

test.each([12, 20, 30, 40, 45, 50])(
  'the Ladder as shipped finds a limit of %i WPM',
  (limit) => {
    const errors = upTo(21).map((seed) => ladderError(limit, seed));
    expect(errors.sort((a, b) => a - b)[10]).toBeLessThanOrEqual(2);
    expect(errors[18]).toBeLessThan(Infinity);
  },
);

test.each([
  [200, { kind: 'above', wpm: 60 }],
  [-200, { kind: 'below', wpm: 6 }],
])(
  'a Ladder that never turns round gives a bound and no best',
  (limit, bound) => {
    const model = { ...modelWithLimit(limit, 1), ceiling: 1, typingMs: 400 };
    const run = runByModel(1, { mode: 'ladder', callers: 1 }, model);
    expect(ladderBound(run)).toEqual(bound);
    expect(bestOf([summaryOf(run)])).toBeNull();
    expect(ladderBound({ ...run, complete: false })).toBeNull();
  },
);

test('a Ladder has no Farnsworth spacing, and the default one is as it was', () => {
  const ladder = { ...DEFAULT_RUN_SETTINGS, mode: 'ladder' };
  expect(runSettingsOf({ ...ladder, farnsworthWpm: 10 })).toEqual(ladder);
});

const climb = (limit, seed) =>
  runByModel(seed, { mode: 'ladder' }, modelWithLimit(limit, 1));

test('the faster climb is the best, whatever its points', () => {
  const [slow, fast] = [{ ...climb(24, 1), total: 9000 }, climb(40, 2)];
  expect(bestOf([slow, fast].map(summaryOf))).toMatchObject({
    id: fast.id,
    figure: figureOf(fast),
  });
  expect(figureOf(fast)).toBeGreaterThan(28);
  expect(figureOf(fast)).toBeLessThan(45);
});

test('a Ladder that is incomplete, or has too few copies, has no settled speed', () => {
  const run = climb(24, 1);
  const few = {
    ...run,
    results: run.results.filter(({ points }) => points).slice(0, 2),
  };
  expect([{ ...run, complete: false }, few].map(figureOf)).toEqual([
    null,
    null,
  ]);
  expect(whyUncounted(few, 'bests')).toBe('unsettled');
});

test.each([
  [15, 'slow'],
  [22, 'medium'],
  [33, 'fast'],
])('typing 15 s late moves a copy speed of %i by under 1 WPM', (limit, speed) =>
  expect(Math.abs(lateTypingTrial(limit, speed, 15_000, 1))).toBeLessThan(1),
);

test('a learner who goes from 8 to 13 WPM in 48 first lessons sees that rise', () => {
  const lesson = {
    callers: 1,
    baseWpm: 18,
    repeats: 5,
    speedSpread: 0,
    farnsworthWpm: 10,
    longestCall: 4,
  };
  const runs = upTo(48).map((n) => {
    const week = Math.floor(n / 6);
    const run = runByModel(n, lesson, modelWithLimit(8 + (5 * week) / 7, 1));
    return {
      ...run,
      startedAt: new Date(2026, 0, 5 + 7 * week + (n % 6), 12).toISOString(),
    };
  });
  const index = { ...runs[0], runs: runs.map(digestOf) };
  const { speed, spaced, weeks } = overviewOf([index], '2027', weekStart, null);
  const speeds = byWeek(weeks, measuredWpm(spaced)).map(({ value }) => value);
  const shares = byWeek(weeks, firstHearing).map(({ value }) => value);
  expect([spaced, speed.kind, speeds.length]).toEqual([true, 'measured', 8]);
  expect(Math.abs(speeds[0] - 8)).toBeLessThanOrEqual(2);
  expect(Math.abs(speeds[7] - 13)).toBeLessThanOrEqual(2);
  expect(speeds[7] - speeds[0]).toBeGreaterThanOrEqual(3);
  expect(shares[7] - shares[0]).toBeGreaterThan(20);
});

const CONTEST = { callers: 4, baseWpm: 28, runLengthSec: 300, repeats: 2 };

test('calls that came while others were being copied are not drilled', () => {
  const run = runByModel(1, CONTEST, {
    ...modelWithLimit(70, 1),
    ceiling: 0.98,
  });
  const missed = run.results.filter(wasMissed).length;
  expect(missed).toBeGreaterThan(40);
  expect(listenedMisses(run).length).toBeLessThan(missed / 5);
});

test('mistyped calls come first in a drill of misses', () => {
  const run = runByModel(1, CONTEST, modelWithLimit(24, 1));
  const misses = listenedMisses(run);
  const pool = missesList(missesId(run)).pool(5, DEFAULT_OPTIONS);
  const mistyped = misses.map((_, turn) =>
    Math.sign(
      misses.find(({ call }) => call === pool(turn).call).wrongAttempts,
    ),
  );
  expect(mistyped.join('')).toMatch(/^1+0+$/);
});

test('a call that the filters leave out is not waiting', () => {
  const recent = [{ clean: [], missed: ['EA8/DK1AX', 'K1AB', 'DL1ABC'] }];
  expect(dueCalls(recent, { longestCall: 5, noPortables: true })).toEqual([
    'K1AB',
  ]);
});

test('a stop cuts off everyone who was still calling, and nobody who had given up', () => {
  const fates = [3, 1].map((repeats) => {
    const driver = scripted(['K1ABC', 'W2XYZ'], { callers: 1, repeats });
    driver.advanceTo(11_000);
    return driver.tally().results[0].cutOff;
  });
  expect(fates).toEqual([true, false]);
});
