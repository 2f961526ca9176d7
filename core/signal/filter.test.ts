import { expect, test } from 'vitest';

import { movedTo, narrower, wideFilter, wider } from './filter';

const LOW = { toneCentreHz: 450 };

test('moving a wide filter narrows it, and it stays where callers can be', () => {
  expect(movedTo(523, wideFilter(LOW), LOW)).toEqual({
    centreHz: 525,
    widthHz: 250,
  });
  const narrow = { centreHz: 450, widthHz: 120 };
  expect(movedTo(0, narrow, LOW)).toEqual({ centreHz: 200, widthHz: 120 });
  expect(movedTo(900, narrow, LOW).centreHz).toBe(700);
});

test('the width steps between wide, 250 and 120 Hz, and stops at each end', () => {
  let filter = wideFilter(LOW);
  const widths = [narrower, narrower, narrower, wider, wider, wider].map(
    (step) => (filter = step(filter)).widthHz,
  );
  expect(widths).toEqual([250, 120, 120, 250, null, null]);
});
