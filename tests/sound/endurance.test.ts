import { expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { sendsOf } from '@/core/pileup/send';
import { keyTimesMs } from '@/core/signal/fist';
import { fullStrength } from '@/core/signal/loudness';
import { shapeSend } from '@/core/signal/shape';
import { openStudio } from '@/tools/render/engines';
import { perform, startTake } from '@/tools/render/perform';
import { readScene } from '@/tools/render/scene';

import { peak } from './measure';
import { WORST } from './takes';

const SCENE = readScene({
  seconds: 600,
  settings: { callers: 10, baseWpm: 50, runLengthSec: 600, ...WORST },
});

test('600 s of the worst pileup never clips, and holds memory flat', async () => {
  const studio = await openStudio('phone', SCENE.seconds);
  const take = await startTake(studio, SCENE);
  async function megabytesAt(ms) {
    await studio.runUntil(take.zeroMs + ms);
    globalThis.gc();
    await studio.card.settle();
    const { rss, heapTotal, heapUsed } = process.memoryUsage();
    return (rss - heapTotal + heapUsed) / 2 ** 20;
  }
  const megabytes = [];
  for (const step of upTo(20))
    megabytes.push(await megabytesAt(29_950 * (step + 1)));
  await studio.runFor(1500);
  // Curves that were never freed would add about 20 MB.
  expect(megabytes.at(-1) - megabytes[3]).toBeLessThan(6);
  const { left, right } = await studio.card.recording(take.zeroMs, 600_000);
  expect(Math.max(peak(left), peak(right))).toBeLessThan(0.99);
  expect(take.run.ending).toBe('timeUp');
});

/** The whole scene is scheduled, but only one place is wired to the speaker. */
async function hearOnly(place) {
  const studio = await openStudio('phone', SCENE.seconds);
  const { kit } = studio;
  const wantedPan = -0.9 + 0.2 * place;
  const unplugged = { connect: (node) => node };
  class StereoPannerNode extends kit.StereoPannerNode {
    constructor(context, { pan }) {
      super(context, { pan: 0 });
      if (Math.abs(pan - wantedPan) > 0.01) Object.assign(this, unplugged);
    }
  }
  class AudioBufferSourceNode extends kit.AudioBufferSourceNode {
    connect = unplugged.connect;
  }
  studio.kit = {
    ...kit,
    StereoPannerNode,
    AudioBufferSourceNode,
  };
  return perform(studio, SCENE);
}

test.each(upTo(10))(
  'in those 600 s, place %i loses no element and no gap',
  async (place) => {
    const { left, sampleRate, run } = await hearOnly(place);
    const scale = fullStrength(SCENE.settings) * Math.SQRT1_2;
    const around = (values, perMs, ms) =>
      peak(
        values.subarray(
          Math.round((ms - 2) * perMs),
          Math.round((ms + 2) * perMs),
        ),
      );
    const sends = run.results
      .filter((each) => each.place === place)
      .flatMap(sendsOf);
    const faults = [];
    let strokes = 0;
    for (const send of sends.filter(({ endMs }) => endMs < 599_900)) {
      const { gain } = shapeSend(send, SCENE.settings);
      const times = keyTimesMs(send, 3);
      for (let i = 1; i < times.length; i++, strokes++) {
        const ms = (times[i - 1] + times[i]) / 2;
        const heard = around(left, sampleRate / 1000, ms) / scale;
        const planned = around(gain.values, 2, ms - gain.startMs);
        const right =
          i % 2 ? Math.abs(heard / planned - 1) < 0.25 : heard === 0;
        if (!right) faults.push({ ms, heard, planned });
      }
    }
    expect(strokes).toBeGreaterThan(4000);
    expect(faults).toEqual([]);
  },
);
