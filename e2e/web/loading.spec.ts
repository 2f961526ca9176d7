import { callNumber, expect, test } from '../support/app';

test('the first HTML shows the app’s name, until the app takes over', async ({
  app,
  page,
}) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(
    page.getByRole('heading', { name: 'Pileup Trainer' }),
  ).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(app.id('start-run')).toBeVisible();
  await expect(page.locator('#splash')).toHaveCount(0);
});

test('a run needs none of the later screens, and Retry fetches them if the network failed', async ({
  app,
  page,
}) => {
  await page.route('**/laterScreens-*.js', (route) => route.abort());
  await app.open();
  await app.start();
  await app.type(callNumber(0));
  await app.id('stop-run').click();
  await expect(app.text(/You are offline/)).toBeVisible();

  await page.unrouteAll();
  await app.button('Retry').click();
  await expect(app.id('review-incomplete')).toBeVisible();
});
