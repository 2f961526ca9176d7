import axe from 'axe-core';

import { practice, rowsFor } from '@/tools/simulation/practice';

import { callNumber, expect, test } from './support/app';
import { LAPTOP } from './support/windows';

/** Visits every screen, sheet and state, and calls `inspect` at each. */
async function tour(app, inspect) {
  const at = async (name, landmark) => {
    await expect(landmark).toBeVisible();
    // Fades change colours and positions until they end.
    await app.page.waitForTimeout(450);
    await test.step(name, inspect);
  };
  await app.open({ qsb: 1 }, {}, '/bests');
  await at('Bests, empty', app.text('No runs yet'));
  await app.tab('Progress');
  await at('Progress, empty', app.id('progress-empty'));
  await app.page.goto('/tape/2026-01-01-slow');
  await at('a tape', app.text('No scores yet'));
  await app.page.goto('/tape/2027-01');
  await at('a bad tape code', app.text('cut short'));
  await app.open({ mode: 'ladder' });
  await app.playRun();
  await at("a Ladder's Review", app.id('review-row').first());
  await app.open({ mode: 'onAir', baseWpm: 50 });
  await app.start();
  await app.type(callNumber(0));
  await at('Run on air', app.id('last-sent'));
  await expect(app.id('score')).toHaveText('1');
  await app.runOutTheClock();
  await app.id('review-row').first().getByRole('button').click();
  await at('a transcript', app.id('transcript-line').first());
  await app.open({}, await rowsFor(practice(12, 2)));
  await at('Home', app.id('home-best'));
  if (!app.hasRail()) {
    await app.button('Open menu').click();
    await at('the menu', app.button('About'));
  }
  await app.button('About').click();
  await at('About', app.text('How scoring works'));
  await app.button('Back').click();
  await app.menu('Account');
  await app.button('Sign in').click();
  await at('signing in', app.text('Enter a username'));
  await app.button('Back').click();
  await app.signUp();
  await app.start();
  await app.type(`${callNumber(0)}X`);
  await app.type(callNumber(0));
  await at('Run', app.id('score'));
  await app.runOutTheClock();
  await app.button('Publish').click();
  await app.id('review-row').first().getByRole('button').click();
  const toBoard = app.id('publish-state').locator(app.button('Leaderboard'));
  await at('Review', toBoard);
  await toBoard.click();
  await at('Leaderboard', app.id('score-row').first());
  await app.button('Length: 2:00').click();
  await at('a filter', app.page.getByRole('dialog'));
  await app.page.goto('/account');
  await at('Account', app.id('score-row'));
  await app.page.goto('/settings');
  await at('Settings', app.button('Listen'));
  await app.button(/^Listening options/).click();
  await app.button(/^Practice options/).click();
  await at('Settings, unfolded', app.button(/^Call lists/));
  await app.button(/^Call lists/).click();
  await app.page.getByLabel('Or paste calls').fill('K1ABC W2XYZ');
  await app.button('Read these calls').click();
  await at("a call list's preview", app.button('Save list'));
  await app.button('Save list').click();
  await at('Call lists', app.text('Your lists'));
  await app.page.goto('/backup');
  await at('Backup', app.id('backup-export'));
  await app.page.goto('/progress');
  await at('Progress', app.text('Time practised'));
  await app.tab('Bests');
  await at('Bests', app.id('bests-row').first());
  await app.id('bests-row').first().click();
  await at('a setup', app.button('Use this setup'));
  await app.button('Delete this setup').click();
  await at('a confirmation', app.page.getByRole('dialog'));
}

async function expectAccess({ app, page }) {
  await tour(app, async () => {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() => window.axe.run());
    const serious = violations.filter(({ impact }) =>
      ['serious', 'critical'].includes(impact),
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      )
      .toEqual([]);

    const small = await page
      .locator(
        'button, a, input, [role=radio], [role=switch], [role=slider], [role=tab]',
      )
      .filter({ visible: true })
      .evaluateAll((all) =>
        all
          .filter((it) => Math.min(it.offsetWidth, it.offsetHeight) < 44)
          .map((it) => it.outerHTML.slice(0, 200)),
      );
    expect.soft(small).toEqual([]);
  });
}

test('axe-core finds nothing serious, and every target is 44 px', expectAccess);

test.describe('on a laptop', () => {
  test.use(LAPTOP);
  test('axe-core finds nothing serious either', expectAccess);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("a list's long name stays on the screen", async ({ app, page }) => {
    const name = 'W'.repeat(40);
    async function expectItToFit() {
      await expect(app.text(name).first()).toBeVisible();
      for (const text of await app.text(name).all()) {
        const { x, width } = await text.boundingBox();
        expect.soft(x).toBeGreaterThanOrEqual(0);
        expect.soft(x + width).toBeLessThanOrEqual(320);
      }
    }
    await app.open({}, {}, '/settings');
    await app.button(/^Call lists/).click();
    await page.getByLabel('Or paste calls').fill('K1ABC W2XYZ G4AAA');
    await app.button('Read these calls').click();
    await page.getByRole('textbox', { name: /name/i }).fill(name);
    await app.button('Save list').click();
    await expectItToFit();
    await app.button('Back').click();
    await app.button(/^Practice options/).click();
    await expectItToFit();
    await app.tab('Home');
    await expectItToFit();
  });

  test('no text runs off the screen at 200%', async ({ app, page }, info) => {
    await tour(app, async () => {
      const clipped = await page.evaluate(() => {
        const texts = [...document.querySelectorAll('[dir=auto]')].filter(
          (it) =>
            it.checkVisibility() &&
            !it.closest('[aria-hidden=true], [role=tablist], h1'),
        );
        // As on phones, large type grows less (see Words), and titles fit.
        const sizes = texts.map((it) =>
          parseFloat(getComputedStyle(it).fontSize),
        );
        // Run's score and latest entries have a lower limit (see ScoreCard).
        const growth = (it, size) =>
          it.closest(':has(> * > [data-testid=recent-entry])')
            ? 1.3
            : ({ 18: 1.6, 24: 1.5, 30: 1.4, 48: 1.2 }[size] ?? 2);
        texts.forEach(
          (it, i) =>
            (it.style.fontSize = `${sizes[i] * growth(it, sizes[i])}px`),
        );
        window.shrink = () => texts.forEach((it) => (it.style.fontSize = ''));
        return texts
          .filter(
            (it) =>
              it.getBoundingClientRect().right > innerWidth ||
              it.scrollWidth > it.clientWidth + 1,
          )
          .map((it) => it.textContent);
      });
      await page.screenshot({ path: info.outputPath(`${Date.now()}.png`) });
      await page.evaluate(() => window.shrink());
      expect.soft(clipped).toEqual([]);
    });
  });
});

for (const [reducedMotion, shakes] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, a wrong entry ${shakes ? 'shakes' : 'is told without a shake'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open();
    await app.start();
    await app.id('call-input').evaluate((input) => {
      window.places = new Set();
      // The browser plays the shake itself, so only its frames show it.
      (function note() {
        window.places.add(input.getBoundingClientRect().x);
        requestAnimationFrame(note);
      })();
    });
    await app.type('ZZZZZZZZZ');
    await expect(page.getByRole('status')).toContainText('No match');
    // The shake is over well within this time.
    await page.waitForTimeout(1000);
    expect(await page.evaluate(() => window.places.size > 1)).toBe(shakes);
  });
}

test('the keyboard reaches nothing on a tab that is not open, which keeps its place', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tab('Settings');
  const backup = app.button(/^Backup/);
  await backup.scrollIntoViewIfNeeded();
  await app.tab('Bests');
  await expect(app.text('No runs yet')).toBeVisible();
  for (let presses = 0; presses < 12; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await app.tab('Settings');
  await expect(backup).toBeInViewport();
});
