import * as z from 'zod';

/** The body of every error reply. */
export const errorBodySchema = z.object({ message: z.string() });
