import * as fc from 'fast-check';

import { IMPAIRMENTS, RANGES } from '@/constants/settings';
import { DEFAULT_SETTINGS } from '@/core/settings';

export const within = ({ min, max, step = 1 }) =>
  fc.integer({ min: 0, max: (max - min) / step }).map((i) => min + i * step);

export const anySeed = fc.integer({ min: 0, max: 2 ** 32 - 1 });

export const anySettings = fc
  .record({
    callers: within(RANGES.callers),
    baseWpm: within(RANGES.baseWpm),
    runLengthSec: within(RANGES.runLengthSec),
    repeats: fc.option(within(RANGES.repeats)),
    pitchSpreadHz: within(RANGES.pitchSpreadHz),
    binaural: fc.boolean(),
    ...Object.fromEntries(
      IMPAIRMENTS.map((name) => [name, within(RANGES.level)]),
    ),
  })
  .map((chosen) => ({ ...DEFAULT_SETTINGS, ...chosen }));

export const anyCall = fc.stringMatching(/^[A-Z0-9/]{3,10}$/);
