import type { Writable } from 'node:stream';

import { fastify, type FastifyInstance } from 'fastify';

import { FULL_COST, type Cost } from './accounts/passwords';
import { addAccountRoutes } from './accounts/routes';
import { addBoardRoutes } from './boards/routes';
import type { Config } from './config';
import type { Database } from './db/tables';
import { addHealthRoute } from './health';
import { keepHouse } from './housekeeping';
import {
  acceptOnlyJson,
  MAX_BODY_BYTES,
  REQUEST_TIMEOUT_MS,
} from './http/bodies';
import { refuseAsNotFound, replyWithError } from './http/errors';
import { addHeaders } from './http/headers';
import { loggerOptions } from './http/logging';
import { serveWebApp } from './http/webApp';
import { addPrivacyPage } from './privacy';
import {
  onThisThread,
  rerunsBy,
  type Rerunner,
  type Reruns,
} from './scores/reruns';
import { addScoreRoutes } from './scores/routes';

declare module 'fastify' {
  interface FastifyInstance {
    db: Database;
    config: Config;
    reruns: Reruns;
  }
}

export interface AppOptions {
  /** Stays open when the app closes. */
  db: Database;
  config: Config;
  /** The web build. Without one, only the API is served. */
  webDir?: string;
  /** A thread needs the server's bundle, so most tests do without one. */
  rerunner?: Rerunner;
  logStream?: Writable;
  /** Only tests lower it, and no setting can. */
  passwordCost?: Cost;
}

export async function buildApp({
  db,
  config,
  webDir,
  rerunner = onThisThread,
  logStream = process.stderr,
  passwordCost = FULL_COST,
}: AppOptions): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY,
    logger: loggerOptions(config.LOG_LEVEL, logStream),
    frameworkErrors: replyWithError,
  });
  app.decorate('db', db);
  app.decorate('config', config);
  app.decorate('reruns', rerunsBy(rerunner));
  app.setErrorHandler(replyWithError);
  acceptOnlyJson(app);
  await addHeaders(app);

  addHealthRoute(app, webDir);
  addPrivacyPage(app);
  addAccountRoutes(app, passwordCost);
  addScoreRoutes(app);
  addBoardRoutes(app);
  keepHouse(app);

  if (webDir) await serveWebApp(app, webDir);
  else app.setNotFoundHandler(refuseAsNotFound);
  return app;
}
