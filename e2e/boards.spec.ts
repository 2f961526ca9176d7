import { randomInt, randomUUID } from 'node:crypto';

import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { makeTape } from '@/core/tape/madeCode';
import { clientOf, signUp, submissionOf } from '@/server/testing/client';
import { tapeRun } from '@/server/testing/runs';

import { expect, test } from './support/app';

/** The requests of the account that is signed in on this page. */
const apiOf = async (page, baseURL) =>
  clientOf(
    baseURL,
    JSON.parse(await page.evaluate(() => localStorage.signIn)).token,
  );

test('a hanging server shows old rows as old, and Retry brings a new rank with the new rows', async ({
  app,
  page,
  baseURL,
}) => {
  // No other test publishes on this board.
  const setup = { callers: 9, runLengthSec: 570 };
  await app.open(setup);
  await app.signUp();
  await (await apiOf(page, baseURL)).post('/scores', submissionOf(100, setup));
  const showAll = () => page.getByRole('radio', { name: 'All scores' }).click();
  await app.menu('Leaderboard');
  await showAll();
  await expect(app.id('score-row')).toHaveCount(1);

  let giveUp;
  const hanging = new Promise((resolve) => (giveUp = resolve));
  await page.getByRole('radio', { name: 'Top' }).click();
  await page.route('**/scores?*', (route) => hanging.then(() => route.abort()));
  await showAll();
  await expect(app.text('Waiting for the server')).toBeVisible();
  await expect(app.id('own-rank')).toContainText('Your rank: 1');
  giveUp();
  await expect(app.button('Retry')).toBeVisible();

  await (await signUp(baseURL, randomUUID())).publish(submissionOf(200, setup));
  await page.unroute('**/scores?*');
  await app.button('Retry').click();
  await expect(app.id('own-rank')).toContainText('Your rank: 2');
});

test("a tape's open board fills by itself, marks a later hearing, and gives its calls away only after a warning", async ({
  app,
  page,
  baseURL,
}) => {
  const tape = makeTape(DEFAULT_RUN_SETTINGS, randomInt(2 ** 20));
  await app.open();
  await app.signUp();
  await page.goto(`/tape/${tape.code}`);
  await expect(app.text('No scores yet')).toBeVisible();

  const run = tapeRun(tape, [0]);
  for (const other of [
    tapeRun(tape, [0, 1]),
    { ...tapeRun(tape, [0, 1, 2]), heardBefore: true },
  ]) {
    await (await signUp(baseURL, randomUUID())).publish(other);
  }
  await page.reload();
  await expect(app.id('board-size')).toHaveText(/1 ranked/);
  await expect(app.id('board-counts')).toHaveCount(0);
  await (await apiOf(page, baseURL)).post('/scores', run);
  await expect(app.id('score-row')).toHaveText(
    [/^1/, /^2.*You/, /^–.*Later hearing/s],
    { timeout: 25_000 },
  );
  await expect(app.id('own-rank')).toContainText('Your rank: 2 of 2');
  await expect(app.id('board-size')).toHaveText(/2 ranked.*1 later hearing/);

  await app.id('board-counts').click();
  await expect(page.getByRole('dialog')).toContainText('calls away');
  await expect(app.id('call-count')).toHaveCount(0);
  await app.button('Show the calls').click();
  await expect(app.id('call-count').first()).toContainText('0 of 2');
  await expect(app.id('call-count').last()).toHaveText(
    `${run.record.log[0].text}2 of 2`,
  );
});

test('a filter that no run can have is taken as Any', async ({ app, page }) => {
  const reply = page.waitForResponse('**/scores?*');
  await page.goto('/leaderboard?callers=99&wpmBand=fast&runLengthSec=120');
  expect((await reply).status()).toBe(200);
  await expect(app.button('Callers: Any')).toBeVisible();
  await expect(app.button('Length: 2:00')).toBeVisible();
  await expect(app.button('Retry')).toHaveCount(0);
});
