import type { FastifyInstance } from 'fastify';

import { now } from './db/timestamp';

const EVERY_MS = 60 * 60 * 1000;

/** Clears expired rows at start-up and hourly. Queries already ignore them. */
export function keepHouse(app: FastifyInstance): void {
  async function sweep(): Promise<void> {
    try {
      for (const table of ['sessions', 'rateCounters'] as const)
        await app.db
          .deleteFrom(table)
          .where('expiresAt', '<=', now())
          .execute();
    } catch (err) {
      app.log.error({ err }, 'could not clear expired rows');
    }
  }

  const timer = setInterval(sweep, EVERY_MS);
  app.addHook('onReady', sweep);
  app.addHook('onClose', async () => clearInterval(timer));
}
