import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyRequest } from 'fastify';

import { buildApp } from '../app';
import { readConfig } from '../config';
import { migrate } from '../db/migrate';
import { connectSqlite } from '../db/sqlite';
import type { Database } from '../db/tables';
import { TRIVIAL_COST } from './passwordCost';

export type Misbehaviour = {
  /** As the server declares it: `POST /scores`, `DELETE /scores/:id`. */
  route: string;
  /** How many requests it applies to. By default all, until `behave()`. */
  times?: number;
} & (
  | {
      /** The request is handled, and then its reply is held this long. */
      delayMs: number;
    }
  | {
      /** The request is handled, and then its connection is cut. */
      loseReply: true;
    }
  | { status: number; message?: string; retryAfterSec?: number }
  | {
      /** Sent with status 200, as by a captive portal. */
      html: string;
    }
);

export interface StandIn {
  url: string;
  /** Rules for one route apply in the order given, each until it is used up. */
  misbehave(rule: Misbehaviour): void;
  behave(): void;
  /** Goes on with an empty database, until the function returned puts this one back. */
  loseDatabase(): Promise<() => Promise<void>>;
  /** Ends every sign-in, as if each had gone unused for too long. */
  expireSignIns(): Promise<void>;
  /** The route of every request so far, in order. */
  requests: string[];
  close(): Promise<void>;
}

const routeOf = ({ method, routeOptions, url }: FastifyRequest): string =>
  `${method} ${routeOptions.url ?? url}`;

async function emptyDatabase(): Promise<Database> {
  const db = connectSqlite(':memory:');
  await migrate(db);
  return db;
}

/** The real app on an in-memory database, with controls to make it fail. */
export async function startStandIn(
  env: Record<string, string> = {},
): Promise<StandIn> {
  let db = await emptyDatabase();
  const app = await buildApp({
    // The app follows `db` when another database takes its place.
    db: new Proxy(db, {
      get(_first, name) {
        const member: unknown = Reflect.get(db, name);
        return typeof member === 'function' ? member.bind(db) : member;
      },
    }),
    config: readConfig(env),
    passwordCost: TRIVIAL_COST,
  });
  const requests: string[] = [];
  const afterwards = new WeakMap<FastifyRequest, Misbehaviour>();
  const closing = new AbortController();
  let rules: (Misbehaviour & { times: number })[] = [];

  app.addHook('onRequest', async (request, reply) => {
    const route = routeOf(request);
    requests.push(route);
    const rule = rules.find((each) => each.route === route && each.times > 0);
    if (!rule) return;
    rule.times -= 1;

    if ('html' in rule) return reply.type('text/html').send(rule.html);
    if ('status' in rule) {
      const { status, retryAfterSec, message = `Error ${status}.` } = rule;
      if (retryAfterSec !== undefined) {
        reply.header('retry-after', retryAfterSec);
      }
      return reply.code(status).send({ message });
    }
    afterwards.set(request, rule);
  });

  app.addHook('onSend', async (request) => {
    const rule = afterwards.get(request);
    if (!rule) return;
    if (!('delayMs' in rule)) return void request.socket.destroy();
    // Closing cuts the wait short, which is no error.
    await sleep(rule.delayMs, undefined, { signal: closing.signal }).catch(
      () => {},
    );
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    misbehave(rule) {
      rules.push({ ...rule, times: rule.times ?? Infinity });
    },
    behave() {
      rules = [];
    },
    async loseDatabase() {
      const [kept, empty] = [db, await emptyDatabase()];
      db = empty;
      return () => {
        db = kept;
        return empty.destroy();
      };
    },
    async expireSignIns() {
      await db.deleteFrom('sessions').execute();
    },
    async close() {
      closing.abort();
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
    },
  };
}
