import { DEFAULT_SETTINGS } from '@/core/settings';
import { readTapeCode } from '@/core/tape/readCode';
import { tapeSettings } from '@/core/tape/tape';
import { plainRun } from '@/services/storage/testing/runs';
import { simulatedRun } from '@/tools/simulation/operator';
import { storedRows } from '@/tools/simulation/page';
import { longPractice, rowsFor } from '@/tools/simulation/practice';

import { expect, PATIENT, test } from './support/app';

test('acceptance 7: after 200 and then 250, Bests shows 250, also after a reload', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.start();
  await app.score(200);
  await app.runOutTheClock();
  await expect(app.id('review-comparison')).toHaveText(
    'Your best for this setup',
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
  // One setup leaves nothing to sort or filter.
  await expect(page.getByRole('radio', { name: 'Score' })).toHaveCount(0);
  await page.reload();
  await expect(app.id('bests-row')).toContainText(
    /250.*2 runs.*1 caller · 50 WPM · 1 min/,
  );
});

const [LOW, BEST] = [plainRun(16, { total: 200 }), plainRun(2, { total: 250 })];
const SIX = plainRun(20, { total: 90, callers: 6 });
const OLD = plainRun(30, { total: 999, algoVersion: 1 });

/** The list recycles its rows, so only their places on the screen give their order. */
const totalsFromTop = (app) =>
  app
    .id('bests-row')
    .evaluateAll((rows) =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map((row) => parseInt(row.innerText)),
    );

test("Home's best follows the settings, and an older version's stands apart", async ({
  app,
  page,
}) => {
  await app.open({}, await rowsFor([LOW, BEST, SIX, OLD]));
  await expect(app.id('home-best')).toHaveText('250');
  await app.tab('Bests');
  await expect.poll(() => totalsFromTop(app)).toEqual([90, 250, 999]);
  await expect(app.id('bests-row').filter({ hasText: '999' })).toContainText(
    'Not comparable',
  );
  // The best was set on 2 January, and Recent sorts by the latest run.
  await expect(app.id('bests-row').filter({ hasText: '250' })).toContainText(
    'last on 5 Jan 2025',
  );
  await page.getByRole('radio', { name: 'Score' }).click();
  await expect.poll(() => totalsFromTop(app)).toEqual([250, 90, 999]);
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
  expect(Object.keys(await storedRows(page)).join()).not.toMatch(
    /run:|best:|index:/,
  );
});

test('"Use this setup" applies the practice options, and never the listener’s settings', async ({
  app,
  page,
}) => {
  const run = simulatedRun(1, { farnsworthWpm: 10, binaural: true });
  await app.open(
    { binaural: false, toneCentreHz: 600, speedSpread: 2 },
    await rowsFor([run]),
    '/bests',
  );
  await expect(app.id('bests-row')).toContainText('spaced from 20');
  await app.id('bests-row').click();
  await app.button('Use this setup').click();
  await expect(app.id('home-best')).toHaveText(String(run.total));
  await expect
    .poll(async () => JSON.parse((await storedRows(page)).settings))
    .toMatchObject({
      farnsworthWpm: 10,
      speedSpread: 10,
      binaural: false,
      toneCentreHz: 600,
    });
});

test('played tapes are folded away, drills and empty runs are no best, and a link explains itself', async ({
  app,
  page,
}) => {
  const code = '2025-01-01-slow';
  const tape = simulatedRun(
    5,
    tapeSettings(readTapeCode(code).tape, DEFAULT_SETTINGS),
  );
  const drill = simulatedRun(6, { callSource: 'weakSpots' });
  await app.open({}, await rowsFor([plainRun(1), tape, drill]), '/bests');
  await expect(app.id('bests-row')).toContainText(['Drills', 'No best yet']);
  await expect(app.id('tape-row')).toHaveCount(0);
  await app.id('bests-row').first().click();
  await expect(app.id('run-row')).toContainText(String(drill.total));
  await app.button('Back').click();
  await app.button('Played tapes (1)').click();
  await app.id('tape-row').click();
  await expect(page).toHaveURL(`/tape/${code}`);

  await page.goto(`/setup/2/${SIX.setupSignature}`);
  await expect(app.text('ask for a tape instead')).toBeVisible();
});

test('a long list draws no more rows while it is hidden, and keeps its place', async ({
  app,
  page,
}) => {
  await app.open({}, await rowsFor(longPractice(120, 120)), '/bests');
  await app.id('bests-row').first().hover();
  const row = app.id('bests-row').filter({ hasText: '3 callers · 30 WPM' });
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass();
  await row.click();
  await expect(app.id('run-row')).toHaveCount(1);
  expect(await app.id('bests-row').count()).toBeLessThan(60);
  await app.button('Back').click();
  await expect(row).toBeInViewport();
});
