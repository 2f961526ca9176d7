import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { within } from '@/core/testing/arbitraries';

import { overlap, overlapsWith } from './busy';

// The times are few, so that periods often touch or begin together.
const anyPeriods = fc.array(
  fc
    .tuple(within({ min: 0, max: 20 }), within({ min: 1, max: 8 }))
    .map(([startMs, lengthMs]) => ({ startMs, endMs: startMs + lengthMs })),
);

test('overlaps are counted rightly, in whatever order they are asked for', () => {
  fc.assert(
    fc.property(anyPeriods, anyPeriods, (periods, asked) => {
      expect(asked.map(overlapsWith(periods))).toEqual(
        asked.map((a) => periods.filter((b) => overlap(a, b)).length),
      );
    }),
  );
});
