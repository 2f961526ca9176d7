import { expect, test } from 'vitest';

import { driverOf } from '@/core/kinds';
import { rerun } from '@/core/rerun';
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
  const driver = driverOf(scenario);
  driver.advanceTo(301_000);
  for (const call of [...calls.slice(0, 25), calls[0], 'QRZ', `${calls[99]}X`])
    driver.enter(call);
  expect([resultSquares(driver.tally()), wrongEntries(driver.tally())]).toEqual(
    ['🟩🟩🟨⬛⬛⬛⬛⬛⬛⬛', 2],
  );
});
