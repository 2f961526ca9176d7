import { expect, test } from 'vitest';

import { CODE_PROBLEMS } from '@/core/tape/readCode';

import { readScene } from './scene';

const made = readScene({ seed: 7, settings: { mode: 'tape', callers: 5 } });
const code = made.settings.tape;

test('the tape mode makes a tape, whose code then gives the same scene', () => {
  expect(made).toMatchObject({
    seconds: 125,
    seed: 7,
    settings: { callers: 5 },
  });
  expect(readScene({ tape: code.toLowerCase() })).toEqual(made);
});

test('beside a tape, the settings give only the listener’s part', () => {
  const settings = { callers: 1, pitchSpreadHz: 300, toneCentreHz: 600 };
  expect(readScene({ tape: code, seed: 9, settings })).toEqual({
    ...made,
    settings: { ...made.settings, toneCentreHz: 600 },
  });
});

test('your own call is tidied as a caller’s is', () => {
  const settings = { mode: 'onAir', ownCall: 'gØabc' };
  expect(readScene({ seconds: 1, settings }).settings.ownCall).toBe('G0ABC');
});

test('a scene’s own callers pass through the call filters', () => {
  const callers = ['K1A', 'DL1ABC', 'F/K1A', 'G4BP'].map((call) => ({ call }));
  const settings = { longestCall: 5, noPortables: true };
  expect(readScene({ seconds: 1, callers, settings }).callers).toEqual([
    { call: 'K1A' },
    { call: 'G4BP' },
  ]);
});

test.each([
  [{ tape: code.slice(0, -3) }, CODE_PROBLEMS.cut],
  [{ tape: '2027-02-30-slow' }, CODE_PROBLEMS.mistyped],
  [{ tape: code, callers: [{ call: 'K1A' }] }, 'A tape has its own callers'],
  [{ seconds: undefined }, 'needs "seconds"'],
  [{ settings: { runLengthSec: 900 } }, 'Only a run on air can last'],
  [{ settings: { farnsworth: 10 } }, 'farnsworth'],
  [{ settings: { callSource: 'weakSpots' } }, 'exists only in the app'],
  [
    { settings: { longestCall: 3 }, callers: [{ call: 'DL1ABC' }] },
    'leave no calls',
  ],
  [
    { settings: { toneCentreHz: 450 }, callers: [{ call: 'E', pitchHz: 300 }] },
    'below 100 Hz',
  ],
  [
    {
      settings: { mode: 'onAir', exchange: 'name' },
      callers: [{ call: 'K1A', exchange: 'Bob' }],
    },
    'not a "name" exchange',
  ],
])('%j is refused with its cause', (scene, message) => {
  expect(() => readScene({ seconds: 1, ...scene })).toThrow(message);
});
