import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { bundledGroups } from '@/data/bundledList';
import { CALL_FILES, madeUpCall } from '@/tools/simulation/callFiles';

import {
  callsIn,
  ListRefused,
  MAX_LIST_BYTES,
  MAX_LIST_CALLS,
} from './ownList';
import { readCalls } from './readCalls';
import { atOnce } from './steps';

const read = (input) => atOnce(readCalls(input));

function refusalOf(input) {
  try {
    read(input);
  } catch (error) {
    if (error instanceof ListRefused) return error.reason;
    throw error;
  }
}

/** What each file shows, its kind, the calls that it holds, and its lines. */
// prettier-ignore
const FILES = [
  ['a check list with remarks, a version line and a duplicate', 'plainList', 'AA2ZZ OK1RR F/G3KK SM/LA2MM/QRP YO2027SPECIAL', [
    '# Calls heard in contests', '# write to W8YY about errors', 'AA2ZZ', 'OK1RR ', 'VER20270104', 'F/G3KK',
    'SM/LA2MM/QRP', 'YO2027SPECIAL', 'aa2zz', '']],
  ['a paste with mixed separators and a slashed zero', 'plainList', 'N3QQ W4RR K0ZZZ ON4UU G3YY', [
    'n3qq, w4rr;  kØzzz', '', 'ON4UU\tg3yy']],
  ['a message, whose address and partial call are no calls', 'plainList', 'N3QQ W4RR ON4UU G3YY', [
    'Tonight: N3QQ, W4RR, (ON4UU).', 'Later, “G3YY” and K1A? – mail n9xx@example.org']],
  ['a numbered list', 'plainList', 'N3QQ W4RR', ['#1 N3QQ', '2. W4RR # was N2OLD']],
  ['calls beside names and locators', 'plainList', 'N3QQ W4RR', ['N3QQ Cy FM29JW', 'W4RR Di EM73TT']],
  ['a special call that looks like a locator', 'plainList', 'N3QQ DL60AB W4RR', ['N3QQ', 'DL60AB', 'W4RR']],
  ['a history with spaces', 'callHistory', 'N3QQ W4RR', ['!!Order!! Call Name', 'N3QQ CY 14', 'W4RR DI 2B']],
  ['two histories joined, with a call in a note', 'callHistory', 'N3QQ W4RR ON4UU', [
    '', '# merged by K8VV', '!!Order!!,Call,State,UserText, ', 'N3QQ,PA,was N2OLD', ' ', 'W4RR,GA,',
    '!!Order!!,Name,Call,UserText,', 'JO,ON4UU,', 'CY,N3QQ,']],
  ['a history with no order line', 'table', 'JH2BBB JR6CCC/1', ['# Call,Exch', 'JH2BBB,20H', 'JR6CCC/1,11M']],
  ['a log whose exchanges differ in length', 'cabrillo', 'OE3DDD M5EEE', [
    'START-OF-LOG: 3.0', 'CALLSIGN: N3QQ', 'OPERATORS: N3OP',
    'QSO:  7021 CW 2026-08-08 0102 N3QQ 579 CY CLUB 41 OE3DDD 449 JO 77',
    'QSO:  7022 CW 2026-08-08 0105 N3QQ 579 CY CLUB 41 M5EEE 599 ED 310',
    'X-QSO: 7022 CW 2026-08-08 0106 N3QQ 579 CY CLUB 41 M5BAD 599 ED 310',
    'QTC:  7030 CW 2026-08-08 0111 DA1Y 1/10 N3QQ 0102 HA5FFF 0009', 'END-OF-LOG:']],
  ['a log with locators and tabs, and no header', 'cabrillo', 'W4RR DL60AB', [
    'QSO:\t144 CW 2026-09-12 2001\tN3QQ\tFM29JW\tW4RR\tEM73TT',
    'QSO:\t144 CW 2026-09-12 2003\tN3QQ\tFM29JW\tDL60AB\tJO31AA']],
  ['ADIF with lengths in bytes and in characters', 'adif', 'ON4UU W4RR', [
    'My log', '<eoh>', '<name:5>Zoë<call:5>ON4UU<station_callsign:4>N3QQ<eor>',
    '<NAME:3>Zoë<CALL:4:S>w4rr worked twice<OPERATOR:4>N3OP <notes:0><EOR>']],
  ['ADIF with no header', 'adif', 'W4RR G3YY', ['<call:4>W4RR', '<band:3>80M', '<eor>', '<call:4>G3YY', '<eor>']],
  ['ADIF as XML', 'adif', 'W4RR', ['<ADX><RECORD><OPERATOR>N3OP</OPERATOR><CALL>W4RR</CALL></RECORD></ADX>']],
  ['a roster with a title, a heading of two lines and former calls', 'table', 'N3QQ W4RR', [
    ',Members as listed by K8VV,,,', ',,,,', ',"Dues', 'paid",Call sign,Number,Former calls',
    ',2027,N3QQ,4C,"N2OLD, N3OLD"', ',2026,w4rr ,19T,']],
  ['a roster with semicolons and spaced calls', 'table', 'DK0QQ DJ7RR', [
    'Nr;Name;Rufzeichen', '1;Jürgen;DKØQQ', '2;Ute;DJ 7 RR']],
  ['a roster whose headings are unknown', 'table', 'OH2QQ OH6RR', [
    'Nimi\tRuutu\tVanha\tKutsu', 'Aki\tKP20LE\tOH2OLD\tOH2QQ (SK)', 'Eva\tKP22FA\t\tOH6RR']],
  ["a logger's export with its own call on every row", 'table', 'W4RR G3YY', [
    '#,My call,Call,Band', '1,N3QQ,W4RR,40', '#N/A,N3QQ,G3YY,20']],
  ['a roster with a stray quotation mark', 'table', 'N3QQ W4RR G3YY', [
    'Name\tCall', '"Bud Jones\tN3QQ', 'Di\tW4RR', 'Ed\tG3YY']],
  ['a roster in two halves, the second shorter', 'table', 'N3QQ W4RR G3YY ON4UU', [
    'Call,Name,Call,Name', 'N3QQ,Cy,W4RR,Di', 'G3YY,Ed,,', 'ON4UU,Jo,,']],
  ['check-ins by day, in rows of any length', 'table', 'N3QQ W4RR G3YY ON4UU OK1RR', [
    'Friday, N3QQ, W4RR, G3YY', 'Saturday, ON4UU,,', 'Sunday, OK1RR']],
  ['check-ins with several calls in a cell', 'table', 'N3QQ W4RR G3YY', [
    'Day;Heard', 'Friday;N3QQ, W4RR', 'Sunday;G3YY']],
  ['a log whose own call is the one headed Callsign', 'table', 'W4RR G3YY ON4UU', [
    'Callsign,Summit,Worked', 'N3QQ,W3A/PD-001,W4RR', 'N3QQ/P,W3B/PH-002,G3YY', 'N3QQ,W3C/PW-003,ON4UU']],
  ['a log copied from a web page', 'cabrillo', 'W4RR', ['QSO: 7021 CW 2026-08-08\xA00102\xA0N3QQ 599\xA0W4RR 599']],
  ['a roster copied from a web page', 'table', 'N3QQ', ['Nr,Call', '1,N3QQ\xA0Cy']],
  ['a log of one contact', 'table', 'W4RR', ['My call,Call,Band', 'N3QQ,W4RR,40']],
  ['a roster with postcodes', 'table', 'VE3QQ G3YY', ['Who,Name,Post', 'VE3QQ,Cy,K1A 0B1', 'G3YY,Ed,M1 1AE']],
  ['a history with other directives', 'callHistory', 'N3QQ W4RR', [
    '!!Order!!,Name,Call,Sect', '!!MapStateToSect!!', 'Cy,N3QQ,EPA', 'Di,W4RR,GA']],
  ['ADIF with a special call, and one that FT8 put in brackets', 'adif', 'TM100 W4RR', [
    '<CALL:5>TM100 <EOR>', '<CALL:6><W4RR> <EOR>', '<CALL:0><EOR>', '<CALL:3>SWL<EOR>']],
  ['a log with transmitter numbers and special calls', 'cabrillo', 'DL60AB TM100 W4RR', [
    'QSO: 7021 CW 2026-08-08 0102 N3QQ 599 05 DL60AB 599 14 0', 'QSO: 7021 CW 2026-08-08 0103 N3QQ 5NN 05 TM100 5NN 14 1',
    'QSO: 7021 CW 2026-08-08 0104 N3QQ 599 05 PA W4RR 599 1']],
];

const utf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');

const SAVED_AS = {
  'a paste': (lines) => lines.join('\n'),
  'UTF-8 with a mark': (lines) => Buffer.from(`\uFEFF${lines.join('\r\n')}`),
  'old Mac line ends': (lines) => Buffer.from(lines.join('\r')),
  'UTF-16': (lines) => utf16(lines.join('\r\n')),
  'big-endian UTF-16': (lines) => utf16(lines.join('\r\n')).swap16(),
  'Windows-1252': (lines) =>
    Buffer.from(lines.join('\r\n').replace(/[^\0-\xFF]/g, ' '), 'latin1'),
};

test.each(FILES)('reads %s, however it was saved', (_, kind, calls, lines) => {
  for (const [way, save] of Object.entries(SAVED_AS)) {
    expect(read(save(lines)), way).toMatchObject({
      kind,
      calls: calls.split(' '),
    });
  }
});

test('counts the duplicates and what is no callsign, with examples', () => {
  expect(
    read('N3QQ n3qq 599 W4RR TU N3QQ K1ABCDEFGHIJKLMNOPQRS 73'),
  ).toMatchObject({
    kind: 'plainList',
    calls: ['N3QQ', 'W4RR'],
    repeated: 2,
    leftOut: 4,
    leftOutExamples: ['599', 'TU', 'K1ABCDEFGHIJKLMNOPQRS'],
  });
});

test('a contact that is left out is named by its call', () => {
  const log = CALL_FILES.cabrillo(['W4RR', 'G3?Y']).replace(/ 14\r/g, ' 14 0');
  expect(read(log).leftOutExamples).toEqual(['G3?Y']);
});

test.each([
  ['a remark', 'N3QQ # was n2øld'],
  ['a note', '!!Order!!,Call,UserText\nN3QQ,was N20LD (N20LD)'],
  ['a column', 'Call,Name,Was\nN3QQ,Cy,N20LD\nW4RR,Di,\nG3YY,FM29JW,'],
  ['a field', '<call:4>N3QQ<operator:5>N20LD<eor>'],
])('a call in %s is counted as not taken', (_, text) => {
  expect(read(text)).toMatchObject({ others: 1, otherExamples: ['N20LD'] });
});

test("a table's columns are named, and any of them can be chosen", () => {
  const text = 'Call,Name,Was,\nN3QQ,Cy,N2OLD,G3YY\nW4RR,Di,,ON4UU';
  expect(read(text).columns).toEqual([
    { index: 0, heading: 'Call', example: 'N3QQ', taken: true },
    { index: 2, heading: 'Was', example: 'N2OLD', taken: false },
    { index: 3, heading: '', example: 'G3YY', taken: false },
  ]);
  expect(atOnce(readCalls(text, [0, 2]))).toMatchObject({
    calls: ['N3QQ', 'N2OLD', 'W4RR'],
    columns: [{ taken: true }, { taken: true }, { taken: false }],
    leftOut: 0,
    others: 2,
  });
});

test('beside a column that is headed Call, rigs that look like calls start switched off', () => {
  const { calls, columns } = read(
    'Nr;Name;Rufzeichen;Rig\n1;Uwe;DL1ABC;FT991A\n2;Eva;DK2XY;TS590SG',
  );
  expect(calls).toEqual(['DL1ABC', 'DK2XY']);
  expect(columns.map(({ taken }) => taken)).toEqual([true, false]);
});

test('every bundled call is taken for a callsign', () => {
  const calls = callsIn(bundledGroups);
  expect(read(calls.join('\n')).calls.join()).toBe(calls.join());
});

test.each(Object.keys(CALL_FILES))(
  'a long %s is read whole, in many short steps',
  (kind) => {
    const calls = upTo(5000).map(madeUpCall);
    const text = CALL_FILES[kind](calls.map((call) => call.replace('0', 'Ø')));
    expect(read(Buffer.from(text))).toMatchObject({ kind, calls, leftOut: 0 });
    expect([...readCalls(text)].length).toBeGreaterThanOrEqual(5);
  },
);

describe('refuses, and names the cause', () => {
  test.each([
    ['nothing', '', 'noCalls'],
    ['words', 'ANTENNA\r\nBEACON\r\nCOAX\r\n', 'noCalls'],
    ['a roster with no members', ',Kept by K8VV\nName,Call\n', 'noCalls'],
    ['a log with no contacts', 'START-OF-LOG: 3.0\nCALLSIGN: N3QQ', 'noCalls'],
    ['a workbook', Buffer.from('PK\x03\x04 N3QQ'), 'binary'],
    ['rich text', Buffer.from('{\\rtf1\\ansi N3QQ}'), 'binary'],
    ['packed calls', Buffer.from('d\x15\0\0h\x15\0\0N3QQ\0W4RR\0'), 'binary'],
  ])('%s', (_, input, reason) => expect(refusalOf(input)).toBe(reason));

  test('a byte too many, before it reads any', () => {
    const steps = readCalls(new Uint8Array(MAX_LIST_BYTES + 1));
    expect(() => steps.next()).toThrow('tooLarge');
  });

  test('a call too many', () => {
    const most = upTo(MAX_LIST_CALLS).map(madeUpCall).join('\n');
    expect(read(most).calls).toHaveLength(MAX_LIST_CALLS);
    expect(refusalOf(`${most}\nEA8/N3QQ`)).toBe('tooManyCalls');
  });
});

// prettier-ignore
const FRAGMENTS = [
  'N3QQ', 'w4rr', 'FM29JW', 'Ø', '/', ',', ';', '\t', '|', '"', '\n', '\r', ' ', '#', '<', '>', '<call:4>', '<eor>',
  'START-OF-LOG:', 'QSO: 1 CW 2026-01-01 1 ', '!!Order!!', 'Call', '\0', '\uFEFF', 'ß', '\uD800',
];
const scraps = (maxLength) =>
  fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength, size: 'max' })
    .map((parts) => parts.join(''));

function expectCallsOrRefusal(input) {
  if (refusalOf(input)) return;
  const { calls } = read(input);
  expect(calls.filter((call) => !/^[A-Z0-9/]{3,20}$/.test(call))).toEqual([]);
  expect(new Set(calls).size).toBe(calls.length);
}

test('any input gives different, sendable calls, or a refusal', () => {
  fc.assert(
    fc.property(fc.oneof(scraps(40), fc.uint8Array()), expectCallsOrRefusal),
    { numRuns: 1500 },
  );
});

test('it comes to the end of any scrap that is repeated for many pieces', () => {
  fc.assert(
    fc.property(scraps(3), scraps(4), (head, scrap) =>
      expectCallsOrRefusal(head.padEnd(40_000, scrap)),
    ),
    { numRuns: 25 },
  );
});
