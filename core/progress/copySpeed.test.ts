import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { sendAt } from '@/core/pileup/send';
import { simulatedRun } from '@/tools/simulation/operator';
import { copySpeedTrial } from '@/tools/simulation/trials';

import { copySpeedFrom } from './copySpeed';
import { evidenceIn, measuresSpeed } from './evidence';

describe('the evidence in a run', () => {
  // Each speed names one caller. Every send here lasts between 1 and 4 s.
  const caller = (wpm, sends, copiedAtMs = null) => ({
    call: 'K1ABC',
    farnsworthWpm: null,
    wpm,
    sends,
    copiedAtMs,
  });
  const evidence = (...results) => evidenceIn({ results, endedAtMs: 60_000 });

  test('the send that led to a copy succeeds, and those before it fail', () => {
    expect(evidence(caller(20, [0, 6000, 12_000], 16_000))).toEqual([
      [20, 1, 2],
    ]);
  });

  test('a send that goes on after its copy is no failure', () => {
    expect(evidence(caller(20, [0, 6000, 12_000], 6500))).toEqual([[20, 1, 0]]);
  });

  test('a send is no failure while the operator follows or types another', () => {
    expect(
      evidence(caller(20, [0], 6000), caller(21, [1000]), caller(22, [5900])),
    ).toEqual([[20, 1, 0]]);
  });

  test('failures that overlap share one failure', () => {
    expect(
      evidence(caller(20, [0]), caller(21, [500]), caller(22, [9000])),
    ).toEqual([
      [20, 0, 0.5],
      [21, 0, 0.5],
      [22, 0, 1],
    ]);
  });

  test('a send that ends in the last 2 s is no failure', () => {
    const lastStart = 58_000 - Math.ceil(sendAt(caller(20), 0).endMs);
    expect(evidence(caller(20, [lastStart]))).toEqual([[20, 0, 1]]);
    expect(evidence(caller(20, [lastStart + 2]))).toEqual([]);
  });

  test('runs that memory inflates, and idle runs, are left out', () => {
    const run = simulatedRun(1);
    const set = (changes) => ({ ...run, setup: { ...run.setup, ...changes } });
    const counted = [run, set({ mode: 'ladder' }), set({ mode: 'tape' })];
    expect(counted.map(measuresSpeed)).toEqual([true, true, true]);
    const leftOut = [
      set({ callSource: 'weakSpots' }),
      set({ callSource: 'list:0a' }),
      { ...set({ mode: 'tape' }), heardBefore: true },
      { ...run, durationSec: 5 },
      simulatedRun(1, {}, 0),
    ];
    expect(leftOut.filter(measuresSpeed)).toEqual([]);
  });
});

describe('the figure', () => {
  const from10To30 = (counts) =>
    upTo(21).map((n) => [10 + n, ...counts(10 + n)]);

  test('too few sends give none', () => {
    expect(copySpeedFrom([])).toEqual({ kind: 'tooFew', sends: 0 });
    expect(copySpeedFrom([[20, 20, 19.5]]).kind).toBe('tooFew');
  });

  test('it is only a bound when nothing was too fast, or nothing slow enough', () => {
    const fit = (counts) => copySpeedFrom(from10To30(counts));
    expect(fit(() => [9, 1])).toEqual({ kind: 'above', wpm: 30 });
    expect(fit(() => [0, 10])).toEqual({ kind: 'below', wpm: 10 });
    expect(copySpeedFrom([[18, 90, 10]])).toEqual({ kind: 'above', wpm: 18 });
  });

  test('its margin narrows as the evidence grows', () => {
    const [little, much] = [1, 20].map((times) =>
      copySpeedFrom(
        from10To30((wpm) => {
          const share = 0.9 / (1 + Math.exp((wpm - 22) / 2.5));
          return [2 * times * share, 2 * times * (1 - share)];
        }),
      ),
    );
    expect(Math.abs(much.wpm - 22)).toBeLessThanOrEqual(0.5);
    expect(much.marginWpm).toBeLessThan(little.marginWpm / 2);
  });

  test('it is always a number near the speeds that were heard', () => {
    const count = fc.integer({ min: 0, max: 3000 });
    const counts = fc.uniqueArray(
      fc.tuple(fc.integer({ min: 5, max: 60 }), count, count),
      { selector: ([wpm]) => wpm, minLength: 1, maxLength: 8 },
    );
    fc.assert(
      fc.property(counts, (unsorted) => {
        const evidence = unsorted.sort((a, b) => a[0] - b[0]);
        const speed = copySpeedFrom(evidence);
        fc.pre(speed.kind === 'measured');
        expect(speed.wpm).toBeGreaterThanOrEqual(evidence[0][0]);
        expect(speed.wpm).toBeLessThanOrEqual(evidence.at(-1)[0] + 1.5);
        expect(speed.marginWpm).toBeGreaterThanOrEqual(1);
      }),
      { numRuns: 40 },
    );
  });
});

// The benchmark suite `copySpeed` makes the full tables.
describe('against model operators', () => {
  const LIMITS = [12, 18, 24, 30, 38, 45];

  test('ten runs find the limit within 2 WPM nine times in ten, and a gain of 4', () => {
    const trials = [1, 3, 6, 10].flatMap((callers) =>
      LIMITS.map((limit) => {
        const seed = 100 * limit + callers;
        const shown = copySpeedTrial([limit, limit + 4], callers, seed);
        const [before, after] = shown.map(({ wpm }) => wpm);
        return { error: Math.abs(before - limit), gain: after - before };
      }),
    );
    const share = (holds) => trials.filter(holds).length / trials.length;
    expect(share(({ error }) => error <= 2)).toBeGreaterThanOrEqual(0.9);
    expect(share(({ gain }) => gain >= 2)).toBeGreaterThanOrEqual(0.9);
  });
});
