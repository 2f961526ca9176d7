import { basename } from 'node:path';

import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { refuseAsNotFound } from './errors';

/** Expo puts a hash of the content in the names of bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const cachingOf = (file: string): string =>
  HASHED_NAME.test(basename(file))
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

const isNavigation = ({ method, headers }: FastifyRequest): boolean =>
  method === 'GET' && (headers.accept ?? '').includes('text/html');

/** Serves the web build, and its page at the app's own paths such as /bests. */
export async function serveWebApp(
  app: FastifyInstance,
  webDir: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader('cache-control', cachingOf(file));
      response.setHeader('vary', 'Accept-Encoding');
    },
  });
  app.setNotFoundHandler((request, reply) =>
    isNavigation(request) ? reply.sendFile('index.html') : refuseAsNotFound(),
  );
}
