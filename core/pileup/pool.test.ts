import { expect, test } from 'vitest';

import { isSendable, sendLengthMs } from '@/core/morse/timing';
import { upTo } from '@/core/numbers';
import list from '@/data/callsigns.json';

import { weightedPool } from './pool';

const GROUPS = [
  { weight: 1, callLength: 3, calls: 'K1AW2B' },
  { weight: 6, callLength: 4, calls: 'G3CD' },
];

test('draws every call once, and then runs dry', () => {
  const pool = weightedPool(GROUPS, 1);
  expect(
    upTo(4)
      .map((turn) => pool(turn)?.call)
      .sort(),
  ).toEqual(['G3CD', 'K1A', 'W2B', undefined]);
});

test('draws by weight', () => {
  const heavy = upTo(4000).filter(
    (seed) => weightedPool(GROUPS, seed)(0).call === 'G3CD',
  );
  expect(heavy.length / 4000).toBeCloseTo(6 / 8, 1);
});

test('the bundled list has no duplicate, and no call quicker than the score ceiling assumes', () => {
  const calls = list.groups.flatMap(({ calls, callLength }) =>
    calls.match(new RegExp(`.{1,${callLength}}`, 'g')),
  );
  expect([calls.length, new Set(calls).size]).toEqual([50_781, 50_781]);
  const quickest = sendLengthMs('E5E', 20);
  expect(
    calls.filter(
      (call) => !isSendable(call) || sendLengthMs(call, 20) < quickest,
    ),
  ).toEqual([]);
});
