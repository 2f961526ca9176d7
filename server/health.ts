import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import type { Database } from './db/tables';

const HEALTH_WAIT_MS = 2000;

/**
 * A nearly full disk can still take a few bytes. So once a request has failed,
 * the check writes more than storing a score does, until that has succeeded.
 */
const PROBE_BYTES = { usual: 8, afterFailure: 256 * 1024 };

async function writeProbe(db: Database, bytes: number): Promise<void> {
  const filler = randomBytes(bytes).toString('base64');
  await db
    .insertInto('healthProbe')
    .values({ id: 1, filler })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({ filler: eb.ref('excluded.filler') })),
    )
    .execute();
}

async function giveUp(): Promise<never> {
  await sleep(HEALTH_WAIT_MS, undefined, { ref: false });
  throw new Error('The database did not answer in time.');
}

/** The server is healthy if its database takes a write, and takes it soon. */
export function addHealthRoute(app: FastifyInstance, db: Database): void {
  let probeBytes = PROBE_BYTES.usual;

  app.addHook('onSend', async (_request, reply) => {
    if (reply.statusCode === 500) probeBytes = PROBE_BYTES.afterFailure;
  });

  app.get('/health', async (request, reply) => {
    try {
      await Promise.race([writeProbe(db, probeBytes), giveUp()]);
      probeBytes = PROBE_BYTES.usual;
      return { status: 'ok' };
    } catch (err) {
      request.log.error({ err }, 'health check failed');
      return reply.code(503).send({ message: 'The database is unavailable.' });
    }
  });
}
