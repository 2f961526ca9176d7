import { expect, test } from 'vitest';

import { wordGapMs } from '@/core/morse/timing';
import { upTo } from '@/core/numbers';
import { ownSendsOf } from '@/core/onAir/transcript';
import { sendsOf } from '@/core/pileup/send';
import { Dice } from '@/core/random';
import { lostStrokes } from '@/tools/render/lostStrokes';
import { readScene } from '@/tools/render/scene';
import { UNRULY } from '@/tools/simulation/worst';

import { between, expectKeying, keyTimes } from './keying';
import { peak } from './measure';
import { render, WORST } from './takes';

const ENTER_MS = 8000;

/** Plays these entries through the rules, with one caller and the base at 30 WPM. */
const onAir = (entries, { seconds = 18, wpm = 30, ...settings } = {}) =>
  render('phone', {
    seconds,
    settings: {
      mode: 'onAir',
      manners: 0,
      callers: 1,
      baseWpm: 30,
      ownCall: 'G4X',
      ...settings,
    },
    callers: [{ call: 'DL4CAT', wpm, pitchHz: 600, gainDb: 0 }],
    entries: entries.map(([afterMs, text]) => ({
      atMs: ENTER_MS + afterMs,
      text,
    })),
  });

const textsOf = ({ run }) => ownSendsOf(run).map(({ text }) => text);

function timesDuring(take, first, last = first) {
  const fromMs = Math.floor(first.startMs) - 7;
  const left = between(take.left, take, fromMs, last.endMs + 7);
  return keyTimes({ ...take, left }).map((ms) => fromMs + ms);
}

test('a call that is mended in flight gives the very samples of the right call', async () => {
  const right = await onAir([[0, 'DL4CAT']], WORST);
  for (const afterMs of [16, 1000, 2300]) {
    const mended = await onAir(
      [
        [0, 'DL4CAX'],
        [afterMs, 'DL4CAT'],
      ],
      WORST,
    );
    const { startMs, endMs } = ownSendsOf(right.run)[1];
    expect(ownSendsOf(mended.run)[1]).toMatchObject({
      text: 'DL4CAT 5NN',
      startMs,
    });
    const [heard, wanted] = [mended, right].map((take) =>
      between(take.left, take, startMs - 7, endMs + 100),
    );
    expect(peak(heard.map((v, i) => v - wanted[i]))).toBe(0);
  }
});

test('a slip that has gone out is ended, and the right call follows a word gap later', async () => {
  const take = await onAir(
    [
      [0, 'DK4CAT'],
      [700, 'DL4CAT'],
    ],
    WORST,
  );
  expect(textsOf(take).slice(1, 3)).toEqual(['DK', 'DL4CAT 5NN']);
  const [, slip, right] = ownSendsOf(take.run);
  expectKeying(timesDuring(take, slip, right), 'DK DL4CAT 5NN', 30);
});

test('wherever STOP falls, the record has what was heard, and no character begins 60 ms after it', async () => {
  for (const afterMs of upTo(24).map((i) => 160 * i)) {
    const take = await onAir(
      [
        [0, 'DL4CAX'],
        [afterMs, 'STOP'],
      ],
      { seconds: 14 },
    );
    const [, send] = ownSendsOf(take.run);
    const nextMs = sendsOf(take.run.results[0]).find(
      ({ startMs }) => startMs > send.startMs,
    )?.startMs;
    const times = timesDuring(take, send, { endMs: (nextMs ?? 13_900) - 16 });
    expectKeying(times, send.text, 30);
    expect(times[0] - ENTER_MS).toBeLessThan(60.1);
    const lastMs = times.findLast(
      (ms, i) => i % 2 === 0 && !(ms - times[i - 1] < 80),
    );
    expect(lastMs - ENTER_MS - afterMs).toBeLessThan(60.1);
  }
});

test('a second QRS slows the characters too, and their timing holds', async () => {
  const take = await onAir(
    [
      [0, 'QRS'],
      [12_000, 'QRS'],
    ],
    { seconds: 40, wpm: 24 },
  );
  const sends = sendsOf(take.run.results[0]);
  const speeds = [0, 12_000].map((afterMs) => {
    const send = sends.find(
      ({ startMs }) => startMs > ENTER_MS + afterMs + 100,
    );
    const { wpm, farnsworthWpm } = send.station;
    const overall = Math.min(wpm, farnsworthWpm ?? wpm);
    const letterGapMs =
      (3000 * (60 * wpm - 37.2 * overall)) / (19 * overall * wpm);
    expectKeying(timesDuring(take, send), send.text, wpm, letterGapMs);
    return { wpm, overall };
  });
  expect(speeds).toEqual([
    { wpm: 24, overall: 16 },
    { wpm: 16, overall: expect.closeTo(10.67, 2) },
  ]);
});

test.each([1, 2, 3, 4])(
  'whatever is entered in a park, the sound is the record and nothing else (seed %i)',
  async (seed) => {
    const dice = new Dice(seed, 'entries');
    const calls = ['K1ABC', 'K1ABD', 'W9TT', 'VE3EE', 'N2IC', 'K5ZD'];
    const texts = [
      ...calls,
      'K1',
      'K1A?',
      'OH',
      '?',
      'QRS',
      'NIL',
      'CQ',
      'STOP',
      'STOP',
    ];
    let atMs = 0;
    const written = {
      seconds: 120,
      seed,
      settings: {
        ...UNRULY,
        exchange: 'state',
        callers: 2,
        baseWpm: 10 * seed + 10,
      },
      callers: calls.map((call) => ({ call })),
      entries: upTo(90).map(() => ({
        atMs: (atMs += dice.integer({
          min: 0,
          max: dice.oneOf([200, 1500, 7000]),
        })),
        text: dice.oneOf(texts),
      })),
    };
    const { lost } = await lostStrokes(readScene(written));
    // The receiver is muted for a message that waits, even if it is then stopped.
    const gapMs = wordGapMs(written.settings.baseWpm);
    const isBeforeStop = (ms) =>
      written.entries.some(
        ({ atMs, text }) =>
          text === 'STOP' && ms > atMs - gapMs && ms < atMs + 50,
      );
    expect(lost.filter(({ atMs }) => !isBeforeStop(atMs))).toEqual([]);

    const take = await render('phone', written);
    const { results } = take.run;
    for (const send of [...ownSendsOf(take.run), ...results.flatMap(sendsOf)]) {
      between(take.left, take, send.startMs - 8, send.endMs + 8).fill(0);
    }
    expect(peak(take.left)).toBeLessThan(1e-6);
  },
);
