import { expect, test } from 'vitest';

import { whoFits } from './fits';

const CALLERS = ['K7AA', 'K7AB', 'K7AAZ', 'DL1XYZ', 'W1A'].map((call) => ({
  call,
}));

test.each([
  ['K7AA', 'an exact call fits its owner alone', ['K7AA']],
  ['K7AA?', 'a question fits every call that holds it', ['K7AA', 'K7AAZ']],
  ['Z?', 'a part can lie anywhere', ['K7AAZ', 'DL1XYZ']],
  ['?XY?', 'outer marks are dropped', ['DL1XYZ']],
  ['K?AB?', 'an inner mark is any character', ['K7AB']],
  ['DL1XYC', 'one wrong character is forgiven', ['DL1XYZ']],
  ['DK1XYC', 'so are two in a long call', ['DL1XYZ']],
  ['K7AC', 'all of the nearest answer, and no others', ['K7AA', 'K7AB']],
  ['N6AB', 'half of a call is too little', []],
  ['DK2XYC', 'three edits are too many', []],
])('%s: %s', (text, _, calls) => {
  expect(whoFits(text, CALLERS).map(({ call }) => call)).toEqual(calls);
});
