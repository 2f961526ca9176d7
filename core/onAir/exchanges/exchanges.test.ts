import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { STATES, statesOf } from '@/core/calls/districts';
import { SENDABLE_MESSAGE } from '@/core/morse/timing';
import { upTo } from '@/core/numbers';
import { Dice } from '@/core/random';

import { HABITS, withCuts } from './cutNumbers';
import { EXCHANGE_RULES } from './exchanges';

const { serial, zone, state, name } = EXCHANGE_RULES;
const dice = (seed) => new Dice(seed, 'exchange');
const manyOf = (draw) => new Set(upTo(400).map((seed) => draw(dice(seed))));

function outcome(kind, exchange, entry) {
  const reading = EXCHANGE_RULES[kind].read(entry);
  if (reading.is !== 'exchange' || reading.call) return reading;
  const parts = EXCHANGE_RULES[kind].judge(exchange, reading.exchange);
  return parts.every(({ right }) => right) ? 'good' : 'busted';
}

const number = (max) => fc.integer({ min: 1, max }).map(String);
const anyFacts = fc.record(
  {
    // These names also read as a number, a state or the start of a report.
    name: fc.constantFrom('ANN', 'NATE', 'OTTO', 'AL', 'MO', 'ENNIO'),
    member: fc.oneof(
      number(30_000).filter((it) => it !== '599'),
      fc.constantFrom('579', '5991', '812T', 'G', 'EA8', 'CWA'),
    ),
    state: fc.constantFrom(...STATES),
    zone: number(40),
    district: fc.constantFrom('W0', 'W4', 'VE3', 'VE8'),
  },
  { requiredKeys: [] },
);

test.each(['serial', 'zone', 'state', 'name'])(
  'any %s is good as heard, in digits and with every cut, and busted with one character changed',
  (kind) => {
    const rules = EXCHANGE_RULES[kind];
    const gain = fc.integer({ min: -20, max: 0 });
    const check = (facts, seed, gainDb, place, step) => {
      const stream = dice(seed);
      const exchange = rules.draw(facts, stream);
      const heard = rules.callerSends(exchange, gainDb, stream);
      expect(heard).toMatch(SENDABLE_MESSAGE);
      expect(rules.youSend(facts, 1 + place)).toMatch(SENDABLE_MESSAGE);

      const cut = HABITS.map(({ cuts }) =>
        exchange.replace(/\b\d+$/, (digits) => withCuts(digits, cuts)),
      );
      const turned = cut.map((text) => text.split(' ').reverse().join(' '));
      for (const entry of [heard, ...cut, ...turned, `599 ${exchange}`]) {
        expect(outcome(kind, exchange, entry), entry).toBe('good');
        expect(rules.read(`N1TT ${entry}`), entry).toEqual({
          ...rules.read(entry),
          call: 'N1TT',
        });
      }

      const at = place % exchange.length;
      const like = /\d/.test(exchange[at]) ? '0123456789' : 'BCDFGHIJKL';
      const other = like[(like.indexOf(exchange[at]) + step) % 10];
      if (exchange[at] === ' ') return;
      const slip = exchange.slice(0, at) + other + exchange.slice(at + 1);
      expect(outcome(kind, exchange, `5NN ${slip}`), slip).toBe('busted');
    };
    fc.assert(
      fc.property(
        anyFacts,
        fc.nat(),
        gain,
        fc.nat(99),
        fc.integer({ min: 1, max: 9 }),
        check,
      ),
      { numRuns: 200 },
    );
  },
);

test.each([
  ['serial', '7', ['007', 'TT7', 'OO7', '5NN TT7', '5NNTT7', '599007', '7 7']],
  ['serial', '140', ['A4T', '5NN A4T', 'ENN A4T', '59 140', '599,140']],
  ['serial', '579', ['579', '57N', '599 579']],
  ['serial', '599', ['5NN 5NN', '0599']],
  ['zone', '05', ['5', 'T5', 'E', '59905']],
  ['state', 'ON', ['ON', '449 ON ON', '55N ON', '599ON']],
  ['name', 'AL 599', ['AL 5NN', '599 AL 599']],
  ['name', 'AL AL', ['AL AL']],
  ['name', 'JO 42', ['0042 JO', '5NN JO T42', 'JO JO 42 42']],
])('a %s of %s is right as operators type it', (kind, exchange, entries) => {
  for (const entry of entries) {
    expect(outcome(kind, exchange, entry), entry).toBe('good');
  }
});

test.each([
  ['serial', '5NN', ['serial']],
  ['serial', 'N1TT 599', ['serial']],
  ['serial', '104 105', ['serial']],
  ['zone', '140', ['zone']],
  ['state', '579', ['state']],
  ['name', '5NN BOB', ['member']],
  ['name', 'BOB', ['member']],
  ['name', 'K1ABC BOB', ['member']],
  ['name', '1204', ['name']],
  ['name', 'OH', ['name']],
  ['name', '5NN', ['name', 'member']],
])('for a %s, "%s" is unfinished', (kind, entry, missing) => {
  expect(EXCHANGE_RULES[kind].read(entry)).toEqual({
    is: 'unfinished',
    missing,
  });
});

test('a call by itself is a call, unless it reads as the exchange', () => {
  expect(serial.read('ON4AA')).toEqual({ is: 'call', call: 'ON4AA' });
  expect(zone.read('N1TT')).toEqual({ is: 'call', call: 'N1TT' });
  expect(serial.read('A2NT')).toMatchObject({ call: null, exchange: '1290' });
});

test('a state is never read as a cut number', () => {
  expect(name.judge('JO TN', 'JO ON')).toEqual([
    { part: 'name', sent: 'JO', typed: 'JO', right: true },
    { part: 'member', sent: 'TN', typed: 'ON', right: false },
  ]);
});

test('callers cut and pad a number each in their own way', () => {
  const ways = (number) =>
    [...manyOf((it) => serial.callerSends(number, 0, it).slice(4))].sort();
  expect(ways('1590')).toEqual(['1590', '15NO', '15NT', 'A5NT', 'AENT']);
  expect(ways('7')).toEqual(['007', '7', 'OO7', 'TT7']);
});

test("a park's report follows the caller's strength", () => {
  const at = (gainDb) => manyOf((it) => state.callerSends('OH', gainDb, it));
  expect(at(0)).toEqual(new Set(['5NN OH OH']));
  expect(at(-8)).toEqual(new Set(['579 OH OH', '57N OH OH']));
  expect(at(-20)).toEqual(new Set(['449 OH OH', '44N OH OH']));
});

test('what is known of a caller is sent, and a made-up state fits its district', () => {
  const facts = {
    name: 'CY',
    member: '12',
    state: 'PA',
    zone: '5',
    district: 'W6',
  };
  expect([name, state, zone].map((it) => it.draw(facts, dice(1)))).toEqual([
    'CY 12',
    'PA',
    '5',
  ]);
  expect(manyOf((it) => state.draw({ district: 'W9' }, it))).toEqual(
    new Set(statesOf('W9')),
  );
});
