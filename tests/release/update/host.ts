import { fastify } from 'fastify';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { addHeaders } from '@/server/http/headers';
import { serveWebApp } from '@/server/http/webApp';

/** One address, at which the server's own code serves one web build after another. */
export async function startHost() {
  let answer;
  const server = createServer((request, response) => answer(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${server.address().port}`,

    /**
     * A fault meets each request whose path matches, before the server does.
     * The result lists the paths that it has met so far.
     */
    async serve(build, paths?, fault?) {
      const met = [];
      const app = fastify();
      app.addHook('onRequest', async ({ url }, reply) => {
        if (!paths?.test(url)) return;
        met.push(url);
        return fault(reply);
      });
      app.decorate('config', {});
      await addHeaders(app);
      await serveWebApp(app, build);
      await app.ready();
      answer = app.routing;
      return met;
    },

    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
