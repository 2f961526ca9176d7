import { Writable } from 'node:stream';

import type { AxiosInstance } from 'axios';
import { onTestFinished } from 'vitest';

import { buildApp } from '../app';
import { readConfig } from '../config';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { clientOf } from './client';
import { TRIVIAL_COST } from './passwordCost';
import type { Env } from './storage';

export interface TestServer {
  url: string;
  guest: AxiosInstance;
  db: Database;
  logLines: string[];
}

/** The app on a loopback port in this process, until the test ends. */
export async function startServer(
  env: Env,
  webDir?: string,
): Promise<TestServer> {
  const logLines: string[] = [];
  const logStream = new Writable({
    write(line, _encoding, done) {
      logLines.push(String(line));
      done();
    },
  });
  const config = readConfig(env);
  const db = await openDatabase(config);
  const app = await buildApp({
    db,
    config,
    webDir,
    logStream,
    passwordCost: TRIVIAL_COST,
  });
  onTestFinished(async () => {
    await app.close();
    await db.destroy();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, guest: clientOf(url), db, logLines };
}

/** Every row that users own, as text to compare or search. */
export async function dump(db: Database): Promise<string> {
  const tables = [
    'users',
    'sessions',
    'publishedRuns',
    'scores',
    'boardBests',
    'boardCounts',
    'tapeCopies',
  ] as const;
  const rows = await Promise.all(
    tables.map((table) => db.selectFrom(table).selectAll().execute()),
  );
  return JSON.stringify(rows);
}
