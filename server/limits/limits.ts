import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { Config } from '../config';
import { HttpError } from '../http/httpError';
import { addHit, removeHit } from './counters';

type Allowance = Exclude<
  Extract<keyof Config, `RATE_LIMIT_${string}`>,
  'RATE_LIMIT_WINDOW_SEC'
>;
/** An allowance, and who uses it up. */
type Counter = [allowance: Allowance, ...subject: string[]];

/** An IPv6 host can choose any address in its /64, which so counts as one. */
const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

function tooManyRequests(until: string): HttpError {
  const waitSec = Math.ceil((Date.parse(until) - Date.now()) / 1000);
  const minutes = Math.ceil(waitSec / 60);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new HttpError(429, `Too many attempts. Try again in ${wait}.`, {
    'retry-after': Math.max(1, waitSec),
  });
}

/** Counts a request on each counter in turn, and refuses it at one that is used up. */
async function count(
  { server: { db, config } }: FastifyRequest,
  ...counters: Counter[]
): Promise<void> {
  const windowMs = config.RATE_LIMIT_WINDOW_SEC * 1000;
  for (const counter of counters) {
    const key = JSON.stringify(counter);
    const { hits, expiresAt } = await addHit(db, key, windowMs);
    if (hits > config[counter[0]]) throw tooManyRequests(expiresAt);
  }
}

export const countSignUp = (request: FastifyRequest): Promise<void> =>
  count(request, ['RATE_LIMIT_SIGN_UPS', addressOf(request)]);

export const countScore = (
  request: FastifyRequest,
  userId: string,
): Promise<void> => count(request, ['RATE_LIMIT_SCORES', userId]);

/**
 * Checks a password within the limits, and returns what the check finds. It is
 * counted as a wrong guess in advance, or parallel guesses would all pass.
 */
export async function limitGuess<Found>(
  request: FastifyRequest,
  username: string,
  check: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const address = addressOf(request);
  // The narrower counter comes first, so one address runs out long before it
  // could lock the account's owner out.
  const guesses: Counter[] = [
    ['RATE_LIMIT_GUESSES', username, address],
    ['RATE_LIMIT_GUESSES_ANYWHERE', username],
  ];
  await count(request, ['RATE_LIMIT_SIGN_INS', address], ...guesses);
  const checked = check();
  // A check that failed never judged the password, so that was no guess.
  if (await checked.catch(() => true)) {
    for (const counter of guesses)
      await removeHit(request.server.db, JSON.stringify(counter));
  }
  return checked;
}
