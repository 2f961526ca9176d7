import { expect, test } from './support/app';
import { settled } from './support/touch';
import { LAPTOP, ZOOMED_PHONE } from './support/windows';

async function expectBackToLeadHome(app) {
  await settled(app.page);
  await app.page.goBack();
  await expect(app.page).toHaveURL('/');
  await expect(app.id('start-run')).toBeVisible();
}

test('Back leads from a run to its Review, and from there to Home', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  await page.goBack();
  await expect(app.id('review-incomplete')).toBeVisible();
  await expect(page).toHaveURL(/\/review\//);
  await expectBackToLeadHome(app);
});

test('Back leads Home from what the menu opened, and then out of the app', async ({
  app,
  page,
}) => {
  await app.open();
  for (const name of ['Settings', 'About']) {
    await app.menu(name);
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    await expectBackToLeadHome(app);
  }
  await page.goBack();
  await expect(page).not.toHaveURL('/');
});

test("a reload keeps the Leaderboard's filters", async ({ app, page }) => {
  await app.open({}, {}, '/leaderboard');
  const allScores = page.getByRole('radio', { name: 'All scores' });
  await allScores.click();
  for (const [filter, name] of [
    [/^Callers/, '7'],
    [/^Length/, 'Any'],
  ]) {
    await app.button(filter).click();
    await page.getByRole('radio', { name }).click();
  }
  await page.reload();
  await expect(allScores).toBeChecked();
  await expect(app.button('Callers: 7')).toBeVisible();
  await expect(app.button('Length: Any')).toBeVisible();
});

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test('the rail replaces the tabs on every page but Run', async ({
    app,
    page,
  }) => {
    await app.open();
    const rail = page.getByRole('navigation');
    for (const name of ['Backup', 'About', 'Settings']) {
      await rail.getByRole('button', { name }).click();
      await expect(page).toHaveURL(`/${name.toLowerCase()}`);
      await expect(rail.locator('[aria-current=page]')).toContainText(name);
    }
    await expect(page.getByRole('tab')).toHaveCount(0);
    await expect(page.getByRole('switch', { name: 'Chirp' })).toBeInViewport();
    await expectBackToLeadHome(app);
    await app.start();
    await expect(rail).toHaveCount(0);
    await page.keyboard.press('F10');
    await expect(rail).toBeVisible();
  });
});

test.describe('on a phone whose page is zoomed to 200%', () => {
  test.use(ZOOMED_PHONE);

  test('the title is clear of the menu, and the drawer is whole', async ({
    app,
    page,
  }) => {
    await app.open();
    const menu = await app.button('Open menu').boundingBox();
    const title = await page
      .getByRole('main')
      .getByRole('heading', { level: 1 })
      .boundingBox();
    expect.soft(title.x).toBeGreaterThanOrEqual(menu.x + menu.width);
    await app.button('Open menu').press('Enter');
    await expect(
      page.getByRole('navigation').getByRole('button', { name: 'Settings' }),
    ).toBeInViewport({ ratio: 1 });
  });
});
