import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { sendsOf } from '@/core/pileup/send';
import { passageTrack } from '@/core/track/replay';
import { ENGINES } from '@/tools/render/engines';
import { historyOn, WatchedStore } from '@/tools/simulation/watchedStore';

import { demodulate, idealLengths, lengthsBetween, peak, rms } from './measure';
import { playTrack, render, solo, WORST } from './takes';

/** Replays a caller's second send from storage, on the run's own clock. */
async function replay(engine, played, mode) {
  const history = historyOn(new WatchedStore());
  await history.save(played);
  const { value: run } = await history.load(played);
  const track = passageTrack(
    run,
    [sendsOf(run.results[0])[1]],
    mode,
    run.setup,
  );
  const take = await playTrack(engine, track);
  expect(peak(take.left.subarray(0, 0.15 * take.sampleRate))).toBe(0);
  const times = upTo(track.toMs - track.fromMs - 30).map(
    (ms) => track.fromMs + 15 + ms,
  );
  return { ...take, times, zeroMs: track.fromMs - 150 };
}

/** The worst difference of two envelopes in a band, as a share of the peak. */
function mismatch(live, again, low, high) {
  const [a, b] = [live, again].map(({ left, sampleRate }) =>
    demodulate(left, sampleRate, low, high),
  );
  const differences = again.times.map(
    (ms) => a.levelAt(ms) - b.levelAt(ms - again.zeroMs),
  );
  return peak(differences) / peak(again.times.map(a.levelAt));
}

describe.each(ENGINES)('on the %s engine', (engine) => {
  const impaired = () =>
    solo(
      engine,
      { call: 'DL5XY', gainDb: -7, pan: -0.4, pitchHz: 1000 },
      { ...WORST, clicks: 1, noise: 0, repeats: 2 },
      { seconds: 11 },
    );

  test('alone, a caller has the envelope that it had in the run', async () => {
    const live = await impaired();
    expect(
      mismatch(live, await replay(engine, live.run, 'alone'), 520, 3000),
    ).toBeLessThan(0.01);
  });

  test('clean, it has PARIS timing and a steady level in both ears', async () => {
    const { left, right, sampleRate } = await replay(
      engine,
      (await impaired()).run,
      'clean',
    );
    const heard = lengthsBetween(demodulate(left, sampleRate).crossings());
    expect(
      peak(idealLengths('DL5XY', 25).map((ms, i) => ms - heard[i])),
    ).toBeLessThan(0.1);
    expect(rms(left) / rms(right)).toBeCloseTo(1, 3);
  });

  test('in the pileup, its neighbours are there as they were', async () => {
    const callers = [
      { call: 'K1ABC', wpm: 28, pitchHz: 500, gainDb: -3 },
      { call: 'OH0JJ', wpm: 14, pitchHz: 1000, gainDb: -6 },
    ];
    const live = await render(engine, {
      seconds: 16,
      callers,
      settings: { callers: 2, fist: 3, qsb: 2 },
    });
    const again = await replay(engine, live.run, 'pileup');
    expect(mismatch(live, again, 250, 750)).toBeLessThan(0.02);
    expect(mismatch(live, again, 750, 1250)).toBeLessThan(0.02);
  });

  test('and so are the noise and static', async () => {
    const live = await solo(
      engine,
      { gainDb: -60 },
      { noise: 3, repeats: 2 },
      { seconds: 17 },
    );
    expect(
      mismatch(live, await replay(engine, live.run, 'pileup'), 0, 3000),
    ).toBeLessThan(0.05);
  });
});
