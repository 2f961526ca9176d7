import { randomUUID } from 'node:crypto';

import type { Credentials, Existence } from '@/core/api/account';

import { deleteFromBoards } from '../boards/upkeep';
import { emptySqliteLog } from '../db/sqlite';
import type { Database } from '../db/tables';
import { now } from '../db/timestamp';
import { hashPassword, passwordMatches, type Cost } from './passwords';
import { endSessionsOf } from './sessions';

export interface User {
  id: string;
  username: string;
  callsign: string | null;
}

/** The result is undefined when the username is taken. */
export async function createUser(
  db: Database,
  { username, password }: Credentials,
  cost: Cost,
): Promise<User | undefined> {
  const passwordHash = await hashPassword(password, cost);
  return db
    .insertInto('users')
    .values({ id: randomUUID(), username, passwordHash, createdAt: now() })
    .onConflict((conflict) => conflict.column('username').doNothing())
    .returning(['id', 'username', 'callsign'])
    .executeTakeFirst();
}

export async function findUserByCredentials(
  db: Database,
  { username, password }: Credentials,
  cost: Cost,
): Promise<User | undefined> {
  const found = await db
    .selectFrom('users')
    .select(['id', 'username', 'callsign', 'passwordHash'])
    .where('username', '=', username)
    .executeTakeFirst();
  if (!found) {
    // An unknown username takes as long to refuse as a wrong password.
    await hashPassword(password, cost);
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

/** This also signs the user out everywhere but where the spared token is. */
export async function setPassword(
  db: Database,
  id: string,
  password: string,
  cost: Cost,
  sparedToken?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password, cost);
  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', id)
      .execute();
    await endSessionsOf(trx, id, sparedToken);
  });
}

/**
 * Makes a change to a user's scores in a transaction, after any other change
 * to them has ended. It does nothing if the account has just been removed.
 */
export function changeScoresOf<T>(
  db: Database,
  userId: string,
  change: (trx: Database) => Promise<T>,
): Promise<T | undefined> {
  return db.transaction().execute(async (trx) => {
    // An update that changes nothing takes a lock in both databases.
    const user = await trx
      .updateTable('users')
      .set((eb) => ({ callsign: eb.ref('callsign') }))
      .where('id', '=', userId)
      .returning('id')
      .executeTakeFirst();
    return user && change(trx);
  });
}

/** The user's sessions and published runs go too, by their foreign keys. */
export async function removeUser(db: Database, userId: string): Promise<void> {
  await changeScoresOf(db, userId, async (trx) => {
    await deleteFromBoards(trx, { userId });
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    await trx.insertInto('deletedAccounts').values({ userId }).execute();
  });
  await emptySqliteLog(db);
}

export async function existenceOf(
  db: Database,
  userId: string,
): Promise<Existence> {
  if (await findUser(db, 'id', userId)) return { exists: true, deleted: false };
  const record = await db
    .selectFrom('deletedAccounts')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { exists: false, deleted: record !== undefined };
}
