import { callNumber, expect, PATIENT, test } from './support/app';
import { TOUCH_SCREEN } from './support/touch';

test.use(TOUCH_SCREEN);

test('the band marks a station only while it sends, and names it once it is copied', async ({
  app,
  page,
}) => {
  await app.open({ ...PATIENT, baseWpm: 20 });
  await app.start();
  const marks = app.id('band-mark');
  await expect(marks).toHaveCount(1);
  expect(await page.content()).not.toContain(callNumber(0));
  await expect(marks).toHaveCount(0);
  await app.type(callNumber(0));
  await expect(marks).toHaveText([callNumber(0)]);
  await expect(app.id('band')).toHaveAttribute('aria-hidden', 'true');

  await page.setViewportSize({ width: 375, height: 200 });
  await expect(app.id('band')).toHaveCount(0);
  await expect(app.id('score')).toBeInViewport({ ratio: 0.99 });
});

test('above a small keyboard the rate is whole, and one caller has no filter', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 407 });
  await app.open({ mode: 'onAir', callers: 1 });
  await app.start();
  for (const part of [app.id('run-aims'), app.button(/^Give up/)])
    await expect(part).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('slider')).toHaveCount(0);
  await expect(app.id('filter-width')).toHaveCount(0);
});
