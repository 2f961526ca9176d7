import * as z from 'zod';

import type { RunSummary, GroupSummary } from '@/core/bests/group';
import { DEFAULT_OPTIONS, setupSchema } from '@/core/settings';

export const bestRow: z.ZodType<GroupSummary> = z.object({
  algoVersion: z.number(),
  setupSignature: z.string(),
  setup: setupSchema
    .loose()
    .transform((setup) => ({ ...DEFAULT_OPTIONS, ...setup }))
    .nullable(),
  best: z
    .object({
      id: z.string(),
      startedAt: z.iso.datetime(),
      total: z.number(),
      binaural: z.boolean(),
      pitchSpreadHz: z.number(),
    })
    .nullable(),
  runCount: z.number(),
  lastPlayedAt: z.iso.datetime().nullable(),
  damaged: z.number(),
  newer: z.number(),
});

const summaryRow = z.tuple([
  z.string(), // id
  z.iso.datetime(), // startedAt
  z.number().nullable(), // total
  z.boolean(), // binaural
  z.number(), // pitchSpreadHz
]);

export const indexRow: z.ZodType<RunSummary[]> = z
  .object({ runs: z.array(summaryRow) })
  .transform(({ runs }) =>
    runs.map(([id, startedAt, total, binaural, pitchSpreadHz]) => ({
      id,
      startedAt,
      total,
      binaural,
      pitchSpreadHz,
    })),
  );

export const packIndex = (
  runs: readonly RunSummary[],
): { runs: z.infer<typeof summaryRow>[] } => ({
  runs: runs.map((run) => [
    run.id,
    run.startedAt,
    run.total,
    run.binaural,
    run.pitchSpreadHz,
  ]),
});
