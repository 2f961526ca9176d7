import { Semaphore, withTimeout } from 'async-mutex';
import type { FastifyRequest } from 'fastify';

import { HttpError } from '../http/httpError';

const BUSY = new HttpError(503, 'The server is busy. Try again in a moment.', {
  'retry-after': 2,
});

export type InTurn = <T>(
  request: FastifyRequest,
  task: () => Promise<T>,
) => Promise<T>;

/**
 * Makes a queue for costly tasks. A task never starts if it has waited too
 * long, or if its client has gone and so could not learn the result.
 */
export function takingTurns(atOnce: number, waitMs: number): InTurn {
  const turns = withTimeout(new Semaphore(atOnce), waitMs, BUSY);
  return (request, task) =>
    turns.runExclusive(() => {
      if (request.socket.destroyed) throw BUSY;
      return task();
    });
}
