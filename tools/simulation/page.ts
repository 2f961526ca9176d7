import type { BrowserContext, Page } from '@playwright/test';

/** Makes every run in this browser draw from one seed. */
export async function fixSeed(
  browser: BrowserContext,
  seed: number,
): Promise<void> {
  await browser.addInitScript(`{
    const random = crypto.getRandomValues.bind(crypto);
    crypto.getRandomValues = (array) =>
      array instanceof Uint32Array && array.length === 1
        ? array.fill(${seed})
        : random(array);
  }`);
}

/** Puts rows into the app's storage, and then opens the app at an address. */
export async function openWith(
  page: Page,
  rows: Record<string, string>,
  address = '/',
): Promise<void> {
  await page.goto('/health');
  await page.evaluate((all) => {
    for (const [key, text] of Object.entries(all))
      localStorage.setItem(key, text);
  }, rows);
  await page.goto(address);
}

export const settingsRow = (settings: object): Record<string, string> => ({
  settings: JSON.stringify({ format: 1, ...settings }),
});

/** Everything that the app has stored in this browser, by key. */
export const storedRows = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(() => ({ ...localStorage }));
