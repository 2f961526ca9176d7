import { callNumber, expect, test } from '../support/app';
import { test as withPolicy } from './profile';

withPolicy(
  'a first visit whose script fails or stalls says so under the app’s name, with Retry',
  async ({ launch }) => {
    const app = await launch();
    const { page } = app;
    await page.clock.install();
    for (const fail of [
      (route) => route.abort(),
      (route) => route.fulfill({ status: 404 }),
    ]) {
      await page.route('**/*.js', fail);
      await page.goto('/');
      await expect(page.getByRole('alert')).toContainText('has not loaded');
      await page.unrouteAll();
    }

    await page.route('**/*.js', () => {}, { times: 1 });
    await page.goto('/', { waitUntil: 'commit' });
    await page.waitForFunction('document.readyState === "interactive"');
    await expect(page.getByRole('heading')).toHaveText('Pileup Trainer');
    await expect(app.button('Retry')).toBeHidden();
    await page.clock.fastForward(30_000);

    await app.button('Retry').click();
    await expect(app.id('start-run')).toBeVisible();
    await expect(page.locator('#splash')).toHaveCount(0);
  },
);

test('a tape’s link and a run need none of the later screens, and Retry fetches them if the network failed', async ({
  app,
  page,
}) => {
  await page.route('**/laterScreens-*.js', (route) => route.abort());
  await page.goto('/tape/2027-01-01-slow');
  await expect(app.id('start-tape')).toBeVisible();
  await app.open();
  await app.start();
  await app.type(callNumber(0));
  await app.id('stop-run').click();
  await expect(app.text(/could not be fetched/)).toBeVisible();

  await page.unrouteAll();
  await app.button('Retry').click();
  await expect(app.id('review-incomplete')).toBeVisible();
});

test('each script asks to be compiled while it downloads', async ({
  app,
  page,
}) => {
  const scripts = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) scripts.push(response.text());
  });
  await app.open({}, {}, '/bests');
  await expect(app.text('No runs yet')).toBeVisible();
  expect(scripts.length).toBeGreaterThan(1);
  for (const script of await Promise.all(scripts)) {
    expect(script.split('\n', 1)).toEqual(['//# allFunctionsCalledOnLoad']);
  }
});
