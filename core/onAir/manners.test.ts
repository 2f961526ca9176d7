import { describe, expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { allSendsOf, exchangeOf, operate } from '@/core/testing/onAir';

import { decide } from './manners';

const [PATIENT, POLITE, EAGER, UNRULY] = upTo(4);

test('a patient caller sends only when asked, and never leaves', () => {
  const { listen, enter } = operate(['K7AA'], { manners: PATIENT, repeats: 1 });
  expect(listen(200_000)).toEqual(['you: CQ N0CALL', 'K7AA: K7AA']);
  expect(enter('K7AB', 200_000)).toEqual(['you: K7AB 5NN', 'K7AA: DE K7AA']);
});

test('a polite caller calls again after 2.5 to 4 s, and leaves unworked after its repeats', () => {
  const { listen, run } = operate(['K7AA', 'F5NEW'], {
    manners: POLITE,
    callers: 1,
  });
  expect(listen(40_000).slice(1, 5)).toEqual([
    ...Array(3).fill('K7AA: K7AA'),
    'F5NEW: F5NEW',
  ]);
  const [, first, second] = allSendsOf(run());
  expect(second.startMs - first.endMs).toBeGreaterThanOrEqual(2500);
  expect(second.startMs - first.endMs).toBeLessThanOrEqual(4000);
  expect(run().results[0].status).toBe('notWorked');
});

test('one that has made its last call still answers ?', () => {
  const { listen, enter, driver } = operate(['K7AA'], {
    manners: POLITE,
    repeats: 1,
  });
  listen(driver.forecast(20_000)[1].endMs + 3990);
  expect(enter('?')).toEqual(['you: ?', 'K7AA: K7AA']);
});

test('a station being worked repeats three times in silence, then rejoins the pile, and stays', () => {
  const { enter, listen, driver } = operate(['K7AA', 'DL1XYZ'], {
    manners: POLITE,
  });
  const heard = enter('K7AB', 60_000).slice(2);
  expect(heard.slice(0, 4)).toEqual(Array(4).fill('K7AA: DE K7AA'));
  expect(heard.slice(4, 6).sort()).toEqual(['DL1XYZ: DL1XYZ', 'K7AA: K7AA']);
  listen(Infinity);
  expect(driver.active).toMatchObject([{ call: 'K7AA' }]);
});

test('one that has rejoined the pile still gives its exchange again when asked', () => {
  const { enter } = operate(['K7AA', 'DL1XYZ'], {
    manners: POLITE,
    exchange: 'serial',
  });
  enter('K7AA', 40_000);
  expect(enter('?', 9000)).toContainEqual(
    expect.stringMatching(/^K7AA: (\S+) \1$/),
  );
});

test.each([
  [POLITE, 0, 0],
  [EAGER, 0.25, 0.2],
  [UNRULY, 0.5, 0.4],
])(
  'with manners %i, %f call twice and %f answer a partial that is not theirs',
  (level, twice, pushy) => {
    const share = (test) =>
      upTo(2000).filter((seed) => test({ seed, sends: [], sendsLeft: 3 }))
        .length / 2000;
    const callsTwice = (caller) =>
      decide(caller, 'everyone', level).does === 'callTwice';
    expect(Math.abs(share(callsTwice) - twice)).toBeLessThan(0.03);
    expect(
      Math.abs(
        share((caller) => decide(caller, 'otherPartial', level)) - pushy,
      ),
    ).toBeLessThan(0.03);
  },
);

test('only unruly callers call over an exchange, and then over its end', () => {
  const beforeItsEndMs = (manners) =>
    upTo(20).flatMap((seed) => {
      const { enter, run } = operate(
        ['K7AA', 'DL1XYZ', 'F5NEW'],
        { manners },
        seed,
      );
      enter('K7AA', 30_000);
      const sends = allSendsOf(run());
      const { startMs, endMs } = sends.find(
        ({ text, station }) => station.call && text.includes('5NN'),
      );
      return sends
        .filter((send) => send.startMs > startMs && send.startMs < endMs)
        .map((send) => endMs - send.startMs);
    });
  expect(beforeItsEndMs(EAGER)).toEqual([]);
  const unruly = beforeItsEndMs(UNRULY);
  expect(unruly.length).toBeGreaterThan(0);
  expect(Math.max(...unruly)).toBeLessThanOrEqual(700);
});

test.each([
  ['myCall', 100, 599],
  ['question', 100, 599],
  ['everyone', 100, 1199],
  ['myClose', 200, 399],
  ['silence', 2500, 3999],
])('a caller acts on %s after %i to %i ms', (cue, least, most) => {
  const delays = upTo(10_000).map(
    (seed) => decide({ seed, sends: [], sendsLeft: 3 }, cue, POLITE).delayMs,
  );
  expect([Math.min(...delays), Math.max(...delays)]).toEqual([least, most]);
});

test("a hunter's last EE follows your close, and its replacement calls after it", () => {
  const changes = { manners: POLITE, exchange: 'state', callers: 1 };
  const endings = upTo(12).map((seed) => {
    const { enter, driver } = operate(['K7AA', 'W1NEW'], changes, seed);
    enter('K7AA', 0);
    return enter(exchangeOf(driver, 'K7AA'), 60_000)
      .slice(3, 6)
      .map((it) => it.replace(/^(you|W1NEW).*/, '$1'))
      .join();
  });
  expect(new Set(endings)).toEqual(
    new Set(['you,K7AA: EE,W1NEW', 'you,W1NEW,W1NEW']),
  );
});

test('P2P? brings only those who call from a park', () => {
  const calls = upTo(10).map((i) => `K${i}AD`);
  const { listen, enter } = operate(calls, {
    manners: POLITE,
    exchange: 'state',
  });
  const activators = listen(12_000).filter((it) => it.endsWith('P2P'));
  expect(activators).not.toEqual([]);
  expect(enter('P2P', 8000).slice(1).sort()).toEqual(activators.sort());
});

describe('a caller that has made its last call', () => {
  const callsAfter = (typed) => {
    const changes = { manners: POLITE, repeats: 2 };
    const { driver, enter, listen } = operate(['K7AA', 'DL1XYZ'], changes);
    while (driver.active[0].sendsLeft > 0) listen(100);
    return enter(typed, 60_000).filter((it) => it === 'K7AA: K7AA').length;
  };

  test('has all its repeats again if you ask for everyone', () => {
    expect(callsAfter('CQ')).toBe(2);
  });

  test('leaves if you work another', () => {
    expect(callsAfter('DL1XYZ')).toBe(0);
  });
});

test('a station that is asked again has the floor for three more silences', () => {
  const { enter } = operate(['K7AA', 'DL1XYZ'], {
    manners: POLITE,
    repeats: null,
  });
  enter('K7AB', 60_000);
  expect(enter('?', 30_000).slice(1, 5).join()).not.toContain('DL1XYZ');
});

test('an unruly caller calls over 15% of exchanges', () => {
  const barging = upTo(2000).filter((seed) =>
    decide({ seed, sends: [], sendsLeft: 3 }, 'otherExchange', UNRULY),
  );
  expect(barging.length / 2000).toBeCloseTo(0.15, 1);
});
