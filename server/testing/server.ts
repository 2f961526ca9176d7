import { Writable } from 'node:stream';

import type { AxiosInstance } from 'axios';
import { onTestFinished } from 'vitest';

import { buildApp } from '../app';
import { readConfig } from '../config';
import type { Engine } from '../db/migrations/engine';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { clientOf, signUp, type Member } from './client';
import { TRIVIAL_COST } from './passwordCost';
import { emptyStorage, type Env } from './storage';

export interface TestServer {
  url: string;
  guest: AxiosInstance;
  db: Database;
  logLines: string[];
  /** Stops it before the test ends. */
  stop(): Promise<void>;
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
  app.addHook('onClose', () => db.destroy());
  const stop = () => app.close();
  onTestFinished(stop);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, guest: clientOf(url), db, logLines, stop };
}

/** A server on an empty database, with one account that has a callsign. */
export async function startWithAnn(
  engine: Engine,
  settings: Env = {},
): Promise<TestServer & { env: Env; ann: Member }> {
  const env = { ...(await emptyStorage(engine)), ...settings };
  const server = await startServer(env);
  return { ...server, env, ann: await signUp(server.url) };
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
