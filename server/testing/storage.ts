import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Client } from 'pg';
import { onTestFinished } from 'vitest';

import type { Engine } from '../db/migrations/engine';

export type Env = Record<string, string>;

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const ENGINES: Engine[] = POSTGRES_URL
  ? ['sqlite', 'postgres']
  : ['sqlite'];

/** Removed when the test ends. */
export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'pileup-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function administerPostgres(
  statement: string,
  values?: string[],
): Promise<void> {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** The variables that name an empty database, removed when the test ends. */
export async function emptyStorage(engine: Engine): Promise<Env> {
  if (engine === 'sqlite') return { DATA_DIR: await temporaryFolder() };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administerPostgres(`create database ${name}`);
  onTestFinished(() => administerPostgres(`drop database ${name} (force)`));
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return { DATABASE_URL: url.href };
}
