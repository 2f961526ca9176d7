import { expect, test } from 'vitest';

import { Pileup } from '@/core/pileup/pileup';
import { rerun } from '@/core/pileup/rerun';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { scenarioOf } from '@/core/testing/played';

import { dailyTape } from './daily';
import { resultSquares, wrongEntries } from './result';
import { tapeSettings } from './tape';

test('a result shows each tenth of the tape, and counts entries that named nobody', () => {
  const tape = dailyTape('2027-03-01', 'fast');
  const scenario = scenarioOf(
    tapeSettings(tape, DEFAULT_RUN_SETTINGS),
    tape.seed,
  );
  const calls = rerun(scenario, []).results.map(({ call }) => call);
  const pileup = new Pileup(scenario);
  pileup.advanceTo(301_000);
  for (const call of [...calls.slice(0, 25), calls[0], 'QRZ', `${calls[99]}X`])
    pileup.enter(call);
  expect([resultSquares(pileup.tally()), wrongEntries(pileup.tally())]).toEqual(
    ['🟩🟩🟨⬛⬛⬛⬛⬛⬛⬛', 2],
  );
});
