import { describe, expect, test } from 'vitest';

import { sendLengthMs, wordGapMs } from '@/core/morse/timing';
import { afterCq, exchangeOf, nextSendOf } from '@/core/testing/onAir';

import { entryOfKey } from './keys';
import { ownSendsOf } from './transcript';

const CALLS = ['DL4CAT', 'K7AA', 'F5NEW'];
const ZONE = { exchange: 'zone' };

/** How long after Enter the last of these characters is being sent. */
const during = (text) => sendLengthMs(text, 20);
const textsIn = (run) =>
  ownSendsOf(run)
    .slice(1)
    .map(({ text }) => text);

describe('a call that is mended in flight', () => {
  test('goes on with no break if what was sent begins it, and costs nothing', () => {
    const { enter, run } = afterCq(CALLS);
    enter('DL4CAX', during('DL4C'));
    enter('DL4CAT');
    expect(ownSendsOf(run())[1]).toMatchObject({
      text: 'DL4CAT 5NN',
      startMs: 20_060,
    });
    expect(run().onAir.contacts).toMatchObject([{ firstTry: true }]);
  });

  test('otherwise stops on a whole character, and starts again a word gap later', () => {
    const { enter, run } = afterCq(CALLS);
    enter('DL4CAX', during('DL4CAX'));
    enter('DL4CAT');
    const [, cut, again] = ownSendsOf(run());
    expect([cut.text, again.text]).toEqual(['DL4CAX', 'DL4CAT 5NN']);
    expect(again.startMs).toBe(Math.ceil(cut.endMs + wordGapMs(20)));
    expect(run().onAir.contacts).toMatchObject([{ firstTry: true }]);
  });

  test('cannot gain a letter once the time for that letter has passed', () => {
    const { enter, run } = afterCq(CALLS);
    enter('DL4CA', during('DL4CA') + 300);
    enter('DL4CAT');
    expect(textsIn(run()).slice(0, 2)).toEqual(['DL4CA', 'DL4CAT 5NN']);
  });

  test('takes the place of one that waits behind your close', () => {
    const { enter, run, driver } = afterCq(CALLS, ZONE);
    enter('K7AA');
    [exchangeOf(driver, 'K7AA'), 'DL4CAX'].forEach((it) => enter(it, 10));
    enter('DL4CAT');
    expect(textsIn(run()).slice(1)).toEqual([
      'TU',
      expect.stringMatching(/^DL4CAT /),
    ]);
  });
});

describe('STOP', () => {
  test('ends your message on a whole character, drops what waits, and nobody acts on it', () => {
    const { enter, run, driver } = afterCq(CALLS, ZONE);
    enter('DL4CAT', during('DL4'));
    enter('14', 0);
    expect(driver.figures.canStop).toBe(true);
    expect(enter('STOP')).toEqual([]);
    expect(textsIn(run())).toEqual(['DL4']);
    expect(driver.figures).toMatchObject({
      canStop: false,
      called: null,
      waiting: null,
    });
  });

  test('counts a character that begins within 60 ms as sent', () => {
    const textAfter = (ms) => {
      const { enter, run } = afterCq(CALLS);
      enter('DL4CAT', ms);
      enter('STOP');
      return textsIn(run());
    };
    expect([599, 600].map(textAfter)).toEqual([['D'], ['DL']]);
  });

  test('leaves a logged contact logged, and an open one open', () => {
    const { enter, run, driver } = afterCq(CALLS, ZONE);
    enter('K7AA');
    enter('F5NEW', 100);
    enter('STOP');
    expect(driver.figures.working).toBe('K7AA');
    enter(exchangeOf(driver, 'K7AA'), 10);
    expect(enter('STOP')).toEqual(['you: T']);
    expect(run().total).toBe(1);
  });

  test('in the last character leaves a complete message, which is answered', () => {
    const { enter } = afterCq(CALLS);
    enter('K7AA', during('K7AA 5NN'));
    expect(enter('STOP')[0]).toMatch(/^K7AA: /);
  });

  test('in a word gap starts the delay of an answer that your message held back', () => {
    const delayAfter = (ms) => {
      const { enter, driver, run } = afterCq(CALLS);
      enter('DL', during('DL?') + 100);
      enter('K7AA', during('K7AA') + ms);
      const stoppedMs = driver.elapsedMs;
      enter('STOP');
      return run().results[0].sends[1] - stoppedMs;
    };
    expect(delayAfter(400)).toBe(delayAfter(600));
  });

  test('is refused, and not logged, when nothing is being sent', () => {
    const { enter, run } = afterCq(CALLS);
    enter('STOP');
    expect(run().log).toEqual([]);
  });

  test('lets restless callers call again after the silence', () => {
    const { enter, driver } = afterCq(CALLS, { manners: 1, repeats: null });
    enter('DL4CAT', during('DL4'));
    enter('STOP', 0);
    expect(nextSendOf(driver, 'K7AA').startMs).toBeGreaterThan(
      driver.elapsedMs + 2400,
    );
  });
});

describe("a logger's keys", () => {
  function withKeys() {
    const operator = afterCq(CALLS, ZONE);
    const press = (key, typed = '', forMs) =>
      operator.enter(entryOfKey(key, typed), forMs);
    return { ...operator, press };
  }

  test('a call alone brings no exchange until yours has followed it', () => {
    const { press, driver } = withKeys();
    expect(press('text', 'k7aa')).toEqual(['you: K7AA', 'K7AA: K7AA']);
    expect(driver.figures.working).toBeNull();
    expect(press('exchange')[0]).toMatch(/^you: 5NN/);
    expect(driver.figures.working).toBe('K7AA');
  });

  test('your exchange waits behind the call, and does not replace it', () => {
    const { press, run } = withKeys();
    press('text', 'K7AA', 100);
    press('exchange');
    expect(textsIn(run())).toEqual(['K7AA', expect.stringMatching(/^5NN/)]);
  });

  test('they work a station from a part of its call to the log', () => {
    const { press, driver, run } = withKeys();
    expect(press('call', 'DL4')[0]).toMatch(/^you: DL4 5NN/);
    expect(press('text', 'DL4CAT')[0]).toBe('you: DL4CAT');
    expect(press('request')).toEqual([
      expect.stringMatching(/\?$/),
      expect.stringMatching(/^DL4CAT: (\S+) \1$/),
    ]);
    press('log', exchangeOf(driver, 'DL4CAT'));
    expect(run().onAir.contacts).toMatchObject([
      { result: 'good', firstTry: true },
    ]);
  });

  test.each([
    ['text', '14', /^you: K7AA$/],
    ['call', '5', /^you: K7AA 5NN/],
    ['call', '5NN', /^you: K7AA 5NN/],
    ['text', 'K7AB 14', /^you: K7AB$/],
    ['text', 'K7AB 5NN', /^you: K7AB$/],
  ])('%s sends the call, and not the copy "%s"', (key, typed, sent) => {
    const { press, enter, driver } = withKeys();
    enter('K7AA');
    expect(press(key, typed)[0]).toMatch(sent);
    expect(driver.game.holdsCopy(typed)).toBe(true);
    expect(driver.game.holdsCopy('K7AB')).toBe(false);
  });

  test.each([
    ['exchange', ''],
    ['log', 'K7AA'],
    ['call', ''],
    ['text', ''],
  ])('with no contact, %s with "%s" sends nothing', (key, typed) => {
    expect(withKeys().press(key, typed)).toEqual([]);
  });
});
