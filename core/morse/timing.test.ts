import { expect, test } from 'vitest';

import {
  ditMs,
  isSendable,
  SENDABLE_MESSAGE,
  sendLengthMs,
  wordGapMs,
} from './timing';

test('a message may hold words and question marks, and a call may not', () => {
  for (const text of ['?', 'JK4?M?', 'CQ K1ABC/P']) {
    expect(text).toMatch(SENDABLE_MESSAGE);
    expect(text).not.toSatisfy(isSendable);
  }
  for (const text of ['', ' ', ' TU', 'TU ', '5NN  TU', 'tu', 'TU!', 'TU\n']) {
    expect(text).not.toMatch(SENDABLE_MESSAGE);
  }
});

test('a question mark lasts 15 dits, and a word gap 7', () => {
  expect(sendLengthMs('?', 20)).toBe(15 * ditMs(20));
  expect(wordGapMs(20)).toBeCloseTo(7 * ditMs(20), 9);
});

test.each([
  [20, null, 20],
  [18, 10, 10],
  [25, 50 / 3, 50 / 3],
])(
  'at %d WPM with spacing %s, each further PARIS takes a word’s time',
  (wpm, spacing, overall) => {
    const one = sendLengthMs('PARIS', wpm, spacing);
    expect(one + wordGapMs(wpm, spacing)).toBeCloseTo(60_000 / overall, 6);
    expect(sendLengthMs('PARIS PARIS PARIS', wpm, spacing) - one).toBeCloseTo(
      120_000 / overall,
      6,
    );
  },
);
