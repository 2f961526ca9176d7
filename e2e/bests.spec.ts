import { runKey } from '@/services/storage/keys';
import { plainRun } from '@/services/storage/testing/runs';
import { rowsFor } from '@/tools/simulation/practice';

import { App, expect, PATIENT, test } from './support/app';

test('acceptance 7: after 200 and then 250, Bests shows 250, also after a reload', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.start();
  await app.score(200);
  await app.runOutTheClock();
  await expect(app.id('review-comparison')).toHaveText(
    'First run of this setup',
  );
  await app.start('run-again');
  await expect(app.text('Best 200')).toBeVisible();
  await app.score(250);
  await app.runOutTheClock();
  await expect(app.id('review-comparison')).toContainText(
    'New best by 50 points',
  );
  await app.id('go-home').click();
  await expect(app.id('home-best')).toHaveText('250');
  await app.tab('Bests');
  await expect(app.id('bests-row')).toContainText('250');
  await page.reload();
  await expect(app.id('bests-row')).toContainText(
    /250.*2 runs.*1 caller · 50 WPM · 1 min/,
  );
});

const [LOW, BEST] = [plainRun(1, { total: 200 }), plainRun(2, { total: 250 })];
const SIX = plainRun(3, { total: 90, callers: 6 });
const OLD = plainRun(4, { total: 999, algoVersion: 1 });

test("Home's best follows the settings, and an older version's stands apart", async ({
  app,
  page,
}) => {
  await app.open({}, await rowsFor([LOW, BEST, SIX, OLD]));
  await expect(app.id('home-best')).toHaveText('250');
  await app.tab('Bests');
  await expect(app.id('bests-row')).toContainText([
    '90',
    '250',
    'Not comparable',
  ]);
  await page.getByRole('radio', { name: 'Score' }).click();
  await expect(app.id('bests-row').filter({ hasText: '250' })).toBeVisible();
  await app.button('Callers: Any').click();
  await page.getByRole('radio', { name: '6' }).click();
  await app.id('bests-row').filter({ visible: true }).click();
  await app.button('Use this setup').click();
  await expect(app.id('home-best')).toHaveText('90');
});

test('deleting a run, a setup and everything each says what goes', async ({
  app,
  page,
}) => {
  await app.open({}, await rowsFor([LOW, BEST, SIX]), '/bests');
  await app.id('bests-row').filter({ hasText: '250' }).click();
  await app
    .id('run-row')
    .filter({ hasText: '250' })
    .getByRole('button', { name: /Delete/ })
    .click();
  await expect(page.getByRole('dialog')).toContainText(
    'the next highest, 200, takes its place',
  );
  await app.confirm('Delete');
  await expect(app.id('run-row')).toHaveText([/200 · Best/]);
  await app.button('Delete this setup').click();
  await expect(page.getByRole('dialog')).toContainText('1 run of 3 callers');
  await app.confirm('Delete');
  await expect(app.id('bests-row')).toHaveText([/90/]);
  await app.button('Delete all runs').click();
  await app.confirm('Cancel');
  await app.button('Delete all runs').click();
  await app.confirm('Delete');
  await expect(app.text('No runs yet')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([
    'settings',
  ]);
});

test('a damaged record is reported, and the others load', async ({ app }) => {
  const rows = {
    ...(await rowsFor([LOW, BEST])),
    [runKey('run', BEST)]: '{"form',
  };
  await app.open({}, rows, '/bests');
  await app.id('bests-row').click();
  await expect(app.text('1 stored run is damaged')).toBeVisible();
  await expect(app.id('run-row')).toHaveText([/200 · Best/]);
});

test('with storage full, Review shows the run as not saved, and Retry saves it', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1; n++) {
      try {
        localStorage.setItem(`filler${n}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  const total = await app.playRun();
  await expect(app.text('This run is not saved')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await app.button('Retry').click();
  await expect(app.text('This run is not saved')).toHaveCount(0);
  await page.goto('/');
  await expect(app.id('home-best')).toHaveText(total);
});

test("two tabs do not erase each other's runs", async ({ app, context }) => {
  await app.open(PATIENT);
  const other = new App(await context.newPage());
  await other.page.goto('/');
  for (const button of ['start-run', 'run-again', 'run-again']) {
    await Promise.all([app.playRun(button), other.playRun(button)]);
  }
  // A comparison is read only after its run has been stored.
  for (const tab of [app, other])
    await expect(tab.id('review-comparison')).toBeVisible();
  await app.page.goto('/bests');
  await app.id('bests-row').click();
  await expect(app.id('run-row')).toHaveCount(6);
  await expect(app.text('Incomplete')).toHaveCount(0);
});
