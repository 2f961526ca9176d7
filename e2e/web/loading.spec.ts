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
