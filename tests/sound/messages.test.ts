import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { ownStation, sendAt } from '@/core/pileup/send';
import { fullStrength } from '@/core/signal/loudness';
import { PLAIN_STATION } from '@/core/signal/plainStation';
import { shapeSend } from '@/core/signal/shape';
import { ENGINES } from '@/tools/render/engines';

import { between, expectKeying, keyTimes } from './keying';
import { demodulate, peak, rms, spectrumOf, worstJolt } from './measure';
import { playTrack, trackOf, WORST } from './takes';

const caller = (given) => ({
  ...PLAIN_STATION,
  call: 'K1ABC',
  wpm: 25,
  ...given,
});

describe.each(ENGINES)('on the %s engine', (engine) => {
  test.each([
    [13, null],
    [37, null],
    [60, null],
    [18, 10],
    [31, 62 / 3],
  ])(
    'word gaps hold within 0.1 ms at %d WPM with spacing %s',
    async (wpm, farnsworthWpm) => {
      const text = 'K1? 5NN E TU';
      const overall = farnsworthWpm ?? wpm;
      const letterGapMs =
        (3000 * (60 * wpm - 37.2 * overall)) / (19 * overall * wpm);
      const send = sendAt(caller({ wpm, farnsworthWpm }), 200, text);
      expectKeying(
        keyTimes(await playTrack(engine, trackOf([send]))),
        text,
        wpm,
        letterGapMs,
      );
    },
  );

  test('fist, chirp and fading run on across words as if the message were one', async () => {
    const send = sendAt(
      caller({ seed: 5, wpm: 17 }),
      200,
      'K1ABC K1ABC 5NN 123',
    );
    const track = trackOf([send], { fist: 3, chirp: 3, qsb: 2 });
    const { left, sampleRate } = await playTrack(engine, track);
    const heard = demodulate(left, sampleRate);
    const { gain, frequency } = shapeSend(send, track.conditions);
    const scale = fullStrength(track.conditions) * Math.SQRT1_2;
    const times = upTo(frequency.values.length - 1).map((i) => 2 * i);
    const levelErrors = times.map(
      (ms) => heard.levelAt(gain.startMs + ms) / scale - gain.values[2 * ms],
    );
    const pitchErrors = times
      .filter((ms) => gain.values[2 * ms] > 0.3)
      .map((ms) => heard.hzAt(gain.startMs + ms) - frequency.values[ms / 2]);
    expect(peak(levelErrors)).toBeLessThan(0.03);
    expect(rms(pitchErrors)).toBeLessThan(1.5);
  });

  test('your own sending is clean, centred and at the tone centre, and nothing else is heard meanwhile', async () => {
    const first = sendAt(ownStation(30), 1000, 'K1ABC TU');
    const queued = sendAt(ownStation(30), first.endMs + 280, '?');
    const other = sendAt(caller({ pan: 0.9, wpm: 12 }), 200, 'JO0QY JO0QY');
    const take = await playTrack(
      engine,
      trackOf([other, first, queued], { ...WORST, toneCentreHz: 600 }),
    );
    const [left, right] = [take.left, take.right].map((ear) =>
      between(ear, take, 993, queued.endMs + 7),
    );
    expectKeying(keyTimes({ ...take, left }), 'K1ABC TU ?', 30);
    expect(peak(left.map((v, i) => v - right[i]))).toBe(0);
    expect(spectrumOf(left, take.sampleRate).peakHz).toBeCloseTo(600, 0);
    expect(
      peak(between(take.right, take, first.endMs + 8, queued.startMs - 8)),
    ).toBeLessThan(1e-6);
    expect(
      peak(between(take.right, take, queued.endMs + 16, queued.endMs + 30)),
    ).toBeGreaterThan(0.01);
  });

  test('muting makes no click, wherever it falls in a caller’s wave', async () => {
    const own = upTo(8).map((i) => sendAt(ownStation(40), 400 + 411 * i, 'E'));
    const other = sendAt(caller({ pitchHz: 750, wpm: 5 }), 200, '0');
    const { left, sampleRate } = await playTrack(
      engine,
      trackOf([other, ...own]),
    );
    // At 48 kHz the measure would see that a fade starts on a whole sample.
    const at8kHz = left.filter((_, i) => i % (sampleRate / 8000) === 0);
    expect(worstJolt(at8kHz, 8000, 750)).toBeLessThan(0.45);
  });

  test('a track that opens with your own message lets no noise through before it', async () => {
    const take = await playTrack(
      engine,
      trackOf([sendAt(ownStation(20), 166, 'CQ')], WORST),
    );
    expect(peak(between(take.left, take, 0, 159))).toBeLessThan(1e-6);
    expectKeying(
      keyTimes({ ...take, left: between(take.left, take, 0, 1793) }),
      'CQ',
      20,
    );
  });
});

describe('on the phone engine', () => {
  test('a queued send is replaced when only its text changes, and another can come before it', async () => {
    const sends = [sendAt(caller(), 2000, 'K1ABC')];
    const take = await playTrack('phone', trackOf(sends), 0, {
      async script({ playback, until }) {
        await until(500);
        sends[0] = sendAt(caller(), 2000, '5NN TU');
        playback.reschedule(playback.now());
        sends.unshift(sendAt(caller(), 2000 - 14 * 48, 'R'));
        playback.reschedule(playback.now());
      },
    });
    expectKeying(keyTimes(take), 'R 5NN TU', 25);
  });

  test('a message of a hundred words loses none', async () => {
    const text = 'E '.repeat(100).trim();
    const track = trackOf([sendAt(caller({ wpm: 60 }), 200, text)]);
    expectKeying(keyTimes(await playTrack('phone', track)), text, 60);
  });

  test.each([10, 20, 45])(
    'a caller’s small talk at %i WPM is whole, although JavaScript stalls for 2.5 s of every 3',
    async (wpm) => {
      const text = 'BK GM SAM TU UR 57N 57N IN OH OH TNX FER PARK 73 BK';
      const track = trackOf([sendAt(caller({ wpm }), 200, text)]);
      const take = await playTrack('phone', track, 0, {
        async script({ studio, until }) {
          for (let ms = 300; ms + 2500 < track.toMs; ms += 3000) {
            await until(ms);
            studio.stall(2500);
          }
        },
      });
      expectKeying(keyTimes(take), text, wpm);
    },
  );

  test('after a long stall, a message goes on without a click', async () => {
    const track = trackOf([sendAt(caller({ wpm: 10 }), 200, '00 00')]);
    const take = await playTrack('phone', track, 0, {
      async script({ studio, until }) {
        await until(300);
        studio.stall(5800);
      },
    });
    // The stall ends in the second word's first dah, which is left out.
    expect(keyTimes(take)).toHaveLength(2 * 19);
    expect(worstJolt(take.left, take.sampleRate, 700)).toBeLessThan(0.45);
  });
});
