import { describe, expect, test } from 'vitest';

import { versionOf } from '@/core/kinds';
import { DEFAULT_SETTINGS } from '@/core/settings';

import { compareRun } from './comparison';
import { bestOf, summaryOf } from './group';
import { arrangeBests } from './listing';

/** Runs in order; null is an incomplete one with a huge total. */
const runsOf = (...totals) =>
  totals.map((total, i) => ({
    id: `run${i}`,
    startedAt: `2027-01-0${i + 1}T00:00:00.000Z`,
    setup: DEFAULT_SETTINGS,
    complete: total !== null,
    total: total ?? 9999,
  }));

describe('a run against its group', () => {
  const runs = runsOf(null, 200, 250, 250, 180);
  test.each([
    [0, null],
    [1, { outcome: 'short', margin: 50, rank: 3, outOf: 4 }],
    [2, { outcome: 'tie', margin: 0, rank: 1, outOf: 4 }],
    [3, { outcome: 'tie', margin: 0, rank: 2, outOf: 4 }],
    [4, { outcome: 'short', margin: 70, rank: 4, outOf: 4 }],
  ])('run %i is %j', (index, expected) => {
    expect(compareRun(runs[index], runs.map(summaryOf))).toEqual(expected);
  });

  test('a run after one with no copy is the only one ranked, and not called the first', () => {
    const both = runsOf(0, 200);
    expect(compareRun(both[1], both.map(summaryOf)).outcome).toBe('only');
  });

  test('on a tie the earlier stays best', () => {
    expect(bestOf(runs.map(summaryOf)).id).toBe('run2');
  });

  test('a run with no copy, a drill and a tape heard before are no best, but keep their totals', () => {
    const [nothing, drill, again] = runsOf(0, 300, 400);
    drill.setup = { ...DEFAULT_SETTINGS, callSource: 'weakSpots' };
    again.setup = { ...DEFAULT_SETTINGS, mode: 'tape' };
    again.heardBefore = true;
    const summaries = [nothing, drill, again].map(summaryOf);
    expect(bestOf(summaries)).toBeNull();
    expect(summaries.map(({ figure }) => figure)).toEqual([0, 300, 400]);
    expect(compareRun(drill, summaries)).toBeNull();
  });

  test('a run that is not yet stored is compared all the same', () => {
    expect(compareRun(runs[2], [summaryOf(runs[1])])).toMatchObject({
      outcome: 'best',
      outOf: 2,
    });
  });
});

test('the list sorts and filters, with other versions and tapes apart, and a setup dated ahead as the oldest', () => {
  const summary = (name, algoVersion, callers, total, day, tape = null) => ({
    setupSignature: name,
    algoVersion,
    setup: { callers, tape, mode: tape ? 'tape' : 'pileup' },
    best: { figure: total },
    runCount: 1,
    lastPlayedAt: `2027-01-0${day}`,
  });
  const all = [
    summary('old', 1, 3, 900, 9),
    summary('high', 2, 3, 500, 1),
    summary('misdated', 2, 3, 50, 9),
    summary('late', 2, 6, 100, 2),
    summary('tape', 2, 3, 40, 8, '2027-01-08-slow'),
  ];
  const names = (view) =>
    Object.values(arrangeBests(all, view, '2027-01-08')).map((list) =>
      list.map((each) => each.setupSignature),
    );
  expect(names({ order: 'recent' })).toEqual([
    ['late', 'high', 'misdated'],
    ['old'],
    ['tape'],
  ]);
  expect(names({ order: 'score' })).toEqual([
    ['high', 'late', 'misdated'],
    ['old'],
    ['tape'],
  ]);
  expect(names({ order: 'score', callers: 6 })).toEqual([['late'], [], []]);
});

test('kinds whose rules differ in version are still listed by recency', () => {
  const all = ['pileup', 'ladder', 'pileup'].map((mode, day) => ({
    algoVersion: versionOf({ mode }),
    setup: { mode },
    runCount: 1,
    lastPlayedAt: `2027-01-0${day + 1}`,
  }));
  const { current } = arrangeBests(all, { order: 'recent' }, '2027-01-08');
  expect(all[0].algoVersion).not.toBe(all[1].algoVersion);
  expect(current).toEqual(all.toReversed());
});
