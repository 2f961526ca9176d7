import type { BrowserContext, Page } from '@playwright/test';

import type { Run } from '@/core/run';
import { DATABASE } from '@/services/storage/database';
import { inBatches } from '@/services/storage/rows';

import { historyOn, WatchedStore } from './watchedStore';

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

/** Runs in the page: opens the app's database, as `table`, for one transaction. */
const inDatabase = (work: string): string => `async (input) => {
  const done = (request) => new Promise((resolve, reject) => {
    request.onsuccess = request.oncomplete = () => resolve(request.result);
    request.onerror = request.onabort = () => reject(request.error);
  });
  const opening = indexedDB.open('${DATABASE.name}');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore('${DATABASE.table}');
  const database = await done(opening);
  const table = database
    .transaction('${DATABASE.table}', 'readwrite')
    .objectStore('${DATABASE.table}');
  try { ${work} } finally { database.close(); }
}`;

/** Puts rows into the app's storage, behind the back of any open app. */
async function storeRows(
  page: Page,
  rows: Record<string, string>,
): Promise<void> {
  const put = inDatabase(`
    for (const [key, text] of input) table.put(text, key);
    await done(table.transaction);`);
  for (const batch of inBatches(Object.entries(rows), 2000))
    await page.evaluate(`(${put})(${JSON.stringify(batch)})`);
}

/** Puts rows into the app's storage, and then opens the app at an address. */
export async function openWith(
  page: Page,
  rows: Record<string, string>,
  address = '/',
): Promise<void> {
  await page.goto('/health');
  await storeRows(page, rows);
  await page.goto(address);
}

export const settingsRow = (settings: object): Record<string, string> => ({
  settings: JSON.stringify({ format: 1, stationAsked: true, ...settings }),
});

/** Every row in the app's database, by key. */
export const storedRows = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(
    `(${inDatabase(`
    const [keys, texts] = await Promise.all(
      [table.getAllKeys(), table.getAll()].map(done));
    return Object.fromEntries(keys.map((key, i) => [key, texts[i]]));`)})()`,
  );

/** The runs in this browser's storage, read as the app reads them. */
export async function storedRuns(page: Page): Promise<Run[]> {
  const store = new WatchedStore();
  for (const [key, text] of Object.entries(await storedRows(page)))
    store.texts.set(key, text);
  const history = historyOn(store);
  const loaded = await history.loadMany(await history.refs());
  return loaded.flatMap((each) => (each.state === 'ok' ? each.value : []));
}
