import { readFileSync } from 'node:fs';
import path from 'node:path';

import { storedRows } from '@/tools/simulation/page';

import { App, expect, test } from './support/app';
import { callsOn, playTape, windOn } from './support/tape';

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

async function boardCsv(app) {
  const download = app.page.waitForEvent('download');
  await app.id('board-export').click();
  return readFileSync(await (await download).path(), 'utf8');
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
  expect(await boardCsv(app)).toMatch(new RegExp(order.join('[^]*')));

  await playTape(app, calls.slice(0, 4));
  await expect(app.id('publish-state')).toContainText(
    /First hearing: 2 copied.*Published/,
  );
  await expect(app.button('Publish')).toHaveCount(0);
});

test('a class of four hands in one tape, and the open board and its CSV mark each rightly', async ({
  app,
  page,
  browser,
}) => {
  test.slow();
  const name = 'Week 3 & <b>50%</b> #1?';
  await app.open({ ...SHORT, baseWpm: 28 }, {}, '/tape');
  await page.getByLabel('Tape name').fill(name);
  await app.button('New tape from my setup').click();
  await expect(app.text('No scores yet')).toBeVisible();
  const link = page.url();
  const calls = callsOn(link);

  async function openUnheard(student) {
    await student.page.goto(link);
    await expect(student.id('tape-title')).toHaveText(name);
    await expect(student.text(`${calls.length} calls ·`)).toBeVisible();
    await expect(student.id('tape-hearing')).toContainText('it is used up');
  }

  // Ann presses Stop once the sound is over, and forgets to publish.
  const ann = await newOperator(browser, {});
  const club = ann.app;
  await openUnheard(club);
  await club.start('start-tape');
  await windOn(club, 20);
  for (const call of calls.slice(0, 3)) await club.type(call);
  await windOn(club, null, 'The tape is over');
  await club.id('stop-run').click();
  await expect(club.id('review-total')).toHaveText('3');
  const annsReview = club.page.url();
  await club.id('go-home').click();
  await expect(club.id('open-tapes')).toContainText('1 not handed in');
  await club.id('open-tapes').click();
  await club.id('not-handed-in').click();
  await publish(club);
  await club.id('go-home').click();
  await expect(club.id('open-tapes')).not.toContainText('not handed in');
  await club.menu('Account');
  await expect(club.id('score-row')).toContainText(name);
  await club.button('Sign out').click();
  await club.button('Back').click();

  // Bob follows her on the same computer, and sees none of her answers.
  const bob = await club.signUp();
  await club.page.goto(annsReview);
  await expect(club.text('only to the account that played')).toBeVisible();
  await openUnheard(club);
  await expect(club.id('score-row')).toHaveCount(1);
  await expect(club.id('run-row')).toHaveCount(0);
  await playTape(club, calls.slice(0, 2));
  await publish(club);

  // Cy's page is reloaded during the tape, so that he has to hear it again.
  const cy = await newOperator(browser, {});
  await openUnheard(cy.app);
  await cy.app.start('start-tape');
  await windOn(cy.app, 16);
  await cy.app.page.goto(link);
  await expect(cy.app.id('tape-hearing')).toContainText('You have heard');
  await playTape(cy.app, calls.slice(0, 4));
  await expect(cy.app.id('publish-state')).toContainText('without a rank');
  await publish(cy.app);

  // Di checks the sound, makes a false start, and then copies nothing.
  const di = await newOperator(browser, {});
  await openUnheard(di.app);
  await di.app.button('Left / right').click();
  const { left } = await di.app.listenFor(1);
  expect(left.some((sample) => sample > 0.001)).toBe(true);
  await di.app.start('start-tape');
  await windOn(di.app, 2);
  await di.app.id('stop-run').click();
  await expect(di.app.text('does not count as a hearing')).toBeVisible();
  await expect(di.app.text(calls[0])).toHaveCount(0);
  await openUnheard(di.app);
  await playTape(di.app, []);
  await publish(di.app);

  await expect(app.id('score-row')).toHaveText(
    [
      `^1${ann.callsign}33 of ${calls.length} copied`,
      `^2${bob.callsign}2`,
      `^3${di.callsign}0`,
      `^–${cy.callsign}4.*Later hearing`,
    ].map((pattern) => new RegExp(pattern, 's')),
    { timeout: 25_000 },
  );
  const lines = (await boardCsv(app)).trim().split(/\r?\n/).slice(1);
  expect(lines.map((line) => line.replace(/,[^,]*Z,/, ','))).toEqual([
    `1,${ann.callsign},3,0,first`,
    `2,${bob.callsign},2,0,first`,
    `3,${di.callsign},0,0,first`,
    `,${cy.callsign},4,0,later`,
  ]);
  await app.id('board-counts').click();
  await app.button('Show the calls').click();
  await expect(
    app.id('call-count').filter({ hasText: calls[2] }),
  ).toContainText('1 of 3');

  // On a device where she has not played it, the board tells that Ann has.
  await di.app.page.goto('/account');
  await di.app.button('Sign out').click();
  await di.app.signIn(ann.username);
  await di.app.page.goto(link);
  await expect(di.app.id('tape-hearing')).toContainText('You have heard');
  for (const { context } of [ann, cy, di]) await context.close();
});

test('a made tape is kept unplayed, and can be named, taken off the list and pasted back', async ({
  app,
  page,
}) => {
  await app.open({}, {}, '/tape');
  await app.button('New tape from my setup').click();
  await app.button('Rename this tape').click();
  await page.getByRole('dialog').getByLabel('Tape name').fill(' Übung  1 ');
  await app.confirm('Save name');
  await expect(app.id('tape-title')).toHaveText('Übung 1');
  const link = page.url();
  await app.button('Back').click();
  await expect(app.id('kept-tape')).toContainText('Übung 1');
  await page.reload();
  await app.button('Remove Übung 1 from the list').click();
  await app.confirm('Remove');
  await expect(app.id('kept-tape')).toHaveCount(0);

  await page.getByLabel('Tape code or link').fill(`${link}b`);
  await app.button('Open').click();
  await app.button('Back').click();
  await expect(app.id('kept-tape')).toContainText('Übung 1');
  await expect(app.id('kept-tape')).not.toContainText('1b');
});

test('on a small phone, Board on Review opens with the board in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  // The seed is fixed, so another speed gives this test a board of its own.
  await app.open({ ...SHORT, baseWpm: 32 });
  await app.signUp();
  await app.id('open-tapes').click();
  await app.button('New tape from my setup').click();
  await playTape(app, []);
  await publish(app);
  await app.button('Board').click();
  await expect(app.id('score-row')).toBeInViewport({ ratio: 1 });
  await expect(app.id('start-tape')).toContainText('Hear it again');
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
