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

test('your station is read as its form reads it', () => {
  const settings = {
    ownCall: 'gØabc',
    ownName: 'Sam',
    ownState: 'il',
    ownNumber: 2999,
  };
  expect(readScene({ seconds: 1, settings }).settings).toMatchObject({
    ownCall: 'G0ABC',
    ownName: 'SAM',
    ownState: 'IL',
    ownNumber: '2999',
  });
});

test.each([
  ['serial', '599', '599'],
  ['name', '0238 jo', 'JO 238'],
  ['nameState', 'Al GA', 'AL GA'],
  ['classSection', '3a ntx', '3A NTX'],
  ['state', 'de', 'DE'],
  ['state', 'US-1234', 'US 1234'],
])(
  'a caller’s "%s" exchange "%s" is judged as %s',
  (event, exchange, judged) => {
    const settings = { mode: 'onAir', exchange: event };
    const callers = [{ call: 'K1A', exchange }];
    expect(
      readScene({ seconds: 1, settings, callers }).callers[0].exchange,
    ).toBe(judged);
  },
);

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
  [{ settings: { ownState: 'Illinois' } }, 'settings.ownState'],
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
