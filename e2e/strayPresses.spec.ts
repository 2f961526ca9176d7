import { practice, rowsFor } from '@/tools/simulation/practice';

import { callNumber, expect, PATIENT, test } from './support/app';
import { centreOf, fingerOn, settled, TOUCH_SCREEN } from './support/touch';

test.use(TOUCH_SCREEN);

/** Taps a point now, and again in the first frame that shows what the tap did. */
async function tapTwice(page, point, hasChanged) {
  const finger = await fingerOn(page);
  await finger.tap(point);
  await page.waitForFunction(hasChanged);
  await finger.tap(point);
  await settled(page);
}

const sheetIsOpen = () => document.querySelector('[aria-modal]');
const sheetIsGone = () => !document.querySelector('[aria-modal]');

test('a digit tapped at time-out presses nothing, and a double tap on Run again types nothing', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.start();
  const finger = await fingerOn(page);
  const digit = await centreOf(app.button('8'));
  await app.skip(600);
  await page.waitForFunction(() =>
    document.querySelector('[data-testid=run-again]'),
  );
  await finger.tap(digit);
  await settled(page);
  await expect(app.id('review-total')).toBeVisible();
  expect(await page.evaluate(() => window.probe.contexts.length)).toBe(1);

  await tapTwice(page, digit, () =>
    document.querySelector('[data-testid=call-input]'),
  );
  await expect(app.id('call-input')).toHaveValue('');
  await expect(app.id('call-input')).toBeFocused();
});

test('a finger that comes down on a new screen and rests there presses nothing', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.start();
  const finger = await fingerOn(page);
  const digit = await centreOf(app.button('2'));
  await page.keyboard.press('F10');
  await page.waitForFunction(() =>
    document.querySelector('[data-testid=go-home]'),
  );
  await finger.down(digit);
  await settled(page);
  await finger.up();
  await app.id('run-again').tap();
  await expect(app.id('call-input')).toBeFocused();
});

test("a double tap neither confirms a sheet nor reaches what is under the sheet's buttons", async ({
  app,
  page,
}) => {
  const runs = practice(12, 1);
  const [{ algoVersion, setupSignature }] = runs;
  const address = `/setup/${algoVersion}/${setupSignature}`;
  await app.open({ callers: 9 }, await rowsFor(runs), address);
  const sheetButton = (name) =>
    page.getByRole('dialog').getByRole('button', { name });

  // The sheet is opened once to learn where its buttons are.
  const bin = app.id('run-row').nth(3).getByRole('button').last();
  await bin.tap();
  const deleteAt = await centreOf(sheetButton('Delete'));
  await tapTwice(page, await centreOf(sheetButton('Cancel')), sheetIsGone);
  expect(page.url()).toContain(address);

  const finger = await fingerOn(page);
  await finger.tap(await centreOf(bin));
  await page.waitForFunction(sheetIsOpen);
  await finger.tap(deleteAt);
  await settled(page);
  expect(await app.storedRuns()).toHaveLength(12);

  await tapTwice(page, deleteAt, sheetIsGone);
  expect(await app.storedRuns()).toHaveLength(11);
  expect(page.url()).toContain(address);
});

test('an Enter at time-out does not answer the publish sheet', async ({
  app,
  page,
}) => {
  await app.open({ ...PATIENT, publishMode: 'prompt' });
  await app.signUp();
  await app.start();
  await app.type(callNumber(0));
  await app.runOutTheClock();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await page.keyboard.press('Enter');
  await app.confirm('Publish');
  await expect(app.id('publish-state')).toContainText('Published');
});
