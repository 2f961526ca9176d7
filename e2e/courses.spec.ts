import { stepsIn } from '@/core/courses/courses';
import { modelRun } from '@/tools/simulation/learner';
import { modelWithLimit } from '@/tools/simulation/modelOperator';

import { expect, SEED, test } from './support/app';
import { windOn } from './support/tape';
import { centreOf, fingerOn, TOUCH_SCREEN } from './support/touch';
import { LAPTOP } from './support/windows';

const FLAWLESS = { ...modelWithLimit(99, SEED), ceiling: 1 };

/** Types what a flawless model typed in a course's first step, never sooner than it did. */
async function reachTheMark(app, course) {
  const { log } = modelRun(SEED, stepsIn(course)[0].setup, FLAWLESS);
  let lastMs = 0;
  for (const { atMs, text } of log) {
    if (/reached/i.test(await app.id('run-mark').innerText())) break;
    await windOn(app, (atMs - lastMs) / 1000);
    await app.type(text);
    lastMs = atMs;
  }
  await app.runOutTheClock();
}

for (const [size, device, course, second] of [
  ['phone', TOUCH_SCREEN, 'parks', 'Small talk'],
  ['laptop', LAPTOP, 'callsigns', 'One at a time'],
]) {
  test.describe(`on a ${size}`, () => {
    test.use(device);

    async function tap(target) {
      await expect(target).toBeVisible();
      const point = await centreOf(target);
      if (device.hasTouch) await (await fingerOn(target.page())).tap(point);
      else await target.page().mouse.click(point.x, point.y);
    }

    test('a newcomer passes a first step in at most four taps', async ({
      app,
      page,
    }) => {
      await page.goto('/');
      await tap(app.id(`course-${course}`));
      await tap(app.id('start-run'));
      if (course === 'parks') await tap(app.button('Skip'));
      await expect(app.id('call-input')).toBeFocused();
      await reachTheMark(app, course);
      await expect(app.id('review-mark')).toContainText('Step passed');
      await expect(app.id('review-next')).toContainText(`Next: ${second}`);

      await page.goto('/');
      await expect(app.id('home-mark')).toContainText('Passed');
      await expect(app.id('next-step')).toContainText(`Next: ${second}`);
      await expect(app.id('course-parks')).toHaveCount(0);
    });

    test('a first run with no copy leads to First lesson in one tap', async ({
      app,
      page,
    }) => {
      await page.goto('/');
      await tap(app.id('start-run'));
      await expect(app.id('call-input')).toBeFocused();
      await app.runOutTheClock();
      await expect(app.id('review-mark')).toContainText(/0 of \d+ calls/);
      await tap(app.id('review-next'));
      await expect(app.id('active-count')).toHaveText('1');
      await app.id('stop-run').click();
      await expect(app.id('setup-name')).toHaveText('First lesson');
      await app.id('go-home').click();
      await expect(app.id('home-exercise')).toHaveText('First lesson');
    });
  });
}

test('the stepper keeps the name, and the list opens at that step and takes arrow keys', async ({
  app,
  page,
}) => {
  const zone = stepsIn('contests').find(({ id }) => id === 'zoneContest');
  await page.setViewportSize({ width: 320, height: 480 });
  await app.open({ ...zone.setup, course: 'contests' });
  await app.id('speed-down').click();
  await expect(app.id('home-exercise')).toHaveText('Zone contest, 29 WPM');
  await expect(app.id('home-mark')).toContainText('Counts at 30 WPM');

  await app.id('choose-exercise').click();
  const chosen = page.getByRole('radio', { checked: true });
  await expect(chosen).toContainText('Zone contest');
  await expect(chosen).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('ArrowUp');
  await expect(chosen).toContainText('Serial contest');
  await expect(chosen).toBeFocused();
  await chosen.press('Enter');
  await expect(app.id('home-exercise')).toHaveText('Serial contest');
});
