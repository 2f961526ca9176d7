import { chromium, expect as expectOfPage } from '@playwright/test';
import { cp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { App, callNumber, SEED } from '@/e2e/support/app';
import { buildWeb } from '@/scripts/lib/buildWeb.mjs';
import { bundleServiceWorker } from '@/scripts/lib/bundleServiceWorker.mjs';
import { temporaryFolder } from '@/server/testing/storage';
import { chromiumOptions } from '@/tools/simulation/chromium';
import { fixSeed } from '@/tools/simulation/page';

import { startHost } from './host';

const BUILDS = resolve('.cache/releases');
const [FIRST, SECOND, FIRST_AS_1_1] = ['first', 'second', '1.1'].map((name) =>
  join(BUILDS, name),
);

const see = expectOfPage.configure({ timeout: 30_000 });
let host;

beforeAll(async () => {
  host = await startHost();
  await rm(BUILDS, { recursive: true, force: true });
  await buildWeb(FIRST);
  // The API's address is compiled in, so this makes other scripts.
  vi.stubEnv('EXPO_PUBLIC_API_URL', '/second-release');
  await buildWeb(SECOND);
  vi.unstubAllEnvs();

  await cp(FIRST, FIRST_AS_1_1, {
    recursive: true,
    filter: (file) => !/(sw\.js|\.br|\.gz)$/.test(file),
  });
  await bundleServiceWorker(FIRST_AS_1_1, join(__dirname, 'worker1.1.ts'));
});
afterAll(() => host.close());

/** A browser with a profile on disk, in which this build has been installed. */
async function installed(build) {
  const profile = await temporaryFolder();
  const errors = [];
  let context;
  onTestFinished(async () => {
    await context.close();
    expect(errors).toEqual([]);
  });
  const browser = {
    async restart() {
      await context?.close();
      context = await chromium.launchPersistentContext(profile, {
        ...chromiumOptions(),
        baseURL: host.url,
      });
      context.on('weberror', (thrown) => errors.push(thrown.error().message));
      await fixSeed(context, SEED);
    },
    async openTab() {
      const tab = new App(await context.newPage());
      await tab.page.goto(host.url, { waitUntil: 'commit' });
      await see(tab.id('start-run')).toBeVisible();
      return tab;
    },
  };

  await host.serve(build);
  await browser.restart();
  const { page } = await browser.openTab();
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'))
    .toBe('activated');
  await browser.restart();
  return browser;
}

/** Fetches the script that a tab is running, and says whose it is. */
const buildIn = async ({ page }) =>
  (await page.evaluate(async () => {
    const reply = await fetch(document.querySelector('[src*="/index-"]').src);
    if (!reply.ok) throw new Error('The script has gone.');
    return (await reply.text()).includes('/second-release');
  }))
    ? SECOND
    : FIRST;

/** The state of the next release's worker, if there is one. */
const nextWorker = ({ page }) =>
  page.evaluate(async () => {
    const { installing, waiting } = await navigator.serviceWorker.ready;
    return (installing ?? waiting)?.state;
  });

const hostPage = (status) => (reply) =>
  reply.code(status).type('text/html').send('<h1>Example Hosting</h1>');

const cutShort = (reply) =>
  reply
    .header('cache-control', 'public, max-age=31536000, immutable')
    .type('text/javascript')
    .send('__d(function(');

/** From here on, only the offline copy has any of the app's files. */
async function leaveOnlyTheCopy({ page }) {
  await host.serve(SECOND, /./, hostPage(404));
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');
}

async function copyAndReview(tab) {
  await tab.type(callNumber(0));
  await see(tab.id('score')).not.toHaveText('0');
  const points = await tab.id('score').innerText();
  await tab.id('stop-run').click();
  await see(tab.id('review-total')).toHaveText(points);
  return points;
}

async function play(tab) {
  await tab.id('start-run').click();
  await see(tab.id('call-input')).toBeFocused();
}

const takeUpdate = (tab) =>
  Promise.all([tab.page.waitForEvent('load'), tab.id('take-update').click()]);

test('an installed app works whole while the next release is slow or broken, and offers it once it is good', async () => {
  const browser = await installed(FIRST);

  const stalled = [];
  await host.serve(SECOND, /_expo/, (reply) => {
    stalled.push(reply);
    return reply;
  });
  let tab = await browser.openTab();
  await expect.poll(() => stalled.length).toBeGreaterThan(0);
  await play(tab);
  await copyAndReview(tab);
  expect(await nextWorker(tab)).toBe('installing');
  await see(tab.id('take-update')).toBeHidden();
  stalled.forEach(hostPage(504));
  await expect.poll(() => nextWorker(tab)).toBeUndefined();

  for (const [paths, fault] of [
    [/index-/, hostPage(404)],
    [/index-/, hostPage(200)],
    [/./, hostPage(403)],
    [/./, hostPage(404)],
  ]) {
    await browser.restart();
    const met = await host.serve(SECOND, paths, fault);
    tab = await browser.openTab();
    await play(tab);
    await copyAndReview(tab);
    await expect.poll(() => met).not.toEqual([]);
    await expect.poll(() => nextWorker(tab)).toBeUndefined();
    await see(tab.id('take-update')).toBeHidden();
    expect(await buildIn(tab)).toBe(FIRST);
  }

  // The app has stayed open, and the operator comes back to it.
  await host.serve(SECOND);
  await tab.page.evaluate(
    'document.dispatchEvent(new Event("visibilitychange"))',
  );
  await see(tab.id('take-update')).toBeVisible();
  const points = await tab.id('review-total').innerText();
  await leaveOnlyTheCopy(tab);
  await takeUpdate(tab);
  await see(tab.id('review-total')).toHaveText(points);
  expect(await buildIn(tab)).toBe(SECOND);
  await tab.id('go-home').click();
  await play(tab);
  await copyAndReview(tab);
  await see(tab.id('take-update')).toBeHidden();

  const stored = await tab.page.evaluate(async () => {
    const copy = await caches.open((await caches.keys())[0]);
    return (await copy.keys()).map(({ url }) => url);
  });
  expect(stored.filter((url) => url.includes('/index-'))).toHaveLength(1);
});

test.each([
  ['a script that came cut short', /index-/, cutShort],
  ['a page that was not the app’s', /index\.html/, hostPage(200)],
])(
  '%s is fetched anew, and an update that is put off arrives at the next launch',
  async (_name, paths, fault) => {
    const browser = await installed(FIRST);
    const met = await host.serve(SECOND, paths, fault);
    let tab = await browser.openTab();
    await expect.poll(() => met).not.toEqual([]);
    await expect.poll(() => nextWorker(tab)).toBeUndefined();

    await host.serve(SECOND);
    await tab.page.reload();
    await tab.button('Later').click();
    await see(tab.id('take-update')).toBeHidden();
    expect(await buildIn(tab)).toBe(FIRST);

    await browser.restart();
    tab = await browser.openTab();
    expect(await buildIn(tab)).toBe(SECOND);
  },
);

test('a run is offered no update, and goes on with its own release when another tab takes it', async () => {
  const browser = await installed(FIRST);
  const running = await browser.openTab();
  await running.open({ repeats: null });
  await play(running);

  await host.serve(SECOND);
  const other = await browser.openTab();
  await takeUpdate(other);
  expect(await buildIn(other)).toBe(SECOND);

  await leaveOnlyTheCopy(running);
  await see(running.id('take-update')).toBeHidden();
  expect(await buildIn(running)).toBe(FIRST);
  const points = await copyAndReview(running);
  await takeUpdate(running);
  await see(running.id('review-total')).toHaveText(points);
  expect(await buildIn(running)).toBe(SECOND);
});

test('release 1.1’s worker opens the new release, which becomes the offline copy with no offer', async () => {
  const browser = await installed(FIRST_AS_1_1);
  const met = await host.serve(SECOND, /index\.html/, () => undefined);
  const tab = await browser.openTab();
  await expect.poll(() => met).not.toEqual([]);
  await expect.poll(() => nextWorker(tab)).toBeUndefined();
  await see(tab.id('take-update')).toBeHidden();

  await leaveOnlyTheCopy(tab);
  await tab.page.reload();
  await play(tab);
  await copyAndReview(tab);
  expect(await buildIn(tab)).toBe(SECOND);
});
