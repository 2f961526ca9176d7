import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { submissionOf } from './testing/client';
import { startServer, startWithAnn } from './testing/server';
import { emptyStorage, ENGINES, temporaryFolder } from './testing/storage';

const healthOf = async (guest) => (await guest.get('/health')).status;

test('a database that can only be read is not healthy', async () => {
  const { db, guest } = await startWithAnn('sqlite');
  await sql`pragma query_only = on`.execute(db);
  expect(await healthOf(guest)).toBe(503);
});

test('the server is unhealthy from when its disk is too full for a score until there is room', async () => {
  const { db, guest, ann } = await startWithAnn('sqlite');
  expect(await healthOf(guest)).toBe(200);
  // The file may not grow, so SQLite fails as it does on a full disk.
  await sql`pragma max_page_count = 1`.execute(db);
  const post = async () =>
    (await ann.api.post('/scores', submissionOf())).status;
  await expect.poll(post, { interval: 1 }).toBe(500);
  expect([await healthOf(guest), await healthOf(guest)]).toEqual([503, 503]);

  await sql`pragma max_page_count = 1000000`.execute(db);
  expect([await healthOf(guest), await post()]).toEqual([200, 200]);
});

test.each(
  ENGINES.flatMap((engine) =>
    [
      'alter table scores rename column setup to other',
      'drop table sessions',
      `insert into kysely_migration values ('999-of-a-newer-server', '2030-01-01')`,
    ].map((change) => [engine, change] as const),
  ),
)('the server on %s is unhealthy after: %s', async (engine, change) => {
  const { db, guest } = await startServer(await emptyStorage(engine));
  await sql.raw(change).execute(db);
  expect(await healthOf(guest)).toBe(503);
});

test('the server is unhealthy while its web build is missing', async () => {
  const webDir = await temporaryFolder();
  const { guest } = await startServer(await emptyStorage('sqlite'), webDir);
  expect(await guest.get('/health')).toMatchObject({
    status: 503,
    data: { message: 'The web build is missing.' },
  });
  await writeFile(join(webDir, 'index.html'), '<!doctype html>');
  expect(await healthOf(guest)).toBe(200);
});

/** A relay in front of the test's PostgreSQL, which can hold back its answers. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const clients: Socket[] = [];
  const relay = createServer((client) => {
    clients.push(client);
    client.pipe(connect(target)).pipe(client);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: url.href,
    freeze: () => clients.forEach((client) => client.cork()),
    thaw: () => clients.forEach((client) => client.uncork()),
  };
}

test.runIf(ENGINES.includes('postgres'))(
  'a frozen PostgreSQL gets an answer of 503',
  async () => {
    const relay = await startRelay(
      (await emptyStorage('postgres')).DATABASE_URL!,
    );
    const { guest } = await startServer({ DATABASE_URL: relay.url });
    relay.freeze();
    expect(await healthOf(guest).finally(relay.thaw)).toBe(503);
    expect(await healthOf(guest)).toBe(200);
  },
);
