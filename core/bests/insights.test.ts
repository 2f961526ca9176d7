import { expect, test } from 'vitest';

import { insightsFrom } from './insights';

const caller = (call, wpm, gainDb, status, wrongTexts, cutOff = false) => ({
  call,
  wpm,
  gainDb,
  status,
  wrongTexts,
  cutOff,
});

test('insights band the copy rate, leave out who was cut off, and list confusions', () => {
  const results = [
    caller('K1SH', 20, 0, 'copied', ['K1HH', 'K1S']),
    caller('W5SB', 24, -5, 'missed', ['W5HB']),
    caller('G3X', 25, -20, 'missed', []),
    caller('F5Y', 40, -6, 'missed', [], true),
  ];
  const { bySpeed, byStrength, confusions } = insightsFrom([{ results }]);
  expect(bySpeed).toMatchObject([
    { min: 20, max: 24, percent: 50 },
    { min: 25, max: 29, percent: 0 },
  ]);
  expect(byStrength).toMatchObject([
    { min: -5, max: 0, heard: 2 },
    { min: -20, max: -16, heard: 1 },
  ]);
  expect(confusions).toEqual([{ sent: 'S', typed: 'H', count: 2 }]);
});
