import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';

import { ALGO_VERSION } from '@/constants/rules';
import { driverOf } from '@/core/kinds';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { noiseRms } from '@/core/signal/noise';
import { shapeSend } from '@/core/signal/shape';

import { weightedPool } from './pool';
import { sendsOf } from './send';

const FIXTURE = [
  { weight: 1, callLength: 4, calls: 'K1ARN5TJG4BPW0UAS53RYT6W9A1AJA1Z' },
  { weight: 3, callLength: 6, calls: 'DL1ABCOH2XYZVE3NEAPY2KQRZL4MNOF5/K1A' },
];

const HARD = {
  callers: 6,
  baseWpm: 38,
  repeats: 2,
  fist: 3,
  chirp: 1,
  clicks: 2,
  hum: 2,
  qsb: 3,
  noise: 1,
};

function describeRun(seed, changes) {
  const settings = { ...DEFAULT_SETTINGS, runLengthSec: 60, ...changes };
  const driver = driverOf({
    settings,
    seed,
    pool: weightedPool(FIXTURE, seed),
  });
  for (let turn = 1; !driver.completion; turn++) {
    driver.advanceTo(turn * 2900);
    const call = driver.active[0]?.call ?? '';
    driver.enter(turn % 3 ? call : call.slice(1));
  }
  const { results, durationSec, basePoints, challengePoints, total } =
    driver.tally();
  const totals = { durationSec, basePoints, challengePoints, total };
  const lines = results.map((caller) => {
    const { gain, frequency } = shapeSend(sendsOf(caller)[0], settings);
    const rounded = [...gain.values, ...(frequency?.values ?? [])].map((v) =>
      v.toFixed(2),
    );
    const signal = createHash('sha256')
      .update(rounded.join())
      .digest('hex')
      .slice(0, 8);
    const { call, wpm, pitchHz, gainDb, pan, sends, points } = caller;
    return `${call} ${wpm} WPM ${pitchHz} Hz ${gainDb} dB pan ${pan} at ${sends} signal ${signal}: ${points}`;
  });
  return [
    `seed ${seed} ${JSON.stringify(totals)} noise ${noiseRms(settings.noise).toFixed(4)}`,
    ...lines,
    '',
  ];
}

// If this fails, the rules have changed: give them a new version, which pins a
// new file. Never rewrite the file of a released version.
test('fixed seeds give the callers, timing, signals and points of this version', async () => {
  const runs = [
    describeRun(1, {}),
    describeRun(2, HARD),
    describeRun(3, { callers: 10, pitchSpreadHz: 300, baseWpm: 10 }),
  ];
  await expect(runs.flat().join('\n')).toMatchFileSnapshot(
    `pinned/algoVersion${ALGO_VERSION}.txt`,
  );
});
