import { expect, test } from 'vitest';

import { multimon } from './multimon';
import { solo } from './takes';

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
