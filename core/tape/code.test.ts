import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { anySeed } from '@/core/testing/arbitraries';
import { anyRunSettings } from '@/core/testing/played';

import { dailyTape } from './daily';
import { makeTape, withCheck } from './madeCode';
import { readTapeCode } from './readCode';
import { isFutureTape } from './tape';

const anyTape = fc
  .tuple(anyRunSettings('pileup'), anySeed)
  .map(([settings, seed]) => makeTape(settings, seed));
const MADE = makeTape(DEFAULT_RUN_SETTINGS, 7);
const CHARACTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'];

test('a made code is short and URL-safe, and gives back its whole tape', () => {
  fc.assert(
    fc.property(anyTape, (tape) => {
      expect(tape.code).toMatch(/^[A-Z2-9]{26}$/);
      expect(readTapeCode(tape.code)).toEqual({ tape });
    }),
  );
});

test('every wrong, missing, added or swapped character is caught', () => {
  fc.assert(
    fc.property(anyTape, ({ code }) => {
      const slips = [...code].flatMap((here, i) => {
        const [before, after] = [code.slice(0, i), code.slice(i + 1)];
        return [
          before + after,
          before + after.slice(0, 1) + here + after.slice(1),
          ...CHARACTERS.flatMap((other) => [
            before + other + after,
            before + other + here + after,
          ]),
        ];
      });
      expect(
        slips.filter((slip) => slip !== code && readTapeCode(slip).tape),
      ).toEqual([]);
    }),
    { numRuns: 8 },
  );
});

test.each([MADE, dailyTape('2027-03-01', 'medium')])(
  '$code is read as people paste it',
  (tape) => {
    const { code } = tape;
    for (const pasted of [
      code.toLowerCase(),
      code.toUpperCase(),
      `  ${code.slice(0, 7)} ${code.slice(7)}\n`,
      code.replace(/-/g, '–'),
      `https://pileup.example.org/tape/${code}`,
      `<https://pileup.example.org/tape/${code}/?utm=1#top>`,
      `pileuptrainer://tape/${code}`,
      `Copied 12 of 30 calls\nhttps://tape.example.org/tape/${code}.\nSee you there`,
      `Try https://pileup.example.org/tape/${code} before Friday`,
      `Pileup Trainer\nCopied 12 of 30 calls\nTape code: ${code}`,
    ]) {
      expect([pasted, readTapeCode(pasted)]).toEqual([pasted, { tape }]);
    }
  },
);

test.each([
  [MADE.code.slice(0, 20), 'cut'],
  ['2027-03', 'cut'],
  ['2027-03-01', 'cut'],
  ['2027-03-01-med', 'cut'],
  [MADE.code.replace(/.$/, '0'), 'mistyped'],
  [`D${MADE.code.slice(1)}`, 'mistyped'],
  [`${MADE.code}A`, 'mistyped'],
  ['2027-02-30-slow', 'mistyped'],
  ['2027-03-01-quick', 'mistyped'],
  ['hello there', 'mistyped'],
  [withCheck(`D${MADE.code.slice(1, -3)}ABCDE`), 'newer'],
  [withCheck(`C99${MADE.code.slice(3, -3)}`), 'newer'],
])('%s is %s', (code, problem) => {
  expect(readTapeCode(code)).toEqual({ problem });
});

test('any text gives a tape or a problem, and never throws', () => {
  const nearly = fc.stringMatching(/^[C2][A-Z0-9 /-]{0,40}$/);
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), nearly), (text) => {
      expect(readTapeCode(text).problem).toMatch(/^(cut|mistyped|newer)$/);
    }),
  );
});

test("a day's tape opens at midnight UTC", () => {
  const tape = dailyTape('2027-03-01', 'slow');
  expect(isFutureTape(tape, new Date('2027-02-28T23:59:59Z'))).toBe(true);
  expect(isFutureTape(tape, new Date('2027-03-01T00:00:00Z'))).toBe(false);
});
