import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_SETTINGS } from '@/core/settings';

import { EVENTS } from './events';
import { readEntry, tidyEntry } from './intent';

const { none, serial, state } = EVENTS;

function read(typed, { inContact = false, rules = none } = {}) {
  const situation = {
    rules,
    settings: DEFAULT_SETTINGS,
    called: inContact ? 'K1ABC' : null,
    isCalling: (text) => ['RAEM', 'N2NT'].includes(text),
  };
  return readEntry(tidyEntry(typed, situation), situation);
}

const work = (call) => ({ to: 'work', call });
const ask = (partial) => ({ to: 'askPartial', partial });

test.each([
  ...['', '  ', '?', '??', 'agn', 'AGN?', 'agn pse', 'QRZ?'].map((it) => [
    it,
    { to: 'askAgain' },
  ]),
  ['qrs', { to: 'askSlower' }],
  ['pse qrs', { to: 'askSlower' }],
  ['QRS?', { to: 'askSlower' }],
  ['CQ DE N0CALL', { to: 'callCq' }],
  ['cq', { to: 'callCq' }],
  ['CQ TEST', { to: 'callCq' }],
  ['nil', { to: 'giveUp' }],
  ['k1abc', work('K1ABC')],
  [' kØ abc ', work('K0ABC')],
  ['CQ 3 A', work('CQ3A')],
  ['K1ABC 5NN', work('K1ABC')],
  ['K1ABC 599 12', work('K1ABC')],
  ['K1ABC 5NN TU', work('K1ABC')],
  ['K1ABC K1ABC', work('K1ABC')],
  ['de K1ABC P2P', work('K1ABC')],
  ['p2p', ask('P2P?')],
  ['ea8/dk1ax', work('EA8/DK1AX')],
  ['raem', work('RAEM')],
  ['k1', ask('K1?')],
  ['abc', ask('ABC?')],
  ['JK4JM?', ask('JK4JM?')],
  ['K1?BC', ask('K1?BC?')],
  ['?BC', ask('?BC?')],
  ['K1ABC K2XYZ', { to: 'refuse', why: 'severalCalls' }],
  ['K'.repeat(21), { to: 'refuse', why: 'tooLong' }],
  ['K1-ABC', { to: 'refuse', why: 'unkeyable', character: '-' }],
  ['к1', { to: 'refuse', why: 'unkeyable', character: 'К' }],
  ['K📻', { to: 'refuse', why: 'unkeyable', character: '📻' }],
])(
  '"%s" means %j, whether or not a contact with nothing to copy is open',
  (typed, intent) => {
    expect(read(typed)).toEqual(intent);
    expect(read(typed, { inContact: true })).toEqual(intent);
  },
);

test.each([
  ['104', { to: 'log', call: null, exchange: '104' }],
  ['k1abd 104', { to: 'log', call: 'K1ABD', exchange: '104' }],
  ['5NN 104 TU', { to: 'log', call: null, exchange: '104' }],
  ['A4T', { to: 'log', call: null, exchange: '140' }],
  ['N2NT', work('N2NT')],
  ['RAEM 104', { to: 'log', call: 'RAEM', exchange: '104' }],
  ['nr?', ask('NR?')],
  ['nr agn', { to: 'askAgain' }],
  ['5NN, 104', { to: 'log', call: null, exchange: '104' }],
  ['k1abd', work('K1ABD')],
  ['k1?', ask('K1?')],
  ['5NN XX', { to: 'refuse', why: 'unfinished', missing: ['serial'] }],
])('in a contact with a serial, "%s" means %j', (typed, intent) => {
  expect(read(typed, { rules: serial, inContact: true })).toEqual(intent);
});

test('a state typed with the call that opens a contact is no part of that call', () => {
  const both = { ...work('K1ABC'), exchange: 'OH' };
  expect(read('K1ABC OH', { rules: state })).toEqual(both);
  expect(read('K1ABC 579 OH', { rules: state })).toEqual(both);
});

test.each(['N2NT', 'N2NT 5NN'])('"%s" types no number ahead', (typed) => {
  expect(read(typed, { rules: serial })).toEqual(work('N2NT'));
});

test.each(['TU', '5NN TU', 'K1ABC TU'])('"%s" logs no state', (typed) => {
  expect(read(typed, { rules: state, inContact: true }).to).toBe('refuse');
});

test('an entry as it is logged means what it meant as it was typed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (typed) => {
      expect(read(tidyEntry(typed, { called: null })).to).toBe(read(typed).to);
    }),
  );
});
