import { fastifyRateLimit, normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Config } from '../config';
import type { Database } from '../db/tables';
import { HttpError } from '../http/httpError';
import { counterStore } from './counters';

/** Each `count` refuses with 429 once its allowance is used up. */
export interface Limits {
  countSignUp(request: FastifyRequest): Promise<void>;
  /** Counts it as a guess in advance, or parallel guesses would all pass. */
  countSignIn(request: FastifyRequest, username: string): Promise<void>;
  /** Takes back the guess, once the password has proved right. */
  forgiveGuess(request: FastifyRequest, username: string): Promise<void>;
  countScore(request: FastifyRequest, userId: string): Promise<void>;
}

type Allowance = Exclude<
  Extract<keyof Config, `RATE_LIMIT_${string}`>,
  'RATE_LIMIT_WINDOW_SEC'
>;
/** An allowance, and who uses it up. */
type Counter = [allowance: Allowance, ...subject: string[]];

/** An IPv6 host can choose any address in its /64, which so counts as one. */
const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/**
 * The narrower counter comes first, so one address runs out long before it
 * could lock the account's owner out.
 */
const guessCounters = (
  request: FastifyRequest,
  username: string,
): Counter[] => [
  ['RATE_LIMIT_GUESSES', username, addressOf(request)],
  ['RATE_LIMIT_GUESSES_ANYWHERE', username],
];

function tooManyRequests(waitSec: number): HttpError {
  const minutes = Math.ceil(waitSec / 60);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new HttpError(429, `Too many attempts. Try again in ${wait}.`, {
    'retry-after': Math.max(1, waitSec),
  });
}

export async function createLimits(
  app: FastifyInstance,
  db: Database,
  config: Config,
): Promise<Limits> {
  await app.register(fastifyRateLimit, {
    global: false,
    store: counterStore(db),
    timeWindow: config.RATE_LIMIT_WINDOW_SEC * 1000,
  });

  const limiterFor = (counter: Counter) =>
    app.createRateLimit({
      max: config[counter[0]],
      keyGenerator: () => JSON.stringify(counter),
    });

  async function count(
    request: FastifyRequest,
    ...counters: Counter[]
  ): Promise<void> {
    for (const counter of counters) {
      const state = await limiterFor(counter)(request);
      if (!state.isAllowed && state.isExceeded) {
        throw tooManyRequests(state.ttlInSeconds);
      }
    }
  }

  return {
    countSignUp: (request) =>
      count(request, ['RATE_LIMIT_SIGN_UPS', addressOf(request)]),
    countSignIn: (request, username) =>
      count(
        request,
        ['RATE_LIMIT_SIGN_INS', addressOf(request)],
        ...guessCounters(request, username),
      ),
    async forgiveGuess(request, username) {
      for (const counter of guessCounters(request, username)) {
        await limiterFor(counter)(request, { refund: true });
      }
    },
    countScore: (request, userId) =>
      count(request, ['RATE_LIMIT_SCORES', userId]),
  };
}
