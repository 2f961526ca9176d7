import { randomUUID } from 'node:crypto';

import type { Credentials } from '@/core/api/account';

import type { Database } from '../db/tables';
import { now } from '../db/timestamp';
import { hashPassword, passwordMatches } from './passwords';

export interface User {
  id: string;
  callsign: string | null;
}

/** Undefined when the username is taken. */
export async function createUser(
  db: Database,
  { username, password }: Credentials,
): Promise<User | undefined> {
  const passwordHash = await hashPassword(password);
  return db
    .insertInto('users')
    .values({ id: randomUUID(), username, passwordHash, createdAt: now() })
    .onConflict((conflict) => conflict.column('username').doNothing())
    .returning(['id', 'callsign'])
    .executeTakeFirst();
}

export async function findUserByCredentials(
  db: Database,
  { username, password }: Credentials,
): Promise<User | undefined> {
  const found = await db
    .selectFrom('users')
    .select(['id', 'callsign', 'passwordHash'])
    .where('username', '=', username)
    .executeTakeFirst();
  if (!found) {
    // An unknown username takes as long to refuse as a wrong password.
    await hashPassword(password);
    return undefined;
  }
  const { passwordHash, ...user } = found;
  return (await passwordMatches(password, passwordHash)) ? user : undefined;
}

export function findUser(
  db: Database,
  by: 'id' | 'username',
  value: string,
): Promise<{ id: string; username: string } | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'username'])
    .where(by, '=', value)
    .executeTakeFirst();
}

export async function setCallsign(
  db: Database,
  id: string,
  callsign: string,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ callsign })
    .where('id', '=', id)
    .execute();
}

/** Also signs the user out everywhere. */
export async function resetPassword(
  db: Database,
  id: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', id)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', id).execute();
  });
}

/** The user's sessions and scores go too, by their foreign keys. */
export async function removeUser(db: Database, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}
