import { randomBytes } from 'node:crypto';
import { access } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { findUserByToken } from './accounts/sessions';
import { listLeaderboard } from './boards/leaderboard';
import { expectMigrated } from './db/migrate';
import type { Database } from './db/tables';
import { HttpError } from './http/httpError';
import { filterSchema } from './scores/queries';

const HEALTH_WAIT_MS = 2000;

/**
 * A nearly full disk can still take a few bytes. So once a request has failed,
 * the check writes more than storing a score does, until that has succeeded.
 */
const PROBE_BYTES = { usual: 8, afterFailure: 256 * 1024 };

/** It makes the queries that most requests begin with, and then a write. */
async function tryDatabase(db: Database, bytes: number): Promise<void> {
  await expectMigrated(db);
  await findUserByToken(db, '');
  const bests = filterSchema.parse({ best: 'true' });
  await listLeaderboard(db, bests, { limit: 1, offset: 0 });
  const filler = randomBytes(bytes).toString('base64');
  await db
    .insertInto('healthProbe')
    .values({ id: 1, filler })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ filler }))
    .execute();
}

async function giveUp(): Promise<never> {
  await sleep(HEALTH_WAIT_MS, undefined, { ref: false });
  throw new Error('The database did not answer in time.');
}

/** The server is healthy if its database works, and soon, and it has its page. */
export function addHealthRoute(app: FastifyInstance, webDir?: string): void {
  let probeBytes = PROBE_BYTES.usual;

  app.addHook('onSend', async (_request, reply) => {
    if (reply.statusCode === 500) probeBytes = PROBE_BYTES.afterFailure;
  });

  app.get('/health', async (request) => {
    const failWith =
      (message: string) =>
      (err: unknown): never => {
        request.log.error({ err }, 'health check failed');
        throw new HttpError(503, message);
      };
    await Promise.race([tryDatabase(app.db, probeBytes), giveUp()]).catch(
      failWith('The database is unavailable.'),
    );
    probeBytes = PROBE_BYTES.usual;
    if (webDir) {
      await access(join(webDir, 'index.html')).catch(
        failWith('The web build is missing.'),
      );
    }
    return { status: 'ok' };
  });
}
