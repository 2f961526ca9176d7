import { expect, test } from 'vitest';

import { confusionsOfRuns } from './runConfusions';

const confusionsOf = (...lines) =>
  confusionsOfRuns([
    {
      results: [],
      onAir: {
        contacts: lines.map(([sent, typed]) => ({
          parts: [{ part: 'call' }, { part: 'serial', sent, typed }],
        })),
      },
    },
  ]);

test('one digit logged for another is a confusion', () => {
  expect(confusionsOf(['14', '15'], ['4', '5'])).toEqual([
    { sent: '4', typed: '5', count: 2, inExchange: true },
  ]);
});

test('digits that were dropped, swapped or never sent are no confusion', () => {
  expect(
    confusionsOf(['104', '14'], ['123', '132'], ['', '7'], ['8', '8']),
  ).toEqual([]);
});
