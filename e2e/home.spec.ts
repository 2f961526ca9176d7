import { callNumber, expect, test } from './support/app';
import { centreOf, fingerOn, TOUCH_SCREEN } from './support/touch';

const exercise = (page, name) =>
  page.getByRole('radio', { name }).filter({ visible: true });

async function choose(app, group, name) {
  await app.id('choose-exercise').click();
  await app.page.getByRole('tab', { name: group }).click();
  await exercise(app.page, name).click();
  await expect(app.id('home-exercise')).toHaveText(name);
}

test.describe('by touch', () => {
  test.use(TOUCH_SCREEN);
  test('help tells how the chosen exercise goes here, and plays a sample', async ({
    app,
    page,
  }) => {
    await app.open();
    const finger = await fingerOn(page);
    for (const target of [
      app.id('course-parks'),
      app.button('How to play'),
      app.button('Listen'),
    ]) {
      await expect(target).toBeVisible();
      await finger.tap(await centreOf(target));
    }
    const help = page.getByRole('dialog');
    await expect(help).toContainText(/Patient hunter.*tap Enter.*state/);
    const { left } = await app.listenFor(1);
    expect(left.some((sample) => Math.abs(sample) > 0.02)).toBe(true);
    await app.confirm('Close');
    await expect.poll(app.playingCount).toBe(0);
  });
});

test('a custom setup outlasts another exercise and a restart, and can be saved and saved over', async ({
  app,
  page,
}) => {
  await app.open({ callers: 7, binaural: false });
  await choose(app, 'Callsigns', 'First lesson');
  await expect(app.id('home-summary')).toHaveText(/slow calls to 10 WPM.*Mono/);
  await page.reload();
  await choose(app, 'Saved', 'Custom');
  await expect(app.text(/^7$/)).toBeVisible();

  await app.tab('Settings');
  await app.button('Save setup').click();
  await page.getByLabel('Name', { exact: true }).fill('ladder');
  await app.button('Save').click();
  await expect(app.text('exercises has that name')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill(' <b>Club ');
  await app.confirm(/^Save$/);
  await app.button('Increase Callers').click();
  await app.button('Save setup').click();
  await exercise(page, '<b>Club').click();
  await app.confirm('Replace');

  await app.tab('Home');
  await choose(app, 'Parks', 'Ladder');
  await page.reload();
  await choose(app, 'Saved', '<b>Club');
  await expect(app.text(/^8$/)).toBeVisible();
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
