import {
  demodulate,
  idealLengths,
  lengthsBetween,
  peak,
  readMorse,
} from '@/tests/sound/measure';
import { simulatedRun } from '@/tools/simulation/operator';
import { rowsFor } from '@/tools/simulation/practice';

import { expect, test } from './support/app';

test('only one sample plays at a time, and leaving Settings silences it', async ({
  app,
}) => {
  await app.open({}, {}, '/settings');
  await app.button('Listen').click();
  expect(peak((await app.listenFor(1)).left)).toBeGreaterThan(0.001);
  await app.button('Left / right').click();
  await expect(app.button('Listen')).toBeVisible();
  await expect(app.button('Left / right')).toBeVisible();
  const { left, right, sampleRate } = await app.heard();
  expect(
    [left, right].map((ear) =>
      readMorse(demodulate(ear, sampleRate).crossings()),
    ),
  ).toEqual(['LL', 'RR']);

  await app.button('Listen').click();
  await expect.poll(app.playingCount).toBe(1);
  await app.tab('Home');
  await expect.poll(app.playingCount, { timeout: 3000 }).toBe(0);
});

test('Listen starts again with a setting that changes while it plays', async ({
  app,
  page,
}) => {
  await app.open({}, {}, '/settings');
  await app.button('Listen').click();
  const stereo = await app.listenFor(0.5);
  expect(stereo.left).not.toEqual(stereo.right);
  await page.getByRole('switch', { name: 'Binaural stereo' }).click();
  await page.waitForFunction(() => window.probe.contexts.length === 2);
  const { left, right } = await app.listenFor(1);
  expect(peak(left)).toBeGreaterThan(0.001);
  expect(peak(left.map((sample, i) => sample - right[i]))).toBe(0);
  expect(await app.playingCount()).toBe(1);
});

test('a stored run replays a caller, and clean it is exact in Chromium too', async ({
  app,
  page,
}) => {
  const run = simulatedRun(4, { baseWpm: 35, fist: 3, noise: 2 });
  const [{ call, wpm }] = run.results;
  await app.open(
    {},
    await rowsFor([run]),
    `/review/2/${run.setupSignature}/${run.id}`,
  );
  await app
    .id('review-row')
    .filter({ hasText: new RegExp(`^\\W*${call}`) })
    .getByRole('button')
    .click();
  await expect(app.button('Stop')).toBeVisible();
  await page.getByRole('radio', { name: 'Clean' }).click();
  await expect(app.button('Play')).toBeVisible();
  const { left, sampleRate } = await app.heard();
  const heard = lengthsBetween(demodulate(left, sampleRate).crossings());
  expect(
    peak(idealLengths(call, wpm).map((ms, i) => ms - heard[i])),
  ).toBeLessThan(0.1);
});
