import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { signatureText } from '@/core/bests/signature';
import { listOfGroups } from '@/core/calls/callList';
import { runSettingsOf } from '@/core/kinds';
import { sendLengthMs } from '@/core/morse/timing';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { anySeed } from '@/core/testing/arbitraries';
import { anyRunSettings, scenarioOf } from '@/core/testing/played';

import { rerun } from '../rerun';

test('callers keep within the spreads and the call filters', () => {
  fc.assert(
    fc.property(anyRunSettings('pileup'), anySeed, (settings, seed) => {
      const {
        baseWpm,
        speedSpread,
        strengthSpreadDb,
        longestCall,
        noPortables,
      } = settings;
      const strays = rerun(scenarioOf(settings, seed), []).results.filter(
        ({ call, wpm, gainDb }) =>
          Math.abs(wpm - baseWpm) > speedSpread ||
          gainDb < -strengthSpreadDb ||
          Object.is(gainDb, -0) ||
          call.length > (longestCall ?? 20) ||
          (noPortables && call.includes('/')),
      );
      expect(strays).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test('a filter leaves exactly the calls that pass it', () => {
  const list = listOfGroups('ab', [
    { weight: 1, callLength: 5, calls: 'K1A/PW2XYZF/K1AG4X/7K1ABC' },
    { weight: 1, callLength: 6, calls: 'DL1ABC' },
  ]);
  const filters = { longestCall: 5, noPortables: true };
  const pool = list.pool(1, filters);
  expect([0, 1, 2].map((turn) => pool(turn)?.call).sort()).toEqual([
    'K1ABC',
    'W2XYZ',
    undefined,
  ]);
  expect([
    list.count(filters),
    list.count({ ...filters, longestCall: 4 }),
  ]).toEqual([2, 0]);
});

test('Farnsworth spacing brings PARIS to its speed, and never speeds a caller up', () => {
  const gapMs = sendLengthMs('EE', 18, 10) - sendLengthMs('E', 18) * 2;
  expect(sendLengthMs('PARIS', 18, 10) + (gapMs * 7) / 3).toBeCloseTo(6000, 6);
  expect(sendLengthMs('PARIS', 18, 25)).toBe(sendLengthMs('PARIS', 18));
});

test('a call that cannot be sent is an error, not an endless run', () => {
  expect(() => sendLengthMs('k1abc', 20)).toThrow('No Morse code for "k"');
});

test('options that differ from their defaults follow the setup in a fixed order', () => {
  const settings = { noPortables: true, farnsworthWpm: 10, speedSpread: 0 };
  expect(signatureText({ ...DEFAULT_SETTINGS, ...settings })).toMatch(
    /;noise=0;speedSpread=0;farnsworthWpm=10;noPortables=true$/,
  );
});

test("a run's settings hold no consent", () => {
  expect(JSON.stringify(runSettingsOf(DEFAULT_SETTINGS))).not.toMatch(
    /publish|auto/i,
  );
});
