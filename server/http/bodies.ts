import type { FastifyInstance } from 'fastify';

/** The limit on every body but a score's, which may hold a run's record. */
export const MAX_BODY_BYTES = 8 * 1024;

/** A request's whole body must have been read within this time. */
export const REQUEST_TIMEOUT_MS = 30_000;

export function acceptOnlyJson(app: FastifyInstance): void {
  app.removeContentTypeParser('text/plain');

  // Clients name a content type even when they send nothing, as at sign-out,
  // and Fastify would refuse that as an empty or unsupported body.
  app.addHook('onRequest', async ({ raw: { headers } }) => {
    const hasBody =
      headers['transfer-encoding'] || Number(headers['content-length']);
    if (!hasBody) delete headers['content-type'];
  });
}
