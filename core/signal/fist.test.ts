import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  ditMs,
  letterGapDits,
  sendLengthMs,
  strokesOf,
} from '@/core/morse/timing';
import { sum, upTo } from '@/core/numbers';
import { sendAt } from '@/core/pileup/send';
import { anyCall, anySeed, within } from '@/core/testing/arbitraries';

import { keyTimesMs } from './fist';

/** The planned lengths of one kind of stroke, in dits. */
function planned(station, startMs) {
  const times = keyTimesMs(sendAt(station, startMs), 3);
  return (kind) =>
    strokesOf(station.call).flatMap((stroke, i) =>
      stroke === kind ? [(times[i + 1] - times[i]) / ditMs(station.wpm)] : [],
    );
}

test('PARIS and a word gap take a minute at 1 WPM', () => {
  expect(sendLengthMs('PARIS', 1) + 7 * ditMs(1)).toBe(60_000);
});

test('at level 3 dits stay apart from dahs, element gaps from letter gaps, and the speed holds', () => {
  const call = fc.oneof(
    anyCall,
    fc.constantFrom('0000000000', '5555555555', 'E5E', 'T0T'),
  );
  const anyStation = fc.record({
    call,
    seed: anySeed,
    wpm: within({ min: 5, max: 60 }),
  });
  fc.assert(
    fc.property(anyStation, fc.nat(600_000), (station, startMs) => {
      const lengths = planned(station, startMs);
      const short = [...lengths('dit'), ...lengths('elementGap')];
      const long = [...lengths('dah'), ...lengths('letterGap')];
      expect(Math.min(...short)).toBeGreaterThan(0.549);
      expect(Math.max(...short)).toBeLessThan(1.501);
      expect(Math.min(...long)).toBeGreaterThan(2.299);
      expect(Math.max(...long)).toBeLessThan(5.001);
      expect(sum([...short, ...long]) * ditMs(station.wpm)).toBeCloseTo(
        sendLengthMs(station.call, station.wpm),
        4,
      );
    }),
    { numRuns: 2000 },
  );
});

test('Farnsworth spacing stretches only the letter gaps, all alike, and the send keeps its length', () => {
  const anyStation = fc.record({
    call: anyCall,
    seed: anySeed,
    wpm: within({ min: 5, max: 60 }),
    farnsworthWpm: within({ min: 5, max: 30 }),
  });
  fc.assert(
    fc.property(anyStation, (station) => {
      const spaced = planned(station, 200);
      const plain = planned({ ...station, farnsworthWpm: null }, 200);
      const stretch = letterGapDits(station.wpm, station.farnsworthWpm) / 3;
      const ratios = (kind) => spaced(kind).map((v, i) => v / plain(kind)[i]);
      for (const ratio of ['dit', 'dah', 'elementGap'].flatMap(ratios)) {
        expect(ratio).toBeCloseTo(1, 6);
      }
      const gaps = ratios('letterGap');
      for (const ratio of gaps) expect(ratio).toBeCloseTo(gaps[0], 6);
      expect(gaps[0] > 1.000001).toBe(stretch > 1);
      const send = sendAt(station, 200);
      expect(keyTimesMs(send, 3).at(-1)).toBeCloseTo(send.endMs, 4);
    }),
  );
});

test('in a message, word gaps stay clearly longer than letter gaps, and its length holds', () => {
  const anyStation = fc.record({
    call: fc
      .array(anyCall, { minLength: 2, maxLength: 4 })
      .map((words) => words.join(' ')),
    seed: anySeed,
    wpm: within({ min: 5, max: 60 }),
    farnsworthWpm: fc.option(within({ min: 5, max: 30 })),
  });
  fc.assert(
    fc.property(anyStation, (station) => {
      const lengths = planned(station, 200);
      expect(Math.min(...lengths('wordGap'))).toBeGreaterThan(
        1.29 * Math.max(...lengths('letterGap')),
      );
      const send = sendAt(station, 200);
      expect(keyTimesMs(send, 3).at(-1)).toBeCloseTo(send.endMs, 4);
    }),
  );
});

test('a fist is its own: two sends of a caller are far more alike than two callers', () => {
  const mean = (values) => sum(values) / values.length;
  function dahRatio(seed, startMs) {
    const lengths = planned({ call: 'LQ5FY/CB7X', wpm: 25, seed }, startMs);
    return mean(lengths('dah')) / mean(lengths('dit'));
  }
  const apart = (other) =>
    mean(upTo(200).map((seed) => Math.abs(dahRatio(seed, 200) - other(seed))));
  expect(apart((seed) => dahRatio(seed, 9000))).toBeLessThan(
    apart((seed) => dahRatio(seed + 200, 200)) / 4,
  );
});
