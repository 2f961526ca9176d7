import type { Writable } from 'node:stream';

import type { FastifyServerOptions } from 'fastify';

/**
 * Logs only the fields named here. A path or query holds whatever its sender
 * put there, and a database error's details quote whole rows.
 */
export const loggerOptions = (
  level: string,
  stream: Writable,
): FastifyServerOptions['logger'] => ({
  level,
  stream,
  serializers: {
    req: ({ method, routeOptions, ip }) => ({
      method,
      route: routeOptions.url,
      remoteAddress: ip,
    }),
    err: ({ name, code, message, stack = '' }) => ({
      type: name,
      code,
      message,
      stack,
    }),
  },
});
