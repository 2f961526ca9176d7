import type { Writable } from 'node:stream';

import { fastify, type FastifyInstance } from 'fastify';

import { FULL_COST, type Cost } from './accounts/passwords';
import { addAccountRoutes } from './accounts/routes';
import { addBoardRoutes } from './boards/routes';
import type { Config } from './config';
import { engineOf } from './db/open';
import type { Database } from './db/tables';
import { addHealthRoute } from './health';
import { keepHouse } from './housekeeping';
import {
  acceptOnlyJson,
  MAX_BODY_BYTES,
  REQUEST_TIMEOUT_MS,
} from './http/bodies';
import { replyNotFound, replyWithError } from './http/errors';
import { addHeaders } from './http/headers';
import { loggerOptions } from './http/logging';
import { serveWebApp } from './http/webApp';
import { createLimits } from './limits/limits';
import { addPrivacyPage } from './privacy';
import { onThisThread, rerunsBy, type Rerunner } from './scores/reruns';
import { addScoreRoutes } from './scores/routes';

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
  app.setErrorHandler(replyWithError);
  acceptOnlyJson(app);
  await addHeaders(app, config.CORS_ORIGIN);

  const limits = await createLimits(app, db, config);
  addHealthRoute(app, db, engineOf(config), webDir);
  addPrivacyPage(app, config);
  addAccountRoutes(app, db, limits, passwordCost);
  const reruns = rerunsBy(rerunner);
  addScoreRoutes(app, db, limits, reruns);
  addBoardRoutes(app, db, reruns);
  keepHouse(app, db);

  if (webDir) await serveWebApp(app, webDir);
  else app.setNotFoundHandler(replyNotFound);
  return app;
}
