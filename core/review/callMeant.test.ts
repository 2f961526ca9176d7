import { expect, test } from 'vitest';

import { scripted } from '@/core/testing/scripted';

import { callMeant } from './callMeant';

test('a slip for a caller who has left is named, and costs nothing', () => {
  const pileup = scripted(['K1ABC', 'W2XYZ', 'G4QQQ', 'JA7MNO'], {
    callers: 1,
    repeats: 1,
  });
  while (pileup.active[0]?.call !== 'W2XYZ')
    pileup.advanceTo(pileup.elapsedMs + 100);
  ['K1ABD', 'W2XYY', 'G4QQR', 'W2XYZ'].forEach((text) => pileup.enter(text));
  pileup.advanceTo(60_000);
  const { entries, results } = pileup.tally();
  expect(entries.map((entry) => callMeant(entry, results))).toEqual([
    'K1ABC',
    'W2XYZ',
    null,
    null,
  ]);
  expect(results[0].wrongAttempts).toBe(0);
});
