import { callNumber, expect, test } from './support/app';
import { BY_EAR, earsOn, thumbOn } from './support/onAir';
import { TOUCH_SCREEN } from './support/touch';
import { LAPTOP } from './support/windows';

const CONTEST = { ...BY_EAR, exchange: 'serial', ownCall: 'G4ABC' };
const CQ = 'CQ TEST G4ABC';

/** Works five stations by ear. It stops one CQ, and mends the second call in flight. */
async function workFive(app, hands) {
  const hear = earsOn(app);
  expect((await hear()).you).toBe(CQ);

  await hands.callCq();
  await app.page.waitForTimeout(300);
  await hands.stop();
  const { you: cut, ...answers } = await hear();
  expect(cut).toBe(CQ.slice(0, cut.length));
  expect(cut.length).toBeLessThan(CQ.length);
  expect(answers).toEqual({ left: '', right: '' });
  await expect(app.id('last-sent')).toHaveText(cut);
  await hands.askAgain();

  for (const serial of [1, 2, 3, 4, 5]) {
    const pile = await hear();
    const side = pile.left ? 'left' : 'right';
    const call = pile[side];
    if (serial === 2) await hands.answer(`${call}X`);
    await hands.answer(call);
    const contact = await hear();
    expect(contact.you).toMatch(new RegExp(`^${call} 5NN [T0]*${serial}$`));
    await hands.log(contact[side]);
    await expect(app.id('score')).toHaveText(String(serial));
  }
  expect((await hear()).you).toMatch(/^TU/);
}

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test("five stations are worked by a logger's keys alone", async ({
    app,
    page: { keyboard },
  }) => {
    test.slow();
    await app.open(CONTEST);
    await app.start();
    const typeThen = (keys) => async (text) => {
      await keyboard.insertText(text);
      // Each job has two keys, which take turns.
      await keyboard.press(keys.reverse()[0]);
      await expect(app.id('call-input')).toHaveValue('');
    };
    await workFive(app, {
      callCq: () => keyboard.press('F1'),
      stop: () => keyboard.press('Escape'),
      askAgain: () => keyboard.press('F7'),
      answer: typeThen(['Insert', ';']),
      log: typeThen(['F3', '+']),
    });
    await expect(app.id('log-line')).toHaveText(
      Array(5).fill(/^\d:\d\d\S+ [1-9]\d*Good$/),
    );
  });

  test('the line says what a key, a wait or a silence came to', async ({
    app,
    page: { keyboard },
  }) => {
    await app.open(CONTEST);
    await app.start();
    const [field, line] = [app.id('call-input'), app.id('enter-line')];
    await keyboard.type('K1');
    await keyboard.press('Escape');
    await expect(app.id('last-sent')).not.toHaveText(CQ);
    await expect(field).toHaveValue('K1');
    await keyboard.press('Escape');
    await expect(field).toHaveValue('');

    await keyboard.press('F2');
    await expect(line).toContainText('call first');
    await app.type('W9ZZZ');
    await expect(line).toContainText('Nobody answered W9ZZZ');
    await app.type(callNumber(0));
    await expect.soft(line).toContainText('whole call to mend it');
    await keyboard.type('5NN');
    await keyboard.press('Tab');
    await keyboard.type('1T4');
    await expect.soft(field).toHaveValue('5NN 1T4');
    await keyboard.press('Insert');
    await expect.soft(field).toHaveValue('5NN 1T4');
    await keyboard.press('Enter');
    await expect(line).toContainText('104 is logged when they finish');

    await app.type('ZS9QQQ');
    await expect.soft(field).toHaveValue('ZS9QQQ');
    await keyboard.type('G3');
    await expect(field).toHaveValue('G3');
    await keyboard.press('Tab');
    await keyboard.press('Tab');
    await expect(field).not.toBeFocused();
  });
});

test.describe('on a phone', () => {
  test.use(TOUCH_SCREEN);

  test('five stations are worked by touch, and Give up clears the field', async ({
    app,
    page: { keyboard },
  }) => {
    test.slow();
    await app.open(CONTEST);
    await app.start();
    const { tap, enter } = await thumbOn(app);
    await workFive(app, {
      callCq: () => enter('CQ'),
      stop: () => tap('Stop sending'),
      askAgain: () => tap(/^Again/),
      // A call comes at once, so that a busy machine can still mend it in flight.
      answer: (call) => keyboard.insertText(call).then(() => tap('Enter')),
      log: enter,
    });
    await keyboard.insertText('W5');
    await tap(/^Give up/);
    await expect(app.id('call-input')).toHaveValue('');
    await expect(app.id('call-input')).toBeFocused();
  });
});
