import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { scripted } from '@/core/testing/scripted';
import { bundledPool } from '@/data/bundledList';

import { Band } from './band';
import { ownStation, sendAt } from './send';

/** Each change of the picture in a run's first 20 s, with its time. */
function picturesOf(driver, asSent = (send) => send) {
  const band = new Band();
  const pictures = [];
  for (let nowMs = 0; nowMs < 20_000; nowMs += 50) {
    driver.advanceTo(nowMs);
    const marks = band.follow(driver.forecast(nowMs).map(asSent), nowMs);
    if (marks) pictures.push({ nowMs, marks });
  }
  return pictures;
}

test('two runs whose sends have the same times, pitches, sides and strengths draw the same', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 1, max: 10 }), (seed, callers) => {
      const callAt = (turn) => bundledPool(seed)(turn).call;
      const calls = Array.from({ length: callers }, (_, turn) => callAt(turn));
      const disguised = (send) => ({
        ...send,
        text: 'E',
        station: { ...send.station, call: 'E', wpm: 5, seed: 0 },
      });
      const pictures = picturesOf(scripted(calls, {}, seed));
      expect(pictures.length).toBeGreaterThan(1);
      expect(picturesOf(scripted(calls, {}, seed), disguised)).toEqual(
        pictures,
      );
    }),
    { numRuns: 10 },
  );
});

test('calls of one length in Morse draw the same, and only when a send begins or ends', () => {
  const pictures = picturesOf(scripted(['K1ABC'], { repeats: 2 }));
  expect(picturesOf(scripted(['CA1BK'], { repeats: 2 }))).toEqual(pictures);
  expect(pictures.map(({ marks }) => marks.length)).toEqual([1, 0, 1, 0]);
});

const STATION = { ...ownStation(20), call: 'K1ABC', place: 0, pitchHz: 600 };
const MARK = { pitchHz: 600, pan: 0, gainDb: STATION.gainDb };
const SEND = sendAt(STATION, 0);

test('a copy names its mark, which goes with a later change', () => {
  const band = new Band();
  band.follow([SEND], 0);
  band.light('K1ABC', 100);
  expect(band.follow([SEND], 150)).toEqual([{ ...MARK, call: 'K1ABC' }]);
  expect(band.follow([], SEND.endMs + 50)).toEqual([]);
});

test('a station is not shown, nor named, for what it sent while you did', () => {
  const band = new Band();
  expect(
    band.follow([SEND, sendAt(ownStation(20), 0, 'CQ')], 0),
  ).toBeUndefined();
  band.light('K1ABC', 100);
  expect(band.follow([], 150)).toBeUndefined();
});
