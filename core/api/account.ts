import * as z from 'zod';

import { tidyCall } from '@/core/callsign';

const OWN_CALLSIGN =
  /^(?=.{3,10}$)[A-Z0-9]{1,3}[0-9][A-Z0-9]{0,4}(\/[A-Z0-9]{1,4})?$/;

/** A call with another country's prefix before it, such as EA8/DK1AX. */
const CALL_ABROAD = /^[A-Z0-9]{1,4}\/[A-Z0-9]*[0-9][A-Z]+(\/[A-Z0-9]+)?$/;

const callsignProblem = (callsign: string): string =>
  CALL_ABROAD.test(callsign)
    ? `Enter your home call, ${callsign.split('/')[1]}, without the prefix before the slash.`
    : 'A callsign has 3 to 10 characters and a digit after its prefix, such as K1ABC or DL1XY/P.';

export const profileSchema = z.object({
  callsign: z
    .string('Enter a callsign.')
    .overwrite(tidyCall)
    .regex(OWN_CALLSIGN, {
      error: ({ input }) => callsignProblem(input ?? ''),
    }),
});

const username = z.string('Enter a username.').trim().normalize().toLowerCase();
const password = z
  .string('Enter a password.')
  .normalize()
  .max(200, 'A password has at most 200 characters.');

export const signInSchema = z.object({
  username: username
    .min(1, 'Enter a username.')
    .max(64, 'A username has at most 64 characters.')
    .regex(/^[^\p{C}]*$/u, 'A username cannot hold control characters.'),
  password: password.min(1, 'Enter a password.'),
});

export const signUpSchema = z.object({
  username: signInSchema.shape.username.min(
    3,
    'A username has at least 3 characters.',
  ),
  password: password.min(8, 'A password has at least 8 characters.'),
});
export type Credentials = z.infer<typeof signInSchema>;

/** The body of `PUT /me/password`. */
export const passwordChangeSchema = z.object({
  password: signInSchema.shape.password,
  newPassword: signUpSchema.shape.password,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/**
 * Passwords are hashed a few at a time, so a sign-up or sign-in may wait this
 * long for its turn. After that the reply is 503, and nothing has been done.
 */
export const PASSWORD_WAIT_MS = 45_000;

/** The reply of `GET /me`. */
export const accountSchema = z.object({
  userId: z.string(),
  callsign: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = accountSchema.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;

/**
 * The reply of `GET /accounts/:userId`. Both are false for an id that the server
 * does not know, as when it was started on the wrong database.
 */
export const existenceSchema = z.object({
  exists: z.boolean(),
  deleted: z.boolean(),
});
export type Existence = z.infer<typeof existenceSchema>;
