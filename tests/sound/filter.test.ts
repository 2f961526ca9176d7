import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { ownStation, sendAt } from '@/core/pileup/send';
import { PLAIN_STATION } from '@/core/signal/plainStation';
import { ENGINES } from '@/tools/render/engines';

import { decibels, peak, rms, worstJolt } from './measure';
import { playTrack, trackOf, WORST } from './takes';

/** A steady tone, which is one long dit. */
const carrier = (startMs, lengthMs, given) =>
  sendAt(
    { ...PLAIN_STATION, call: 'E', wpm: 1200 / lengthMs, ...given },
    startMs,
  );

const through = (engine, filter, ...scene) =>
  playTrack(engine, trackOf(...scene), 0, { filter });

const levelAt = ({ left, sampleRate }, ms) =>
  rms(left.subarray((ms * sampleRate) / 1000, ((ms + 50) * sampleRate) / 1000));
const difference = (a, b) => peak(a.left.map((v, i) => v - b.left[i]));

describe.each(ENGINES)('on the %s engine', (engine) => {
  const PLACES = [
    [450, -250],
    [450, 0],
    [600, 0],
    [750, 0],
    [900, 0],
    [900, 250],
  ];
  test.each(
    PLACES.flatMap((place) => [
      [250, ...place],
      [120, ...place],
    ]),
  )(
    'the filter is %i Hz wide within 15 per cent, at a tone centre of %i Hz and %i Hz from it',
    async (widthHz, toneCentreHz, offHz) => {
      const STEP_HZ = widthHz / 40;
      const sweep = upTo(60).map((i) =>
        carrier(500 + 140 * i, 110, {
          pitchHz: 750 + offHz + (i - 29.5) * STEP_HZ,
        }),
      );
      const filter = { centreHz: toneCentreHz + offHz, widthHz };
      const take = await through(engine, filter, sweep, { toneCentreHz });
      const levels = sweep.map(({ startMs }) => levelAt(take, startMs + 50));
      for (const downDb of [-3, -6]) {
        const passed = levels.filter(
          (level) => decibels(level / levels[30]) > downDb,
        );
        expect(Math.abs((passed.length * STEP_HZ) / widthHz - 1)).toBeLessThan(
          0.15,
        );
      }
      expect(
        decibels(Math.max(levels[0], levels[59]) / levels[30]),
      ).toBeLessThan(-8);
    },
  );

  test('it keeps a caller’s place and nearly its level, and takes 25 dB off one 200 Hz away', async () => {
    const sends = [
      carrier(500, 200, { pan: -0.5 }),
      carrier(800, 200, { pitchHz: 900, pan: -0.5 }),
    ];
    const open = await through(engine, null, sends);
    const narrow = await through(
      engine,
      { centreHz: 700, widthHz: 120 },
      sends,
    );
    const lossAt = (ms) => decibels(levelAt(open, ms) / levelAt(narrow, ms));
    const balance = ({ left, right }) => decibels(rms(left) / rms(right));
    expect(lossAt(600)).toBeCloseTo(0.9, 1);
    expect(lossAt(900)).toBeGreaterThan(25);
    expect(balance(narrow)).toBeCloseTo(balance(open), 2);
  });

  test('wide, it changes nothing', async () => {
    const sends = [
      sendAt({ ...PLAIN_STATION, call: 'K1ABC', wpm: 30, pan: 0.4 }, 200),
    ];
    const wide = await through(
      engine,
      { centreHz: 600, widthHz: null },
      sends,
      WORST,
    );
    expect(
      difference(wide, await through(engine, null, sends, WORST)),
    ).toBeLessThan(1e-6);
  });

  test('your own sending and the result tones go round it', async () => {
    const scene = [
      [sendAt(ownStation(30), 600, 'TU')],
      { resultTones: true },
      { tones: [{ atMs: 500, tone: 'end' }] },
    ];
    const narrow = await through(
      engine,
      { centreHz: 500, widthHz: 120 },
      ...scene,
    );
    expect(peak(narrow.left)).toBeGreaterThan(0.25);
    expect(
      difference(narrow, await through(engine, null, ...scene)),
    ).toBeLessThan(1e-6);
  });

  const JUMPS = [
    [700, 250],
    [700, 120],
    [1000, 120],
    [500, 120],
    [500, null],
    [1000, 250],
    [500, 250],
    [820, 250],
    [820, 120],
    [820, null],
    [700, 120],
  ];
  test.each([
    ['jumps and changes of width', JUMPS, 600],
    ['changes of mind', JUMPS, 70],
    [
      'a long drag',
      [
        ...upTo(400).map((i) => [750 + 250 * Math.sin(i / 20), 120]),
        [700, 120],
      ],
      16,
    ],
  ])(
    '%s make no click, and end where they should',
    async (_, moves, everyMs) => {
      const endMs = 1000 + moves.length * everyMs;
      const take = await playTrack(engine, trackOf([carrier(200, endMs)]), 0, {
        filter: { centreHz: 750, widthHz: null },
        async script({ playback, until }) {
          for (const [i, [centreHz, widthHz]] of moves.entries()) {
            await until(400 + i * everyMs);
            playback.setFilter({ centreHz, widthHz });
          }
        },
      });
      const { left, sampleRate } = take;
      const keyDown = left.subarray(
        0.25 * sampleRate,
        (endMs * sampleRate) / 1000,
      );
      // That is gentler than the edge of clean keying.
      expect(worstJolt(keyDown, sampleRate, 700)).toBeLessThan(0.35);
      expect(levelAt(take, endMs) / levelAt(take, 300)).toBeCloseTo(0.9, 2);
    },
  );
});
