import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

const FINISH_REQUESTS_MS = 5000;
const GIVE_UP_MS = 10_000;

/** Stops listening, finishes the requests under way, and closes the database. */
export function shutDownOnSignal(app: FastifyInstance): void {
  const { server, db } = app;

  // Node keeps alive a connection that was busy when the server closed.
  app.addHook('onResponse', async () => {
    if (!server.listening) server.closeIdleConnections();
  });

  closeWithGrace({ delay: GIVE_UP_MS }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'stopping after an uncaught error');
    setTimeout(() => server.closeAllConnections(), FINISH_REQUESTS_MS);
    await app.close();
    await db.destroy();
  });
}
