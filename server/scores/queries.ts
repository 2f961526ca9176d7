import * as z from 'zod';

import { ALGO_VERSION } from '@/constants/rules';
import {
  MAX_RUN_IDS,
  PAGE_SIZE,
  submissionSchema,
  WPM_BANDS,
} from '@/core/api/scores';
import { setupSchema } from '@/core/settings';

import { withoutBlanks } from '../withoutBlanks';

const numeric = (schema: z.ZodType<number, number>) =>
  z.coerce.number().pipe(schema);

const querySchema = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess(withoutBlanks, z.object(shape));

const page = {
  limit: numeric(z.int().min(1))
    .transform((limit) => Math.min(limit, PAGE_SIZE.max))
    .default(PAGE_SIZE.initial),
  offset: numeric(z.int32().min(0)).default(0),
};

/** The query string of `GET /me/scores`. */
export const pageSchema = querySchema(page);

/** The query string of a tape's board. */
export const tapePageSchema = querySchema({
  ...page,
  unranked: z.stringbool().default(false),
});
export type TapeBoardRange = z.infer<typeof tapePageSchema>;

/** The filters of `GET /scores` and `GET /me/rank`. */
export const filterSchema = querySchema({
  algoVersion: numeric(z.int32().min(1)).default(ALGO_VERSION),
  callers: numeric(setupSchema.shape.callers).optional(),
  wpmBand: z.enum(WPM_BANDS).optional(),
  runLengthSec: numeric(setupSchema.shape.runLengthSec).optional(),
  setupSignature: submissionSchema.shape.setupSignature.optional(),
  replayed: z.stringbool().default(false),
  best: z.stringbool().default(false),
});
export type Filter = z.infer<typeof filterSchema>;

/** The query string of `GET /me/runs`. */
export const runIdsSchema = querySchema({
  runIds: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(submissionSchema.shape.runId).max(MAX_RUN_IDS)),
});
