import { readFile } from 'node:fs/promises';

import { MAX_BACKUP_BYTES } from '@/core/backup/file';
import { runKey } from '@/services/storage/keys';
import { format1Texts } from '@/services/storage/testing/browser';
import { plainRun } from '@/services/storage/testing/runs';
import { storedRows } from '@/tools/simulation/page';
import { practice, rowsFor } from '@/tools/simulation/practice';

import { App, callNumber, expect, PATIENT, test } from './support/app';

const [LOW, BEST] = [plainRun(1, { total: 200 }), plainRun(2, { total: 250 })];

async function download(app, testId) {
  const downloading = app.page.waitForEvent('download');
  await app.id(testId).click();
  return readFile(await (await downloading).path());
}

async function choose(app, buffer) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.id('backup-import').click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer };
  await (await choosing).setFiles(file);
}

test('a backup carries the history to another browser, and a bad one changes nothing', async ({
  app,
  browser,
}) => {
  const runs = practice(10, 2);
  await app.open({ baseWpm: 31 }, await rowsFor(runs), '/bests');
  await app.button(/no recent backup/).click();
  const backup = await download(app, 'backup-export');
  const csv = await download(app, 'csv-export');
  expect(csv.toString().trim().split('\n')).toHaveLength(
    1 + runs.flatMap(({ results }) => results).length,
  );
  await app.button('Back').click();
  await expect(app.id('bests-row')).toHaveCount(2);
  await expect(app.text('no recent backup')).toHaveCount(0);

  const other = new App(await browser.newPage());
  await other.page.goto('/backup');
  await choose(other, backup.subarray(0, -50));
  await expect(other.id('backup-refused')).toContainText('cut short');
  await choose(other, backup);
  await expect(other.id('backup-preview')).toContainText('It adds 10 runs');
  expect(await other.storedRuns()).toEqual([]);
  await other.id('backup-confirm').click();
  await expect(other.id('backup-done')).toContainText('Added 10 runs.');
  expect(await other.storedRuns()).toEqual(await app.storedRuns());
  expect(await storedRows(other.page)).not.toHaveProperty('settings');

  await choose(other, backup);
  await expect(other.id('backup-preview')).toContainText('nothing new');
  await other.page.getByRole('switch').click();
  await other.id('backup-confirm').click();
  await expect
    .poll(async () => (await storedRows(other.page)).settings)
    .toContain('"baseWpm":31');

  await other.page.evaluate((size) => {
    Object.defineProperty(File.prototype, 'size', { get: () => size });
  }, MAX_BACKUP_BYTES + 1);
  await choose(other, backup);
  await expect(other.id('backup-refused')).toContainText('at most 200 MB');
  await other.page.close();
});

test('the localStorage of release 1.0 opens whole, and is moved', async ({
  app,
  page,
}) => {
  await page.goto('/health');
  await page.evaluate(
    (texts) => texts.forEach(([key, text]) => localStorage.setItem(key, text)),
    [...format1Texts()],
  );
  await page.goto('/bests');
  await expect(app.id('bests-row')).toContainText(['151', 'No best yet']);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  expect(await app.storedRuns()).toMatchObject(Array(3).fill({ log: null }));
});

test('a copy survives a reload in the very moment of its entry', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.start();
  // Holding the lock keeps every later write from reaching the database.
  await page.evaluate(
    () =>
      new Promise((held) =>
        navigator.locks.request(
          'pileup-storage',
          () => new Promise(() => held()),
        ),
      ),
  );
  await app.type(callNumber(0));
  await expect(app.id('score')).not.toHaveText('0');
  const total = Number(await app.id('score').innerText());
  await page.reload();
  await expect
    .poll(() => app.storedRuns())
    .toMatchObject([{ total, complete: false }]);
});

test('a best that is cut short is reported on Home, and can be removed alone', async ({
  app,
}) => {
  const rows = await rowsFor([LOW, BEST]);
  const key = runKey('run', BEST);
  await app.open({}, { ...rows, [key]: rows[key].slice(0, -20) });
  await expect(app.id('home-best')).toHaveText('200');
  await expect(app.text('1 stored run is damaged')).toBeVisible();
  await app.button('Remove').click();
  await app.confirm('Delete');
  await expect(app.text('is damaged')).toHaveCount(0);
  expect(await app.storedRuns()).toMatchObject([{ id: LOW.id }]);
});

test('a best that is cut short is reported on Bests, when Home has another setup', async ({
  app,
}) => {
  const rows = await rowsFor([LOW, BEST]);
  const key = runKey('run', BEST);
  await app.open({ callers: 7 }, { ...rows, [key]: rows[key].slice(0, -20) });
  await app.tab('Bests');
  await expect(app.id('bests-row')).toContainText('200');
  await expect(app.text('1 stored run is damaged')).toBeVisible();
});

/** Runs in the page: fills the site's quota, from a database of its own. */
async function fillQuota() {
  const opening = indexedDB.open('filler');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore('bytes', { autoIncrement: true });
  await new Promise((opened) => (opening.onsuccess = opened));
  for (let size = 65_536; size >= 1;) {
    const writing = opening.result.transaction('bytes', 'readwrite');
    const bytes = new Uint8Array(size).map(() => 256 * Math.random());
    writing.objectStore('bytes').add(bytes);
    await new Promise(
      (ended) => (writing.oncomplete = writing.onabort = ended),
    );
    if (writing.error) size /= 4;
  }
}

test('a real quota fills during a new best, and nothing that is offered loses a run', async ({
  app,
  page,
  baseURL,
}) => {
  const devtools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', {
      origin: baseURL,
      quotaSize,
    });
  // Chromium caches the room that is left, so the quota is set before any write.
  await setQuota(1_000_000);
  await app.open(PATIENT, await rowsFor([LOW]));
  const first = Number(await app.playRun());
  await app.start('run-again');
  await expect.poll(() => app.storedRuns()).toHaveLength(3);
  await page.evaluate(fillQuota);
  await app.score(first + 20);
  await app.runOutTheClock();

  const notice = app.id('storage-notice').filter({ visible: true });
  const offered = app.button(/Retry|Back up|Remove|Reload/);
  async function pressEverything() {
    await expect(app.text('Storage is full')).toBeVisible();
    await expect(offered).toHaveText(['Retry', 'Back up']);
    await app.button('Retry').click();
    await expect(notice).toContainText('could not store');
    await app.button('Back up').click();
    const { runs } = JSON.parse(await download(app, 'backup-export'));
    expect(runs.map(({ total }) => total)).toEqual([200, first, first + 20]);
    await app.button('Back').click();
  }
  await expect(app.text('This run is not saved')).toBeVisible();
  await pressEverything();
  await page.goto('/');
  await expect(app.text('1 run is not saved')).toBeVisible();
  await pressEverything();

  await setQuota(100_000_000);
  await app.button('Retry').click();
  await expect(notice).toHaveCount(0);
  await page.reload();
  await expect(app.id('home-best')).toHaveText(String(first + 20));
  expect(await app.storedRuns()).toMatchObject(
    Array(3).fill({ complete: true }),
  );
});

test('with cookies blocked the app opens, plays, and says that nothing can be saved', async ({
  app,
  page,
}) => {
  // This is what Chromium does when a site's cookies are blocked.
  await page.addInitScript(() => {
    const refuse = () => {
      throw new DOMException('Access is denied', 'SecurityError');
    };
    for (const name of ['localStorage', 'sessionStorage'])
      Object.defineProperty(window, name, { get: refuse });
    IDBFactory.prototype.open = refuse;
    LockManager.prototype.request = async () => refuse();
  });
  await page.goto('/');
  await expect(app.text('Nothing can be saved')).toBeVisible();
  const total = await app.playRun();
  await app.id('go-home').click();
  await expect(app.id('home-best')).toHaveText(total);
});

test("two tabs follow each other, and erase none of each other's runs", async ({
  app,
  context,
}) => {
  await app.open(PATIENT, await rowsFor([BEST]));
  const other = new App(await context.newPage());
  await other.page.goto('/');
  for (const button of ['start-run', 'run-again'])
    await Promise.all([app.playRun(button), other.playRun(button)]);
  await app.id('go-home').click();
  await expect(app.text('4 runs')).toBeVisible();
  expect(await app.storedRuns()).toMatchObject(
    Array(5).fill({ complete: true }),
  );

  await other.page.goto(`/setup/2/${BEST.setupSignature}`);
  await other.button('Use this setup').click();
  await expect(app.id('home-best')).toHaveText('250');
  await other.id('home-best').click();
  await other.button('Delete this setup').click();
  await other.confirm('Delete');
  await expect(app.text('250')).toHaveCount(0);
});
