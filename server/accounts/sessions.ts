import { randomBytes } from 'node:crypto';

import type { Database } from '../db/tables';
import { fromNow, now } from '../db/timestamp';
import { sha256 } from '../sha256';
import type { User } from './users';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A sign-in expires once it has gone unused for this long. */
export const SESSION_DAYS = 90;
export const SESSION_LIFETIME_MS = SESSION_DAYS * DAY_MS;
const TOKEN_BYTES = 32;

/** Returns the bearer token, of which only a hash is kept. */
export async function startSession(
  db: Database,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      tokenHash: sha256(token),
      userId,
      expiresAt: fromNow(SESSION_LIFETIME_MS),
    })
    .execute();
  return token;
}

/** Using a token renews it, which costs a write at most once a day. */
export async function findUserByToken(
  db: Database,
  token: string,
): Promise<User | undefined> {
  const found = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'username', 'callsign', 'expiresAt'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!found) return undefined;
  const { expiresAt, ...user } = found;
  if (expiresAt < fromNow(SESSION_LIFETIME_MS - DAY_MS)) {
    // A full disk must not stop a read, and the next request tries again.
    await db
      .updateTable('sessions')
      .set({ expiresAt: fromNow(SESSION_LIFETIME_MS) })
      .where('tokenHash', '=', sha256(token))
      .execute()
      .catch(() => undefined);
  }
  return user;
}

/** Signs a user out everywhere, except where the spared token is in use. */
export async function endSessionsOf(
  db: Database,
  userId: string,
  sparedToken = '',
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '<>', sha256(sparedToken))
    .execute();
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', sha256(token))
    .execute();
}
