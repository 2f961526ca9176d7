import { callNumber, expect, test } from './support/app';

const RUSSIAN = 'ФИСВУАПРШОЛДЬТЩЗЙКЫЕГМЦЧНЯ';
const AZERTY = 'à&é"\'(-è_ç';

test('a call is copied on a Cyrillic layout, and with the top row of AZERTY', async ({
  app,
  page,
}) => {
  await app.open({ repeats: null });
  await app.start();
  const session = await page.context().newCDPSession(page);
  for (const character of callNumber(0)) {
    const key = AZERTY[character] ?? RUSSIAN[parseInt(character, 36) - 10];
    const code = (AZERTY[character] ? 'Digit' : 'Key') + character;
    await session.send('Input.dispatchKeyEvent', {
      type: 'keyDown',
      key,
      text: key,
      code,
    });
  }
  await expect(app.id('call-input')).toHaveValue(callNumber(0));
  await app.type(' QQ9QQQ');
  await expect(app.id('score')).not.toHaveText('0');
  await expect(app.id('flash')).toHaveCSS('background-color', /^rgba\(57, 255/);
});

test("a run's keys work wherever Tab has left the focus", async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  await app.id('call-input').blur();
  await page.keyboard.type('k1');
  await expect(app.id('call-input')).toHaveValue('k1');
  await app.id('stop-run').press('Escape');
  await expect(app.id('call-input')).toHaveValue('');
  await app.id('stop-run').press('F10');
  await expect(app.id('review-incomplete')).toBeVisible();
});

test('no function key reaches the browser during a run', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  await page.evaluate(() => {
    window.reached = [];
    const note = (event) => event.defaultPrevented || reached.push(event.key);
    document.addEventListener('keydown', note, true);
  });
  for (const number of [1, 2, 3, 4, 5, 6, 7, 8, 9, 11, 12])
    await page.keyboard.press(`F${number}`);
  await page.keyboard.press('End');
  expect(await page.evaluate(() => window.reached)).toEqual(['End']);
});

test('a run whose tab was hidden during its start is neither played nor stored', async ({
  app,
  page,
}) => {
  const hide = (value) =>
    page.evaluate(
      (value) =>
        Object.defineProperty(document, 'hidden', {
          value,
          configurable: true,
        }) && null,
      value,
    );
  await app.open();
  await expect(app.id('start-run')).toBeVisible();
  await hide(true);
  await app.id('start-run').click();
  await page.waitForTimeout(2000);
  expect(await app.playingCount()).toBe(0);
  expect(await app.storedRuns()).toEqual([]);
  await hide(false);
  await app.start();
});
