// Whatever the mode, and whatever stalls, what is heard is what the record says.
import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { ENGINES } from '@/tools/render/engines';

import { demodulate, idealLengths, peak } from './measure';
import { render, scripted } from './takes';

/** Callers so far apart in pitch that each can be measured by itself. */
const apart = (count, wpm) =>
  upTo(count).map((i) => ({
    call: `K${i}AB`,
    pitchHz: 400 + 280 * i,
    gainDb: 0,
    ...(wpm && { wpm: wpm + i }),
  }));

/** Each key-down and key-up of the record is heard, and nothing else is. */
function expectHeardAsRecorded({ left, right, sampleRate, run }) {
  const stride = sampleRate / 8000;
  const mix = Float32Array.from(
    { length: left.length / stride },
    (_, i) => left[i * stride] + right[i * stride],
  );
  const beforeEnd = (ms) => ms < run.endedAtMs - 30;
  for (const { call, wpm, pitchHz, sends } of run.results) {
    const recorded = sends
      .flatMap((ms) => [ms, ...idealLengths(call, wpm).map((by) => (ms += by))])
      .filter(beforeEnd);
    const heard = demodulate(mix, 8000, pitchHz - 140, pitchHz + 140)
      .crossings()
      .slice(0, recorded.length + 1)
      .filter((ms, i) => i < recorded.length || beforeEnd(ms + 1));
    expect(heard).toHaveLength(recorded.length);
    expect(peak(heard.map((ms, i) => ms - recorded[i]))).toBeLessThan(1);
  }
}

describe.each(ENGINES)('on the %s engine', (engine) => {
  test.each([
    [900, 31],
    [300, 31],
    [70, 31],
    [45, 25],
    [20, 25],
  ])(
    'in a Ladder, a caller who joins %i ms after a second copy sounds at its %i WPM',
    async (afterMs, wpm) => {
      const ladder = (entries) => ({
        seconds: 12,
        callers: apart(4),
        settings: { mode: 'ladder', callers: 2, baseWpm: 20 },
        entries: [{ atMs: 3700, text: 'K0AB' }, ...entries],
      });
      const { run } = await render('phone', ladder([]));
      const atMs = run.results[2].sends[0] - afterMs;
      const take = await render(engine, ladder([{ atMs, text: 'K1AB' }]));
      expect(take.run.results[2].wpm).toBe(wpm);
      expectHeardAsRecorded(take);
    },
  );

  test('a tape cuts off no send, and after stalls every send is still heard', async () => {
    const tape = {
      seconds: 66,
      callers: apart(4, 14),
      settings: { mode: 'tape', callers: 4, repeats: null, runLengthSec: 60 },
    };
    const smooth = await render(engine, tape);
    const stalled = await scripted(
      engine,
      { ...tape, seconds: 90 },
      async ({ studio, until }) => {
        await until(10_000);
        studio.stall(12_000);
        // This one outlasts the time at which the sound was to end.
        await until(61_000);
        studio.stall(12_000);
      },
    );
    const sendCounts = ({ run }) =>
      run.results.map(({ sends }) => sends.length);
    expect(stalled.run.ending).toBe('timeUp');
    expect(stalled.run.endedAtMs).toBeGreaterThan(80_000);
    expect(sendCounts(stalled)).toEqual(sendCounts(smooth));
    [smooth, stalled].forEach(expectHeardAsRecorded);
  });
});

test.each(['a tick', 'an entry'])(
  'after a 12 s stall, with the clock moving within %s, every recorded send was played',
  async (first) => {
    const take = await scripted(
      'phone',
      {
        seconds: 30,
        callers: apart(10, 18),
        settings: { callers: 10, repeats: null },
      },
      async ({ studio, take, until }) => {
        await until(2000);
        studio.stall(12_000);
        // A real audio thread runs on between one reading of its clock and the next.
        const { prototype } = studio.kit.AudioContext;
        let readings = 0;
        Object.defineProperty(prototype, 'currentTime', {
          get() {
            if (readings++ < 6) studio.stall(1);
            return this.context.currentTime;
          },
        });
        if (first === 'an entry') take.live.enter('QQQQQQ');
      },
    );
    expect(take.run.log.some(({ toMs }) => toMs > 14_000)).toBe(true);
    expect(take.run.results.map(({ sends }) => sends.at(-1) > 14_000)).toEqual(
      Array(10).fill(true),
    );
    expectHeardAsRecorded(take);
  },
);
