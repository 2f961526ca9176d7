import { expect, test } from 'vitest';

import { confusionsIn } from './confusions';

const pairs = (call, ...wrongTexts) =>
  confusionsIn([{ call, wrongTexts }]).map(({ sent, typed }) => sent + typed);

test.each([
  ['one letter for another', 'K1ASC', 'K1AHC', ['SH']],
  ['a slash for a letter', 'K1AXC', 'K1A/C', ['X/']],
  ['two of six wrong', 'DL1ABS', 'BL1ABH', ['DB', 'SH']],
  ['one of three wrong', 'K1S', 'K1H', ['SH']],
  ['a question mark', 'N4PMH', 'N4?MH', []],
  ['a question mark beside a real slip', 'DL1ABS', 'DL1?BH', ['SH']],
  ['two neighbours swapped', 'VE2HB', 'VE2BH', []],
  ['two neighbours swapped in a long call', 'VE2HBA', 'VE2BHA', []],
  ['two of five wrong', 'K1ABC', 'K1AXY', []],
  ['a shorter entry', 'K1ABC', 'K1AD', []],
  ['a longer entry', 'K1ABC', 'K1ADCE', []],
])('%s', (_, call, text, expected) => {
  expect(pairs(call, text)).toEqual(expected);
});

test('a confusion counts once for each caller, and the commonest is first', () => {
  expect(
    confusionsIn([
      { call: 'W2BXY', wrongTexts: ['W26XY'] },
      { call: 'K1SSAB', wrongTexts: ['K1HHAB', 'K1HSAB'] },
      { call: 'N3SAB', wrongTexts: ['N3HAB'] },
    ]),
  ).toEqual([
    { sent: 'S', typed: 'H', count: 2 },
    { sent: 'B', typed: '6', count: 1 },
  ]);
});
