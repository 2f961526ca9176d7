import * as z from 'zod';

import type { GroupSummary, RunSummary } from '@/core/bests/group';

import { count, storedFullSetup } from './setupRow';

/** A row that is marked as unsealed does not pass, so its group is rebuilt. */
export const bestRow: z.ZodType<GroupSummary> = z
  .object({
    unsealed: z.literal(false).optional(),
    algoVersion: count,
    setupSignature: z.string(),
    setup: storedFullSetup.nullable(),
    best: z
      .object({
        id: z.string(),
        startedAt: z.iso.datetime(),
        total: z.number(),
        ranked: z.boolean(),
        binaural: z.boolean(),
        pitchSpreadHz: z.number(),
      })
      .nullable(),
    runCount: count,
    lastPlayedAt: z.iso.datetime().nullable(),
    damaged: count,
    newer: count,
  })
  .transform(({ unsealed, ...summary }) => summary);

type SummaryRow = [
  id: string,
  startedAt: string,
  total: number | null,
  ranked: boolean,
  binaural: boolean,
  pitchSpreadHz: number,
];

/** A setup's page checks thousands of these, and a zod tuple is far slower. */
const isSummaryRow = (row: unknown): row is SummaryRow =>
  Array.isArray(row) &&
  typeof row[0] === 'string' &&
  typeof row[1] === 'string' &&
  (typeof row[2] === 'number' || row[2] === null) &&
  typeof row[3] === 'boolean' &&
  typeof row[4] === 'boolean' &&
  typeof row[5] === 'number';

export const pageRow: z.ZodType<RunSummary[]> = z
  .object({
    runs: z.custom<SummaryRow[]>(
      (runs) => Array.isArray(runs) && runs.every(isSummaryRow),
    ),
  })
  .transform(({ runs }) =>
    runs.map((row) => ({
      id: row[0],
      startedAt: row[1],
      total: row[2],
      ranked: row[3],
      binaural: row[4],
      pitchSpreadHz: row[5],
    })),
  );

export const packPage = (
  runs: readonly RunSummary[],
): { runs: SummaryRow[] } => ({
  runs: runs.map((run) => [
    run.id,
    run.startedAt,
    run.total,
    run.ranked,
    run.binaural,
    run.pitchSpreadHz,
  ]),
});
