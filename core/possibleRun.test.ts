import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { runFrom } from '@/core/kinds';
import { busiestRun } from '@/tools/simulation/operator';
import { runStartFor } from '@/tools/simulation/runStart';

import { isPossible } from './possibleRun';
import { anySeed } from './testing/arbitraries';
import {
  anyListener,
  anyRunSettings,
  playLive,
  scenarioOf,
} from './testing/played';

/** A short own list, or a drill, whose callers keep a speed of their own. */
const FEW = [
  { call: 'K1A', wpm: 60, gainDb: -20 },
  { call: 'VP2E/DL1ABCDEFGH/QRP', wpm: 5 },
  { call: 'E5E' },
];

test('every run that is really played is possible, wherever it stops', () => {
  const anyPlay = fc.record({
    settings: anyRunSettings('pileup', 'ladder', 'tape', 'onAir'),
    listener: anyListener,
    seed: anySeed,
    few: fc.boolean(),
    stopAtMs: fc.oneof(fc.nat(60_000), fc.constantFrom(0, Infinity)),
  });
  fc.assert(
    fc.property(anyPlay, ({ settings, listener, seed, few, stopAtMs }) => {
      const scenario = scenarioOf({ ...settings, ...listener }, seed);
      if (few) scenario.pool = (turn) => FEW[turn];
      const { tally, driver } = playLive(scenario, {
        handSeed: seed,
        stopAtMs,
      });
      const start = runStartFor(scenario.settings, seed);
      return isPossible(runFrom(start, tally, driver.completion ?? 'stopped'));
    }),
    { numRuns: 100 },
  );
});

test('the busiest run is possible', () => {
  expect(isPossible(busiestRun(1))).toBe(true);
});
