import { simulatedRun } from '@/tools/simulation/operator';
import { practice, rowsFor } from '@/tools/simulation/practice';

import { App, callNumber, expect, PATIENT, test } from './support/app';

const EARLIER = simulatedRun(1, PATIENT);

/** Plays a run, whose start is stored before `fault` strikes the page. */
async function playInto(app, fault) {
  await app.open(PATIENT, await rowsFor([EARLIER]));
  await app.start();
  await expect.poll(() => app.storedRuns()).toHaveLength(2);
  await app.page.evaluate(fault);
  await app.type(callNumber(0));
  await app.skip(600);
  await expect(app.text('This run is not saved')).toBeVisible();
  return app.id('review-total').innerText();
}

test('a lost connection to storage is not called full, and Reload saves the run', async ({
  app,
}) => {
  const total = await playInto(app, () => {
    // This is what WebKit does once its network process has ended.
    IDBDatabase.prototype.transaction = () => {
      const words = 'Connection to Indexed Database server lost';
      throw new DOMException(words, 'UnknownError');
    };
  });
  await expect(app.text('Indexed Database server lost')).toBeVisible();
  await app.button('Retry').click();
  await expect(app.text('could not store')).toBeVisible();
  await expect(app.text(/is full|old runs|some space|room/)).toHaveCount(0);
  const reloaded = app.page.waitForEvent('load');
  await app.button('Reload').click();
  await reloaded;
  await expect(app.id('review-total')).toHaveText(total);
  await expect(app.text(/not saved|Incomplete/)).toHaveCount(0);
});

test('a refused run is listed as not saved, and another tab can delete it', async ({
  app,
  page,
  context,
}) => {
  const total = await playInto(app, () => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await app.id('go-home').click();
  await app.id('home-best').click();
  const row = app.id('run-row').first();
  await expect(row).toContainText(`${total} · Not saved`);
  await row.getByRole('button', { name: /^Delete/ }).click();
  await expect(page.getByRole('dialog')).toContainText('has not been saved');
  await app.button('Cancel').click();
  await row.getByText('Not saved').click();
  await expect(app.text('This run is not saved')).toBeVisible();

  const other = new App(await context.newPage());
  await other.page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await other.page.goto('/bests');
  await other.button('Delete all runs').click();
  await other.confirm('Delete');
  await expect(app.id('review-total')).toHaveCount(0);
  await expect(app.text(/not saved/i)).toHaveCount(0);
});

test('Safari is told that it erases runs after a week, and to install the app', async ({
  app,
  page,
}) => {
  await page.addInitScript(() =>
    Object.defineProperties(navigator, {
      vendor: { value: 'Apple Computer, Inc.' },
      storage: { value: undefined },
    }),
  );
  await app.open({}, await rowsFor(practice(10, 1)), '/bests');
  await expect(app.text(/about a week.*install the app/)).toBeVisible();
});
