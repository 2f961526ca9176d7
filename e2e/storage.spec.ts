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
  const runs = practice(6, 2);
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
  await expect(other.id('backup-preview')).toContainText('It adds 6 runs');
  expect(await other.storedRuns()).toEqual([]);
  await other.id('backup-confirm').click();
  await expect(other.id('backup-done')).toContainText('Added 6 runs.');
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

test('full storage is told before Start, loses no run, and can be given room', async ({
  app,
  page,
}) => {
  // Chromium caches the room that is left, so a lowered quota bites too late.
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...row) {
      if (sessionStorage.full) throw new DOMException('', 'QuotaExceededError');
      return put.apply(this, row);
    };
  });
  const setFull = (full) =>
    page.evaluate((flag) => (sessionStorage.full = flag), full ? 'yes' : '');
  await app.open(PATIENT, await rowsFor([LOW, BEST]), '/health');
  await setFull(true);
  await page.goto('/');
  await expect(app.text('Storage is full')).toBeVisible();

  const total = await app.playRun();
  await expect(app.text('This run is not saved')).toBeVisible();
  await app.button('Retry').click();
  await expect(app.text('could not store')).toBeVisible();
  await page.goto('/');
  await expect(app.text('1 run is not saved')).toBeVisible();

  await app.button('Remove old runs').click();
  await expect(page.getByRole('dialog')).toContainText('deletes 1 run');
  await setFull(false);
  await app.confirm('Delete');
  await expect(app.id('home-best')).toHaveText(total);
  await expect(app.text(/not saved|Storage is full/)).toHaveCount(0);
  const totals = (await app.storedRuns()).map((run) => run.total);
  expect(totals.sort((a, b) => a - b)).toEqual([Number(total), 250]);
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
