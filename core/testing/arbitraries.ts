import * as fc from 'fast-check';

import { IMPAIRMENTS, LEVEL, SETTINGS } from '@/constants/settings';
import { DEFAULT_SETTINGS } from '@/core/settings';

export const within = ({ min, max, step = 1 }) =>
  fc.integer({ min: 0, max: (max - min) / step }).map((i) => min + i * step);

export const anySeed = fc.integer({ min: 0, max: 2 ** 32 - 1 });

export const anySettings = fc
  .record({
    callers: within(SETTINGS.callers),
    baseWpm: within(SETTINGS.baseWpm),
    runLengthSec: within(SETTINGS.runLengthSec),
    repeats: fc.option(within(SETTINGS.repeats)),
    pitchSpreadHz: within(SETTINGS.pitchSpreadHz),
    binaural: fc.boolean(),
    ...Object.fromEntries(IMPAIRMENTS.map((name) => [name, within(LEVEL)])),
  })
  .map((chosen) => ({ ...DEFAULT_SETTINGS, ...chosen }));

export const anyCall = fc.stringMatching(/^[A-Z0-9/]{3,10}$/);
