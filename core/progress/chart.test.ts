import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { movingAverage, scaleFor } from './chart';

test('a scale has two to five round values that hold every figure', () => {
  expect(scaleFor([0, 1234])).toEqual([0, 500, 1000, 1500]);
  expect(scaleFor([23.5, 36])).toEqual([20, 25, 30, 35, 40]);
  const figures = fc.array(fc.nat(200_000), { minLength: 1 });
  fc.assert(
    fc.property(figures, (values) => {
      const scale = scaleFor(values);
      expect([2, 3, 4, 5]).toContain(scale.length);
      expect(scale[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(scale.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    }),
  );
});

test('an average begins with its first full set', () => {
  expect(movingAverage([10, 20, 30, 40], 5)).toEqual([]);
  expect(movingAverage([10, 20, 30, 40, 50, 110], 5)).toEqual([30, 50]);
});
