import * as z from 'zod';

import { MODE_NAMES } from '@/constants/settings';

// These say only what kind of value each setting is. They know nothing of the
// sliders' ranges, so narrowing a range never makes a stored run unreadable.

export const count = z.int().min(0);
const positive = z.int().positive();

export const storedFullSetup = z.object({
  callers: positive,
  baseWpm: positive,
  runLengthSec: positive,
  repeats: positive.nullable(),
  fist: count,
  chirp: count,
  clicks: count,
  hum: count,
  qsb: count,
  noise: count,
  mode: z.enum(MODE_NAMES),
  speedSpread: count,
  strengthSpreadDb: count,
  farnsworthWpm: positive.nullable(),
  callSource: z.union([
    z.enum(['bundled', 'weakSpots']),
    z.templateLiteral(['list:', z.string()]),
  ]),
  longestCall: positive.nullable(),
  noPortables: z.boolean(),
  tape: z.string().nullable(),
});

export const storedRunSettings = storedFullSetup.extend({
  pitchSpreadHz: positive,
  binaural: z.boolean(),
  toneCentreHz: positive,
  resultTones: z.boolean(),
  keepEarphonesAwake: z.boolean(),
});
