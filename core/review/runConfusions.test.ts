import { expect, test } from 'vitest';

import { confusionsOfRuns } from './runConfusions';

const confusionsOf = (kind, ...lines) =>
  confusionsOfRuns([
    {
      setup: { exchange: kind },
      results: [],
      onAir: {
        contacts: lines.map(([exchange, typedExchange]) => ({
          exchange,
          typedExchange,
        })),
      },
    },
  ]);

test('one digit logged for another is a confusion, however the rest was cut', () => {
  expect(confusionsOf('zone', ['14', '15'], ['4', '5'])).toEqual([
    { sent: '4', typed: '5', count: 2 },
  ]);
  expect(confusionsOf('name', ['JO 107', 'JO AT8'])).toEqual([
    { sent: '7', typed: '8', count: 1 },
  ]);
});

test('digits that were dropped, swapped or never sent are no confusion', () => {
  expect(
    confusionsOf(
      'serial',
      ['104', '14'],
      ['123', '132'],
      [null, '7'],
      ['8', '8'],
    ),
  ).toEqual([]);
});
