import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';

import * as rules from '@/constants/rules';
import { IMPAIRMENTS } from '@/constants/settings';
import { listOfGroups } from '@/core/calls/callList';
import { driverOf, versionOf } from '@/core/kinds';
import { upTo } from '@/core/numbers';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { mainsLoop } from '@/core/signal/hum';
import { fullStrength } from '@/core/signal/loudness';
import { noiseLoop, noiseRms } from '@/core/signal/noise';
import { PLAIN_STATION } from '@/core/signal/plainStation';
import { shapeSend } from '@/core/signal/shape';
import { crashIn } from '@/core/signal/static';

import { sendAt } from './send';

const LEVELS = [0, 1, 2, 3];
const CENTRES_HZ = [450, 750, 900];
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const LIST = listOfGroups(
  'fixture',
  [
    { weight: 1, stem: 'K1A' },
    { weight: 2, stem: 'DL5XY' },
    { weight: 1, stem: 'F/G4' },
    { weight: 3, stem: 'W9ZQ' },
  ].map(({ weight, stem }) => ({
    weight,
    callLength: stem.length + 1,
    calls: LETTERS.map((letter) => stem + letter).join(''),
  })),
);

const digest = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 12);

/** Sums keep every value in play, and hide the last bit of any one of them. */
function outline(values = []) {
  let [weighted, energy] = [0, 0];
  values.forEach((value, i) => {
    weighted += value * (1 + (i % 7));
    energy += value * value;
  });
  return [values.length, weighted.toFixed(2), energy.toPrecision(6)];
}

const settingsWith = (changes) => ({
  ...DEFAULT_RUN_SETTINGS,
  runLengthSec: 90,
  ...changes,
  // Release 1.1, which pinned these, gave a Ladder five repeats in place of unlimited ones.
  ...(changes.mode === 'ladder' && { repeats: changes.repeats ?? 5 }),
});

/** Enough callers to draw each kind of key, and each side of every chance. */
function signals(changes) {
  return digest(
    upTo(40).map((seed) => {
      const station = { ...PLAIN_STATION, call: 'K5/Q', wpm: 40, seed };
      const send = sendAt({ ...station, ...changes }, 1000 * seed);
      const shape = shapeSend(send, settingsWith(changes));
      const curves = [shape.gain.values, shape.frequency?.values];
      return [shape.pitchHz, ...curves.map(outline)];
    }),
  );
}

const crashes = (level) =>
  digest(
    upTo(300).map((slot) => {
      const crash = crashIn(slot, 1, level, 1);
      return crash && [crash.startMs, crash.stepMs, outline(crash.values)];
    }),
  );

/** A run by a model that copies, slips by up to three letters, idles and stalls. */
function played(changes, algoVersion = rules.ALGO_VERSION) {
  const settings = settingsWith(changes);
  const driver = driverOf({
    settings,
    algoVersion,
    seed: 5,
    pool: LIST.pool(5, settings),
  });
  for (let turn = 1; !driver.completion; turn++) {
    driver.advanceTo(turn * 1310);
    const call = driver.active[turn % 3]?.call ?? '';
    const idle = turn % 40 > 22;
    if (!idle) driver.enter(call + '/'.repeat(Math.max(0, (turn % 7) - 3)));
    if (turn === 20) driver.hold({ fromMs: 29_000, toMs: 33_000 });
  }
  const { results, entries, rungs, total, endedAtMs } = driver.tally();
  const course = digest([
    results.map((each) => [
      [each.call, each.wpm, each.pitchHz, each.gainDb, each.pan, each.seed],
      [each.sends, each.cutOff, each.wrongAttempts, each.points],
    ]),
    entries.map(({ match, call }) => [match, call]),
    rungs.map(({ atMs, wpm }) => [atMs, wpm]),
  ]);
  return `${results.length} callers, ${total} points, ${endedAtMs} ms, ${course}`;
}

/** How near the end of a tape a send may end, in whole milliseconds. */
const tapeMarginMs = () =>
  upTo(100).find((marginMs) => {
    const ditMs = 60_000 - rules.FIRST_KEY_DOWN_MS - marginMs - 0.5;
    const driver = driverOf({
      settings: settingsWith({ mode: 'tape', callers: 1, runLengthSec: 60 }),
      seed: 1,
      pool: (turn) => [{ call: 'E', wpm: 1200 / ditMs }][turn],
    });
    return driver.forecast(1000).length > 0;
  });

const RUNS = [
  {},
  { callers: 1, baseWpm: 10, repeats: 1 },
  { callers: 10, baseWpm: 50, repeats: null, pitchSpreadHz: 300 },
  ...IMPAIRMENTS.map((name, i) => ({ [name]: 1 + (i % 3) })),
  { speedSpread: 3 },
  { strengthSpreadDb: 6 },
  { farnsworthWpm: 12 },
  { longestCall: 5 },
  { noPortables: true },
  { mode: 'ladder', callers: 1, repeats: 1 },
  { mode: 'ladder', callers: 5, repeats: 2, baseWpm: 50 },
  { mode: 'ladder', repeats: null, baseWpm: 10 },
  { mode: 'tape', callers: 8, repeats: 2, baseWpm: 34 },
];

/** The rules' constants that decide how hard a run is. */
const CONSTANTS = `CALLER_WPM CALLER_GAIN_DB PITCH_HZ PITCH_SEPARATION_HZ
  WIDEST_PAN LEAD_IN_MS FIRST_KEY_DOWN_MS BEGUN_WITHIN_MS FIRST_SENDS_WITHIN_MS
  LISTENING_PAUSE_MS LAST_PAUSE_MS REPLACEMENT_GAP_MS CUT_OFF_WITHIN_MS
  AFTER_TAPE_MS NEAR_MISS_DISTANCE CALL_LENGTH MAX_ENTRIES`.split(/\s+/);

const line = (name, value) => `${name}: ${value}`;

// If this fails, difficulty has changed: raise ALGO_VERSION, which pins a new
// file. Never change a line in the file of a released version.
test('every level, constant, option and mode is as hard as in this version', async () => {
  const lines = [
    ...CONSTANTS.map((name) => line(name, JSON.stringify({ ...rules }[name]))),
    line('margin at the end of a tape', tapeMarginMs()),
    line('loudness alone', fullStrength(settingsWith({ callers: 1 }))),
    ...LEVELS.flatMap((level) => [
      ...IMPAIRMENTS.filter((name) => name !== 'noise').map((name) =>
        line(`${name} ${level}`, signals({ [name]: level })),
      ),
      line(
        `fist ${level} with Farnsworth spacing`,
        signals({ fist: level, farnsworthWpm: 25 }),
      ),
      line(`noise ${level}`, noiseRms(level).toFixed(6)),
      line(`static ${level}`, crashes(level)),
      line(
        `loudness among six callers at ${level}`,
        fullStrength(
          settingsWith({ callers: 6, qsb: level, noise: level, hum: level }),
        ).toFixed(6),
      ),
    ]),
    ...CENTRES_HZ.flatMap((toneCentreHz) => [
      line(`pitch at ${toneCentreHz} Hz`, signals({ toneCentreHz, chirp: 1 })),
      line(
        `receiver filter at ${toneCentreHz} Hz`,
        digest(outline(noiseLoop(8000, { toneCentreHz }))),
      ),
      line(
        `mains hum at ${toneCentreHz} Hz`,
        digest(
          LEVELS.flatMap((hum) =>
            upTo(4).map((seed) =>
              outline(
                mainsLoop(8000, seed, { hum, toneCentreHz }).map(
                  (v) => 1e4 * Math.abs(v),
                ),
              ),
            ),
          ),
        ),
      ),
    ]),
    ...RUNS.map((changes) => line(JSON.stringify(changes), played(changes))),
  ];
  await expect(`${lines.join('\n')}\n`).toMatchFileSnapshot(
    `pinned/difficulty${rules.ALGO_VERSION}.txt`,
  );
});

// If this fails, give the Ladder a new version of its rules.
test('the Ladder is as hard as in its present version', async () => {
  const version = versionOf({ mode: 'ladder' });
  const lines = RUNS.filter(({ mode }) => mode === 'ladder').map((changes) =>
    line(JSON.stringify(changes), played(changes, version)),
  );
  await expect(`${lines.join('\n')}\n`).toMatchFileSnapshot(
    `pinned/ladder${version}.txt`,
  );
});
