// Real touch events, sent through Chromium's own input pipeline, so that they
// scroll, and fall on whatever lies under the finger at that moment.
import { setTimeout as pause } from 'node:timers/promises';

/** Give this to `test.use`. */
export const TOUCH_SCREEN = { hasTouch: true, isMobile: true };

/** Waits until a screen or sheet that has just appeared takes presses. */
export const settled = (page) =>
  page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=press-guard]')].every(
      (guard) => !guard.checkVisibility(),
    ),
  );

/** The middle of an element, once it is in view and can be pressed. */
export async function centreOf(locator) {
  await locator.scrollIntoViewIfNeeded();
  await settled(locator.page());
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const finger = {
    down: (point) => send('touchStart', point),
    up: () => send('touchEnd'),
    // Both halves are sent at once, so that a busy machine cannot stretch a tap.
    tap: (point) => Promise.all([finger.down(point), finger.up()]),

    /** Drags from a point by this many pixels, and rests before it lifts. */
    async swipe({ x, y }, { dx = 0, dy = 0 }, steps = 10) {
      await finger.down({ x, y });
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        await send('touchMove', { x: x + dx * share, y: y + dy * share });
      }
      await pause(100);
      await finger.up();
    },
  };
  return finger;
}
