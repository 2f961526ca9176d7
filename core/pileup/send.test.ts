import { expect, test } from 'vitest';

import { charactersOf, ownStation, sendAt, textBegunBy } from './send';

// A dit lasts 60 ms.
const SEND = sendAt(ownStation(20), 1000, 'ET A?');

test('each character of a send has its own times', () => {
  expect(charactersOf(SEND)).toMatchObject([
    { text: 'E', startMs: 1000, endMs: 1060 },
    { text: 'T', startMs: 1240, endMs: 1420 },
    { text: 'A', startMs: 1840, endMs: 2140 },
    { text: '?', startMs: 2320, endMs: SEND.endMs },
  ]);
});

test.each([
  [999, ''],
  [1000, 'E'],
  [1239, 'E'],
  [1839, 'ET'],
  [1840, 'ET A'],
  [9000, 'ET A?'],
])('the text that has begun by %i ms is "%s"', (ms, text) => {
  expect(textBegunBy(SEND, ms)).toBe(text);
});
