import { describe, expect, test } from 'vitest';

import { kindOf, whyUncounted } from '@/core/kinds';
import { wordGapMs } from '@/core/morse/timing';
import { sendsOf } from '@/core/pileup/send';
import { afterCq, exchangeOf, nextSendOf, operate } from '@/core/testing/onAir';

import { firstTryOf, repeatsAskedIn } from './record';
import { ownSendsOf, transcriptsOf } from './transcript';

const CALLS = ['K7AA', 'K7AB', 'UA9CTT'];
const ZONE = { exchange: 'zone' };
const PARK = { exchange: 'state' };

const resultsIn = (run) => run.onAir.contacts.map(({ result }) => result);

describe('an exchange that is typed ahead', () => {
  function typedAhead(call = 'K7AA') {
    const operator = afterCq(CALLS, ZONE);
    operator.enter(call, 0);
    operator.enter(exchangeOf(operator.driver, 'K7AA'), 0);
    return operator;
  }

  test("waits for the station's last word, and your close follows a word gap later", () => {
    const { driver, run, listen } = typedAhead();
    const { endMs } = nextSendOf(driver, 'K7AA');
    driver.advanceTo(endMs - 1);
    expect(driver.takeVerdicts()).toEqual([]);
    expect(driver.figures.waiting).not.toBeNull();
    listen();
    expect(resultsIn(run())).toEqual(['good']);
    expect(ownSendsOf(run())[2].startMs - endMs).toBeCloseTo(
      wordGapMs(20),
      -0.5,
    );
  });

  test('is dropped at no cost if nobody answers', () => {
    const { driver, run, listen } = typedAhead('ZS9QQQ');
    expect(listen()).toEqual([expect.stringMatching(/^you: ZS9QQQ/)]);
    expect(resultsIn(run())).toEqual([]);
    expect(driver.figures.waiting).toBeNull();
  });

  test.each(['UA9CTT', 'UA9CTT 17', 'UA?'])(
    'is not lost to the next call, "%s", which is refused for now',
    (next) => {
      const { driver, run, enter } = typedAhead();
      expect(driver.game.preview(next).to).toBe('refuse');
      enter(next);
      expect(run().onAir.contacts).toMatchObject([
        { call: 'K7AA', result: 'good' },
      ]);
    },
  );

  test.each(['K7AX', 'K7A'])('still waits when %s is mended', (call) => {
    const { run, enter } = typedAhead(call);
    enter('K7AA');
    expect(resultsIn(run())).toEqual(['good']);
  });

  test('may come in one entry with the call', () => {
    const { driver, run, enter } = afterCq(CALLS, { exchange: 'name' });
    enter(`k7aa ${exchangeOf(driver, 'K7AA')}`, 30_000);
    expect(resultsIn(run())).toEqual(['good']);
  });

  test('can be put right while it waits, and a stray Enter does not lose it', () => {
    const { driver, run, enter } = afterCq(CALLS, ZONE);
    enter('K7AA', 0);
    enter('99', 0);
    driver.advanceTo(nextSendOf(driver, 'K7AA').startMs + 100);
    enter(exchangeOf(driver, 'K7AA'), 0);
    expect(driver.game.preview('')).toEqual({ to: 'refuse', why: 'waiting' });
    enter('');
    expect(resultsIn(run())).toEqual(['good']);
  });
});

describe('a call that nobody answers', () => {
  test('is told from one that is answered only once the time for an answer has passed', () => {
    const figuresAfter = (call, ms) => {
      const { driver, enter } = afterCq(CALLS, PARK);
      enter(call, 0);
      driver.advanceTo(nextSendOf(driver).endMs + ms);
      const { called, working, unanswered } = driver.figures;
      return [called, working, unanswered];
    };
    expect(figuresAfter('K7AA', 90)).toEqual(['K7AA', null, null]);
    expect(figuresAfter('W9ZZZ', 590)).toEqual(['W9ZZZ', null, null]);
    expect(figuresAfter('K7AA', 610)).toEqual([null, 'K7AA', null]);
    expect(figuresAfter('W9ZZZ', 610)).toEqual([null, null, 'W9ZZZ']);
  });

  test('opens no contact, so the next entry is a partial, and Give up drops no bystander', () => {
    const { enter, run, driver } = afterCq(CALLS, PARK);
    enter('W9ZZZ');
    expect(enter('KE')).toEqual(['you: KE?']);
    enter('NIL');
    expect(resultsIn(run())).toEqual([]);
    expect(driver.active).toHaveLength(3);
  });

  test('cannot happen with a lone caller, who corrects any call', () => {
    const { enter, driver } = afterCq(['K7AA']);
    expect(enter('W9ZZZ')[1]).toMatch(/^K7AA: .*K7AA/);
    expect(driver.figures.working).toBe('W9ZZZ');
  });
});

test('a right call with a wrong exchange is a busted contact and a copied call, and is not drilled', () => {
  const { enter, run } = afterCq(CALLS, ZONE);
  ['K7AA', '99'].forEach((typed) => enter(typed));
  const kind = kindOf(run().setup);
  expect(run().results[0]).toMatchObject({ status: 'copied', points: 0 });
  expect(kind.fatesIn(run())(run().results[0])).toBe('busted');
  expect(kind.mistakes(run())).toEqual([]);
});

test('waiting its turn and being asked again leave a first try, and one wrong call does not', () => {
  const { enter, run } = afterCq(CALLS);
  ['', 'K7AA', 'UA9CTX', 'UA9CTT', 'AB', '', 'K7AB'].forEach((it) => enter(it));
  expect(run().onAir.contacts.map(({ firstTry }) => firstTry)).toEqual([
    true,
    false,
    true,
  ]);
  expect(firstTryOf(run()).percent).toBe(67);
  expect(kindOf(run().setup).firstHearings(run())).toEqual([2, 3]);
  expect(repeatsAskedIn(run())).toBe(3);
});

test('a run on air does not feed the copy speed', () => {
  const { enter, run } = afterCq(CALLS);
  enter('K7AA');
  expect(whyUncounted(run(), 'copySpeed')).toBe('onAir');
});

test('a station that has not sent cannot be given up', () => {
  const { enter, run } = operate(CALLS);
  enter('NIL');
  expect(resultsIn(run())).toEqual([]);
});

test.each(['NIL', 'QRS'])('%s entered twice at once acts once', (typed) => {
  const { enter, run } = afterCq(CALLS);
  enter(typed, 150);
  enter(typed);
  expect(run().log).toHaveLength(1);
});

test.each([0, 3000])(
  'NIL %i ms after a call that was stopped gives up no bystander',
  (afterMs) => {
    const { enter, run } = afterCq(CALLS);
    enter('UA9CTT', 500);
    enter('STOP', afterMs);
    enter('NIL');
    expect(resultsIn(run())).toEqual([]);
  },
);

test('a call that is a part of theirs is corrected, and is no wrong attempt', () => {
  const { enter, run } = afterCq(CALLS);
  expect(enter('UA9C')[1]).toMatch(/^UA9CTT: .*UA9CTT/);
  enter('UA9CTT');
  expect(run().results[2].wrongTexts).toEqual([]);
  expect(firstTryOf(run()).percent).toBe(100);
});

test('the right call of a station that has just left is no wrong attempt on the next', () => {
  const { enter, listen, run, driver } = operate(['K7AA', 'F5NEW'], {
    manners: 1,
    callers: 1,
    repeats: 1,
  });
  listen(nextSendOf(driver, 'F5NEW').endMs);
  enter('K7AA', 6000);
  enter('F5NEW');
  expect(firstTryOf(run()).percent).toBe(100);
});

describe('a question in a contact', () => {
  test.each(['QTH?', '67?', 'NR?', 'K7AB?', ''])(
    '"%s" brings the judged parts twice, and nothing else',
    (typed) => {
      const { enter, driver } = afterCq(CALLS, PARK);
      const state = exchangeOf(driver, 'K7AA');
      enter('K7AA');
      expect(enter(typed)).toEqual([
        `you: ${typed || 'AGN'}`,
        `K7AA: ${state} ${state}`,
      ]);
    },
  );

  test('brings the call first if you have that wrong', () => {
    const { enter, driver } = afterCq(CALLS, PARK);
    const state = exchangeOf(driver, 'UA9CTT');
    enter('UA9CTX', 30_000);
    expect(enter('QTH?')[1]).toBe(`UA9CTT: UA9CTT ${state} ${state}`);
  });

  test('chooses between two stations that took the call', () => {
    const { enter } = afterCq(CALLS, PARK);
    expect(enter('K7AC', 30_000)).toHaveLength(3);
    expect(enter('AB?')).toEqual([
      'you: AB?',
      expect.stringMatching(/^K7AB: K7AB/),
    ]);
  });
});

test('a first QRS stretches the gaps, and further ones slow the characters to no less than 10 WPM', () => {
  const { enter, run } = afterCq(['K7AA']);
  ['QRS', 'QRS', 'QRS', 'QRS', 'CQ'].forEach((typed) => enter(typed));
  const speeds = sendsOf(run().results[0]).map(({ station }) => [
    station.wpm,
    station.farnsworthWpm && Math.round(station.farnsworthWpm),
  ]);
  expect(speeds).toEqual([
    [20, null],
    [20, 13],
    [13, 9],
    [10, 7],
    [10, 7],
    [10, 7],
  ]);
});

test('your own call never calls you', () => {
  const { driver } = operate(['W9XX', 'W9XX/P', 'K7AA'], { ownCall: 'W9XX' });
  expect(driver.active.map(({ call }) => call)).toEqual(['K7AA']);
});

test('with no exchange, a contact is logged as the station begins its reply', () => {
  const { driver, enter, run } = afterCq(CALLS);
  enter('K7AA', 0);
  const { startMs } = nextSendOf(driver, 'K7AA');
  driver.advanceTo(startMs - 1);
  expect(resultsIn(run())).toEqual([]);
  driver.advanceTo(startMs);
  expect(resultsIn(run())).toEqual(['good']);
});

test("a contact's transcript has none of another's messages", () => {
  const { enter, run, driver } = afterCq(CALLS, ZONE);
  ['UA9CTT', 'K7AA', exchangeOf(driver, 'K7AA')].forEach((it) => enter(it));
  const [{ sends }] = transcriptsOf(run());
  expect(sends.map(({ text }) => text).join()).not.toContain('UA9CTT');
  expect(sends).toHaveLength(4);
});

test('a best is passed only by the rate that the whole run is sure of', () => {
  const { enter, driver } = afterCq(CALLS);
  enter('K7AA');
  expect(driver.figures).toMatchObject({ rate: 90, figureIfNoMore: 6 });
});

test('a station can be given up again once one has answered', () => {
  const { enter, run } = afterCq(CALLS);
  ['W9ZZZ', 'UA', 'NIL'].forEach((typed) => enter(typed));
  expect(run().onAir.contacts).toMatchObject([{ call: 'UA9CTT' }]);
});

test('of two stations that took a call, the one that you log is judged', () => {
  const { enter, run, driver } = afterCq(CALLS, ZONE);
  ['K7AC', `K7AB ${exchangeOf(driver, 'K7AB')}`].forEach((it) => enter(it));
  expect(run().onAir.contacts).toMatchObject([
    { call: 'K7AB', result: 'good' },
  ]);
});

test('a call is no wrong attempt on a station that has not yet sent', () => {
  const { enter, run } = operate(['K7AA']);
  ['W9ZZZ', 'K7AA'].forEach((typed) => enter(typed));
  expect(firstTryOf(run()).percent).toBe(100);
});

test('a run that ends just before a reply that an entry made certain can still be stored', () => {
  const { enter, run, driver } = afterCq(CALLS);
  enter('K7AA', 0);
  driver.advanceTo(nextSendOf(driver, 'K7AA').startMs - 30);
  enter('K7AB', 0);
  expect(run().results[0].copiedAtMs).toBe(run().endedAtMs);
});
