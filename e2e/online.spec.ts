import { submissionFor } from '@/core/api/scores';
import { simulatedRun } from '@/tools/simulation/operator';

import { App, expect, PATIENT, test } from './support/app';

const rowOf = (app, callsign) =>
  app.id('score-row').filter({ hasText: callsign, visible: true });

const failPosts = (page, reply) =>
  page.route('**/scores', (route) => route.fulfill(reply));

async function chooseAuto(app) {
  await app.tab('Settings');
  const auto = app.page.getByRole('radio', { name: 'Auto' });
  await auto.click();
  await app.confirm('Cancel');
  await expect(auto).not.toBeChecked();
  await auto.click();
  await app.confirm('Turn on');
  await app.tab('Home');
}

test('acceptance 8: in prompt mode a confirmed score appears on the Leaderboard', async ({
  app,
  page,
}) => {
  await app.open({ ...PATIENT, publishMode: 'prompt' });
  const { callsign } = await app.signUp();
  const total = await app.playRun();
  await expect(page.getByRole('dialog')).toContainText('Publish?');
  await app.confirm('Publish');
  await expect(app.id('publish-state')).toContainText('Published');
  await page.reload();
  await app.button('Leaderboard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(rowOf(app, callsign)).toContainText(new RegExp(`You.*${total}`));
});

test('acceptance 9: in auto mode an offline run is queued, and published on reconnecting', async ({
  app,
  page,
  context,
}) => {
  await app.open(PATIENT);
  const { callsign } = await app.signUp();
  await chooseAuto(app);
  await context.setOffline(true);
  await app.playRun();
  await expect(app.id('publish-state')).toContainText(
    'when you are back online',
  );
  await context.setOffline(false);
  await expect(app.id('publish-state')).toContainText('Published');
  await page.goto('/leaderboard');
  await expect(rowOf(app, callsign)).toBeVisible();
});

test('acceptance 10: ABC is refused and nothing is saved', async ({
  app,
  page,
}) => {
  await app.open();
  await app.signUp();
  await app.menu('Account');
  await app.setCallsign('k1abc ');
  await expect(app.text('Saved as K1ABC')).toBeVisible();
  const saves = [];
  page.on(
    'request',
    (request) => request.method() === 'PUT' && saves.push(request),
  );
  await app.setCallsign('ABC');
  await expect(page.getByRole('alert')).toContainText(
    'A callsign has 3 to 10 characters',
  );
  await page.reload();
  await expect(page.getByLabel('Callsign')).toHaveValue('K1ABC');
  expect(saves).toEqual([]);
});

test('in an outage Home gives the reason, and one Retry shows work and sends all', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.signUp();
  await failPosts(page, { status: 500, json: { message: 'Disk on fire.' } });
  for (const button of ['start-run', 'run-again']) {
    await app.playRun(button);
    await app.button('Publish').click();
    await expect(app.id('publish-state')).toContainText(
      'The last try failed: Disk on fire.',
    );
  }
  // The entries' own waits now never end, so only Retry can send them.
  await page.clock.setFixedTime(Date.now());
  await page.goto('/');
  const notice = app.id('queue-notice');
  await expect(notice).toContainText(/2 runs are not yet.*Disk on fire/);

  let answer;
  const hanging = new Promise((resolve) => (answer = resolve));
  await page.route('**/scores', (route) =>
    hanging.then(() => route.continue()),
  );
  await app.button('Retry').click();
  await expect(notice).toContainText('Publishing…');
  await expect(app.button('Retry')).toHaveCount(0);
  answer();
  await expect(notice).toHaveCount(0);
  await page.goto('/account');
  await expect(app.id('score-row')).toHaveCount(2);
});

test('on a small phone the sheet names the present callsign, and Review shows a refusal and a pause', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.open({ ...PATIENT, publishMode: 'prompt' });
  const { username } = await app.signUp();
  const data = { username, password: 'long enough' };
  const elsewhere = await page.request.post('/auth/signin', { data });
  await page.request.put('/profile', {
    headers: { authorization: `Bearer ${(await elsewhere.json()).token}` },
    data: { callsign: 'DL1XY' },
  });
  await app.playRun();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('as DL1XY');

  await failPosts(page, { status: 422, json: { message: 'Not this one.' } });
  await app.confirm('Publish');
  await expect(app.text('Not this one.')).toBeInViewport({ ratio: 1 });

  await failPosts(page, { status: 429, headers: { 'retry-after': '600' } });
  await app.button('Retry').click();
  await expect(app.id('publish-state')).toContainText('asked for a pause');
  await expect(app.button('Retry')).toHaveCount(0);
});

test('tabs share one sign-in, and follow each other', async ({
  app,
  context,
}) => {
  await app.open();
  const { username } = await app.signUp();
  const tab = new App(await context.newPage());
  await tab.page.goto('/account');
  await expect(tab.text(`Signed in as ${username}`)).toBeVisible();
  await tab.button('Delete account').click();
  await expect(tab.page.getByRole('dialog')).toBeVisible();

  await app.menu('Account');
  await app.button('Sign out').click();
  await expect(tab.button('Sign in')).toBeVisible();
  await app.signIn(`${username}2`, 'Create account');
  await expect(tab.text(`Signed in as ${username}2`)).toBeVisible();
  await expect(tab.page.getByRole('dialog')).toHaveCount(0);
});

test('a score deleted in Account leaves the Leaderboard, and its run shows Removed', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  const { username, callsign } = await app.signUp();
  await app.playRun();
  const review = page.url();
  await app.button('Publish').click();
  await expect(app.id('publish-state')).toContainText('Published');
  await page.goto('/account');
  await app.button(/Delete the score/).click();
  await app.confirm('Delete');
  await expect(app.text('None yet')).toBeVisible();
  expect(await (await page.request.get('/scores')).text()).not.toContain(
    callsign,
  );
  await page.goto(review);
  await expect(app.id('publish-state')).toContainText('Removed');

  await page.goto('/account');
  await app.button('Delete account').click();
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await expect(app.button('Cancel')).toBeDisabled();
    // The server deletes the account, and its reply is lost.
    await route.fetch();
    await route.abort();
  });
  await app.confirm('Delete');
  await expect(app.text('Your account has been deleted')).toBeVisible();
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill('long enough');
  await app.button('Sign in').click();
  await expect(app.text('Wrong username or password')).toBeVisible();
});

test("a run is its player's alone, and each account confirms Auto for itself", async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await chooseAuto(app);
  await app.signUp();
  await app.playRun();
  await expect(app.button('Publish')).toBeVisible();
  const declined = page.url();
  await page.goto('/account');
  await app.button('Sign out').click();
  await app.button('Back').click();

  await app.signUp();
  await page.goto(declined);
  await expect(app.id('publish-state')).toContainText('Only the account that');
  await expect(app.button('Publish')).toHaveCount(0);
  await page.goto('/account');
  await app.button('Confirm for this account').click();
  await app.confirm('Turn on');
  await app.button('Back').click();
  await app.playRun();
  await expect(app.id('publish-state')).toContainText('Published');
});

test('the Leaderboard has one replayed row an operator, My setup, the own rank, and the rest marked', async ({
  app,
  page,
}) => {
  // No other test publishes on this board.
  const setup = { ...PATIENT, runLengthSec: 90, hum: 2 };
  await app.open(setup);
  const { callsign } = await app.signUp();
  await chooseAuto(app);
  for (const button of ['start-run', 'run-again']) {
    await app.playRun(button);
    await expect(app.id('publish-state')).toContainText('Published');
  }
  const account = await page.request.post('/auth/signup', {
    data: { username: `${callsign} rival`, password: 'long enough' },
  });
  const headers = { authorization: `Bearer ${(await account.json()).token}` };
  await page.request.put('/profile', { headers, data: { callsign: 'W9FIB' } });
  const typedIn = submissionFor(simulatedRun(1, setup, 2));
  await page.request.post('/scores', {
    headers,
    data: { ...typedIn, total: 999, record: undefined },
  });

  await app.button('Leaderboard').click();
  for (const view of ['Top', 'My setup']) {
    await page.getByRole('radio', { name: view }).click();
    await expect(rowOf(app, callsign)).toHaveText([
      /Sends until copied.*Hum 2/,
    ]);
    await expect(rowOf(app, 'W9FIB')).toHaveCount(0);
    await expect(app.id('own-rank')).toContainText('Your rank: 1');
  }
  await page.getByRole('radio', { name: 'All scores' }).click();
  await expect(rowOf(app, callsign)).toHaveCount(2);
  await expect(rowOf(app, 'W9FIB')).toContainText('Not replayed');
  await expect(app.id('own-rank')).toContainText('Your rank: 2');
});

test('the Leaderboard filters, pages, says when a page fails, and offline shows its cache with Retry', async ({
  app,
  page,
}) => {
  const asked = [];
  let secondPageFails = true;
  await page.route('**/scores?*', (route) => {
    const query = new URL(route.request().url()).searchParams;
    asked.push(query.toString());
    const from = Number(query.get('offset'));
    if (from && secondPageFails) return route.abort();
    const json = Array.from({ length: from ? 3 : 50 }, (_, i) => ({
      ...{
        id: `s${from + i}`,
        userId: 'other',
        callsign: `W${from + i}X`,
        total: 900 - from - i,
      },
      ...{
        callers: 3,
        baseWpm: 20,
        runLengthSec: 120,
        setup: null,
        replayed: true,
        algoVersion: 2,
        createdAt: '2027-01-05T10:00:00Z',
      },
    }));
    return route.fulfill({ json });
  });
  await app.open({}, {}, '/leaderboard');
  await app.button('WPM: 20-29').click();
  await page.getByRole('radio', { name: 'Any' }).click();
  await app.button('WPM: Any').click();
  await page.getByRole('radio', { name: '20-29' }).click();
  expect(asked[0]).toContain(
    'callers=3&wpmBand=20-29&runLengthSec=120&replayed=true&best=true&algoVersion=2',
  );
  expect(asked[1]).toContain('callers=3&runLengthSec=120');
  const scrollTo = (locator) =>
    expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(locator).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollTo(app.text('More scores could not be loaded'));
  secondPageFails = false;
  await app.button('Retry').click();
  await scrollTo(rowOf(app, /53.*W52X/));

  await page.waitForFunction(() =>
    sessionStorage.leaderboard?.includes('W52X'),
  );
  const cut = (route) => route.abort();
  await page.route('**/scores?*', cut);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('You are offline');
  await expect(rowOf(app, 'W0X')).toBeVisible();
  await page.unroute('**/scores?*', cut);
  await app.button('Retry').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
