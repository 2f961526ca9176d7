// Each figure here is one that docs/sound.md gives.
import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { ENGINES } from '@/tools/render/engines';

import {
  decibels,
  demodulate,
  idealLengths,
  idealMiddles,
  lengthsBetween,
  mean,
  peak,
  rms,
  spectrumOf,
  spreadOf,
} from './measure';
import { solo } from './takes';

const heard = ({ left, sampleRate }) => demodulate(left, sampleRate);

function expectWithin(values, min, max) {
  expect(Math.min(...values)).toBeGreaterThanOrEqual(min);
  expect(Math.max(...values)).toBeLessThanOrEqual(max);
}

describe.each(ENGINES)('on the %s engine', (engine) => {
  /** A measurement of several callers, each with its own share of the effect. */
  async function callers(count, measure, caller, settings, scene) {
    const figures = [];
    for (const seed of upTo(count)) {
      figures.push(
        measure(await solo(engine, caller, settings, { seed, ...scene })),
      );
    }
    return figures;
  }

  test.each([
    [1, 0.08, 0.16],
    [2, 0.16, 0.28],
    [3, 0.26, 0.42],
  ])(
    'fist %i strays by %f to %f dits RMS, and still reads as itself',
    async (fist, min, max) => {
      const strays = await callers(
        12,
        (take) => {
          const times = heard(take).crossings();
          const ideal = idealLengths(take.call, take.wpm);
          const dits = lengthsBetween(times).map((ms) => ms / 48);
          expect(dits.map((length) => length > 2)).toEqual(
            ideal.map((ms) => ms > 96),
          );
          return rms(dits.map((length, i) => length - ideal[i] / 48));
        },
        {},
        { fist },
      );
      expectWithin([rms(strays)], min, max);
    },
  );

  test.each([
    [0, 13.5, 13.5],
    [1, 5.5, 7],
    [2, 2.7, 3.5],
    [3, 0.9, 1.2],
  ])('clicks %i has edges of %f to %f ms', async (clicks, min, max) => {
    const rises = await callers(
      4,
      (take) => {
        const { crossings } = heard(take);
        return crossings(0.9)[0] - crossings(0.1)[0];
      },
      { call: 'TTT', pitchHz: 1000 },
      { clicks },
    );
    // 10 to 90% is 0.36 of the edge. The curve's 0.5 ms steps can slow it.
    expectWithin(rises, 0.34 * min, 0.37 * max + 0.55);
  });

  test.each([
    [1, 5, 12],
    [2, 15, 28],
    [3, 32, 50],
  ])(
    'chirp %i starts %i to %i Hz off, and settles within 100 ms',
    async (chirp, min, max) => {
      const offsets = await callers(
        8,
        (take) => {
          const { hzAt } = heard(take);
          const offAt = (ms) =>
            mean(upTo(10).map((i) => hzAt(take.sends[0] + ms + i / 7))) -
            take.pitchHz;
          expect(Math.abs(offAt(100))).toBeLessThan(0.06 * max);
          // Back from two points of the decay to the key-down.
          return offAt(7.4) ** 2 / offAt(15.4);
        },
        { call: 'TTT', wpm: 10 },
        { chirp },
      );
      expectWithin(offsets.map(Math.abs), 0.9 * min, 1.1 * max);
      expect(new Set(offsets.map(Math.sign)).size).toBe(2);
    },
  );

  test.each([
    [1, 0.1, 0.14, -42],
    [2, 0.17, 0.22, -36],
    [3, 0.25, 0.3, -30],
  ])(
    'hum %i is %f to %f deep, over a buzz at %i dB',
    async (hum, min, max, mainsDb) => {
      const depths = await callers(
        4,
        ({ left, sampleRate }) => {
          const { peakIn } = spectrumOf(left, sampleRate);
          const buzz = peak(left.subarray(-sampleRate / 2));
          expect(decibels(buzz / 0.45)).toBeCloseTo(mainsDb, 0);
          return 2 * Math.sqrt(peakIn(795, 825) / peakIn(695, 705));
        },
        { call: '00', wpm: 10 },
        { hum },
      );
      expectWithin(depths, min - 0.01, max + 0.01);
    },
  );

  test.each([
    [1, 1.2, 2.2],
    [2, 2.6, 4.4],
    [3, 4.2, 6.5],
  ])(
    'fading %i swings by %f to %f dB RMS, and crests at 1.4',
    async (qsb, min, max) => {
      const swings = await callers(
        6,
        (take) => {
          const { levelAt } = heard(take);
          const downs = idealMiddles(take.call, take.wpm).filter(
            (_, i) => i % 2 === 0,
          );
          const times = take.sends.flatMap((startMs) =>
            downs.map((ms) => startMs + ms),
          );
          expect(peak(take.left)).toBeLessThan(1.4 * 0.45 * Math.SQRT1_2);
          return spreadOf(
            times
              .filter((ms) => ms < 39_900)
              .map((ms) => decibels(levelAt(ms))),
          );
        },
        {},
        { qsb, repeats: null },
        { seconds: 40 },
      );
      expectWithin([rms(swings)], min, max);
    },
  );

  test.each([
    [2, 0, 0],
    [3, 3, 10],
  ])('at fading %i, %i to %i of 20 callers flutter', async (qsb, min, max) => {
    const turns = await callers(
      20,
      (take) => {
        const { levelAt } = heard(take);
        const slopes = lengthsBetween(
          upTo(130).map((i) => levelAt(take.sends[0] + 30 + 5 * i)),
        );
        const steep = slopes.filter(
          (slope) => Math.abs(slope) > 0.003 * levelAt(take.sends[0] + 300),
        );
        return steep.filter((slope, i) => slope * steep[i - 1] < 0).length;
      },
      { call: 'T', wpm: 5 },
      { qsb },
    );
    expectWithin([turns.filter((count) => count >= 3).length], min, max);
  });

  /** A caller's level, and 38 s of the band after it has gone. */
  async function band(noise) {
    const take = await solo(
      engine,
      { call: 'T', wpm: 5 },
      { noise, repeats: 1, callers: 2 },
      {
        seconds: 40,
        callers: [
          { call: 'T', wpm: 5, gainDb: 0, pan: 0, pitchHz: 700 },
          { call: 'E', wpm: 60, gainDb: -60, pitchHz: 900 },
          ...upTo(20).map((i) => ({ call: `E${i}`, gainDb: -60 })),
        ],
      },
    );
    const { sampleRate } = take;
    const tone = spectrumOf(
      take.left.subarray(0.2 * sampleRate, 0.85 * sampleRate),
      sampleRate,
    ).powerIn(680, 720);
    const [left, right] = [take.left, take.right].map((ear) =>
      ear.subarray(2 * sampleRate),
    );
    // Static never strikes in the first 200 ms of a second.
    const calm = upTo(38).map((second) =>
      left.subarray(second * sampleRate, (second + 0.19) * sampleRate),
    );
    return { tone, left, right, calm, sampleRate };
  }

  test.each([
    [1, 30, 0, 0],
    [2, 23, 3, 14],
    [3, 17, 10, 26],
  ])(
    'noise %i gives %i dB SNR in 500 Hz, and %i to %i crashes in 38 s',
    async (noise, snrDb, min, max) => {
      const { tone, left, calm, sampleRate } = await band(noise);
      const inBand = mean(
        calm.map((part) => spectrumOf(part, sampleRate).powerIn(500, 1000)),
      );
      expect(Math.abs(10 * Math.log10(tone / inBand) - snrDb)).toBeLessThan(
        0.7,
      );
      const quiet = rms(calm.map(rms));
      const loudest = (second) =>
        peak(
          upTo(10).map((i) =>
            rms(
              left.subarray(
                (second + i / 10) * sampleRate,
                (second + (i + 1) / 10) * sampleRate,
              ),
            ),
          ),
        );
      expectWithin(
        [upTo(38).filter((second) => loudest(second) > 1.35 * quiet).length],
        min,
        max,
      );
    },
  );

  test('noise is Gaussian, band-limited with no seam, wide, and unlike itself for 16 s', async () => {
    const { left, right, sampleRate } = await band(1);
    const level = rms(left);
    expect(mean(left.map((v) => (v / level) ** 4))).toBeCloseTo(3, 0);
    const { powerIn } = spectrumOf(left, sampleRate);
    expect(powerIn(400, 1200) / level ** 2).toBeGreaterThan(0.9);
    const topHz = Math.min(6000, sampleRate / 2);
    const treble = demodulate(
      left,
      sampleRate,
      0.7 * topHz,
      topHz,
    ).envelope.subarray(sampleRate, -sampleRate);
    expect(peak(treble) / level).toBeLessThan(0.05);
    const alike = (a, b) =>
      Math.abs(mean(a.subarray(0, 4 * sampleRate).map((v, i) => v * b[i]))) /
      level ** 2;
    expect(alike(left, right)).toBeLessThan(0.1);
    expect(
      peak(
        upTo(16).map((lag) =>
          alike(left, left.subarray((lag + 1) * sampleRate)),
        ),
      ),
    ).toBeLessThan(0.1);
  });

  test('a caller keeps its chirp and edges from send to send', async () => {
    const take = await solo(
      engine,
      { call: 'TMO', wpm: 12 },
      { repeats: 2, chirp: 3, clicks: 1 },
      { seconds: 9 },
    );
    const { hzAt, crossings } = heard(take);
    const [first, second] = take.sends.map((ms) => hzAt(ms + 10));
    expect(Math.abs(first - 700)).toBeGreaterThan(10);
    expect(second).toBeCloseTo(first, 0);
    const rises = [0, 12].map(
      (edge) => crossings(0.9)[edge] - crossings(0.1)[edge],
    );
    expect(rises[1]).toBeCloseTo(rises[0], 1);
  });
});
