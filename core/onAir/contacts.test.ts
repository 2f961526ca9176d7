import { describe, expect, test } from 'vitest';

import { CALLER_HEADER, callerRows } from '@/core/backup/callerTable';
import { sendLengthMs, wordGapMs } from '@/core/morse/timing';
import { sendsOf } from '@/core/pileup/send';
import { confusionsIn } from '@/core/review/confusions';
import { afterCq as operatorAfterCq, operate } from '@/core/testing/onAir';

import { accuracyOf, firstTryOf } from './record';
import { ownSendsOf, transcriptsOf } from './transcript';

const CALLS = ['K7AA', 'K7AB', 'DL1XYZ'];
const calling = (...calls) => calls.map((call) => `${call}: ${call}`).sort();
const EVERYONE = calling(...CALLS);
/** Callers answer in any order, so only your message keeps its place. */
const answersTo = (message, heard) => {
  expect(heard[0]).toBe(`you: ${message}`);
  return heard.slice(1).sort();
};

const afterCq = (calls = CALLS, changes) => operatorAfterCq(calls, changes);

describe('asking', () => {
  test('a run opens with CQ and your call, and everyone calls', () => {
    const heard = operate(CALLS, { ownCall: 'G4ABC' }).listen();
    expect(answersTo('CQ G4ABC', heard)).toEqual(EVERYONE);
  });

  test('Z? brings a call with Z in its suffix, and the others keep quiet', () => {
    expect(afterCq().enter('z?')).toEqual(['you: Z?', 'DL1XYZ: DL1XYZ']);
  });

  test('after a partial that fits nobody, ? brings everyone', () => {
    const { enter } = afterCq();
    expect(enter('QQ')).toEqual(['you: QQ?']);
    expect(answersTo('?', enter(''))).toEqual(EVERYONE);
  });

  test('after a whole call that fits nobody, ? brings everyone', () => {
    const { enter } = afterCq();
    expect(enter('ZS9QQQ')).toEqual(['you: ZS9QQQ 5NN']);
    expect(answersTo('?', enter('?'))).toEqual(EVERYONE);
  });

  test('QRS stretches the gaps of those who answer it, for good', () => {
    const { enter, run } = afterCq();
    enter('DL1XYC');
    ['QRS', '', 'CQ'].forEach((typed) => enter(typed));
    const [other, , slowed] = run().results.map((caller) =>
      sendsOf(caller).map(({ startMs, endMs }) => Math.round(endMs - startMs)),
    );
    const at = (wpm) => Math.round(sendLengthMs('DL1XYZ', 20, wpm));
    expect(slowed[0]).toBe(at(20));
    expect(slowed.slice(2)).toEqual(Array(3).fill(at(40 / 3)));
    expect(other).toEqual([other[0], other[0]]);
  });
});

describe('a contact', () => {
  test('with K7AA and K7AB calling, K7AA brings only K7AA, and then a newcomer joins', () => {
    const { enter, run, driver } = afterCq([...CALLS, 'F5NEW'], { callers: 3 });
    const heard = enter('K7AA');
    expect(heard.slice(0, 2)).toEqual(['you: K7AA 5NN', 'K7AA: R 5NN TU']);
    expect(answersTo('TU', heard.slice(2))).toEqual(
      calling('K7AB', 'DL1XYZ', 'F5NEW'),
    );
    expect(run().onAir.contacts).toMatchObject([
      { call: 'K7AA', result: 'good' },
    ]);
    expect(driver.takeVerdicts()).toEqual([
      { text: 'K7AA', kind: 'copied', points: 1 },
    ]);
  });

  test('a corrected call is logged as good, but not as a first try, and is a confusion', () => {
    const { enter, run } = afterCq();
    expect(enter('DL1XYC')).toEqual(['you: DL1XYC 5NN', 'DL1XYZ: DE DL1XYZ']);
    expect(enter('')).toEqual(['you: AGN', 'DL1XYZ: DL1XYZ']);
    enter('DL1XYZ');
    enter('K7AA');
    expect(accuracyOf(run())).toEqual({ count: 2, outOf: 2, percent: 100 });
    expect(firstTryOf(run())).toEqual({ count: 1, outOf: 2, percent: 50 });
    expect(confusionsIn(run().results)).toEqual([
      { sent: 'Z', typed: 'C', count: 1 },
    ]);
  });

  test('a wrong call still counts when another station was worked in between', () => {
    const { enter, run } = afterCq();
    ['DL1XYC', 'K7AC', 'K7AA', 'K7AB', 'DL1XYZ'].forEach((it) => enter(it));
    expect(run().results.map(({ wrongTexts }) => wrongTexts)).toEqual([
      ['K7AC'],
      [],
      ['DL1XYC'],
    ]);
  });

  test('its transcript runs from the call that you answered to your TU', () => {
    const { enter, run } = afterCq();
    ['K7AA', 'DL', 'DL1XYC', 'DL1XYZ', 'NIL'].forEach((typed) => enter(typed));
    const texts = transcriptsOf(run()).map(({ sends }) =>
      sends.map(({ text }) => text).join(', '),
    );
    expect(texts).toEqual([
      'K7AA, K7AA 5NN, R 5NN TU, TU',
      'DL1XYZ, DL?, DL1XYZ, DL1XYC 5NN, DE DL1XYZ, DL1XYZ 5NN, R 5NN, TU',
      'K7AB, NIL',
    ]);
  });

  test('another call moves it, and CQ drops it', () => {
    const { enter, run, driver } = afterCq();
    enter('K7AA', 100);
    enter('DL1XYC');
    expect(driver.figures.working).toBe('DL1XYC');
    expect(answersTo('CQ N0CALL', enter('CQ'))).toEqual(EVERYONE);
    expect(driver.figures.working).toBeNull();
    expect(run().onAir.contacts).toEqual([]);
  });

  test('it is not lost when the next call is entered during its 5NN TU', () => {
    const { enter, run } = afterCq();
    const heard = enter('K7AA', sendLengthMs('K7AA 5NN', 20) + 700);
    expect(heard.at(-1)).toBe('K7AA: R 5NN TU');
    expect(enter('K7AB').slice(0, 2)).toEqual(['you: TU', 'you: K7AB 5NN']);
    expect(run().total).toBe(2);
  });

  test('a run that ends in mid-contact counts nothing against the operator', () => {
    const { enter, run, driver } = afterCq();
    enter('K7AA');
    enter('DL1XYC', Infinity);
    expect(driver.completion).toBe('timeUp');
    expect([accuracyOf(run()).percent, firstTryOf(run()).percent]).toEqual([
      100, 100,
    ]);
    expect(run().results[2]).toMatchObject({
      status: 'notWorked',
      wrongTexts: [],
    });
  });

  test('the run is complete once the last station has had its TU', () => {
    const { enter, driver } = afterCq(['K7AA']);
    expect(enter('K7AA').at(-1)).toBe('you: TU');
    expect(driver.completion).toBe('poolExhausted');
  });
});

describe('a contact with a serial number', () => {
  test.each([
    ['DL1XYZ #', 'DL1XYZ TU', { result: 'good' }],
    [
      '#',
      'TU',
      { parts: [{ typed: 'DL1XYC', right: false }, { right: true }] },
    ],
    [
      'DL1XYZ 9999',
      'DL1XYZ TU',
      { parts: [{ right: true }, { typed: '9999', right: false }] },
    ],
  ])(
    'after a correction, "%s" sends %s and logs %j',
    (typed, message, contact) => {
      const { enter, run, driver } = afterCq(CALLS, { exchange: 'serial' });
      const [yours, theirs] = enter('DL1XYC');
      expect(yours).toBe('you: DL1XYC 5NN TT1');
      const [, number] = /: DE DL1XYZ .* (\S+)$/.exec(theirs);
      expect(answersTo(message, enter(typed.replace('#', number)))).toEqual(
        calling('K7AA', 'K7AB'),
      );
      expect(run().onAir.contacts).toMatchObject([
        { call: 'DL1XYZ', ...contact },
      ]);
      expect(driver.game.preview('K7AA').message).toBe('K7AA 5NN TT2');
    },
  );

  test('the CSV tells a busted station from one given up and one not worked', () => {
    const { enter, run } = afterCq(CALLS, { exchange: 'serial' });
    ['K7AA', '9999', 'AB', 'NIL'].forEach((typed) => enter(typed));
    const rows = callerRows({ ...run(), startedAt: '' }, new Map());
    const column = (name) =>
      rows.map((row) => row[CALLER_HEADER.indexOf(name)]);
    expect(column('result')).toEqual(['busted', 'given up', 'not worked']);
    expect(column('exchange_typed')).toEqual(['9999', null, null]);
  });
});

test.each([
  ['the station being worked', ['DL1XYC', 'AGN'], 'DL1XYZ'],
  ['the last to answer', ['AB?'], 'K7AB'],
])(
  'NIL sends away %s, shows its call and counts it as missed',
  (_, before, call) => {
    const { enter, run, driver } = afterCq();
    before.forEach((typed) => enter(typed));
    expect(answersTo('NIL', enter('NIL'))).toEqual(
      calling(...CALLS.filter((each) => each !== call)),
    );
    expect(driver.takeVerdicts()).toEqual([{ text: call, kind: 'givenUp' }]);
    expect(
      run().results.filter(({ status }) => status === 'missed'),
    ).toMatchObject([{ call }]);
  },
);

test('with nobody in the pile having answered last, NIL sends away the longest waiting', () => {
  const { enter, run } = afterCq();
  ['DL1XYZ', 'NIL'].forEach((typed) => enter(typed, 9500));
  expect(run().onAir.contacts.map(({ call }) => call)).toEqual([
    'DL1XYZ',
    'K7AA',
  ]);
});

describe('your sending', () => {
  test('begins 60 ms after Enter, or a word gap after your last message', () => {
    const { enter, run } = afterCq();
    enter('K7', 100);
    enter('DL');
    const [, first, second] = ownSendsOf(run());
    expect(first.startMs).toBe(20_060);
    expect(second.startMs).toBe(Math.ceil(first.endMs + wordGapMs(20)));
  });

  test('leaves a word gap between their TU and yours', () => {
    const { enter, run } = afterCq();
    enter('K7AA');
    const [theirs, yours] = transcriptsOf(run())[0].sends.slice(-2);
    expect(yours.startMs - theirs.endMs).toBeCloseTo(wordGapMs(20), -0.5);
  });

  test('holding Enter queues one message ahead, and logs no more', () => {
    const { enter, listen, run } = afterCq();
    const heard = Array.from({ length: 20 }, () => enter('', 30)).flat();
    expect(
      [...heard, ...listen()].filter((it) => it === 'you: ?'),
    ).toHaveLength(2);
    expect(run().log).toHaveLength(2);
  });

  test('a call takes the place of a ? that waits, but a third message is refused', () => {
    const { enter, listen, driver } = afterCq();
    ['', '', 'K7AA'].forEach((typed) => enter(typed, 100));
    expect(driver.game.preview('QRS')).toEqual({ to: 'refuse', why: 'busy' });
    expect(listen().slice(0, 2)).toEqual(['you: K7AA 5NN', 'K7AA: R 5NN TU']);
  });

  test('text that cannot be keyed is neither sent nor logged', () => {
    const { enter, run } = afterCq();
    expect(enter('K7AA!')).toEqual([]);
    expect(run().log).toEqual([]);
  });

  test.each([
    [59, ['K7AA: K7AA', 'you: QQ?']],
    [60, ['you: QQ?']],
  ])('entered %i ms before a call is due, it gives %j', (beforeMs, heard) => {
    const { enter, listen, driver } = operate(['K7AA']);
    listen(driver.forecast(20_000)[1].startMs - beforeMs);
    expect(enter('QQ')).toEqual(heard);
  });
});
