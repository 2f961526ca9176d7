import { expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { ownSendsOf } from '@/core/onAir/transcript';
import { reportOf } from '@/tools/render/report';
import { readScene } from '@/tools/render/scene';

import { demodulate, idealLengths, lengthsBetween, peak } from './measure';
import { multimon } from './multimon';
import { render, scripted, WORST } from './takes';

const CONTACT = {
  seconds: 30,
  settings: { mode: 'onAir', manners: 0, callers: 1, ownCall: 'G4X' },
  callers: [{ call: 'K7AB', wpm: 20, pitchHz: 700, gainDb: -4 }],
  entries: [
    { atMs: 9000, text: 'k7?' },
    { atMs: 16_000, text: 'k7ab' },
  ],
};

test.each(['phone', 'web'])(
  'multimon-ng reads a whole contact on the %s engine, as render reports it',
  async (engine) => {
    const take = await render(engine, CONTACT);
    const { callers, own, run, publish } = reportOf(
      take.run,
      readScene(CONTACT),
    );
    const texts = [...own, ...callers[0].sends]
      .sort((a, b) => a.startMs - b.startMs)
      .map(({ text }) => text);
    expect(texts).toEqual([
      'CQ G4X',
      'K7AB',
      'K7?',
      'K7AB',
      'K7AB 5NN',
      expect.stringContaining('5NN'),
      'TU',
    ]);
    // A quick answer leaves less than a word gap.
    expect(multimon({ ...take, wpm: 20 }).replaceAll(' ', '')).toBe(
      texts.join('').replaceAll(' ', ''),
    );
    expect(run.contacts).toMatchObject([
      { typedCall: 'K7AB', call: 'K7AB', good: true },
    ]);
    expect(publish).toBeNull();
  },
);

test('a scene’s filter lets multimon-ng read one caller of three', async () => {
  const scene = {
    seconds: 9,
    settings: { ...CONTACT.settings, callers: 3 },
    callers: ['JA1QY', 'K7AB', 'DL5XW'].map((call, i) => ({
      call,
      wpm: 20,
      pitchHz: 550 + 150 * i,
      gainDb: -3,
    })),
  };
  const read = async (filter) =>
    multimon({ ...(await render('phone', { ...scene, filter })), wpm: 20 });
  expect(await read({ centreHz: 700, widthHz: 120 })).toMatch(/^CQ G4X ?K7AB$/);
  expect(await read(undefined)).not.toContain('K7AB');
});

test('with Enter held among ten unruly callers, each message of yours is whole and alone, and nothing clips', async () => {
  const settings = {
    ...WORST,
    mode: 'onAir',
    manners: 3,
    callers: 10,
    baseWpm: 50,
    strengthSpreadDb: 0,
  };
  const { left, right, sampleRate, run } = await scripted(
    'phone',
    { seconds: 80, settings },
    async ({ take, until }) => {
      for (const turn of upTo(2400)) {
        await until(32 * turn);
        if (turn % 300 < 200) take.live.enter(turn % 50 ? '' : 'E?');
        take.live.setFilter({
          centreHz: 500 + (turn % 500),
          widthHz: turn % 90 < 20 ? null : 250,
        });
      }
    },
  );
  const own = ownSendsOf(run);
  expect(own.length).toBeGreaterThan(64);
  for (const { text, startMs, endMs } of own) {
    const [from, to] = [startMs - 7, endMs + 7].map(
      (ms) => (ms * sampleRate) / 1000,
    );
    const heard = lengthsBetween(
      demodulate(left.subarray(from, to), sampleRate).crossings(),
    );
    expect(heard).toEqual(
      idealLengths(text, 50).map((ms) => expect.closeTo(ms, 1)),
    );
    expect(left.subarray(from, to)).toEqual(right.subarray(from, to));
  }
  expect(Math.max(peak(left), peak(right))).toBeLessThan(0.99);
});

test('a stall straight after an entry loses none of ten answers', async () => {
  const callers = upTo(10).map((i) => ({
    call: `T${i}T`,
    wpm: 20,
    pitchHz: 400 + 250 * i,
    gainDb: 0,
    pan: 0,
  }));
  const settings = { ...CONTACT.settings, callers: 10, baseWpm: 10 };
  const { left, sampleRate, run } = await scripted(
    'phone',
    { seconds: 24, settings, callers },
    async ({ studio, take, until }) => {
      await until(14_000);
      take.live.enter('?');
      studio.stall(4000);
    },
  );
  expect(run.log.at(-1).type).toBe('hold');
  for (const { pitchHz, sends } of run.results) {
    const heard = demodulate(left, sampleRate, pitchHz - 60, pitchHz + 60)
      .crossings()
      .filter((ms) => ms > 15_900);
    expect(heard).toHaveLength(14);
    expect(Math.abs(heard[0] - sends[1])).toBeLessThan(2);
  }
});
