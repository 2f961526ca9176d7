import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { readConfig } from '../config';
import { withSqliteFile } from '../db/sqliteCopy';
import { idsIn, signUp } from '../testing/client';
import { startServer } from '../testing/server';
import { emptyStorage, temporaryFolder } from '../testing/storage';
import { runAdmin } from './admin';

const modeOf = async (file) => (await stat(file)).mode & 0o777;

/** A running server with one score in its backup, and a later one that is not. */
async function start() {
  const env = await emptyStorage('sqlite');
  const admin = (...args) => runAdmin(readConfig(env), args);
  const server = await startServer(env);
  const ann = await signUp(server.url);
  const earlier = await ann.publish();
  const folder = await temporaryFolder();
  const backup = join(folder, "club's backup.sqlite");
  await admin('backup', backup);
  const later = await ann.publish();
  const database = join(env.DATA_DIR!, 'leaderboard.sqlite');
  async function listed() {
    const { guest, stop } = await startServer(env);
    return guest.get('/scores').then(idsIn).finally(stop);
  }
  return {
    ...server,
    env,
    admin,
    folder,
    backup,
    database,
    earlier,
    later,
    listed,
  };
}

const keptIn = (report) => /kept as (.*)\.$/.exec(report)![1]!;

test('a restore brings the backup back, and keeps the database that it replaces', async () => {
  const { admin, stop, folder, backup, database, earlier, later, listed } =
    await start();
  await stop();
  const kept = keptIn(await admin('restore', backup));
  expect(await listed()).toEqual([earlier]);
  expect(await readdir(folder)).toHaveLength(1);
  for (const file of [backup, database, kept])
    expect(await modeOf(file)).toBe(0o600);

  await admin('restore', kept);
  expect(await listed()).toEqual([earlier, later]);
});

test('a file that is no sound backup is refused, and changes nothing', async () => {
  const { admin, stop, env, folder, backup, database } = await start();
  await stop();
  const [sound, before] = [await readFile(backup), await readFile(database)];
  const file = join(folder, 'other.sqlite');
  async function expectRefusal(reason) {
    await expect(admin('restore', file)).rejects.toThrow(reason);
    expect(await readdir(env.DATA_DIR!)).toEqual(['leaderboard.sqlite']);
    expect(before.equals(await readFile(database))).toBe(true);
  }

  await expectRefusal('There is no file');
  for (const [content, reason] of [
    ['', 'not a database of this server'],
    ['call,total\nK1ABC,250\n', 'not a database'],
    [sound.subarray(0, sound.length / 2), 'malformed'],
  ]) {
    await writeFile(file, content!);
    await expectRefusal(reason);
  }
  await writeFile(file, sound);
  withSqliteFile(file, (connection) =>
    connection.exec("insert into kysely_migration values ('999-later', '')"),
  );
  await expectRefusal('newer version');
});

test('a restore is refused while the server runs', async () => {
  const { admin, guest, backup, earlier, later } = await start();
  await expect(admin('restore', backup)).rejects.toThrow('Stop the server');
  expect(idsIn(await guest.get('/scores'))).toEqual([earlier, later]);
});

test('a damaged database can be replaced, and is kept too', async () => {
  const { admin, stop, backup, database, earlier, listed } = await start();
  await stop();
  await writeFile(database, 'what a failing disk left');
  const kept = keptIn(await admin('restore', backup));
  expect(await listed()).toEqual([earlier]);
  expect(await readFile(kept, 'utf8')).toBe('what a failing disk left');
});

test('a backup restores into a data folder that does not exist yet', async () => {
  const { folder, backup, earlier } = await start();
  const env = { DATA_DIR: join(folder, 'new') };
  await runAdmin(readConfig(env), ['restore', backup]);
  expect(idsIn(await (await startServer(env)).guest.get('/scores'))).toEqual([
    earlier,
  ]);
});

test('a backup replaces no file, and needs an SQLite database to copy', async () => {
  const { admin, folder, backup } = await start();
  await expect(admin('backup', backup)).rejects.toThrow('already exists');
  const backUpWith = (env) =>
    runAdmin(readConfig(env), ['backup', join(folder, 'second')]);
  await expect(backUpWith({ DATA_DIR: folder })).rejects.toThrow(
    'There is no file',
  );
  await expect(
    backUpWith({ DATABASE_URL: 'postgres://localhost/unused' }),
  ).rejects.toThrow('pg_dump');
  expect(await readdir(folder)).toHaveLength(1);
});

test('under npm, a relative path starts from where the command was typed', async () => {
  const { admin, folder } = await start();
  vi.stubEnv('npm_lifecycle_event', 'admin').stubEnv('INIT_CWD', folder);
  await admin('backup', 'today.sqlite');
  expect(await readdir(folder)).toContain('today.sqlite');
});
