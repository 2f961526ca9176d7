import { signInSchema, signUpSchema } from '@/core/api/account';

import { FULL_COST } from '../accounts/passwords';
import { findUser, removeUser, setPassword } from '../accounts/users';
import type { Config } from '../config';
import { expectMigrated } from '../db/migrate';
import { connectExisting } from '../db/open';
import type { Database } from '../db/tables';
import { parseOrRefuse } from '../http/httpError';
import { removeScoreOfAnyone } from '../scores/scores';
import { askSecret } from './askSecret';
import { backUp, restore } from './backup';

export const ADMIN_USAGE = `The admin commands:
  admin reset-password ACCOUNT   reads the new password from standard input
  admin remove-account ACCOUNT   removes its scores too
  admin remove-score SCORE_ID
  admin backup FILE              copies the SQLite database to a new file
  admin restore FILE             replaces it, and keeps the one replaced
ACCOUNT is a username or a user id.`;

/** The id comes first, since anyone can take another's id as a username. */
async function findAccount(db: Database, account: string) {
  const name = parseOrRefuse(signInSchema.shape.username, account);
  const user =
    (await findUser(db, 'id', name)) ?? (await findUser(db, 'username', name));
  if (!user) throw new Error(`There is no account ${name}.`);
  return user;
}

type Command = (config: Config, target: string) => Promise<string>;
type DatabaseCommand = (db: Database, target: string) => Promise<string>;

const resetAccountPassword: DatabaseCommand = async (db, account) => {
  const { id, username } = await findAccount(db, account);
  const typed = await askSecret(`New password for ${username}: `);
  const password = parseOrRefuse(signUpSchema.shape.password, typed);
  await setPassword(db, id, password, FULL_COST);
  return `Reset the password of ${username}, who is now signed out everywhere.`;
};

const removeAccount: DatabaseCommand = async (db, account) => {
  const { id, username } = await findAccount(db, account);
  await removeUser(db, id);
  return `Removed the account ${username} and its scores.`;
};

const removeAnyScore: DatabaseCommand = async (db, id) => {
  const removed = await removeScoreOfAnyone(db, id);
  if (!removed) throw new Error(`There is no score ${id}.`);
  return `Removed the score ${id}.`;
};

const onDatabase =
  (command: DatabaseCommand): Command =>
  async (config, target) => {
    const db = connectExisting(config);
    return expectMigrated(db)
      .then(() => command(db, target))
      .finally(() => db.destroy());
  };

const COMMANDS = new Map<string, Command>([
  ['reset-password', onDatabase(resetAccountPassword)],
  ['remove-account', onDatabase(removeAccount)],
  ['remove-score', onDatabase(removeAnyScore)],
  ['backup', backUp],
  ['restore', restore],
]);

/** Runs one of the admin commands, and returns what it did. */
export async function runAdmin(
  config: Config,
  [name = '', target, ...surplus]: string[],
): Promise<string> {
  const command = COMMANDS.get(name);
  if (!command || !target || surplus.length > 0) throw new Error(ADMIN_USAGE);
  return command(config, target);
}
