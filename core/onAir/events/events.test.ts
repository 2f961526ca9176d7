import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { STATES } from '@/core/calls/districts';
import { SENDABLE_MESSAGE } from '@/core/morse/timing';
import { upTo } from '@/core/numbers';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { directoryOf } from '@/data/exchangeList';
import words from '@/i18n/en/onAir.json';

import { EVENTS } from '.';
import { judge } from './judging';
import {
  callerMessage,
  exchangeOf,
  signsOff,
  yourClose,
  yourCq,
  yourExchange,
} from './phrases';
import { readExchange } from './reading';
import { SMALL_TALK } from './smallTalk';

const YOU = { ownCall: 'W9XX', ownName: 'SAM', ownState: 'IL' };

const scenarioOf = (exchange, changes = {}, facts = {}) => ({
  rules: EVENTS[exchange],
  settings: { ...DEFAULT_RUN_SETTINGS, ...YOU, ...changes },
  directory: (call, given) =>
    directoryOf()(call, call === YOU.ownCall ? given : facts),
});

function callerIn(scenario, call, seed, gainDb = 0) {
  const exchange = exchangeOf({ call, seed }, scenario);
  return { call, seed, gainDb, exchange };
}

function outcome({ rules, settings }, exchange, entry) {
  const found = readExchange(entry, rules, settings);
  if (found.is !== 'exchange') return found;
  const isGood = judge(rules, exchange, found.exchange).every((it) => it.right);
  return [found.call, isGood ? 'good' : 'busted'].filter(Boolean).join(' ');
}

// These also read as small talk, a number, a state or a report.
const awkwardName = fc.constantFrom('ANN', 'NATE', 'AL', 'MO', 'ED', 'SAM');
const awkwardState = fc.constantFrom(
  ...'DE GA IN OR OK HI ME AL AR SK'.split(' '),
);
const number = (max) => fc.integer({ min: 1, max }).map(String);
const anyFacts = fc.record(
  {
    name: awkwardName,
    member: fc.oneof(
      number(30_000),
      fc.constantFrom(
        '599',
        '73',
        '10',
        '55',
        '5991',
        '812T',
        'G',
        'EA8',
        'OM',
        'CWA',
      ),
    ),
    state: fc.oneof(awkwardState, fc.constantFrom(...STATES)),
    zone: number(40),
  },
  { requiredKeys: [] },
);
const anyContact = fc.record({
  call: fc.oneof(
    fc.constantFrom('N1TT', 'VE3QQ', 'DL1QQ', 'GM4QQ', 'KP4QQ', 'KH6QQ'),
    fc.stringMatching(/^K\d[B-D]{3}$/),
  ),
  seed: fc.nat(),
  gainDb: fc.integer({ min: -20, max: 0 }),
  facts: anyFacts,
  ownName: fc.oneof(awkwardName, fc.constant('')),
  manners: fc.constantFrom(0, 1),
});

function forAnyContact(exchange, check) {
  const property = fc.property(anyContact, fc.nat(), (contact, luck) => {
    const { call, seed, gainDb, facts, ...changes } = contact;
    const scenario = scenarioOf(exchange, changes, facts);
    check(callerIn(scenario, call, seed, gainDb), scenario, luck);
  });
  fc.assert(property, { numRuns: 100 });
}

describe.each(Object.keys(EVENTS).filter((it) => it !== 'none'))(
  '%s',
  (name) => {
    test('is good typed word for word, and as its parts alone', () =>
      forAnyContact(name, (caller, scenario) => {
        const typing = (entry) => [
          entry,
          outcome(scenario, caller.exchange, entry),
        ];
        const heard = (says) => callerMessage(caller, says, scenario);
        for (const entry of [
          heard('confirm'),
          heard('repeat'),
          caller.exchange,
        ]) {
          expect(typing(entry)).toEqual([entry, 'good']);
        }
        for (const entry of [heard('correct'), heard('correctAndRepeat')]) {
          expect(typing(entry)).toEqual([entry, `${caller.call} good`]);
        }
      }));

    test('is busted by any one wrong character', () =>
      forAnyContact(name, ({ exchange }, scenario, luck) => {
        for (const { 0: right, index } of exchange.matchAll(/\w/g)) {
          const like = /\d/.test(right)
            ? '0123456789'
            : 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
          const others = like.replace(right, '');
          const wrong = others[luck % others.length];
          const slip =
            exchange.slice(0, index) + wrong + exchange.slice(index + 1);
          // A slip that spells an opening, or small talk before a park, is ignored as one.
          const isIgnored =
            /^(TU|599)\b/.test(slip) ||
            (name === 'state' && SMALL_TALK.has(slip.slice(0, 2)) && slip[2]);
          if (!isIgnored)
            expect(outcome(scenario, exchange, slip), slip).toBe('busted');
        }
      }));
  },
);

test.each(Object.keys(EVENTS))('all that %s says can be keyed', (name) => {
  forAnyContact(name, (caller, scenario, luck) => {
    const logged = luck % 300;
    for (const message of [
      yourCq(scenario),
      yourExchange(caller.call, logged, [caller], scenario),
      yourClose(
        { correctedCall: null, exchange: caller.exchange },
        logged,
        scenario,
      ),
      ...['callTwice', 'correct', 'repeat'].map((says) =>
        callerMessage(caller, says, scenario),
      ),
    ]) {
      expect(message).toMatch(SENDABLE_MESSAGE);
    }
  });
});

// prettier-ignore
test.each([
  ['serial', '7', ['007', 'TT7', 'OO7', '5NN TT7', '5NNTT7', '599007', '7 7']],
  ['serial', '140', ['A4T', '5NN A4T', 'ENN A4T', '59 140', '599,140', '140 5NN TU 73']],
  ['serial', '124', ['123 124', '5NN 123 NR 124', '124 123 124']],
  ['serial', '73', ['73', 'R 5NN 73']],
  ['serial', '579', ['579', '57N', '599 579', '578 579']],
  ['serial', '599', ['5NN 5NN', '0599']],
  ['zone', '05', ['5', 'T5', 'E', '59905', '4 5']],
  ['state', 'ON', ['ON', '449 ON ON', '55N ON', '599ON']],
  ['state', 'WA', ['BK TU 57N WA WA BK', 'GA DE WA', 'OH WA', 'WA OK HI']],
  ['state', 'DE', ['DE', 'BK UR 559 DE BK', 'GA UR 5NN IN DE', 'W9XX UR 5NN DE']],
  ['state', 'US 1234', ['US 1234', 'US-1234', 'US1234', '1234', '559 AT 1234 P2P']],
  ['name', 'AL 599', ['AL 599', 'AL 5NN', '599 AL', '599 AL 599']],
  ['name', 'AL AL', ['AL AL']],
  ['name', 'JO 42', ['0042 JO', '5NN JO T42', 'JO JO 42 42', 'JO 41 42']],
  ['name', 'JO OH', ['OH JO']],
  ['nameState', 'BOB GA', ['GE SAM BOB GA', 'GA BOB', 'ROB BOB GA', 'BOB GA TU SAM']],
  ['nameState', 'SAM OR', ['GE SAM SAM OR', 'TU SAM OR']],
  ['classSection', '3A OR', ['OR 3A', 'R 2A 3A OR TU', 'QSL 3A OR BK']],
])('in %s, %s is right as operators type it', (name, exchange, entries) => {
  for (const entry of entries) {
    expect(outcome(scenarioOf(name), exchange, entry), entry).toBe('good');
  }
});

test.each([
  ['serial', '5NN', ['serial']],
  ['serial', 'N1TT 599', ['serial']],
  ['zone', '140', ['zone']],
  ['state', 'TU', ['stateOrPark']],
  ['state', 'BK UR 579 BK', ['stateOrPark']],
  ['name', 'K1ABC BOB', ['member']],
  ['name', '1204', ['name']],
  ['name', 'OH', ['name']],
  ['name', 'TU', ['name', 'member']],
  ['nameState', 'TU BOB', ['state']],
  ['nameState', 'OH', ['name']],
  ['classSection', 'R 3A', ['section']],
])('in %s, "%s" is unfinished', (name, entry, missing) => {
  expect(outcome(scenarioOf(name), '', entry)).toEqual({
    is: 'unfinished',
    missing,
  });
});

test('a call by itself is a call, unless it reads as the exchange', () => {
  const typing = (name, entry) => outcome(scenarioOf(name), '1290', entry);
  expect(typing('serial', 'ON4AA')).toEqual({ is: 'call', call: 'ON4AA' });
  expect(typing('state', 'DE N1TT')).toEqual({ is: 'call', call: 'N1TT' });
  expect(typing('serial', 'A2NT')).toBe('good');
});

test('the log has numbers in digits, and never takes a state for one', () => {
  const typedOf = (sent, typed) => judge(EVENTS.name, sent, typed)[1].typed;
  expect(typedOf('JO 1204', 'JO 12T5')).toBe('1205');
  expect(typedOf('JO 95', 'JO NE')).toBe('95');
  expect(typedOf('JO TN', 'JO ON')).toBe('ON');
});

// prettier-ignore
test.each([
  ['none', '', 'CQ W9XX', '5NN', 'TU', 'TU'],
  ['serial', '12', 'CQ TEST W9XX', '5NN TTN', 'TU', 'TU W9XX'],
  ['zone', '14', 'CQ TEST W9XX', '5NN 4', 'TU', 'TU W9XX'],
  ['name', 'BOB 12', 'CQ CWT W9XX', 'SAM IL', 'TU', 'TU W9XX'],
  ['nameState', 'BOB OH', 'CQ SST W9XX', 'GE SAM IL', 'GL BOB TU', 'GL BOB TU W9XX'],
  ['classSection', '3A NTX', 'CQ FD W9XX', '1D IL', 'TU', 'TU W9XX'],
  ['state', 'OH', 'CQ POTA DE W9XX', 'GM 57N 57N BK', 'TU OH 73 EE', 'TU OH 73 EE'],
])('your side of %s', (name, exchange, ...expected) => {
  const scenario = scenarioOf(name);
  const callers = [{ call: 'G3YY', gainDb: 0 }, { call: 'K1ABC', gainDb: -8 }];
  const close = (logged) => yourClose({ correctedCall: null, exchange }, logged, scenario);
  expect([yourCq(scenario), yourExchange('K1AXX', 8, callers, scenario), close(0), close(2)]).toEqual(expected);
});

test('what you send follows from your station', () => {
  const sent = (name, changes) =>
    yourExchange('G3YY', 0, [], scenarioOf(name, changes));
  expect(sent('name', { ownNumber: '2999' })).toBe('SAM 2999');
  expect(sent('classSection', { ownState: 'MD' })).toBe('1D MDC');
  expect(sent('classSection', { ownState: 'DX' })).toBe('1D DX');
  expect(sent('nameState', { ownName: '', ownState: '' })).toMatch(
    /^GE OP (IL|IN|WI)$/,
  );
});

const waysOf = (say) => [...new Set(upTo(400).map(say))].sort();

test('callers cut and pad a number each in their own way', () => {
  const ways = (exchange) =>
    waysOf((seed) =>
      callerMessage(
        { call: 'G3YY', seed, exchange },
        'repeat',
        scenarioOf('serial'),
      )
        .split(' ')
        .pop(),
    );
  expect(ways('1590')).toEqual(['1590', '15NO', '15NT', 'A5NT', 'AENT']);
  expect(ways('7')).toEqual(['007', '7', 'OO7', 'TT7']);
});

test('hunters have many phrasings, and patient ones only short ones', () => {
  const ways = (manners, says, name = 'state') =>
    waysOf((seed) =>
      callerMessage(
        { call: 'K8QQ', seed, gainDb: 0, exchange: 'OH' },
        says,
        scenarioOf(name, { manners }),
      ),
    );
  expect(ways(1, 'confirm').length).toBeGreaterThanOrEqual(8);
  expect(ways(0, 'confirm').filter((it) => it.split(' ').length > 5)).toEqual(
    [],
  );
  expect(ways(1, 'repeat')).toEqual(['OH OH']);
  expect(ways(1, 'correct', 'none').length).toBeGreaterThanOrEqual(3);
});

test('one hunter in ten is in a park and many add two dits, unless they are patient', () => {
  const sharesOf = (manners) => {
    const scenario = scenarioOf('state', { manners });
    const hunters = upTo(1000).map((i) => callerIn(scenario, `K${i}Q`, i));
    return [
      hunters.filter((it) =>
        callerMessage(it, 'call', scenario).endsWith(' P2P'),
      ),
      hunters.filter((it) => signsOff(it, scenario)),
    ].map(({ length }) => Math.round(length / 100) / 10);
  };
  expect(sharesOf(1)).toEqual([0.1, 0.6]);
  expect(sharesOf(0)).toEqual([0, 0]);
});

test('every part has its words', () => {
  const parts = Object.values(EVENTS).flatMap((event) => event.parts);
  expect(parts.filter(({ name }) => !(name in words.part))).toEqual([]);
});
