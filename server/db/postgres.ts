import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import type { Database, Tables } from './tables';

const CONNECT_TIMEOUT_MS = 5000;

/**
 * Unheard, a lost connection's error event would end the process. The pool
 * replaces the connection, and a query that was using it fails by itself.
 */
const surviveLostConnection = (): void => {};

export function connectPostgres(url: string): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on('error', surviveLostConnection);
  pool.on('connect', (client) => client.on('error', surviveLostConnection));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
