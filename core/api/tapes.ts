import * as z from 'zod';

import { scoreSchema } from './scores';

/** A row of `GET /tapes/:code/scores`. Its total is the number of calls copied. */
export const tapeScoreSchema = scoreSchema
  .pick({
    id: true,
    userId: true,
    callsign: true,
    total: true,
    createdAt: true,
  })
  .extend({ wrongEntries: z.int() });
export type TapeScore = z.infer<typeof tapeScoreSchema>;

/** `GET /me/tapes/:code`. It is null until the user has a score on the tape. */
export const ownTapeSchema = z.object({
  own: z
    .object({
      rank: z.int(),
      score: tapeScoreSchema,
      /** How many other operators are on the board. */
      others: z.int(),
      /** How many of them copied each call. A call that none did is left out. */
      copies: z.record(z.string(), z.int()),
    })
    .nullable(),
});
export type OwnTape = z.infer<typeof ownTapeSchema>;
