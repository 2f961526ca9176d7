import * as z from 'zod';

import { CALLER_GAIN_DB, CALLER_WPM } from '@/constants/rules';
import { tidyCall } from '@/core/callsign';
import { SENDABLE } from '@/core/morse/timing';
import { DEFAULT_SETTINGS, settingsSchema } from '@/core/settings';

const MAX_SECONDS = 900;

const callerSchema = z.strictObject({
  call: z
    .string()
    .overwrite(tidyCall)
    .max(20)
    .regex(SENDABLE, 'A call holds only A-Z, 0-9 and /'),
  wpm: z.number().min(CALLER_WPM.min).max(CALLER_WPM.max).exactOptional(),
  pitchHz: z.number().min(100).max(3000).exactOptional(),
  gainDb: z.number().min(-60).max(CALLER_GAIN_DB.max).exactOptional(),
  pan: z.number().min(-1).max(1).exactOptional(),
});

export const sceneSchema = z.strictObject({
  seconds: z.number().positive().max(MAX_SECONDS),
  seed: z.int().default(1),
  settings: z
    .strictObject(settingsSchema.shape)
    .partial()
    .default({})
    .transform((given) => ({ ...DEFAULT_SETTINGS, ...given })),
  callers: z
    .array(callerSchema)
    .refine(
      (all) => new Set(all.map(({ call }) => call)).size === all.length,
      'No call may appear twice',
    )
    .optional(),
  entries: z
    .array(z.strictObject({ atMs: z.number().min(0), text: z.string() }))
    .default([]),
});
export type Scene = z.output<typeof sceneSchema>;
