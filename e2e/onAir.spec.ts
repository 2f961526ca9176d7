import { expect, test } from './support/app';
import { BY_EAR, earsOn, readSides, thumbOn } from './support/onAir';
import { TOUCH_SCREEN } from './support/touch';
import { LAPTOP } from './support/windows';

/** Works one station outright, one by a partial and one after a correction. */
async function workThree(app) {
  const hear = earsOn(app);
  const enter = (text) => app.type(text);
  const opening = await hear();
  expect(opening.you).toBe('CQ G4ABC');
  await expect(app.page.locator('body')).not.toContainText(opening.left);

  await enter(opening.left);
  const next = await hear();
  expect(next).toMatchObject({
    you: `${opening.left} 5NN TU`,
    right: opening.right,
  });
  const [, newcomer] = /^5NN TU (\S+)$/.exec(next.left);

  const partial = `${opening.right.slice(-2)}?`;
  await enter(partial);
  expect(await hear()).toEqual({
    you: partial,
    left: '',
    right: opening.right,
  });
  await enter(opening.right);
  await hear();

  await enter(`${newcomer}E`);
  expect(await hear()).toMatchObject({
    left: expect.stringContaining(newcomer),
    right: '',
  });
  await expect(app.id('working')).toHaveText(`${newcomer}E`);
  await enter(newcomer);
  await hear();
  await expect(app.id('score')).toHaveText('3');
  return [opening.left, opening.right, newcomer];
}

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test('three stations are worked from the sound alone, and reviewed', async ({
    app,
    page,
  }) => {
    await app.open({ ...BY_EAR, ownCall: 'G4ABC' });
    await app.start();

    await app.type('K1-');
    await expect(app.id('enter-line')).toContainText('“-” cannot be sent');
    await expect(app.id('call-input')).toHaveValue('K1-');
    await page.keyboard.press('Backspace');
    await expect(app.id('enter-line')).toContainText('Enter sends K1?');
    await app.id('call-input').clear();

    const calls = await workThree(app);
    await expect(app.id('log-line')).toContainText(calls.toReversed());
    await app.runOutTheClock();
    await expect(app.id('review-rate')).toHaveText('60');
    await expect(app.id('review-share')).toHaveText('100%');
    await expect(app.id('review-first-try')).toHaveText('67%');
    await expect(app.id('review-row')).toContainText(calls);

    await app.id('review-row').first().click();
    await expect(app.id('transcript-line')).toContainText([
      `Them${calls[0]}`,
      `You${calls[0]} 5NN`,
      'Them5NN TU',
      'YouTU',
    ]);
    await page.getByRole('radio', { name: 'Alone' }).click();
    await expect(app.button('Play')).toBeVisible();
    expect(readSides(await app.heard())).toEqual({
      you: `${calls[0]} 5NN TU`,
      left: `${calls[0]} 5NN TU`,
      right: '',
    });
    await app.id('go-home').click();
    await expect(app.id('home-best')).toContainText('60/h');
  });
});

test.describe('on a phone', () => {
  test.use(TOUCH_SCREEN);

  test('the buttons ask and give up', async ({ app }) => {
    await app.open({ ...BY_EAR, ownCall: 'G4ABC' });
    await app.start();
    const { tap } = await thumbOn(app);
    const hear = earsOn(app);
    await hear();

    await tap(/^Again/);
    const { you, left, right } = await hear();
    expect(you).toBe('?');
    await tap(/^Give up/);
    await tap(/^Give up/);
    await expect(
      app.id('recent-entry').filter({ hasText: 'Given up' }),
    ).toHaveText([new RegExp(`^(${left}|${right})Given up$`)]);
    await tap(/^Slower/);
    await expect(app.id('last-sent')).toHaveText('QRS');
    await expect(app.id('call-input')).toBeFocused();
  });

  for (const mode of ['pileup', 'onAir']) {
    test(`whatever room a keyboard leaves, ${mode} keeps its field, digits, time and score in view`, async ({
      app,
      page,
    }) => {
      await app.open({ mode });
      await app.start();
      await page.keyboard.insertText('K1');
      for (const [width, height] of [
        [844, 170],
        [568, 150],
        [1180, 400],
        [320, 300],
      ]) {
        await page.setViewportSize({ width, height });
        for (const part of [
          ...['call-input', 'time-left', 'score', 'stop-run'].map(app.id),
          app.button('5'),
        ]) {
          await expect(part).toBeInViewport({ ratio: 0.99 });
        }
        await expect(app.id('call-input')).toBeFocused();
        await expect(app.id('call-input')).toHaveValue('K1');
      }
    });
  }
});
