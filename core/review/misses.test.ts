import { expect, test } from 'vitest';

import { missFacts } from './misses';

/** At 20 WPM, each of these calls takes between 3 and 5 seconds. */
const caller = (call, sends, more = {}) => ({
  call,
  sends,
  wpm: 20,
  farnsworthWpm: null,
  pitchHz: 700,
  gainDb: -10,
  status: 'missed',
  cutOff: false,
  copiedAtMs: null,
  ...more,
});
const copiedAt = (copiedAtMs) => ({ status: 'copied', copiedAtMs });

const MISSED = caller('K1ABC', [0, 10_000, 20_000]);
const factsAmong = (others, entries = []) =>
  missFacts(MISSED, { results: [MISSED, ...others], entries });

test('a caller alone was in the clear', () => {
  expect(factsAmong([])).toEqual([{ kind: 'clear', sends: 3 }]);
});

test('of the louder stations nearby, the one over the most sends is named', () => {
  expect(
    factsAmong([
      caller('N3QQ', [500], { gainDb: 0, pitchHz: 730 }),
      caller('W2XYZ', [1000, 11_000], { gainDb: -1, pitchHz: 660 }),
    ]),
  ).toEqual([
    { kind: 'covered', sends: 2, by: 'W2XYZ', db: 9, hz: 40 },
    { kind: 'clear', sends: 1 },
  ]);
});

test('a station that is no louder, or far away, covers nobody', () => {
  expect(
    factsAmong([
      caller('N3QQ', [0, 10_000], { pitchHz: 730 }),
      caller('W2XYZ', [20_000], { gainDb: 0, pitchHz: 801 }),
    ]),
  ).toEqual([]);
});

test('a send between the start of a copied send and its entry came while copying', () => {
  expect(factsAmong([caller('W2XYZ', [5000], copiedAt(10_500))])).toEqual([
    { kind: 'busy', sends: 1, copying: ['W2XYZ'] },
    { kind: 'clear', sends: 3 },
  ]);
});

test('a right call that came too late is said first', () => {
  const late = (call, atMs) => ({ atMs, text: call, match: 'tooLate', call });
  expect(factsAmong([], [late('N3QQ', 1), late('K1ABC', 30_000)])[0]).toEqual({
    kind: 'late',
    atMs: 30_000,
  });
});

test.each([[copiedAt(4000)], [{ cutOff: true }]])(
  'a caller who was not missed has no facts: %o',
  (more) => {
    const other = caller('K1ABC', [0], more);
    expect(missFacts(other, { results: [other], entries: [] })).toEqual([]);
  },
);
