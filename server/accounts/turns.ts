import { Semaphore, withTimeout } from 'async-mutex';
import type { FastifyRequest } from 'fastify';

import { PASSWORD_WAIT_MS } from '@/core/api/account';

import { HttpError } from '../http/httpError';

/** Node has four threads for hashing and files together. Two stay for files. */
const HASHES_AT_ONCE = 2;

const BUSY = new HttpError(503, 'The server is busy. Try again in a moment.', {
  'retry-after': 2,
});

type InTurn = <T>(
  request: FastifyRequest,
  task: () => Promise<T>,
) => Promise<T>;

/**
 * Makes the queue for tasks that hash a password. A task never starts if it has
 * waited too long, or if its client has gone and so could not learn the result.
 */
export function takingTurns(waitMs = PASSWORD_WAIT_MS): InTurn {
  const turns = withTimeout(new Semaphore(HASHES_AT_ONCE), waitMs, BUSY);
  return (request, task) =>
    turns.runExclusive(() => {
      if (request.socket.destroyed) throw BUSY;
      return task();
    });
}
