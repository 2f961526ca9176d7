import { expect, PATIENT, test } from './support/app';

const rowOf = (app, callsign) =>
  app.id('score-row').filter({ hasText: callsign, visible: true });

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

test('the queue survives restarts, shows Publish failed after five, and Retry works', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.signUp();
  await app.playRun();
  await page.route('**/scores', (route) =>
    route.fulfill({ status: 500, json: { message: 'Disk on fire.' } }),
  );
  await app.button('Publish').click();
  await expect(app.id('publish-state')).toContainText(
    'The last try failed: Disk on fire.',
  );
  for (let attempt = 2; attempt <= 5; attempt++) {
    await page.reload();
    await page.waitForFunction(
      (n) =>
        Object.values(localStorage).some((row) =>
          row.includes(`"attempts":${n}`),
        ),
      attempt,
    );
  }
  await expect(app.id('publish-state')).toContainText('Publish failed');
  await page.unrouteAll();
  await app.button('Retry').click();
  await expect(app.id('publish-state')).toContainText('Published');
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
  await app.confirm('Delete');
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill('long enough');
  await app.button('Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
});

test('auto skips a run made signed out, and is confirmed again for another account', async ({
  app,
}) => {
  await app.open(PATIENT);
  await chooseAuto(app);
  await app.playRun();
  await app.id('go-home').click();
  await app.signUp();
  await app.menu('Account');
  await expect(app.text('None yet')).toBeVisible();
  await expect(app.button('Confirm for this account')).toHaveCount(0);
  await app.button('Sign out').click();
  await app.button('Back').click();
  await app.signUp();
  await app.playRun();
  await expect(app.button('Publish')).toBeVisible();
  await app.id('go-home').click();
  await app.menu('Account');
  await app.button('Confirm for this account').click();
  await app.confirm('Turn on');
  await app.button('Back').click();
  await app.playRun();
  await expect(app.id('publish-state')).toContainText('Published');
});

test('the Leaderboard pages on scrolling, filters, and offline shows its cache with Retry', async ({
  app,
  page,
}) => {
  const asked = [];
  await page.route('**/scores?*', (route) => {
    const query = new URL(route.request().url()).searchParams;
    asked.push(query.toString());
    const from = Number(query.get('offset'));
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
    'callers=3&wpmBand=20-29&runLengthSec=120&algoVersion=2',
  );
  expect(asked[1]).toContain('callers=3&runLengthSec=120');
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(rowOf(app, 'W52X')).toContainText('53', { timeout: 500 });
  }).toPass();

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
