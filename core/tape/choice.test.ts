import { expect, test } from 'vitest';

import { DEFAULT_RUN_SETTINGS, DEFAULT_SETTINGS } from '@/core/settings';

import { chosenIn } from './choice';
import { dailyTape } from './daily';
import { tapeSettings } from './tape';

const chosen = (changes) => chosenIn({ ...DEFAULT_SETTINGS, ...changes });

test('Tape mode with no code plays an ordinary pileup', () => {
  expect(chosen({ mode: 'tape' })).toEqual({
    setup: DEFAULT_RUN_SETTINGS,
    tape: null,
  });
});

test("a code plays its own recipe through the listener's ears", () => {
  const tape = dailyTape('2027-01-01', 'fast');
  const ears = { ...DEFAULT_SETTINGS, toneCentreHz: 600 };
  expect(
    chosen({ ...ears, tape: tape.code, mode: 'ladder', baseWpm: 10 }),
  ).toEqual({ setup: tapeSettings(tape, ears), tape });
});

test('a code that cannot be read, as in an imported run, plays nothing', () => {
  expect(chosen({ mode: 'tape', tape: '2027-01-01-brisk' })).toEqual({
    problem: 'mistyped',
  });
});
