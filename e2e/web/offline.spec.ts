import { whileServed } from '@/tools/simulation/served';

import { callNumber, expect } from '../support/app';
import { test } from './profile';

async function visit({ page }, address) {
  await page.goto(address);
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

const fetchScores = ({ page }) =>
  page.evaluate(() =>
    fetch('/scores').then(
      ({ status }) => status,
      () => 'failed',
    ),
  );

test('with the server gone the app opens at any address, plays, and has the run after a restart', async ({
  launch,
}) => {
  let app = await launch();
  const url = await whileServed(async (address) => {
    await visit(app, address);
    expect(await fetchScores(app)).toBe(200);
    // The browser's ordinary cache must not be what answers later.
    const devtools = await app.page.context().newCDPSession(app.page);
    await devtools.send('Network.clearBrowserCache');
    return address;
  });

  app = await launch();
  await app.page.context().setOffline(true);
  await app.page.goto(url);
  expect(await fetchScores(app)).toBe('failed');
  await app.start();
  await app.type(callNumber(0));
  await expect(app.id('score')).not.toHaveText('0');
  const points = await app.id('score').innerText();
  await app.id('stop-run').click();
  await expect(app.id('review-total')).toHaveText(points);
  const review = app.page.url();

  app = await launch();
  await app.page.goto(review);
  await expect(app.id('review-total')).toHaveText(points);
  await app.page.goto(`${url}/bests`);
  await expect(app.id('bests-row')).toHaveCount(1);
  await expect(app.page.goto(`${url}/scores`)).rejects.toThrow(/net::ERR/);
});

test('an offline copy that was erased is whole again after the next visit', async ({
  launch,
}) => {
  const app = await launch();
  const storedFiles = () =>
    app.page.evaluate(async () => {
      const [name = 'none'] = await caches.keys();
      if (!(await caches.has(name))) return [];
      const requests = await (await caches.open(name)).keys();
      return requests.map(({ url }) => url).sort();
    });
  await visit(app, '/');
  const whole = await storedFiles();
  await app.page.evaluate(async () => caches.delete((await caches.keys())[0]));
  await app.page.reload();
  await expect.poll(storedFiles).toEqual(whole);
});

test('the app can be installed', async ({ launch }) => {
  const app = await launch();
  await visit(app, '/');
  const devtools = await app.page.context().newCDPSession(app.page);
  expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
    installabilityErrors: [],
  });
});
