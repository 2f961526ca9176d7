import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { ownStation, sendAt, textBegunBy } from '@/core/pileup/send';
import { ENGINES } from '@/tools/render/engines';

import { between, expectKeying, keyTimes } from './keying';
import { idealLengths, lengthsBetween, peak, worstJolt } from './measure';
import { playTrack, trackOf } from './takes';

const yours = (text, startMs = 400, wpm = 30) =>
  sendAt(ownStation(wpm), startMs, text);

/** Plays `before`, which an entry at that time turns into what `change` gives. */
async function changed(engine, before, { atMs, change, settings, slowMs = 0 }) {
  const sends = [...before];
  const track = trackOf(sends, settings, { toMs: 6000 });
  let enteredMs;
  const take = await playTrack(engine, track, 0, {
    async script({ studio, playback, until }) {
      await until(atMs);
      const nowMs = playback.now();
      enteredMs = Math.ceil(nowMs);
      sends.splice(0, Infinity, ...change(enteredMs + 60, studio));
      studio.stall(slowMs);
      playback.reschedule(nowMs);
    },
  });
  return { ...take, sends, enteredMs };
}

const unchanged = (engine, sends, settings) =>
  playTrack(engine, trackOf(sends, settings, { toMs: 6000 }));

const difference = (a, b) =>
  Math.max(
    peak(a.left.map((v, i) => v - b.left[i])),
    peak(a.right.map((v, i) => v - b.right[i])),
  );

/** Moves the clock by some blocks just as it is read for the nth time from now. */
function jumpAtReading(studio, nth, blocks) {
  const { prototype } = studio.kit.AudioContext;
  let readings = 0;
  Object.defineProperty(prototype, 'currentTime', {
    get() {
      if (readings++ === nth) studio.stall(16 * blocks);
      return Reflect.get(Object.getPrototypeOf(prototype), 'currentTime', this);
    },
  });
}

const NOISY = { noise: 1 };
const SLIP = yours('DL4CAX 5NN');
const stopped = (soonestMs) => [yours(textBegunBy(SLIP, soonestMs))];

describe.each(ENGINES)('on the %s engine', (engine) => {
  test.each([
    ['DL4CAX 5NN', 'DL4CAT 5NN', 500],
    ['DL4CAX 5NN', 'DL4CAT 5NN', 2640],
    ['DL4?', 'DL4CAT 5NN', 1600],
    ['DL4CAT 5NN', 'DL4CA 5NN', 2000],
  ])(
    '%s, mended to %s at %i ms, is sample for sample the right message',
    async (first, second, atMs) => {
      const change = () => [yours(second)];
      const mended = await changed(engine, [yours(first)], {
        atMs,
        change,
        settings: NOISY,
      });
      const right = await unchanged(engine, change(), NOISY);
      expect(difference(mended, right)).toBe(0);
    },
  );

  test('after a stop the receiver opens as after any message', async () => {
    const take = await changed(engine, [SLIP], {
      atMs: 1500,
      change: stopped,
      settings: NOISY,
    });
    const [{ text, endMs }] = take.sends;
    expect(text).toBe('DL4');
    expect(difference(take, await unchanged(engine, take.sends, NOISY))).toBe(
      0,
    );
    expect(
      peak(between(take.left, take, endMs + 16, endMs + 30)),
    ).toBeGreaterThan(0.001);
  });
});

describe('on the phone engine', () => {
  test('wherever a stop falls, it ends on a whole character with no click', async () => {
    for (const atMs of upTo(40).map((i) => 400 + 112 * i)) {
      const take = await changed('phone', [SLIP], { atMs, change: stopped });
      const [{ text }] = take.sends;
      const times = keyTimes(take);
      expectKeying(times, text, 30);
      expect(worstJolt(take.left, take.sampleRate, 750)).toBeLessThan(0.45);
      const characterMs = yours(text.at(-1), 0).endMs;
      expect(times.at(-1) - take.enteredMs).toBeLessThan(characterMs + 61);
    }
  });

  test('a message that starts again keeps the receiver muted in its word gap', async () => {
    const take = await changed('phone', [SLIP], {
      atMs: 1500,
      change(soonestMs) {
        const [stop] = stopped(soonestMs);
        return [stop, yours('DK4', stop.endMs + 280)];
      },
      settings: NOISY,
    });
    const left = between(take.left, take, 393, take.sends[1].endMs + 7);
    expectKeying(keyTimes({ ...take, left }), 'DL4 DK4', 30);
  });

  test.each([0, 32, 96, 320])(
    'your message is whole when its entry took %i ms',
    async (slowMs) => {
      const take = await changed('phone', [], {
        atMs: 500,
        change(soonestMs) {
          const first = yours('E5 TU', soonestMs, 50);
          return [first, yours('?', first.endMs + 168, 50)];
        },
        slowMs,
      });
      const times = keyTimes(take);
      expectKeying(times, 'E5 TU ?', 50);
      expect(times[0] - take.sends[0].startMs).toBeLessThan(slowMs + 0.2);
    },
  );

  test.each([1, 3, 8])(
    'your first element is whole wherever in an entry the clock jumps %i blocks',
    async (blocks) => {
      const ideal = idealLengths('5NN', 50);
      for (const nth of upTo(16)) {
        const take = await changed('phone', [yours('E', 200, 50)], {
          atMs: 1000,
          change(soonestMs, studio) {
            jumpAtReading(studio, nth, blocks);
            return [yours('5NN', soonestMs, 50)];
          },
          slowMs: 16,
        });
        const times = keyTimes(take).slice(2);
        const errorsMs = lengthsBetween(times).map((ms, i) => ms - ideal[i]);
        expect(errorsMs).toHaveLength(ideal.length);
        // A jump just after a character is queued can only lengthen the gap behind it.
        expect(errorsMs.splice(9, 1)[0]).toBeGreaterThan(-0.1);
        expect(peak(errorsMs)).toBeLessThan(0.1);
        expect(times[0] - take.enteredMs).toBeLessThan(60.2 + 16 * blocks);
      }
    },
  );

  test('a mend that reaches the device too late follows the wrong character, and both are whole', async () => {
    const take = await changed('phone', [yours('DX TU')], {
      atMs: 720,
      change: () => [yours('DL TU')],
      slowMs: 96,
    });
    expectKeying(keyTimes(take), 'DXL TU', 30);
  });

  test('a stop in a gap, which leaves the message out of the forecast, sends no more', async () => {
    const take = await changed('phone', [yours('CQ TEST')], {
      atMs: 1500,
      change: () => [],
    });
    expectKeying(keyTimes(take), 'CQ', 30);
  });

  test('after a stall that outlasts the queue, a message goes on with whole characters', async () => {
    const take = await playTrack('phone', trackOf([yours('00000 00000')]), 0, {
      async script({ studio, until }) {
        await until(300);
        studio.stall(5500);
      },
    });
    const lengths = lengthsBetween(keyTimes(take));
    const dahs = lengths.filter((_, i) => i % 2 === 0);
    expect(dahs).toEqual(Array(5 * 8).fill(expect.closeTo(120, 1)));
  });

  test('sixty of the shortest characters at the highest speed lose none', async () => {
    const text = 'E'.repeat(60);
    const take = await playTrack('phone', trackOf([yours(text, 400, 50)]));
    expectKeying(keyTimes(take), text, 50);
  });
});
