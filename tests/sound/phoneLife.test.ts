import { afterEach, describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { loadPhoneEngine } from '@/tools/phone-engine';
import { openStudio } from '@/tools/render/engines';
import { perform } from '@/tools/render/perform';
import { readScene } from '@/tools/render/scene';

import {
  demodulate,
  idealLengths,
  lengthsBetween,
  peak,
  worstJolt,
} from './measure';
import { render, scripted, WORST } from './takes';

const phone = loadPhoneEngine();
afterEach(() => phone.setDeviceAvailable(true));

/** Plays a scene on the phone engine, which must be left closed. */
async function live(scene, script) {
  const take = await scripted('phone', scene, script);
  expect(phone.openPlayers()).toBe(0);
  return take;
}

const lone = (call, seconds, repeats = 1) => ({
  seconds,
  callers: [{ call, wpm: 10, pitchHz: 700, gainDb: 0 }],
  settings: { callers: 1, repeats },
});
function keyTimes({ left, sampleRate }) {
  const { crossings, envelope } = demodulate(left, sampleRate);
  // An outage's hard edge overshoots in the envelope, but not in the samples.
  return crossings(peak(left) / peak(envelope) / 2);
}
const keyDownMs = (lengths) =>
  lengths.reduce((sum, ms, i) => sum + (i % 2 ? 0 : ms), 0);
const soundAfter = ({ left, sampleRate }, ms) =>
  peak(left.subarray((ms * sampleRate) / 1000));

describe('a JavaScript stall', () => {
  test('of 2 s changes no sample, through copies, misses and replacements', async () => {
    const scene = {
      seconds: 60,
      settings: { callers: 10, baseWpm: 50, repeats: 1, ...WORST },
    };
    const calls = (
      await live({ ...scene, seconds: 2 }, () => {})
    ).run.results.map(({ call }) => call);
    const play = (stallMs) =>
      live(scene, async ({ studio, take, until }) => {
        for (const turn of upTo(24)) {
          await until(turn * 2400 + 300);
          if (turn < 3) take.live.enter(calls[turn]);
          await until(turn * 2400 + 550);
          studio.stall(stallMs);
        }
      });
    const [smooth, stalled] = [await play(0), await play(2000)];
    expect(smooth.run.results.length).toBeGreaterThan(60);
    expect(stalled.run).toEqual(smooth.run);
    expect(peak(stalled.left.map((v, i) => v - smooth.left[i]))).toBeLessThan(
      1e-6,
    );
  });

  test('of 9 s moves the next send whole, and the record says where to', async () => {
    const take = await live(lone('TEST', 16, 2), async ({ studio, until }) => {
      await until(200);
      studio.stall(9000);
    });
    const [times, [, second]] = [keyTimes(take), take.run.results[0].sends];
    expect(second).toBeGreaterThan(9200);
    expect(times).toHaveLength(24);
    expect(times[12]).toBeCloseTo(second, 0);
  });
});

test('resting silent oscillators changes no sample', async () => {
  const scene = {
    seconds: 30,
    settings: { callers: 10, baseWpm: 40, resultTones: true, ...WORST },
    entries: [{ atMs: 9000, text: 'K1ABC' }],
  };
  const restless = await openStudio('phone', scene.seconds);
  delete restless.kit.restUntil;
  const { left } = await perform(restless, readScene(scene));
  const rested = await render('phone', scene);
  expect(peak(rested.left.map((v, i) => v - left[i]))).toBeLessThan(1e-6);
});

describe('a device that stops in mid-send', () => {
  const DAHS = idealLengths('00', 10);

  test.each([
    [
      'restarts by itself, as after a route change',
      600,
      () => phone.setDeviceRunning(true),
    ],
    ['restarts when asked to', 0, () => {}],
    ['needs a new context', 1500, () => phone.setDeviceAvailable(true)],
  ])('loses nothing if it %s', async (_, outageMs, recover) => {
    const take = await live(lone('00', 9), async ({ take, until }) => {
      await until(1300);
      phone.setDeviceRunning(false);
      phone.setDeviceAvailable(outageMs < 1000);
      const { secondsLeft } = take.readout;
      await until(1300 + outageMs);
      expect(take.readout.secondsLeft).toBe(secondsLeft);
      recover();
    });
    // One dah is split in two by the outage.
    const heard = lengthsBetween(keyTimes(take));
    expect(heard).toHaveLength(DAHS.length + 2);
    expect(Math.abs(keyDownMs(heard) - keyDownMs(DAHS))).toBeLessThan(6);
    expect(take.run).toMatchObject({
      ending: 'stopped',
      results: [{ sends: [166] }],
    });
  });

  test('ends the run as incomplete if it never comes back', async () => {
    const { run } = await live(lone('00', 9), async ({ until }) => {
      await until(1300);
      phone.setDeviceRunning(false);
      phone.setDeviceAvailable(false);
    });
    expect(run).toMatchObject({
      complete: false,
      ending: 'audioLost',
      durationSec: 2,
    });
  });
});

test('a device that cannot start gives a reason, and no countdown', async () => {
  phone.setDeviceAvailable(false);
  await live(lone('00', 1), ({ take }) => {
    expect(take.abort.why).toBe('audioLost');
    expect([take.readout, take.run]).toEqual([undefined, undefined]);
  });
});

test.each(['background', 'interrupted', 'stopped'])(
  'acceptance 6: %s fades the sound within 40 ms, without a pop, and the run is incomplete',
  async (why) => {
    const take = await live(lone('00', 2), async ({ studio, until }) => {
      await until(1300);
      studio.revoke(why);
    });
    expect(soundAfter(take, 1290)).toBeGreaterThan(0.3);
    expect(soundAfter(take, 1340)).toBe(0);
    expect(worstJolt(take.left, take.sampleRate, 700)).toBeLessThan(0.6);
    expect(take.run).toMatchObject({ complete: false, ending: why });
  },
);

test('the context closes with no JavaScript timer, as in Android’s background', async () => {
  await live(lone('00', 1), async ({ studio, until }) => {
    await until(500);
    studio.sleep = () => new Promise(() => {});
    studio.revoke('background');
    studio.stall(150);
    await expect
      .poll(() => studio.card.settle().then(phone.openPlayers))
      .toBe(0);
  });
});

test('Stop in the lead-in makes no sound at all', async () => {
  const take = await live(
    { seconds: 1, settings: WORST },
    async ({ take, until }) => {
      await until(60);
      take.live.stop();
    },
  );
  expect([peak(take.left), take.run.results]).toEqual([0, []]);
});

test('replacements make no pop', async () => {
  const callers = upTo(8).map((i) => ({
    call: `K${i}A`,
    wpm: 40,
    pitchHz: 690 + 3 * i,
    gainDb: -2 * i,
  }));
  const take = await live(
    { seconds: 40, callers, settings: { callers: 1, repeats: 1, chirp: 1 } },
    () => {},
  );
  expect(take.run.results.length).toBeGreaterThan(4);
  expect(worstJolt(take.left, take.sampleRate, 700)).toBeLessThan(0.96);
});

test('fifty runs in a row leak no context', async () => {
  for (const seed of upTo(50)) {
    await live(
      { seconds: 0.5, seed, settings: { callers: 10, ...WORST } },
      () => {},
    );
  }
  await expect
    .poll(
      () => {
        globalThis.gc();
        phone.pump();
        return phone.livePlayers();
      },
      { timeout: 10_000 },
    )
    .toBe(0);
});
