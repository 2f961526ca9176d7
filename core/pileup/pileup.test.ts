import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { sendLengthMs } from '@/core/morse/timing';
import { copyRate } from '@/core/review/figures';
import { scripted } from '@/core/testing/scripted';

const FIRST_MS = 166;
const endOfFirst = (call) => FIRST_MS + sendLengthMs(call, 20);

function at(driver, ms) {
  driver.advanceTo(ms);
  return driver;
}

describe('a copy', () => {
  test('acceptance 3: scores at once, and the caller finishes its send and no more', () => {
    const driver = at(scripted(['K1ABC'], { repeats: null }), 500);
    expect(driver.enter('K1ABC')).toEqual([
      { text: 'K1ABC', kind: 'copied', points: 20 },
    ]);
    expect(at(driver, endOfFirst('K1ABC') - 1).active).toMatchObject([
      { state: 'finishing' },
    ]);
    expect(driver.forecast(60_000)).toHaveLength(1);
    expect(at(driver, endOfFirst('K1ABC')).completion).toBe('poolExhausted');
  });

  test('of a waiting caller ends it at once', () => {
    const driver = at(scripted(['K1ABC']), endOfFirst('K1ABC') + 100);
    driver.enter('K1ABC');
    expect([driver.active, driver.forecast(60_000)]).toEqual([[], []]);
  });

  test('leaves a send that is due within 50 ms to play', () => {
    const second = scripted(['K1ABC']).forecast(10_000)[1];
    const driver = at(scripted(['K1ABC']), second.startMs - 40);
    driver.enter('K1ABC');
    expect(driver.forecast(60_000)).toMatchObject([
      { startMs: second.startMs },
    ]);
  });

  test('is possible for 4 s after a single send, and then too late', () => {
    const late = (ms) =>
      at(
        scripted(['K1ABC', 'W9XYZ/QRP'], { repeats: 1 }),
        endOfFirst('K1ABC') + ms,
      ).enter('K1ABC')[0];
    expect([late(3999).kind, late(4000).kind]).toEqual(['copied', 'tooLate']);
  });

  test('counts once', () => {
    const driver = at(scripted(['K1ABC', 'W9XYZ']), 500);
    driver.enter('K1ABC');
    expect(driver.enter('K1ABC')).toMatchObject([{ kind: 'alreadyCopied' }]);
    expect(at(driver, 9000).enter('K1ABC')).toMatchObject([
      { kind: 'alreadyCopied' },
    ]);
    expect(driver.figures.score).toBe(22);
  });

  test("is multiplied by the pileup's own active count, itself included", () => {
    const driver = at(scripted(['K1ABC', 'W9XYZ', 'G4XX']), FIRST_MS - 60);
    const points = driver.enter('K1ABC W9XYZ G4XX').map((each) => each.points);
    expect(points).toEqual([24, 22, 20]);
  });
});

describe('typing', () => {
  test.each([
    ' ea8/dk0ax ',
    'EA8 / DK 0AX',
    'ea8/dkøax',
    'EA8/DKØAX\n',
    'ＥＡ８／ＤＫ０ＡＸ',
  ])('%j copies EA8/DK0AX', (typed) =>
    expect(scripted(['EA8/DK0AX']).enter(typed)[0].kind).toBe('copied'),
  );

  test('the letter O is not zero', () => {
    expect(scripted(['DK0AX']).enter('DKOAX')[0].kind).toBe('noMatch');
  });

  test('an empty entry does nothing', () => {
    expect(scripted(['K1A']).enter('  ')).toEqual([]);
  });

  test.each([
    ['K1ABD', [1, 0]],
    ['K1ABX', [1, 0]],
    ['K1AXE', [0, 1]],
    ['K1A', [1, 0]],
    ['K1', [0, 0]],
  ])(
    '%s is a wrong attempt on the closest caller within 2, the lowest id on a tie',
    (typed, attempts) => {
      const driver = at(scripted(['K1ABC', 'K1ABE']), 2000);
      expect(driver.enter(typed)).toMatchObject([{ kind: 'noMatch' }]);
      expect(driver.tally().results.map((each) => each.wrongAttempts)).toEqual(
        attempts,
      );
    },
  );

  test('a copied call is never a wrong attempt on its neighbour', () => {
    const driver = at(scripted(['K1ABC', 'K1ABE']), 2000);
    ['K1ABC', 'K1ABC'].forEach((text) => driver.enter(text));
    expect(driver.tally().results[1].wrongAttempts).toBe(0);
  });

  test('anything at all leaves the run going', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (typed) => {
        const driver = at(scripted(['K1ABC']), 500);
        driver.enter(typed);
        expect([driver.completion, driver.figures.score]).toEqual([null, 0]);
      }),
    );
  });
});

describe('the end of a run', () => {
  test('time-out stops input', () => {
    const driver = at(
      scripted(['K1ABC'], { repeats: null, runLengthSec: 60 }),
      70_000,
    );
    expect([driver.completion, driver.enter('K1ABC')]).toEqual(['timeUp', []]);
    expect(driver.tally()).toMatchObject({
      durationSec: 60,
      results: [{ status: 'missed', points: 0, cutOff: false }],
    });
  });

  test('callers never heard are left out, and one cut off costs no accuracy', () => {
    const { results } = at(scripted(['K1ABC', 'W9XYZ']), FIRST_MS + 1).tally();
    expect(results).toMatchObject([
      { call: 'K1ABC', status: 'missed', cutOff: true },
    ]);
    expect(copyRate(results)).toEqual({ copied: 0, heard: 0, percent: null });
  });
});

test('a send that the audio was too late for moves whole, in the record too', () => {
  const planned = scripted(['K1ABC']).forecast(10_000)[1].startMs;
  const driver = scripted(['K1ABC']);
  driver.hold({ fromMs: planned - 100, toMs: planned + 400 });
  expect(at(driver, planned + 600).tally().results[0].sends).toEqual([
    FIRST_MS,
    planned + 500,
  ]);
});

test.each([
  [2999, true],
  [3001, false],
])(
  'a caller whose first send ended %i ms before the run is cut off: %s',
  (ms, cutOff) => {
    const runLengthSec = (endOfFirst('K1ABC') + ms) / 1000;
    const driver = at(scripted(['K1ABC'], { runLengthSec }), Infinity);
    expect(driver.tally().results).toMatchObject([
      { status: 'missed', cutOff },
    ]);
  },
);

test.each([
  ['k1abc w2xyz', ['K1ABC', 'W2XYZ']],
  ['K1A BC', ['K1ABC']],
  ['DL1 ABC', ['DL1ABC']],
  ['K1ABC QRZ', ['K1ABC', 'QRZ']],
  ['K1ABC K', ['K1ABC', 'K']],
])('%j is entered as %j', (typed, texts) => {
  const driver = at(scripted(['K1ABC', 'W2XYZ', 'DL1ABC']), 2000);
  expect(driver.enter(typed).map(({ text }) => text)).toEqual(texts);
});

test('every entry is kept, with what it came to', () => {
  const driver = at(
    scripted(['K1ABC', 'W9XYZ/QRP', 'G4XX'], { repeats: 1 }),
    2000,
  );
  driver.enter('G4XY G4XX G4XX QRZ');
  at(driver, endOfFirst('K1ABC') + 4000).enter('K1ABC');
  expect(
    driver.tally().entries.map(({ text, match, call }) => [text, match, call]),
  ).toEqual([
    ['G4XY', 'near', 'G4XX'],
    ['G4XX', 'copied', 'G4XX'],
    ['G4XX', 'alreadyCopied', 'G4XX'],
    ['QRZ', 'unknown', null],
    ['K1ABC', 'tooLate', 'K1ABC'],
  ]);
});
