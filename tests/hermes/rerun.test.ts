import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { dailyTape } from '@/core/tape/daily';
import { makeTape } from '@/core/tape/madeCode';
import { DAILY_SPEEDS, tapeSettings } from '@/core/tape/tape';
import { anySeed } from '@/core/testing/arbitraries';
import {
  anyListener,
  anyRunSettings,
  playLive,
  scenarioOf,
} from '@/core/testing/played';

import { rerunUnderHermes } from './underHermes';

const anyTape = fc.oneof(
  fc
    .tuple(anyRunSettings('pileup'), anySeed)
    .map((given) => makeTape(...given)),
  fc
    .constantFrom(...DAILY_SPEEDS)
    .map((speed) => dailyTape('2027-03-01', speed)),
);

const anyStart = fc.oneof(
  fc.record({ setup: anyRunSettings('pileup', 'ladder'), seed: anySeed }),
  fc.record({ setup: anyRunSettings('onAir'), seed: anySeed }),
  fc.tuple(anyTape, anyListener).map(([tape, listener]) => ({
    setup: tapeSettings(tape, listener),
    seed: tape.seed,
  })),
);

test('runs and tapes played in Node come out the same under Hermes, whatever is typed', () => {
  const starts = fc.sample(anyStart, 40);
  const tallies = starts.map(
    ({ setup, seed }, handSeed) =>
      playLive(scenarioOf(setup, seed), { handSeed }).tally,
  );
  const again = rerunUnderHermes(
    starts.map((start, i) => ({ ...start, ...tallies[i] })),
  );
  expect(again).toEqual(JSON.parse(JSON.stringify(tallies)));
});
