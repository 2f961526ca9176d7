import { expect, test } from '@playwright/test';
import { launch } from 'puppeteer-core';

import { programPath } from '@/tools/simulation/chromium';
import { fixSeed } from '@/tools/simulation/page';
import { whileServed } from '@/tools/simulation/served';

import { callNumber, SEED } from '../support/app';
import { profileFolder } from './profile';

// Playwright drives only its own patched Firefox, so Puppeteer drives Debian's.
let browser;
let page;
const errors = [];

async function restartFirefox() {
  await browser?.close();
  browser = await launch({
    browser: 'firefox',
    executablePath: process.env.FIREFOX ?? programPath('firefox-esr'),
    userDataDir: profileFolder(),
    defaultViewport: { width: 390, height: 844 },
    // With no sound card Firefox's audio clock stands still. This is its own stand-in.
    extraPrefsFirefox: { 'media.cubeb.force_mock_context': true },
  });
  page = await browser.newPage();
  page.on('pageerror', ({ message }) => errors.push(message));
  await fixSeed(
    { addInitScript: (script) => page.evaluateOnNewDocument(script) },
    SEED,
  );
}

const id = (testId) => `[data-testid=${testId}]`;
const textOf = (testId) =>
  page
    .locator(id(testId))
    .map((element) => element.textContent)
    .wait();

async function press(testId) {
  await page.waitForSelector(id(testId), { visible: true });
  await page.waitForSelector(id('press-guard'), { hidden: true });
  await page.locator(id(testId)).click();
}

/** Copies the first caller, hears the clock go on, and stops. Returns the points. */
async function playRun() {
  await press('start-run');
  const atStart = await textOf('time-left');
  await page.waitForSelector(`${id('call-input')}:focus`);
  await page.keyboard.type(callNumber(0).toLowerCase());
  await page.keyboard.press('Enter');
  await expect.poll(() => textOf('score')).not.toBe('0');
  await expect.poll(() => textOf('time-left')).not.toBe(atStart);
  const points = await textOf('score');
  await press('stop-run');
  expect(await textOf('review-total')).toBe(points);
  return points;
}

test.afterEach(() => browser?.close());

test('in Firefox a run is played, is there after a restart with the server gone, and another is played offline', async () => {
  await restartFirefox();
  const { url, review, points } = await whileServed(async (address) => {
    await page.goto(address);
    const points = await playRun();
    await page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated',
    );
    return {
      url: address,
      review: await page.evaluate('location.href'),
      points,
    };
  });

  await restartFirefox();
  await page.goto(review);
  expect(await textOf('review-total')).toBe(points);

  await page.goto(url);
  await playRun();
  expect(errors).toEqual([]);
});
