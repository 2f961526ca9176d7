import * as z from 'zod';

/** The body of every error reply. */
export const refusalSchema = z.object({ message: z.string() });
