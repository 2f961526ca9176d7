import type { FastifyInstance } from 'fastify';

import { removeExpiredSessions } from './accounts/sessions';
import type { Database } from './db/tables';
import { removeExpiredCounters } from './limits/counters';

const EVERY_MS = 60 * 60 * 1000;

/** Clears expired rows at start-up and hourly. Queries already ignore them. */
export function keepHouse(app: FastifyInstance, db: Database): void {
  async function sweep(): Promise<void> {
    try {
      await removeExpiredSessions(db);
      await removeExpiredCounters(db);
    } catch (err) {
      app.log.error({ err }, 'could not clear expired rows');
    }
  }

  const timer = setInterval(sweep, EVERY_MS);
  app.addHook('onReady', sweep);
  app.addHook('onClose', async () => clearInterval(timer));
}
