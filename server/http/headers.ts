import { fastifyCors } from '@fastify/cors';
import { fastifyHelmet } from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/**
 * These are the changes to Helmet's default policy, which lets scripts, the
 * service worker and the manifest come from this origin only.
 */
const CONTENT_POLICY = {
  // The one script inside public/index.html, which says that a load has failed.
  scriptSrc: [
    "'self'",
    "'sha256-JKtHVaUOxF2ZkSsZvUlndn6TWGscr0/DAwnB+W0rBrM='",
  ],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'"],
  // Safari would apply this to http://localhost too.
  upgradeInsecureRequests: null,
};

/** The headers of every reply: security, cross-origin access and caching. */
export async function addHeaders(app: FastifyInstance): Promise<void> {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  if (app.config.CORS_ORIGIN) {
    await app.register(fastifyCors, {
      origin: [app.config.CORS_ORIGIN],
      methods: ['GET', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['Retry-After'],
    });
  }
  app.addHook('onSend', async (_request, reply) => {
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
  });
}
