import { SETTLE_MS } from '@/store/useSettling';
import { storedRows } from '@/tools/simulation/page';
import { practice, rowsFor } from '@/tools/simulation/practice';

import { callNumber, expect, PATIENT, test } from './support/app';
import { centreOf, fingerOn, settled, TOUCH_SCREEN } from './support/touch';

test.use(TOUCH_SCREEN);

// A busy machine must not stretch a double tap into two taps. So the page's
// timers of 300 ms or more, the longest gap in a double tap, can be held up.
test.beforeEach(({ context }) =>
  context.addInitScript(() => {
    const real = window.setTimeout;
    window.setTimeout = (act, ms) =>
      real(
        () => (ms >= 300 && window.heldUp ? window.heldUp.push(act) : act()),
        ms === window.skippedMs ? 0 : ms,
      );
  }),
);

/** Makes a change, and a stray press that comes within 300 ms of seeing it. */
async function inOneMoment(page, change, changed, stray) {
  await page.evaluate(() => (window.heldUp = []));
  await change();
  await changed();
  await stray();
  await page.evaluate(() => {
    const acts = window.heldUp;
    window.heldUp = null;
    acts.forEach((act) => act());
  });
  await settled(page);
}

const shown = (locator) => () => locator.waitFor();
const gone = (locator) => () => locator.waitFor({ state: 'detached' });

test('a digit tapped at time-out presses nothing, and a double tap on Run again types nothing', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.start();
  const finger = await fingerOn(page);
  const digit = await centreOf(app.button('8'));
  const tap = () => finger.tap(digit);
  await inOneMoment(page, () => app.skip(600), shown(app.id('run-again')), tap);
  await expect(app.id('review-total')).toBeVisible();
  expect(await page.evaluate(() => window.probe.contexts.length)).toBe(1);

  await inOneMoment(page, tap, shown(app.id('call-input')), tap);
  await expect(app.id('call-input')).toHaveValue('');
  await expect(app.id('call-input')).toBeFocused();
});

test('a finger that comes down on a new screen and rests there presses nothing', async ({
  app,
  page,
}) => {
  await app.open(PATIENT);
  await app.start();
  const finger = await fingerOn(page);
  const digit = await centreOf(app.button('2'));
  const stop = () => page.keyboard.press('F10');
  await inOneMoment(page, stop, shown(app.id('go-home')), () =>
    finger.down(digit),
  );
  await finger.up();
  await app.id('run-again').tap();
  await expect(app.id('call-input')).toBeFocused();
});

test("a double tap neither confirms a sheet nor reaches what is under the sheet's buttons", async ({
  app,
  page,
}) => {
  const runs = practice(12, 1);
  const [{ algoVersion, setupSignature }] = runs;
  const address = `/setup/${algoVersion}/${setupSignature}`;
  await app.open({ callers: 9 }, await rowsFor(runs), address);
  const sheet = page.getByRole('dialog');
  const finger = await fingerOn(page);
  const tapOn = async (locator) => {
    const point = await centreOf(locator);
    return () => finger.tap(point);
  };

  const tapBin = await tapOn(
    app.id('run-row').first().getByRole('button').last(),
  );
  await tapBin();
  const tapDelete = await tapOn(sheet.getByRole('button', { name: 'Delete' }));
  const tapCancel = await tapOn(sheet.getByRole('button', { name: 'Cancel' }));
  await inOneMoment(page, tapCancel, gone(sheet), tapCancel);
  expect(page.url()).toContain(address);

  // As if the bin lay just where the sheet's Delete appears.
  await inOneMoment(page, tapBin, shown(sheet), tapDelete);
  expect(await app.storedRuns()).toHaveLength(12);

  await inOneMoment(page, tapDelete, gone(sheet), tapDelete);
  expect(await app.storedRuns()).toHaveLength(11);
  expect(page.url()).toContain(address);
});

test('an Enter at time-out does not answer the publish sheet', async ({
  app,
  page,
}) => {
  await app.open({ ...PATIENT, publishMode: 'prompt' });
  await app.signUp();
  await app.start();
  await app.type(callNumber(0));
  await app.runOutTheClock();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog').getByRole('heading')).toBeFocused();
  await page.keyboard.press('Enter');
  await app.confirm('Publish');
  await expect(app.id('publish-state')).toContainText('Published');
});

test('a double tap on any button that changes the screen changes no setting', async ({
  app,
  page,
}) => {
  test.slow();
  // The guard is held up during each double tap, and not waited for otherwise.
  await page.addInitScript(`window.skippedMs = ${SETTLE_MS}`);
  await app.open({}, await rowsFor(practice(2, 1)));
  const finger = await fingerOn(page);
  const buttons = page
    .locator(
      ':is(button, [role=tab]):not([tabindex="-1"], [aria-expanded], [aria-hidden=true] *)',
    )
    .filter({ visible: true });
  // Rows of one kind count as one button.
  const buttonNames = () =>
    buttons.evaluateAll((all) =>
      all.map(
        (it) =>
          it.closest('[data-testid$=-row]')?.dataset.testid ??
          it.ariaLabel ??
          it.innerText,
      ),
    );
  const VIEW = `location.pathname + document.querySelectorAll('nav, [aria-modal]').length`;
  const state = async () => [
    await page.evaluate(VIEW),
    (await storedRows(page)).settings,
  ];

  async function visit(address) {
    await page.goto(address === 'menu' ? '/' : address);
    if (address === 'menu') await app.button('Open menu').tap();
    // Cards arrive as storage answers, so this waits until no more buttons come.
    let names = [];
    await expect(async () => {
      const before = names;
      names = await buttonNames();
      expect(names.length && names).toEqual(before);
    }).toPass({ intervals: [150] });
    return names;
  }

  // One address of each screen. The loop adds those to which the buttons lead.
  const screens = new Map([
    ['', '/'],
    ['menu', 'menu'],
  ]);
  const tried = new Set();
  const isNew = (name) => !tried.has(name);
  for (const address of screens.values()) {
    let names = await visit(address);
    const view = await page.evaluate(VIEW);
    while (names.some(isNew)) {
      const left = (await page.evaluate(VIEW)) !== view;
      names = await (left ? visit(address) : buttonNames());
      const index = names.findIndex(isNew);
      if (index < 0) break;
      tried.add(names[index]);

      const point = await centreOf(buttons.nth(index));
      const tap = () => finger.tap(point);
      let afterOneTap;
      const noteChange = () =>
        page
          .waitForFunction(`${VIEW} !== '${view}'`, null, { timeout: 700 })
          .then(
            async () => {
              // The next step's own change of settings takes a moment to store.
              await page.waitForTimeout(200);
              afterOneTap = await state();
            },
            () => 'This button leaves the screen as it is.',
          );
      await inOneMoment(page, tap, noteChange, () => afterOneTap && tap());
      if (!afterOneTap) continue;
      expect.soft(await state(), names[index]).toEqual(afterOneTap);

      const { pathname } = new URL(page.url());
      const screen = pathname.split('/')[1];
      if (!screens.has(screen)) screens.set(screen, pathname);
    }
  }
  expect([...screens.keys()]).toEqual(
    expect.arrayContaining(['settings', 'setup', 'review', 'about']),
  );
});
