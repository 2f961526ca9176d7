import { builtIn, setupOfExercise } from '@/core/exercises';
import { figureOf } from '@/core/kinds';
import { sum, upTo } from '@/core/numbers';
import { runByModel, modelWithLimit } from '@/tools/simulation/modelOperator';
import { runOnAirByModel } from '@/tools/simulation/onAirOperator';
import { rowsFor } from '@/tools/simulation/practice';

import { callNumber, expect, PATIENT, test } from './support/app';

/** Six weeks in which a model operator goes from 25 to 30 WPM. */
const SIX_WEEKS = upTo(40).map((n) =>
  runByModel(5 * n + 1, {}, modelWithLimit(25 + n / 8, 1)),
);

test('a missed call returns in drills until two clean copies, across a restart', async ({
  app,
  page,
}) => {
  const call = callNumber(0);
  await app.open(PATIENT, {}, '/progress');
  await expect(app.id('progress-empty')).toBeVisible();
  await app.button('Start a run').click();
  await app.listenFor(1);
  await app.runOutTheClock();

  await app.start('practise-these');
  await app.type(call);
  await expect(app.id('review-row')).toHaveCount(1);
  await expect(app.id('review-incomplete')).toHaveCount(0);
  await expect(app.id('practise-these')).toContainText('1 call');
  await expect(app.id('retired-calls')).not.toContainText(call);
  await expect
    .poll(async () => (await app.storedRuns()).map((run) => run.ending).sort())
    .toEqual(['poolExhausted', 'timeUp']);

  await page.goto('/progress');
  await expect(app.id('due-calls')).toContainText('1 missed call is waiting');
  await app.start('drill-weak-spots');
  await app.type(call);
  await expect(app.id('score')).not.toHaveText('0');
  await app.id('stop-run').click();
  await expect(app.id('retired-calls')).toContainText(call);
  await app.id('go-home').click();
  await app.tab('Progress');
  await expect(app.id('recent-run')).toHaveCount(3);
  await expect(app.id('due-calls')).toHaveCount(0);
});

test('an old history gives a copy speed and confusions to drill', async ({
  app,
  page,
}) => {
  await app.open({}, await rowsFor(SIX_WEEKS));
  await expect(app.id('home-copy-speed')).toContainText(/(2[89]|3[01]).* ± /);
  await app.id('home-copy-speed').click();
  await expect(app.id('copy-speed')).toHaveText(/^[\d.]+ WPM ± [\d.]+$/);
  await expect(
    page.getByRole('img', { name: /Copy speed by week.*Week of .* WPM/ }),
  ).toBeVisible();

  await app.id('confusion').first().click();
  const { left } = await app.listenFor(1);
  expect(Math.max(...left.slice(-20_000))).toBeGreaterThan(0.05);
  await app.button(/Drill . and ./).click();
  await expect(app.id('call-input')).toBeFocused();
  await app.id('stop-run').click();
  await app.id('go-home').click();
  const best = Math.max(...SIX_WEEKS.map(({ total }) => total));
  await expect(app.id('home-best')).toHaveText(String(best));
});

test('after park contacts alone, Progress leads with them and drills on air', async ({
  app,
}) => {
  const park = setupOfExercise(builtIn('park'));
  const runs = [1, 2].map((n) =>
    runOnAirByModel(n, park, modelWithLimit(18, n)),
  );
  await app.open(park, await rowsFor(runs), '/progress');
  await expect(app.id('weekly-figure').first()).toContainText('Accuracy');
  await expect(app.id('recent-run')).toHaveCount(2);
  await expect(app.id('copy-speed')).toHaveCount(0);
  await app.id('recent-run').first().click();
  await app.start('practise-these');
  await expect(app.button(/Slower/)).toBeVisible();
});

test("a setup's chart and a Ladder's climb are also given in words", async ({
  app,
  page,
}) => {
  const ladder = runByModel(
    999,
    { mode: 'ladder', callers: 1, repeats: 1, runLengthSec: 60 },
    modelWithLimit(40, 1),
  );
  const six = SIX_WEEKS.slice(0, 6);
  await app.open({}, await rowsFor([...six, ladder]));
  await app.id('home-best').click();
  const average = Math.round(sum(six.slice(1).map(({ total }) => total)) / 5);
  await expect(app.text(`Five-run average ${average}`)).toBeVisible();
  await expect(
    page.getByRole('img', { name: new RegExp(`6 runs.* to ${average}\\.$`) }),
  ).toBeVisible();

  await page.goto('/progress');
  const settled = `${figureOf(ladder)} WPM`;
  await expect(app.id('recent-run').first()).toContainText(settled);
  await app.id('recent-run').first().click();
  await expect(app.id('review-settled')).toHaveText(settled);
  const { wpm } = ladder.rungs.at(-1);
  await expect(app.id('ladder-climb').getByRole('img')).toHaveAccessibleName(
    new RegExp(`began at 20 WPM.* ended at ${wpm}\\.`),
  );
});
