import { expect, test } from '../support/app';

/** Safari leaves the page its size, and shows only this part of it. */
const ABOVE_KEYBOARD = { height: 420, offsetTop: 300, pageTop: 300, scale: 1 };
const PINCHED = { height: 422, offsetTop: 200, pageTop: 200, scale: 2 };
const WHOLE = { height: 844, offsetTop: 0, pageTop: 0, scale: 1 };

const show = (page, area) =>
  page.evaluate((values) => {
    for (const [name, value] of Object.entries(values)) {
      Object.defineProperty(visualViewport, name, {
        value,
        configurable: true,
      });
    }
    visualViewport.dispatchEvent(new Event('resize'));
  }, area);

test('the timer and the field stay in view above Safari’s keyboard, and a pinch moves nothing', async ({
  app,
  page,
}) => {
  await app.open();
  await app.start();
  const atRest = await app.id('time-left').boundingBox();

  await show(page, ABOVE_KEYBOARD);
  for (const id of ['time-left', 'call-input']) {
    const { y, height } = await app.id(id).boundingBox();
    expect(y).toBeGreaterThanOrEqual(300);
    expect(y + height).toBeLessThanOrEqual(720);
  }

  for (const area of [WHOLE, PINCHED]) {
    await show(page, area);
    expect((await app.id('time-left').boundingBox()).y).toBe(atRest.y);
  }
});
