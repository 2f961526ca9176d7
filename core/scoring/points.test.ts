import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { IMPAIRMENTS } from '@/constants/settings';
import { sum } from '@/core/numbers';
import { impairmentSum } from '@/core/settings';
import { anySettings, within } from '@/core/testing/arbitraries';

import { awardFor } from './points';

test.each([
  [25, 5, -9, 0, 40],
  [25, 10, -20, 0, 58],
  [20, 1, 0, 3, 14],
  [5, 1, 0, 9, 1],
])(
  '%i WPM among %i at %i dB after %i wrong attempts is %i',
  (wpm, activeCallers, gainDb, wrongAttempts, points) => {
    expect(
      awardFor({ wpm, activeCallers, gainDb, impairments: 0, wrongAttempts })
        .points,
    ).toBe(points);
  },
);

test('is the nearest whole number to the exact product, halves up, with all six levels', () => {
  const anyCopy = fc.record({
    wpm: within({ min: 5, max: 60 }),
    activeCallers: within({ min: 1, max: 10 }),
    gainDb: within({ min: -20, max: 0 }),
    wrongAttempts: fc.constant(0),
  });
  fc.assert(
    fc.property(anyCopy, anySettings, (copy, settings) => {
      const levels = sum(IMPAIRMENTS.map((name) => settings[name]));
      const exact =
        copy.wpm *
        (1 +
          0.1 * (copy.activeCallers - 1) +
          0.05 * levels -
          0.02 * copy.gainDb);
      const points = Math.round(exact + 1e-9);
      expect(
        awardFor({ ...copy, impairments: impairmentSum(settings) }),
      ).toEqual({
        base: copy.wpm,
        challenge: points - copy.wpm,
        points,
      });
    }),
    { numRuns: 3000 },
  );
});
