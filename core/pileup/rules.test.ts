import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { driverOf } from '@/core/kinds';
import { sum } from '@/core/numbers';
import { Dice } from '@/core/random';
import { deductions } from '@/core/review/figures';
import { highestPossibleTotal } from '@/core/scoring/ceiling';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { anySeed, anySettings } from '@/core/testing/arbitraries';
import { bundledPool } from '@/data/bundledList';

import { sendsOf } from './send';

/** Plays a whole run with random entries, calling `look` at every step. */
function play(settings, seed, look = () => {}) {
  const driver = driverOf({ settings, seed, pool: bundledPool(seed) });
  const dice = new Dice(seed, 'test');
  const awarded = [];
  look(driver);
  while (!driver.completion) {
    driver.advanceTo(driver.elapsedMs + dice.between({ min: 1, max: 1900 }));
    look(driver);
    const [target] = dice.shuffled(driver.active);
    if (target && dice.chance(0.5)) {
      const text = dice.chance(0.6) ? target.call : target.call.slice(1);
      const [verdict] = driver.enter(text);
      if (verdict?.kind === 'copied') awarded.push(verdict.points);
    }
    look(driver);
  }
  return { ...driver.tally(), awarded };
}

const overRuns = (check, numRuns = 30) =>
  fc.assert(fc.property(anySettings, anySeed, check), { numRuns });

const gapsBetween = (values) =>
  [...values]
    .sort((a, b) => a - b)
    .map((v, i, all) => v - all[i - 1])
    .slice(1);

test('acceptance 4: speeds, strengths and pitches stay in range, and no call comes twice', () => {
  overRuns((settings, seed) => {
    const { results } = play(settings, seed);
    const half = Math.min(settings.pitchSpreadHz, 500) / 2;
    const strays = results.filter(
      ({ wpm, gainDb, pitchHz }) =>
        ![wpm, gainDb, pitchHz].every(Number.isInteger) ||
        Math.abs(wpm - settings.baseWpm) > 10 ||
        wpm < 5 ||
        wpm > 60 ||
        gainDb < -20 ||
        gainDb > 0 ||
        Math.abs(pitchHz - 750) > half,
    );
    expect(strays).toEqual([]);
    expect(new Set(results.map(({ call }) => call)).size).toBe(results.length);
  });
});

test('every speed within 10 WPM of the base occurs', () => {
  const settings = {
    ...DEFAULT_SETTINGS,
    callers: 10,
    baseWpm: 25,
    runLengthSec: 600,
  };
  const speeds = new Set(play(settings, 1).results.map(({ wpm }) => wpm));
  expect([speeds.size, Math.min(...speeds), Math.max(...speeds)]).toEqual([
    21, 15, 35,
  ]);
});

test.each([
  ['any settings', {}],
  ['ten callers in 300 Hz', { callers: 10, pitchSpreadHz: 300 }],
])('active callers, replacements too, are 30 Hz apart with %s', (_, forced) => {
  overRuns((settings, seed) => {
    let closest = Infinity;
    play({ ...settings, ...forced }, seed, ({ active }) => {
      const gaps = gapsBetween(active.map(({ pitchHz }) => pitchHz));
      closest = Math.min(closest, ...gaps);
    });
    expect(closest).toBeGreaterThanOrEqual(30);
  });
});

test('all are active from the start, and each place is refilled within 3 s', () => {
  overRuns((settings, seed) => {
    const lastSeen = new Map();
    play(settings, seed, ({ active, elapsedMs }) => {
      if (elapsedMs === 0) expect(active).toHaveLength(settings.callers);
      active.forEach(({ place }) => lastSeen.set(place, elapsedMs));
      expect(new Set(active.map(({ place }) => place)).size).toBe(
        active.length,
      );
      // It was last seen up to one step before it left.
      expect(elapsedMs - Math.min(...lastSeen.values())).toBeLessThan(
        3001 + 1900,
      );
    });
    expect(lastSeen.size).toBe(settings.callers);
  }, 30);
});

test('pans are even from -0.9 to 0.9, or all centred', () => {
  overRuns((settings, seed) => {
    const pans = [
      ...new Set(play(settings, seed).results.map(({ pan }) => pan)),
    ];
    if (!settings.binaural || settings.callers === 1) {
      return void expect(pans).toEqual([0]);
    }
    expect([pans.length, Math.min(...pans)]).toEqual([settings.callers, -0.9]);
    for (const gap of gapsBetween(pans)) {
      expect(gap).toBeCloseTo(1.8 / (settings.callers - 1), 5);
    }
  });
});

test('sends keep their pauses, their number, and the gap before a replacement', () => {
  overRuns((settings, seed) => {
    const leftAt = new Map();
    for (const caller of play(settings, seed).results) {
      const sends = sendsOf(caller);
      expect(sends.length).toBeLessThanOrEqual(settings.repeats ?? Infinity);
      sends.slice(1).forEach(({ startMs }, i) => {
        expect(Math.abs(startMs - sends[i].endMs - 1750)).toBeLessThan(751);
      });
      const startMs = sends[0]?.startMs;
      if (startMs !== undefined && leftAt.has(caller.place)) {
        expect(
          Math.abs(startMs - leftAt.get(caller.place) - 2000),
        ).toBeLessThan(1002);
      } else if (startMs !== undefined) {
        expect(startMs).toBeLessThanOrEqual(166 + 1500);
      }
      const endMs = sends.at(-1)?.endMs ?? 0;
      leftAt.set(
        caller.place,
        Math.max(endMs, caller.copiedAtMs ?? endMs + 4000),
      );
    }
  }, 30);
});

test('points add up, and never pass the ceiling that the server holds to', () => {
  overRuns((settings, seed) => {
    const { awarded, ...tally } = play(settings, seed);
    const copies = tally.results.filter(({ status }) => status === 'copied');
    expect(sum(awarded)).toBe(tally.total);
    expect(sum(copies.map(({ points }) => points))).toBe(tally.total);
    expect(sum(tally.results.map(({ points }) => points))).toBe(tally.total);
    expect(sum(copies.map(({ wpm }) => wpm))).toBe(tally.basePoints);
    expect(deductions(tally)).toBeGreaterThanOrEqual(0);
    expect(deductions(tally)).toBeLessThanOrEqual(
      2 * sum(copies.map((each) => each.wrongAttempts)),
    );
    expect(tally.total).toBeLessThanOrEqual(highestPossibleTotal(settings));
  });
});

test('planning ahead changes nothing, and foresees every send', () => {
  overRuns((settings, seed) => {
    const foreseen = new Set();
    const name = ({ station, startMs }) =>
      `${station.call} ${station.pitchHz} ${startMs}`;
    const planned = play(settings, seed, (driver) =>
      driver
        .forecast(driver.elapsedMs + 3000)
        .forEach((send) => foreseen.add(name(send))),
    );
    expect(planned).toEqual(play(settings, seed));
    const sends = planned.results.flatMap(sendsOf);
    expect(sends.filter((send) => !foreseen.has(name(send)))).toEqual([]);
  }, 30);
});
