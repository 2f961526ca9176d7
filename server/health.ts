import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Database } from './db/tables';

export function addHealthRoute(app: FastifyInstance, db: Database): void {
  app.get('/health', async (request, reply) => {
    try {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    } catch (err) {
      request.log.error({ err }, 'health check failed');
      return reply.code(503).send({ message: 'The database is unavailable.' });
    }
  });
}
