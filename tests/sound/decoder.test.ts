import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

import { wavBytes } from '@/tools/render/wav';

import { solo } from './takes';

/** multimon-ng cannot follow fast code, so that is slowed to 20 WPM for it. */
function multimon(take) {
  const speed = String(Math.min(1, 20 / take.wpm));
  const dit = String(Math.round(1200 / Math.min(20, take.wpm)));
  const raw = execFileSync(
    'sox',
    `-V1 -R -t wav - -t raw -e signed -b 16 -c 1 - gain -6 speed ${speed} rate 22050 norm -3 pad 0.5 3`.split(
      ' ',
    ),
    { input: wavBytes(take), maxBuffer: 2 ** 26 },
  );
  const options = `-q -a MORSE_CW -d ${dit} -g ${dit} -y -t raw -`.split(' ');
  return execFileSync('multimon-ng', options, {
    input: raw,
    encoding: 'utf8',
  }).trim();
}

const CALLS = ['EA8/DK1AX', 'JO0QY/P', 'W9BCF', 'VU2GHI/7', 'ZL3MNR', '4S5T6'];
const SPEEDS = [5, 8, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60];

test.each(
  SPEEDS.flatMap((wpm, i) => [
    ['phone', CALLS[i % CALLS.length], wpm],
    ['web', CALLS[(i + 3) % CALLS.length], wpm],
  ]),
)(
  "multimon-ng reads the %s engine's %s at %i WPM",
  async (engine, call, wpm) => {
    expect(multimon(await solo(engine, { call, wpm }))).toBe(call);
  },
);
