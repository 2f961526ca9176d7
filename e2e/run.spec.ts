import { rerun } from '@/core/rerun';
import { readTapeCode } from '@/core/tape/readCode';
import { bundledList, bundledPool } from '@/data/bundledList';
import { rerunUnderHermes } from '@/tests/hermes/underHermes';
import { peak } from '@/tests/sound/measure';
import { storedRows } from '@/tools/simulation/page';
import { HEAVIEST } from '@/tools/simulation/worst';

import { callNumber, expect, PATIENT, SEED, test } from './support/app';
import { decodePileup } from './support/decode';
import { centreOf } from './support/touch';

test('acceptance 1 and 3: offline, a default run is copied by ear and scored', async ({
  app,
  page,
  context,
}) => {
  const laterScreens = page.waitForResponse(/laterScreens/);
  await page.goto('/');
  await (await laterScreens).finished();
  await expect(app.id('home-best')).toHaveText('No best yet');
  const requests = [];
  page.on(
    'request',
    (request) =>
      request.url().startsWith('http') && requests.push(request.url()),
  );
  await context.setOffline(true);

  await app.start();
  const copies = [];
  for (const call of decodePileup(await app.listenFor(7), 3)) {
    await expect(page.locator('body')).not.toContainText(call);
    await page.keyboard.type(call.toLowerCase());
    // Read as Enter goes down, because the count can change at any moment.
    const shown = page.evaluate(
      () =>
        new Promise((resolve) =>
          addEventListener(
            'keydown',
            () =>
              resolve(
                document.querySelector('[data-testid=active-count]')
                  .textContent,
              ),
            { capture: true, once: true },
          ),
        ),
    );
    await expect(app.id('call-input')).toHaveValue(call.toLowerCase());
    await page.keyboard.press('Enter');
    await expect(app.id('verdict')).toContainText('+');
    await expect(app.id('call-input')).toHaveValue('');
    copies.push({
      call,
      active: Number(await shown),
      score: Number(await app.id('score').innerText()),
    });
  }
  await app.runOutTheClock();

  let total = 0;
  for (const { call, active, score } of copies) {
    const row = await app
      .id('review-row')
      .filter({ hasText: call })
      .innerText();
    const [, wpm, weakness] = /(\d+) WPM.* −?(\d+) dB/.exec(row);
    total += Math.round(
      wpm * (1 + 0.1 * (active - 1) + 0.02 * weakness) + 1e-9,
    );
    expect(score).toBe(total);
  }
  await expect(app.id('review-total')).toHaveText(String(total));
  await expect(app.id('review-incomplete')).toHaveCount(0);
  expect(requests).toEqual([]);
});

test('acceptance 2 and 4: six callers at base 25 WPM, set in Settings', async ({
  app,
  page,
}) => {
  await page.goto('/settings');
  for (let i = 0; i < 3; i++) await app.button('Increase Callers').click();
  for (let i = 0; i < 5; i++)
    await page.getByRole('slider', { name: 'Base speed' }).press('ArrowRight');
  await expect
    .poll(async () => (await storedRows(page)).settings)
    .toContain('"baseWpm":25');
  await page.goto('/');
  await app.start();
  await expect(app.id('active-count')).toHaveText('6');
  await app.listenFor(2.5);
  await app.id('stop-run').click();
  await expect(app.id('review-row')).toHaveCount(6);
  await expect(app.text('6 callers · 25 WPM')).toBeVisible();
  for (const row of await app.id('review-row').allInnerTexts()) {
    expect(Math.abs(/(\d+) WPM/.exec(row)[1] - 25)).toBeLessThanOrEqual(10);
  }
});

test('acceptance 5: with binaural off, left and right are identical', async ({
  app,
  page,
}) => {
  await app.open({ noise: 3, hum: 3 }, {}, '/settings');
  await page.getByRole('switch', { name: 'Binaural stereo' }).press('Space');
  await app.tab('Home');
  await app.start();
  const { left, right } = await app.listenFor(2);
  expect(peak(left)).toBeGreaterThan(0.02);
  expect(peak(left.map((v, i) => v - right[i]))).toBe(0);
});

test('acceptance 6: hiding the page stops the sound, and saves the run with no best', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  await app.type(callNumber(0));
  await page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(app.id('review-incomplete')).toContainText('background');
  await expect.poll(app.playingCount).toBe(0);
  await page.goto('/bests');
  await expect(app.id('bests-row')).toContainText('No best yet');
});

test('a Tab out of habit loses none of what is typed next', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  for (const key of ['K', 'Tab', '1', 'Shift+Tab', 'A'])
    await page.keyboard.press(key);
  await expect(app.id('call-input')).toHaveValue('K1A');
});

test('nothing typed or pasted stops the run', async ({ app }) => {
  await app.open(PATIENT);
  await app.start();
  for (const text of [
    '',
    '<img src=x>',
    '💥'.repeat(500),
    'a\u0000b',
    '{{x}}$t(run.stop)',
  ])
    await app.type(text);
  await expect(app.id('verdict')).toContainText('No match');
  await expect(app.id('flash')).toHaveCSS(
    'background-color',
    /^rgba\(255, 107/,
  );
  await app.type(` ${callNumber(0).toLowerCase()} `);
  await expect(app.id('flash')).toHaveCSS('background-color', /^rgba\(57, 255/);
  await expect(app.id('flash')).toHaveCSS('animation-duration', /^0\.45s/);
  await expect(app.id('flash')).toHaveCSS('opacity', '0');
  await app.type(callNumber(0));
  await expect(app.id('verdict')).toContainText('Already copied');
  await expect(app.id('call-input')).toBeFocused();
});

test('a whole run in real time, with a stall, is reproduced from its record', async ({
  app,
  page,
}) => {
  await app.open({ runLengthSec: 60, fist: 2, qsb: 1 });
  await app.start();
  const began = Date.now();
  await app.listenFor(2);
  await app.type(`${callNumber(0)}X`);
  await app.type(`${callNumber(0)} ${callNumber(1)}`);
  // Longer than the sound that is queued ahead.
  await page.evaluate(() => {
    for (const until = Date.now() + 5000; Date.now() < until;);
  });
  await app.type(callNumber(2));
  await app.type('QQQQQQ');
  await page.keyboard.type('K1');
  await expect(app.id('review-total')).toBeVisible({ timeout: 90_000 });
  expect(Date.now() - began).toBeGreaterThan(58_000);
  await expect(app.id('review-comparison')).toBeVisible();

  await expect
    .poll(async () => (await app.storedRuns())[0].ending)
    .toBe('timeUp');
  const [run] = await app.storedRuns();
  await expect(app.id('review-total')).toHaveText(String(run.total));
  expect(run.entries.map(({ match }) => match)).toEqual([
    'near',
    'copied',
    'copied',
    'copied',
    'unknown',
  ]);
  expect(run.log.some((event) => 'fromMs' in event)).toBe(true);
  const scenario = {
    settings: run.setup,
    seed: run.seed,
    pool: bundledPool(SEED),
  };
  const inNode = rerun(scenario, run.log);
  expect(inNode.endedAtMs).toBe(60_000);
  expect(run).toMatchObject({ ...inNode });
  expect(await rerunUnderHermes([run])).toEqual([inNode]);
});

test('on a laptop, Escape clears, the log shows once, and F10 stops', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await app.open({ repeats: null });
  await app.start();
  await page.keyboard.type('K1A');
  await page.keyboard.press('Escape');
  await expect(app.id('call-input')).toHaveValue('');

  const [first, second] = [callNumber(0), callNumber(1)];
  for (const text of ['QQQ', `${first}X`, `${first} ${second}`])
    await app.type(text);
  await expect(app.id('log-line')).toContainText([
    second,
    first,
    `${first}XNo match`,
    'QQQNo match',
  ]);
  await expect(app.id('recent-entry')).toHaveText([/^\+\d+$/]);
  await expect(page.getByRole('status')).toHaveText(/^\+\d+$/);
  const verdict = await app.id('verdict').boundingBox();
  const field = await app.id('call-input').boundingBox();
  expect(field.y - verdict.y).toBeLessThan(100);

  await page.keyboard.press('F10');
  await expect(app.id('review-incomplete')).toContainText('You stopped it');
});

test('with result tones on, only F9 makes a screen reader speak', async ({
  app,
  page,
}) => {
  await app.open({ ...PATIENT, resultTones: true });
  await app.start();
  await app.type(callNumber(0));
  await expect(app.id('verdict')).toContainText('+');
  const live = page
    .locator('[role=status], [role=alert], [aria-live]')
    .filter({ visible: true, hasText: /./ });
  await expect(live).toHaveCount(0);
  await page.keyboard.press('F9');
  const score = await app.id('score').innerText();
  await expect(live).toHaveText(
    new RegExp(`^\\d+ seconds left. Score ${score}.$`),
  );
});

test('a Ladder shows its rung, and has no settled speed if it is stopped', async ({
  app,
}) => {
  await app.open({ mode: 'ladder', callers: 1 });
  await app.start();
  await expect(app.id('run-aims')).toHaveText('Rung 20 WPM');
  await app.type(callNumber(0));
  await expect(app.id('run-aims')).toHaveText('Rung 25 WPM');
  const score = await app.id('score').innerText();
  await app.id('stop-run').click();
  await expect(app.id('review-settled')).toHaveText('Incomplete');
  await expect(app.id('review-fastest')).toHaveText('20 WPM');
  await expect(app.id('review-total')).toHaveText(score);
});

test('a tape counts the calls copied, and has no points', async ({
  app,
  page,
}) => {
  await page.goto('/tape/2026-01-05-slow');
  await app.start('start-tape');
  const { tape } = readTapeCode('2026-01-05-slow');
  const { call } = bundledList.pool(tape.seed, tape.recipe)(0);
  await app.listenFor(0.5);
  await app.type(call);
  await expect(app.id('recent-entry')).toHaveText(`${call}Copied`);
  await expect(app.id('score')).toHaveText('1');
  await app.id('stop-run').click();
  await expect(app.id('review-total')).toHaveText('1');
  await expect(app.text('Calls copied')).toBeVisible();
  await expect(app.id('review-base')).toHaveCount(0);
});

test('if audio cannot start, the screen says why and Retry works', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => (window.probe.broken = true));
  await app.id('start-run').click();
  await expect(page.getByRole('alert')).toContainText('No audio device');
  await expect(app.id('time-left')).toHaveCount(0);
  await page.evaluate(() => (window.probe.broken = false));
  await app.button('Retry').click();
  await expect(app.id('time-left')).toHaveText('1:59');
});

test('damaged settings fall back field by field', async ({ app }) => {
  await app.open({ callers: 99, baseWpm: 33, hum: 'loud', qsb: 2 });
  await app.start();
  await app.id('stop-run').click();
  await expect(
    app.text(/3 callers · 33 WPM · 2 min · Sends 3 times · QSB 2$/),
  ).toBeVisible();
});

test("a double tap starts one run, and the browser's Back is Stop", async ({
  app,
  page,
}) => {
  await app.open();
  await app
    .id('start-run')
    .evaluate((button) => [button.click(), button.click()]);
  await expect(app.id('call-input')).toBeFocused();
  expect(await page.evaluate(() => window.probe.contexts.length)).toBe(1);
  await page.goBack();
  await expect(app.id('review-incomplete')).toContainText('You stopped it');
  await expect.poll(app.playingCount).toBe(0);
  await app.id('go-home').click();
  await expect(app.id('start-run')).toBeVisible();
});

test('a double tap on Stop stays on Review, whose title takes the focus', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  const { x, y } = await centreOf(app.id('stop-run'));
  await page.mouse.click(x, y);
  await expect(page.getByRole('heading', { name: 'Review' })).toBeFocused();
  await page.mouse.click(x, y);
  await expect(app.id('review-incomplete')).toBeVisible();
});

test('a reload in mid-run goes Home, and keeps the run as incomplete', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.start();
  await app.type(callNumber(0));
  await expect(app.id('score')).not.toHaveText('0');
  const score = await app.id('score').innerText();
  await page.reload();
  await app.tab('Bests');
  await app.id('bests-row').click();
  await app
    .id('run-row')
    .getByRole('button', { name: /Incomplete/ })
    .click();
  await expect(app.id('review-total')).toHaveText(score);
});

test('ten runs in a row on the keyboard alone', async ({ app, page }) => {
  async function tabTo(testId) {
    await expect(app.id(testId)).toBeVisible();
    for (let i = 0; i < 8; i++) {
      await page.keyboard.press('Tab');
      if (await app.id(testId).evaluate((it) => it === document.activeElement))
        break;
    }
    await page.keyboard.press('Enter');
  }
  await app.open({ ...HEAVIEST, pitchSpreadHz: 300 });
  for (let run = 0; run < 10; run++) {
    await tabTo(run ? 'run-again' : 'start-run');
    await expect(app.id('call-input')).toBeFocused();
    await app.type(callNumber(run));
    await expect(app.id('score')).not.toHaveText('0');
    await (run % 2 ? app.skip(600) : page.keyboard.press('F10'));
  }
  await expect(app.id('review-comparison')).toContainText('of 5');
  await expect.poll(app.playingCount).toBe(0);
});

test.describe('on a touch screen with 300 px above its keyboard', () => {
  test.use({
    hasTouch: true,
    isMobile: true,
    viewport: { width: 320, height: 300 },
  });

  test('ten runs in a row by touch, with the digit row', async ({
    app,
    page,
  }) => {
    await app.open({ callers: 10 });
    for (let run = 0; run < 10; run++) {
      await app.id(run ? 'run-again' : 'start-run').tap();
      for (const id of ['stop-run', 'time-left', 'score', 'call-input']) {
        await expect(app.id(id)).toBeInViewport({ ratio: 1 });
      }
      for (const key of callNumber(run)) {
        if (/[A-Z]/.test(key)) await page.keyboard.type(key);
        else await app.button(key === '/' ? 'Slash' : key).tap();
      }
      await expect(app.id('call-input')).toHaveValue(callNumber(run));
      await app.button('Enter').tap();
      await expect(app.id('score')).not.toHaveText('0');
      await expect(app.id('call-input')).toBeFocused();
      await app.id('stop-run').tap();
    }
    await expect(app.id('review-total')).not.toHaveText('0');
  });

  test('a field has the focus before the press on Start is over', async ({
    app,
    page,
  }) => {
    await app.open();
    const focused = await app.id('start-run').evaluate((button) => {
      button.click();
      return document.activeElement.tagName;
    });
    expect(focused).toBe('INPUT');
    await expect(app.id('call-input')).toBeFocused();
    await expect(page.locator('body > input')).toHaveCount(0);
  });

  test('a digit goes in at the caret', async ({ app, page }) => {
    await app.open();
    await app.start();
    await page.keyboard.type('DLX');
    await page.keyboard.press('ArrowLeft');
    await app.button('1').tap();
    await app.button('0').tap();
    await page.keyboard.type('A');
    await expect(app.id('call-input')).toHaveValue('DL10AX');
  });
});
