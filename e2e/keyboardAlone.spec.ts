import { STILL_MS } from '@/store/useSettling';
import { practice, rowsFor } from '@/tools/simulation/practice';

import { callNumber, expect, PATIENT, test } from './support/app';
import { settled } from './support/touch';
import { LAPTOP } from './support/windows';

test('the open drawer has the keyboard to itself, and Escape shuts it', async ({
  app,
  page,
}) => {
  await app.open();
  await app.button('Open menu').press('Enter');
  const drawer = page.getByRole('navigation');
  await expect(drawer).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(drawer.getByRole('button').first()).toBeFocused();
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await drawer.getByRole('button').first().press('Escape');
  await expect(drawer).toHaveCount(0);
});

test('rows are read in the order in which they are seen, after sorting and scrolling', async ({
  app,
  page,
}) => {
  await app.open({}, await rowsFor(practice(40, 40)), '/bests');
  const rows = app.id('bests-row');
  const misplaced = () =>
    rows.evaluateAll((all) =>
      all
        .map((row) => row.getBoundingClientRect().y)
        .filter((y, i, tops) => y < tops[i - 1]),
    );
  async function expectOrderAfter(change) {
    const before = await rows.allInnerTexts();
    await change();
    await expect.poll(() => rows.allInnerTexts()).not.toEqual(before);
    await expect.poll(misplaced).toEqual([]);
  }
  await expect(rows.nth(8)).toBeAttached();
  await expectOrderAfter(() =>
    page.getByRole('radio', { checked: false }).last().click(),
  );
  await page.mouse.move(200, 600);
  for (const distance of [3000, -1500])
    await expectOrderAfter(() => page.mouse.wheel(0, distance));
});

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  async function tabTo(target) {
    await expect(target).toBeVisible();
    await expect(async () => {
      await target.page().keyboard.press('Tab');
      expect(await target.evaluate((it) => it.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [0], timeout: 15_000 });
  }

  test('the keyboard alone plays, reviews, replays and plays again', async ({
    app,
    page,
  }) => {
    const { keyboard } = page;
    await app.open(PATIENT);
    await expect(app.id('start-run')).toBeEnabled();
    await keyboard.press('Enter');
    await expect(app.id('call-input')).toBeFocused();
    await app.listenFor(0.5);
    await keyboard.type(`${callNumber(0)}\n`);
    await keyboard.press('F10');

    await tabTo(app.id('review-row').first().getByRole('button').first());
    await keyboard.press('Enter');
    await expect
      .poll(() => page.evaluate(() => window.probe.contexts.length))
      .toBe(2);
    await tabTo(app.id('go-home'));
    await keyboard.press('Enter');

    for (const main of ['start-run', 'run-again']) {
      await expect(app.id(main)).toBeVisible();
      await settled(page);
      await keyboard.press('Enter');
      await expect(app.id('call-input')).toBeFocused();
      await keyboard.press('F10');
    }
  });

  for (const [name, stray] of Object.entries({
    'that ends a call which the time-out cut off': (page) =>
      page.keyboard.type('ABC\n'),
    'alone, just after the time-out,': (page) => page.keyboard.press('Enter'),
    'after text that ends in a space': async (page) => {
      await page.waitForTimeout(STILL_MS);
      await page.keyboard.type('ABC \n');
    },
    'on a chosen filter': async (page) => {
      await page.waitForTimeout(STILL_MS);
      await page.getByRole('radio', { checked: true }).first().press('Enter');
    },
  })) {
    test(`an Enter ${name} starts no run`, async ({ app, page }) => {
      await app.open(PATIENT);
      await app.start();
      await app.runOutTheClock();
      await settled(page);
      await stray(page);
      await page.waitForTimeout(STILL_MS);
      expect(await page.evaluate(() => window.probe.contexts.length)).toBe(1);

      await page.evaluate(() => document.activeElement.blur());
      await page.keyboard.press('Enter');
      await expect(app.id('call-input')).toBeFocused();
    });
  }
});
