import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { isPublishable, isRanked } from '@/core/kinds';
import { drillPlan } from '@/core/kinds/drill';
import { upTo } from '@/core/numbers';
import { rerun } from '@/core/rerun';
import { DEFAULT_OPTIONS, DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { bundledGroups, bundledList } from '@/data/bundledList';
import { playedRun, simulatedRun } from '@/tools/simulation/operator';

import { listenedMisses } from './attention';
import { digestOf } from './digest';
import {
  drillListNamed,
  missesId,
  missesList,
  weakSpotsId,
  weakSpotsListOf,
} from './drill';
import {
  confusionTrends,
  callStatesOf,
  dueCalls,
  dueDrill,
  weakSpotsIn,
} from './weakSpots';

const drawn = (list, seed, turns, filters = DEFAULT_OPTIONS) => {
  const pool = list.pool(seed, filters);
  return upTo(turns).flatMap((turn) => pool(turn)?.call ?? []);
};
const drillFor = (pairs, calls = [], groups = bundledGroups) =>
  weakSpotsListOf(
    weakSpotsId(
      pairs.map(([sent, typed]) => ({ sent, typed })),
      calls,
    ),
    groups,
  );
const digest = (fields) => ({
  missed: [],
  clean: [],
  mistyped: [],
  confusions: [],
  ...fields,
});

describe('missed calls', () => {
  const OUTCOMES = {
    missed: digest({ missed: ['K1ABC'] }),
    clean: digest({ clean: ['K1ABC'] }),
    corrected: digest({ mistyped: ['K1ABC'] }),
    unheard: digest({}),
  };

  test('a call is due from a miss until its second clean copy', () => {
    const outcomes = fc.array(fc.constantFrom(...Object.keys(OUTCOMES)));
    fc.assert(
      fc.property(outcomes, (oldestFirst) => {
        let owed = 0;
        for (const outcome of oldestFirst) {
          if (outcome === 'missed') owed = 2;
          if (outcome === 'clean') owed--;
        }
        const recent = oldestFirst.map((name) => OUTCOMES[name]).reverse();
        expect(dueCalls(recent, DEFAULT_OPTIONS)).toEqual(
          owed > 0 ? ['K1ABC'] : [],
        );
      }),
    );
  });

  test('a call with one clean copy is not crowded out by new misses', () => {
    const crowd = drawn(bundledList, 5, 80);
    const recent = [digest({ missed: crowd }), OUTCOMES.clean, OUTCOMES.missed];
    const list = weakSpotsListOf(
      weakSpotsIn(recent, DEFAULT_OPTIONS),
      bundledGroups,
    );
    expect(drawn(list, 1, 12)).toContain('K1ABC');
  });

  test('a drill is due once three calls wait and three other runs have passed', () => {
    const setup = DEFAULT_RUN_SETTINGS;
    const run = digest({ setup, missed: ['K1A', 'K2A', 'K3A'] });
    const fewer = { ...run, missed: ['K1A', 'K2A'] };
    const drilled = { ...run, ...drillPlan(setup) };
    expect(dueDrill([run, run, run], setup)).toEqual(drillPlan(setup));
    expect(dueDrill([run, run], setup)).toBeNull();
    expect(dueDrill([fewer, fewer, fewer], setup)).toBeNull();
    expect(dueDrill([run, run, drilled], setup)).toBeNull();
  });

  test('no drill follows a Ladder, and none takes its single send', () => {
    const setup = DEFAULT_RUN_SETTINGS;
    const ladder = { ...setup, mode: 'ladder', callers: 1, repeats: 1 };
    const run = digest({ setup, missed: ['K1A', 'K2A', 'K3A'] });
    expect(dueDrill([run, run, run], ladder)).toBeNull();
    expect(dueDrill([{ ...run, setup: ladder }, run, run], setup)).toBeNull();
    expect(drillPlan(ladder).setup.repeats).toBe(3);
  });

  test("a run's calls wait, and retire, as later drills copy them", () => {
    const run = simulatedRun(2, {}, 0.3);
    const [first, second, ...others] = listenedMisses(run);
    const copied = { status: 'copied', wrongAttempts: 0, wrongTexts: [] };
    const drill = {
      ...run,
      ...drillPlan(run.setup),
      results: [first, second].map((caller) => ({ ...caller, ...copied })),
    };
    const recent = [
      digestOf(drill),
      digest({ clean: [first.call] }),
      digestOf(run),
    ];
    expect(callStatesOf(run, recent)).toEqual({
      retired: [first],
      waiting: [second, ...others],
    });
    expect(callStatesOf(drill, recent)).toMatchObject({
      retired: [{ call: first.call }],
      waiting: [{ call: second.call }],
    });
  });

  test('a caller whom the end cut off was not missed', () => {
    const run = simulatedRun(3, { callers: 10 });
    const cutOff = run.results.filter((each) => each.cutOff);
    expect(cutOff).not.toEqual([]);
    for (const { call } of cutOff) {
      expect(digestOf(run).missed).not.toContain(call);
      expect(missesId(run)).not.toContain(call);
    }
  });

  test('"Practise these" sends just the misses, at their own speeds', () => {
    const run = simulatedRun(2, {}, 0.3);
    const speeds = (results) =>
      Object.fromEntries(results.map(({ call, wpm }) => [call, wpm]));
    const misses = listenedMisses(run);
    const list = missesList(missesId(run));
    const settings = drillPlan({ ...run.setup, runLengthSec: 600 }).setup;
    const copyAll = (driver) => {
      driver.advanceTo(driver.elapsedMs + 2000);
      driver.active.forEach(({ call }) => driver.enter(call));
    };
    const drill = playedRun(9, settings, copyAll, list.pool(9, settings));
    expect(misses.length).toBeGreaterThan(3);
    expect(speeds(drill.results)).toEqual(speeds(misses));
    expect(drill.ending).toBe('poolExhausted');
    expect([isRanked(drill), isPublishable(drill)]).toEqual([false, false]);

    const pool = drillListNamed(list.id, new Map()).pool(9, settings);
    expect(drill).toMatchObject(
      rerun({ settings, seed: 9, pool }, drill.log, drill.endedAtMs),
    );
    expect(drillListNamed(run.listId, new Map())).toBeUndefined();
  });
});

describe('the weak spots', () => {
  const shareOf = (character, calls) => {
    const text = calls.join('');
    return (text.split(character).length - 1) / text.length;
  };
  const ordinary = drawn(bundledList, 1, 20_000);
  const missed = ordinary.slice(0, 40);

  test.each([
    [['SH'], 'SH'],
    [['KA'], 'KA'],
    [['/X'], '/X'],
    [['H5', 'SH', 'B6'], 'H5SB6'],
    [['V4', '1J', 'QY'], 'V41JQY'],
    // The commonest characters leave no room for a second pair.
    [['AK', 'DW'], 'AK'],
  ])('%j: each of %s comes at least twice as often', (pairs, characters) => {
    const list = drillFor(pairs, missed);
    const calls = upTo(8).flatMap((seed) => drawn(list, seed, 30));
    for (const character of characters) {
      expect(
        shareOf(character, calls) / shareOf(character, ordinary),
        character,
      ).toBeGreaterThanOrEqual(2);
    }
  });

  test('missed calls take every other turn, from the first', () => {
    const calls = drawn(drillFor(['SH'], missed), 1, 20);
    expect(calls.map((call) => missed.includes(call))).toEqual(
      upTo(20).map((turn) => turn % 2 === 0),
    );
  });

  test('with no history they are bundled calls', () => {
    const list = weakSpotsListOf(weakSpotsIn([]), bundledGroups);
    expect(new Set(drawn(list, 1, 200)).size).toBe(200);
  });

  test('the filters hold for missed calls too, and no call comes twice', () => {
    const groups = [
      { weight: 1, callLength: 4, calls: 'K1SHW1AWN2HHK/1S' },
      { weight: 3, callLength: 6, calls: 'DL1SSH' },
    ];
    const list = drillFor(['SH'], ['W1AW', 'G/W1', 'DL9XYZ', 'G4A'], groups);
    const filters = { longestCall: 4, noPortables: true };
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        expect(drawn(list, seed, 10, filters).sort()).toEqual([
          'G4A',
          'K1SH',
          'N2HH',
          'W1AW',
        ]);
      }),
      { numRuns: 20 },
    );
  });

  test('a drill is neither a Ladder nor a tape', () => {
    expect(
      drillPlan({ ...DEFAULT_RUN_SETTINGS, mode: 'tape', tape: 'code' }).setup,
    ).toEqual({ ...DEFAULT_RUN_SETTINGS, callSource: 'weakSpots' });
  });

  test('a confusion is set against earlier runs by rate, not by count', () => {
    const withCalls = (clean, startedAt = '2027-01-11T20:00:00Z') =>
      digest({
        startedAt,
        clean: [...Array(clean).fill('K1SS'), 'W1AW'],
        mistyped: ['G4S'],
        confusions: [{ sent: 'S', typed: 'H', count: 1 }],
      });
    const lately = Array(20).fill(withCalls(9));
    expect(
      confusionTrends([
        ...lately,
        ...Array(20).fill(withCalls(1, '2027-01-10T20:00:00Z')),
      ]),
    ).toEqual([
      { sent: 'S', typed: 'H', count: 20, percent: 10, earlierPercent: 50 },
    ]);
    expect(confusionTrends(lately.slice(0, 3))).toMatchObject([
      { count: 3, earlierPercent: null },
    ]);
    const sameEvening = Array(20).fill(withCalls(1, '2027-01-11T18:00:00Z'));
    expect(confusionTrends([...lately, ...sameEvening])).toMatchObject([
      { earlierPercent: null },
    ]);
  });
});
