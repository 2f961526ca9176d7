import { expect, test } from 'vitest';

import { scripted } from '@/core/testing/scripted';

import { callMeant } from './callMeant';

test('a slip for a caller who has left is named, and costs nothing', () => {
  const driver = scripted(['K1ABC', 'W2XYZ', 'G4QQQ', 'JA7MNO'], {
    callers: 1,
    repeats: 1,
  });
  while (driver.active[0]?.call !== 'W2XYZ')
    driver.advanceTo(driver.elapsedMs + 100);
  ['K1ABD', 'W2XYY', 'G4QQR', 'W2XYZ'].forEach((text) => driver.enter(text));
  driver.advanceTo(60_000);
  const { entries, results } = driver.tally();
  expect(entries.map((entry) => callMeant(entry, results))).toEqual([
    'K1ABC',
    'W2XYZ',
    null,
    null,
  ]);
  expect(results[0].wrongAttempts).toBe(0);
});
