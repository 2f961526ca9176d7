import { expect, test } from './support/app';
import { centreOf, fingerOn, TOUCH_SCREEN } from './support/touch';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const slider = (page, name) => page.getByRole('slider', { name });

test.describe('under a thumb', () => {
  test.use(TOUCH_SCREEN);

  test('a scroll that begins on a slider changes nothing', async ({
    app,
    page,
  }) => {
    await app.open({}, {}, '/settings');
    await expect(page.getByRole('switch', { name: 'Chirp' })).toBeAttached();
    const length = slider(page, 'Run length');
    const finger = await fingerOn(page);
    // The first cannot scroll, for the page is at its top. The rest lean more.
    for (const [along, dx, dy] of [
      [60, 0, 150],
      [60, 0, -150],
      [-78, 40, -150],
      [0, -100, -120],
    ]) {
      const { x, y } = await centreOf(length);
      await finger.swipe({ x: x + along, y }, { dx, dy });
      await expect(length).toHaveAttribute('aria-valuetext', '2 min');
      if (dy < 0) expect((await length.boundingBox()).y).toBeLessThan(y - 80);
      await length.evaluate((it) => it.scrollIntoView({ block: 'end' }));
    }
  });

  test('a slide and a tap each move a slider, and are saved', async ({
    app,
    page,
  }) => {
    await app.open({}, {}, '/settings');
    const speed = slider(page, 'Base speed');
    const finger = await fingerOn(page);
    const centre = await centreOf(speed);
    await finger.swipe(centre, { dx: 130, dy: 20 });
    await expect(speed).toHaveAttribute('aria-valuenow', '50');
    await finger.tap(centre);
    await expect(speed).toHaveAttribute('aria-valuenow', '30');
    await app.tab('Home');
    await expect(app.id('home-best')).toBeVisible();
    await page.goto('/settings');
    await expect(speed).toHaveAttribute('aria-valuenow', '30');
  });
});

test('a mouse drags a slider, and the keys step it', async ({ app, page }) => {
  await app.open({}, {}, '/settings');
  const callers = slider(page, 'Callers');
  const { x, y } = await centreOf(callers);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 140, y, { steps: 5 });
  await page.mouse.up();
  await expect(callers).toHaveAttribute('aria-valuenow', '10');
  await callers.press('Enter');
  await callers.press('ArrowLeft');
  await expect(callers).toHaveAttribute('aria-valuenow', '9');
});

test("an impairment's level shows only while it is on, and is remembered", async ({
  app,
  page,
}) => {
  await app.open({}, {}, '/settings');
  const chirp = page.getByRole('switch', { name: 'Chirp' });
  await expect(chirp).not.toBeChecked();
  await expect(radio(page, 'Level 3')).toHaveCount(0);
  await chirp.click();
  await radio(page, 'Level 3').click();
  await chirp.click();
  await expect(radio(page, 'Level 3')).toHaveCount(0);
  await chirp.click();
  await expect(radio(page, 'Level 3')).toBeChecked();
});

test('Back to standard resets the practice options, and leaves the setup', async ({
  app,
  page,
}) => {
  await app.open({ callers: 1, speedSpread: 0 });
  await app.tab('Settings');
  await expect(slider(page, 'Speed spread')).toHaveCount(0);
  await app.button(/^Practice options/).click();
  await expect(
    app.text(/bests of its own, and is not published/),
  ).toBeVisible();
  await app.button('Back to standard').click();
  await expect(slider(page, 'Speed spread')).toHaveAttribute(
    'aria-valuenow',
    '10',
  );
  await expect(slider(page, 'Callers')).toHaveAttribute('aria-valuenow', '1');
});
