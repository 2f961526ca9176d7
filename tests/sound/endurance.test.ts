import { expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { openStudio } from '@/tools/render/engines';
import { lostStrokes } from '@/tools/render/lostStrokes';
import { startTake } from '@/tools/render/perform';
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

test('in those 600 s, no place loses an element or a gap', async () => {
  const { checked, lost } = await lostStrokes(SCENE);
  expect(checked).toBeGreaterThan(40_000);
  expect(lost).toEqual([]);
});
