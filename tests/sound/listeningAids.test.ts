import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { sampleTrack } from '@/core/track/listen';
import { sendsOf } from '@/core/pileup/send';
import { passageTrack } from '@/core/track/replay';
import { ENGINES } from '@/tools/render/engines';

import { demodulate, peak, spectrumOf } from './measure';
import { playTrack, render, scripted } from './takes';

const CALLERS = ['K1A', 'W2B'].map((call) => ({
  call,
  wpm: 30,
  pitchHz: 1000,
  gainDb: 0,
}));
const COPY = [1400, 1760];
const MISS = [1320];
const END = [1980, 1660, 1320];

/** The notes above the callers, with their pitches as at the usual tone centre. */
function notesIn({ left, sampleRate }, toneCentreHz = 750) {
  const { crossings, hzAt } = demodulate(left, sampleRate, toneCentreHz + 430);
  const times = crossings();
  return upTo(times.length / 2).map((i) => {
    const [startMs, endMs] = times.slice(2 * i);
    const hz = hzAt((startMs + endMs) / 2) + 750 - toneCentreHz;
    return { startMs, endMs, hz: 10 * Math.round(hz / 10) };
  });
}
const tuneOf = (notes) => notes.map(({ hz }) => hz);

describe.each(ENGINES)('on the %s engine', (engine) => {
  const scene = (settings) => ({
    seconds: 9,
    callers: CALLERS,
    settings: { callers: 1, repeats: null, ...settings },
    entries: [
      { atMs: 600, text: 'k1x' },
      { atMs: 2000, text: 'k1a' },
      { atMs: 7500, text: 'w2b' },
    ],
  });

  test.each([450, 900])(
    'at a tone centre of %i Hz, a miss, a copy and the end each have their tone, clear of the callers',
    async (toneCentreHz) => {
      const take = await render(
        engine,
        scene({ toneCentreHz, resultTones: true }),
      );
      const notes = notesIn(take, toneCentreHz);
      expect(take.run.ending).toBe('poolExhausted');
      expect(tuneOf(notes)).toEqual([...MISS, ...COPY, ...COPY, ...END]);
      expect(notes[0].startMs - 600).toBeLessThan(60);
      // The last note is whole, although the run stopped before it began.
      expect(notes.at(-1).startMs).toBeGreaterThan(take.run.endedAtMs);
      expect(notes.at(-1).endMs - notes.at(-1).startMs).toBeCloseTo(100, 0);

      // The tones are all that differs, and they put nothing among the callers.
      const plain = await render(engine, scene({ toneCentreHz }));
      const tones = take.left.map((v, i) => v - plain.left[i]);
      const { powerIn } = spectrumOf(tones, take.sampleRate);
      expect(powerIn(0, toneCentreHz + 300) / powerIn(0, 4000)).toBeLessThan(
        1e-6,
      );
      expect(
        powerIn(toneCentreHz + 1500, 4000) / powerIn(0, 4000),
      ).toBeLessThan(1e-5);
    },
  );

  test('Listen plays each tone as an example', async () => {
    const track = sampleTrack({
      settings: { ...DEFAULT_SETTINGS, callers: 1, resultTones: true },
      seed: 1,
      pool: (turn) => CALLERS[turn],
    });
    const notes = notesIn(await playTrack(engine, track, 500));
    expect(tuneOf(notes)).toEqual([...COPY, ...MISS, ...END]);
  });

  test('a 30 Hz tone at 1% keeps earphones awake from the end of the lead-in, in a run and a replay', async () => {
    const live = await render(engine, scene({ keepEarphonesAwake: true }));
    const [caller] = live.run.results;
    const replay = await playTrack(
      engine,
      passageTrack(live.run, [sendsOf(caller)[0]], 'clean', live.run.setup),
    );
    for (const { left, right, sampleRate } of [live, replay]) {
      expect(peak(left.subarray(0, 0.15 * sampleRate))).toBe(0);
      const { levelAt, hzAt } = demodulate(right, sampleRate, 0, 100);
      for (const ms of [400, 800, 1200]) {
        expect(levelAt(ms)).toBeCloseTo(0.01, 3);
        expect(Math.abs(hzAt(ms) - 30)).toBeLessThan(1);
      }
    }
    const tenth = live.sampleRate / 10;
    const quietest = Math.min(
      ...upTo(70).map((i) =>
        peak(live.left.subarray((i + 2) * tenth, (i + 3) * tenth)),
      ),
    );
    expect(quietest).toBeCloseTo(0.01, 3);
  });
});

describe('on the phone engine', () => {
  const withAids = (settings, entries = []) => ({
    seconds: 67,
    callers: CALLERS,
    settings: {
      ...{ callers: 1, repeats: null, runLengthSec: 60 },
      ...{ resultTones: true, keepEarphonesAwake: true, ...settings },
    },
    entries,
  });
  const peakFrom = ({ left, sampleRate }, fromSec, toSec = Infinity) =>
    peak(left.subarray(fromSec * sampleRate, toSec * sampleRate));

  test('the end tone follows time-out, and then all is silent', async () => {
    const take = await render('phone', withAids({}));
    const notes = notesIn(take).filter(({ startMs }) => startMs > 60_010);
    expect(tuneOf(notes)).toEqual(END);
    expect(peakFrom(take, 60.6)).toBe(0);
  });

  test('the tones go on while entries are taken after a tape', async () => {
    const entries = [{ atMs: 62_000, text: 'K1A' }];
    const take = await render('phone', withAids({ mode: 'tape' }, entries));
    expect(tuneOf(notesIn(take))).toEqual([...COPY, ...END]);
    expect(peakFrom(take, 64, 64.9)).toBeCloseTo(0.01, 3);
  });

  test('a burst of entries leaves no backlog, and Stop lets a tone finish', async () => {
    const take = await scripted(
      'phone',
      { ...withAids({}), seconds: 4 },
      async ({ take, until }) => {
        await until(2000);
        upTo(200).forEach(() => take.live.enter('QQQQQQ'));
        take.live.stop();
      },
    );
    const notes = notesIn(take).filter(({ startMs }) => startMs > 2030);
    expect(tuneOf(notes)).toEqual([...MISS, ...MISS, ...MISS]);
    expect(notes[2].endMs - notes[2].startMs).toBeCloseTo(150, 0);
    expect(peakFrom(take, 2.7)).toBe(0);
  });
});
