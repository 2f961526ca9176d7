import { version } from '@/package.json';
import { plainRun } from '@/services/storage/testing/runs';
import { rowsFor } from '@/tools/simulation/practice';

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

test.describe('with one run stored, on a laptop', () => {
  test.use(LAPTOP);
  test.beforeEach(async ({ app }) => {
    await app.open({}, await rowsFor([plainRun(1, { total: 200 })]));
    await app.tab('Bests');
  });

  test('Back closes a sheet with the screen that opened it', async ({
    app,
    page,
  }) => {
    await app.button('Delete all runs').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectBackToLeadHome(app);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('Back returns to a Review from what the rail opened', async ({
    app,
    page,
  }) => {
    await app.tab('Home');
    await app.start();
    await page.keyboard.press('F10');
    await expect(page).toHaveURL(/\/review\//);
    for (const name of ['Bests', 'About']) {
      await app.menu(name);
      await expect(page).toHaveURL(`/${name.toLowerCase()}`);
      await settled(page);
      await page.goBack();
      await expect(app.id('review-incomplete')).toBeVisible();
    }
    await app.menu('Progress');
    await app.menu('Home');
    await expect(page).toHaveURL('/');
    await expect(app.id('start-run')).toBeVisible();
  });

  test('after Run again from a best, each Back shows another screen', async ({
    app,
    page,
  }) => {
    await app.id('bests-row').click();
    await app.id('open-best').click();
    await app.start('run-again');
    await page.keyboard.press('F10');
    await expect(app.id('review-incomplete')).toBeVisible();
    await settled(page);
    for (const shown of ['setup-overview', 'bests-row']) {
      await page.goBack();
      await expect(app.id(shown)).toBeVisible();
    }
    await expectBackToLeadHome(app);
  });

  test("deleting a setup's last run returns to Bests", async ({
    app,
    page,
  }) => {
    await app.id('bests-row').click();
    await app.button(/^Delete the run/).click();
    await app.confirm('Delete');
    await expect(app.text('If somebody sent you')).toHaveCount(0);
    await expect(page).toHaveURL('/bests');
    await expect(app.text('No runs yet')).toBeVisible();
  });
});

test('keys scroll About as soon as it opens', async ({ app, page }) => {
  await app.open();
  await app.menu('About');
  await expect(page).toHaveURL('/about');
  await expect(app.text(`Version ${version}`)).toBeVisible();
  await settled(page);
  await page.keyboard.press('End');
  await expect(page.getByRole('heading', { name: 'Credits' })).toBeInViewport();
});

test('the drawer closes when the window becomes wide enough for the rail', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Open menu').click();
  await page.setViewportSize(LAPTOP.viewport);
  await expect(app.button('Open menu')).toHaveCount(0);
  await expect(page.getByRole('navigation')).toHaveCount(1);
});

test('a sheet with a field focuses it', async ({ app, page }) => {
  await app.open();
  await app.signUp();
  await app.menu('Account');
  await app.button('Change password').click();
  await expect(page.getByRole('dialog').locator('input').first()).toBeFocused();
});

test('Back stops a run that was started from a link, or from a reloaded Review', async ({
  app,
  page,
}) => {
  await app.open({}, {}, '/tape/2027-01-01-slow');
  for (const button of ['start-tape', 'run-again']) {
    await app.start(button);
    await page.goBack();
    await expect(app.id('review-incomplete')).toBeVisible();
    await expect(page).toHaveURL(/\/review\//);
    await page.reload();
  }
});
