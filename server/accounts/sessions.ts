import { randomBytes } from 'node:crypto';

import type { Database } from '../db/tables';
import { fromNow, now } from '../db/timestamp';
import { sha256 } from '../sha256';
import type { User } from './users';

export const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;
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

export function findUserByToken(
  db: Database,
  token: string,
): Promise<User | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.callsign'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', sha256(token))
    .execute();
}

export async function removeExpiredSessions(db: Database): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
}
