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
  .extend({
    wrongEntries: z.int(),
    /** A later hearing is not ranked, and is listed after all that are. */
    heardBefore: z.boolean(),
  });
export type TapeScore = z.infer<typeof tapeScoreSchema>;

/** The rank of the row at this index of a board. A later hearing has none. */
export const rankAt = (
  { heardBefore }: TapeScore,
  index: number,
): number | null => (heardBefore ? null : index + 1);

/** `GET /tapes/:code`: how many rows of each kind the tape's board has. */
export const tapeBoardSizeSchema = z.object({
  ranked: z.int(),
  unranked: z.int(),
});
export type TapeBoardSize = z.infer<typeof tapeBoardSizeSchema>;

/** With fewer ranked rows than this, the counts would be one operator's copy. */
export const FEWEST_TO_COUNT = 2;

/** `GET /tapes/:code/copies`: how many of the ranked operators copied each call. */
export const tapeCopiesSchema = z.object({
  ranked: z.int(),
  /** Every call in the tape's order, or null while too few are ranked. */
  calls: z.array(z.object({ call: z.string(), copies: z.int() })).nullable(),
});
export type TapeCopies = z.infer<typeof tapeCopiesSchema>;

/** The reply of `GET /me/tapes/:code`. */
export const ownTapeSchema = z.object({
  /** The user's row. While there is one, no other run can be handed in. */
  own: z
    .object({
      /** Null for a later hearing. */
      rank: z.int().nullable(),
      score: tapeScoreSchema,
      /** How many other operators are ranked. */
      others: z.int(),
      /** How many of them copied each call. A call that none did is left out. */
      copies: z.record(z.string(), z.int()),
    })
    .nullable(),
  /** Present if the user's row was deleted, so that a new one is not ranked. */
  removed: z.literal(true).optional(),
});
export type OwnTape = z.infer<typeof ownTapeSchema>;
