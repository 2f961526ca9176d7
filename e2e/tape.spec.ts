import { readFileSync } from 'node:fs';
import path from 'node:path';

import { storedRows } from '@/tools/simulation/page';

import { App, expect, test } from './support/app';
import { callsOn, playTape } from './support/tape';

const SHORT = { callers: 4, baseWpm: 30, runLengthSec: 60, repeats: 1 };

/** Another operator, in a browser of their own. */
async function newOperator(browser, settings) {
  const context = await browser.newContext();
  await context.addInitScript({
    path: path.join(__dirname, 'support/audioProbe.js'),
  });
  const app = new App(await context.newPage());
  await app.open(settings);
  return { app, context, ...(await app.signUp()) };
}

async function publish(app) {
  await app.button('Publish').click();
  await expect(app.id('publish-state')).toContainText('Published');
}

const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test('three operators play one shared tape, one of them offline, and see the same board', async ({
  app,
  page,
  context,
  browser,
}) => {
  test.slow();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open(SHORT);
  const maker = await app.signUp();
  await app.id('open-tapes').click();
  await app.button('New tape from my setup').click();
  await app.button('Share this tape').click();
  await expect(app.text('Paste it into a message')).toBeVisible();
  const link = (await clipboard(page)).split('\n').at(-1);
  expect(link).toBe(page.url());
  const calls = callsOn(link);

  await playTape(app, [calls[0], calls[1], 'QRZ']);
  await publish(app);
  await app.button('Share result').click();
  await expect
    .poll(() => clipboard(page))
    .toContain(`Copied 2 of ${calls.length} calls, with 1 wrong entry`);
  const shared = (await clipboard(page)).replace(link, '');
  expect(calls.filter((call) => shared.includes(call))).toEqual([]);

  const second = await newOperator(browser, { binaural: false, baseWpm: 12 });
  const { settings } = await storedRows(second.app.page);
  await second.app.page.goto(link.toLowerCase());
  await playTape(second.app, [calls[0], calls[2]]);
  await publish(second.app);
  expect((await storedRows(second.app.page)).settings).toBe(settings);
  expect((await second.app.storedRuns())[0].setup).toMatchObject({
    ...SHORT,
    binaural: false,
  });

  const third = await newOperator(browser, {});
  await third.app.page.goto(link);
  await expect(third.app.id('score-row')).toHaveCount(2);
  await third.app.page.waitForLoadState('networkidle');
  await third.context.setOffline(true);
  await playTape(third.app, calls.slice(0, 3));
  await third.app.button('Publish').click();
  await expect(third.app.id('publish-state')).toContainText('back online');
  await third.context.setOffline(false);
  await expect(third.app.id('review-row').first()).toContainText(
    '2 of 2 others copied it',
  );

  // The second and the maker both copied two, but the maker made a wrong entry.
  const order = [third, second, maker].map(({ callsign }) => callsign);
  for (const each of [app, second.app, third.app]) {
    await each.page.goto(link);
    for (const [above, callsign] of order.entries()) {
      await expect(
        each.id('score-row').filter({ hasText: callsign }),
      ).toContainText(`${above + 1}${callsign}`);
    }
  }
  const download = page.waitForEvent('download');
  await app.id('board-export').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    new RegExp(order.join('[^]*')),
  );

  await playTape(app, calls.slice(0, 4));
  await expect(app.id('publish-state')).toContainText('already have a result');
  await expect(app.button('Publish')).toHaveCount(0);
});

test('a newcomer goes from a link to sound in one tap', async ({
  app,
  page,
}) => {
  await page.goto('/tape/2025-03-01-FAST');
  await expect(app.text('Fast tape of 1 Mar 2025')).toBeVisible();
  await app.start('start-tape');
  const { left } = await app.listenFor(1);
  expect(Math.max(...left)).toBeGreaterThan(0.001);
});

test('a bad code says what is wrong with it, and a good link opens', async ({
  app,
  page,
}) => {
  await page.goto('/tape');
  const code = 'CHYAAAAAB9MGWENAARWXJAAYJQ';
  for (const [typed, message] of [
    [code.slice(0, 20), 'cut short'],
    [code.replace('9', '8'), 'mistyped'],
    ['2999-01-01-slow', 'not yet begun'],
  ]) {
    await page.getByLabel('Tape code or link').fill(typed);
    await app.button('Open').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await page
    .getByLabel('Tape code or link')
    .fill(` https://example.org/tape/${code.toLowerCase()} `);
  await app.button('Open').click();
  await expect(app.id('tape-code')).toContainText(code);

  await page.goto('/tape/2999-01-01-slow');
  await expect(app.text('not yet begun')).toBeVisible();
  await expect(app.id('start-tape')).toHaveCount(0);
});
