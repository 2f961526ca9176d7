import { marksOf } from '@/components/review/marks';
import { spelled } from '@/i18n/format';
import { playedRun, simulatedRun } from '@/tools/simulation/operator';
import { rowsFor } from '@/tools/simulation/practice';

import { expect, test } from './support/app';
import { centreOf, fingerOn, TOUCH_SCREEN } from './support/touch';
import { ZOOMED_PHONE } from './support/windows';

const addressOf = ({ algoVersion, setupSignature, id }) =>
  `/review/${algoVersion}/${setupSignature}/${id}`;

const review = async (app, run, others = [], settings = {}) =>
  app.open(settings, await rowsFor([run, ...others]), addressOf(run));

/** Copies the first caller, and enters the second only after it has gone. */
const LATE = playedRun(7, { runLengthSec: 60, repeats: 1 }, (driver) => {
  const [first, second] = driver.active.map(({ call }) => call);
  driver.advanceTo(3000);
  driver.enter(`${first}X`);
  driver.enter(first);
  driver.advanceTo(20_000);
  driver.enter(`${second} ${first} QQQQQQQ`);
  driver.advanceTo(Infinity);
});

test('every entry is listed, and each miss says what the record shows', async ({
  app,
  page,
}) => {
  const [copied, late] = LATE.entries.slice(1).map(({ call }) => call);
  const missed = LATE.results.filter((it) => !it.points && !it.cutOff);
  await review(app, LATE);
  await expect(app.id('review-share')).toHaveText(
    `${Math.round(100 / (missed.length + 1))}%`,
  );
  await expect(
    page.getByRole('img', { name: /^Chart of the run/ }),
  ).toHaveAccessibleName(
    new RegExp(`1 callers? copied, ${missed.length} missed and [1-9] cut off`),
  );
  await expect(app.text(/^Penalty/)).toBeVisible();
  await expect(app.id('review-deductions')).toHaveText('−2');
  await expect(
    app.button(new RegExp(`^${spelled(copied)} Copied`)),
  ).toBeVisible();

  await page.getByRole('radio', { name: `Missed ${missed.length}` }).click();
  await expect(
    app.id('review-row').filter({ hasText: /Copied|Cut off/ }),
  ).toHaveCount(0);
  await expect(
    app.id('review-row').filter({ hasText: new RegExp(`^.?${late}`) }),
  ).toContainText(
    new RegExp(
      `You entered it at 0:20, after it had given up.*Its only send came while you were copying ${copied}`,
    ),
  );

  await page.getByRole('radio', { name: 'Entries 5' }).click();
  await expect(app.id('entry-row')).toHaveText([
    `0:03${copied}XWrong attempt at ${copied}`,
    `0:03${copied}Copied`,
    `0:20${late}Right, but too late`,
    `0:20${copied}Already copied`,
    '0:20QQQQQQQNear nobody',
  ]);
});

test("on a small phone the last caller's controls clear the footer", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const run = simulatedRun(3, { runLengthSec: 60, callers: 1 });
  await review(app, run);
  const callers = app.id('review-row');
  const last = callers.filter({ hasText: run.results.at(-1).call });
  await last.evaluate((row) => row.scrollIntoView({ block: 'end' }));
  await last.getByRole('button').dispatchEvent('click');
  await expect(
    last.getByRole('button', { name: /^(Play|Stop)$/ }),
  ).toBeInViewport({ ratio: 1 });
});

test('an old Review does not call a beaten score your best', async ({
  app,
}) => {
  const [good, poor, best] = [0.5, 0.1, 1].map((skill, i) =>
    simulatedRun(i + 1, {}, skill),
  );
  await review(app, poor, [good, best]);
  await expect(app.id('review-comparison')).toHaveText(
    `${best.total - poor.total} points short of your best` + 'Rank 3 of 3',
  );
});

test("Run again keeps the run's setup and today's listener settings, and only a Review from a list has Back", async ({
  app,
}) => {
  const run = simulatedRun(2, {
    callers: 2,
    speedSpread: 3,
    toneCentreHz: 500,
  });
  await review(app, run, [], { binaural: false });
  await expect(app.button('Back')).toBeVisible();
  await app.start('run-again');
  await app.id('stop-run').click();
  await expect(app.id('review-incomplete')).toBeVisible();
  await expect(app.button('Back')).toHaveCount(0);
  const again = (await app.storedRuns()).find(({ id }) => id !== run.id);
  expect(again.setup).toEqual({
    ...run.setup,
    toneCentreHz: 750,
    binaural: false,
  });

  await app.id('go-home').click();
  await app.tab('Bests');
  await app.id('bests-row').click();
  await app
    .id('run-row')
    .getByRole('button', { name: /Incomplete/ })
    .click();
  await expect(app.id('review-incomplete')).toBeVisible();
  await expect(app.button('Back')).toBeVisible();
});

test('Run again on a deleted call list says so, and blames no audio device', async ({
  app,
  page,
}) => {
  await review(app, simulatedRun(2, { callSource: 'list:abc123' }));
  await app.id('run-again').click();
  await expect(page.getByRole('alert')).toContainText(/No calls to send.*list/);
});

test('"Sound could not start" goes once the operator has been elsewhere', async ({
  app,
  page,
}) => {
  await review(app, LATE);
  await page.evaluate(() => (window.probe.broken = true));
  await app.id('review-row').first().getByRole('button').click();
  await expect(app.text('Sound could not start')).toBeVisible();
  await page.evaluate(() => dispatchEvent(new Event('pagehide')));
  await expect(app.text('Sound could not start')).toHaveCount(0);
});

test('the rate and the picture are in view above a hundred callers, and a tap on a mark plays it', async ({
  app,
  page,
}) => {
  const run = simulatedRun(4, { callers: 4, baseWpm: 30, runLengthSec: 300 });
  expect(run.results.length).toBeGreaterThan(100);
  await review(app, run);
  const picture = page.getByRole('img', { name: /^Chart of the run/ });
  await expect(app.text(/calls a minute/)).toBeInViewport();
  await expect(picture).toBeInViewport({ ratio: 1 });
  const { caller, left, right, y } = marksOf(
    run,
    (await picture.boundingBox()).width,
  )[60];
  await picture.click({ position: { x: (left + right) / 2, y } });
  await expect(
    app
      .id('review-row')
      .filter({ hasText: caller.call })
      .getByRole('button', { name: /^(Play|Stop)$/ }),
  ).toBeInViewport({ ratio: 1 });
  const heard = await app.listenFor(1.2);
  expect(heard.left.some((sample) => sample > 0.005)).toBe(true);
});

test('a mistyped call has a mark and a filter, and the picture shows the row that is chosen', async ({
  app,
  page,
}) => {
  await review(app, LATE);
  await expect(app.id('run-picture')).toContainText('Mistyped');
  await page.getByRole('radio', { name: 'Mistyped 1' }).click();
  await expect(app.id('review-row')).toHaveCount(1);
  await expect(app.id('chosen-mark')).toHaveCount(0);
  await app.id('review-row').getByRole('button').click();
  await expect(app.id('chosen-mark')).toHaveCount(1);
});

test("a small phone's first screen shows a callsign, and a zoomed one keeps the total on one line", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const run = simulatedRun(2);
  await review(app, run);
  await expect
    .soft(app.id('review-row').first().getByText(run.results[0].call))
    .toBeInViewport({ ratio: 1 });
  await page.setViewportSize(ZOOMED_PHONE.viewport);
  await expect
    .poll(async () => (await app.id('review-total').boundingBox()).height)
    .toBeLessThan(70);
});

test("a setup's best opens its Review, and its pitch spread comes with the setup", async ({
  app,
  page,
}) => {
  const run = simulatedRun(2, { callers: 2, pitchSpreadHz: 300 });
  await app.open({}, await rowsFor([run]), '/bests');
  await app.id('bests-row').click();
  await app.id('open-best').click();
  await expect(app.id('review-total')).toHaveText(String(run.total));
  await page.goBack();
  await app.button('Use this setup').click();
  await expect(app.id('start-run')).toBeVisible();
  await expect(app.text(/300 Hz spread/)).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use(TOUCH_SCREEN);

  test('a swipe over the picture plays nobody, and a tap does', async ({
    app,
    page,
  }) => {
    await app.open({}, await rowsFor([simulatedRun(2)]), '/progress');
    await app.id('recent-run').click();
    const picture = page.getByRole('img', { name: /^Chart of the run/ });
    const finger = await fingerOn(page);
    for (const way of [{ dy: 40 }, { dx: -60 }, { dy: -60 }]) {
      await finger.swipe(await centreOf(picture), way);
    }
    expect(await page.evaluate(() => window.probe.contexts.length)).toBe(0);
    await finger.tap(await centreOf(picture));
    await expect(page.getByRole('radio', { name: 'Alone' })).toBeInViewport();
  });
});
