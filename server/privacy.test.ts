import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { readConfig } from './config';
import { PASSWORD, signUp } from './testing/client';
import { startServer } from './testing/server';
import { emptyStorage } from './testing/storage';

test('the privacy page needs no script, and says how to delete an account and whom to ask', async () => {
  const CONTACT_EMAIL = 'club@example.org';
  const { guest } = await startServer({
    ...(await emptyStorage('sqlite')),
    CONTACT_EMAIL,
  });
  const { data, headers } = await guest.get('/privacy');
  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  expect(data).toMatch(
    /id="delete-account".*href="\/account".*mailto:club@example.org/s,
  );
  expect(data).not.toContain('<script');
});

test('a contact address cannot bring markup into it', () => {
  expect(() => readConfig({ CONTACT_EMAIL: '"><b>@example.org' })).toThrow(
    'CONTACT_EMAIL',
  );
});

test('it names what outlasts a sign-out or a deletion', async () => {
  const { guest } = await startServer(await emptyStorage('sqlite'));
  const { data } = await guest.get('/privacy');
  expect(data).toMatch(/Signing out while offline/);
  expect(data).toMatch(/can ask whether it exists or was deleted/);
});

test("a deleted account's username, callsign and password hashes leave SQLite's files", async () => {
  const env = await emptyStorage('sqlite');
  const { url, db } = await startServer(env);
  const { api, publish } = await signUp(url, 'annabelle', 'DL1XYZ');
  const hashNow = async () =>
    (await db.selectFrom('users').select('passwordHash').execute())[0]
      .passwordHash;
  const secrets = ['annabelle', 'DL1XYZ', await hashNow()];
  await api.put('/me/password', {
    password: PASSWORD,
    newPassword: 'a new one',
  });
  secrets.push(await hashNow());
  await publish();
  await signUp(url, 'bob');

  await api.delete('/me');
  const files = readdirSync(env.DATA_DIR)
    .map((name) => readFileSync(join(env.DATA_DIR, name), 'latin1'))
    .join();
  expect(['bob', ...secrets].filter((text) => files.includes(text))).toEqual([
    'bob',
  ]);
});
