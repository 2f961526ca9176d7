import { callNumber, expect, test } from './support/app';
import { centreOf, fingerOn, TOUCH_SCREEN } from './support/touch';

const exercise = (page, name) =>
  page.getByRole('radio', { name }).filter({ visible: true });

async function choose(app, name) {
  await app.id('choose-exercise').click();
  await exercise(app.page, name).click();
  await expect(app.id('choose-exercise')).toContainText(name);
}

test.describe('by touch', () => {
  test.use(TOUCH_SCREEN);
  for (const name of ['First lesson', 'Park activation', 'Serial contest']) {
    test(`${name} is heard after three taps`, async ({ app, page }) => {
      await app.open();
      const finger = await fingerOn(page);
      for (const target of [
        app.id('choose-exercise'),
        exercise(page, name),
        app.id('start-run'),
      ]) {
        await expect(target).toBeVisible();
        await finger.tap(await centreOf(target));
      }
      await expect(app.id('call-input')).toBeVisible();
      const { left } = await app.listenFor(1);
      expect(left.some((sample) => Math.abs(sample) > 0.02)).toBe(true);
    });
  }
});

test('a custom setup outlasts another exercise and a restart, and can be saved by name', async ({
  app,
  page,
}) => {
  await app.open({ callers: 7, binaural: false });
  await choose(app, 'First lesson');
  await expect(app.text(/Farnsworth 10 WPM.*Mono/)).toBeVisible();
  await page.reload();
  await choose(app, 'Custom');
  await expect(app.text(/^7$/)).toBeVisible();

  await app.id('choose-exercise').click();
  await app.button('Save this setup').click();
  await page.getByLabel('Name', { exact: true }).fill('ladder');
  await app.button('Save').click();
  await expect(app.text('Another exercise has that name')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill(' <b>Field Day ');
  await app.confirm('Save');
  await exercise(page, 'Ladder').click();
  await expect(app.id('choose-exercise')).toContainText('Ladder');
  await page.reload();
  await choose(app, '<b>Field Day');
  await expect(app.text(/^7$/)).toBeVisible();
});

test('Run again after a drill plays the same drill', async ({ app }) => {
  await app.open({ runLengthSec: 60, repeats: 1 });
  await app.start();
  await app.type(`${callNumber(0).slice(0, -1)}0`);
  await app.type(callNumber(0));
  await app.runOutTheClock();
  await app.id('go-home').click();
  await app.tab('Progress');
  await app.id('confusion').click();
  await app.button(/^Drill . and 0/).click();
  await expect(app.id('call-input')).toBeFocused();
  await app.runOutTheClock();
  await app.start('run-again');
  await app.runOutTheClock();
  const drills = (await app.storedRuns()).filter(({ listId }) =>
    listId.startsWith('weak:'),
  );
  expect(drills.map(({ listId }) => listId)).toEqual(
    Array(2).fill(`weak:3d8020ad:${callNumber(0).at(-1)}0:`),
  );
});
