import { once } from 'node:events';

import type { FastifyReply } from 'fastify';

import { REQUEST_TIMEOUT_MS } from '../http/bodies';
import { takingTurns, type InTurn } from '../limits/turns';

/** A post that has waited this long still has time to send its body. */
export const POST_WAIT_MS = REQUEST_TIMEOUT_MS - 5000;

/** With two, a post whose upload has stalled does not hold up its own retry. */
const POSTS_AT_ONCE = 2;

/**
 * Makes the queues in which each token's posts wait, with their bodies unread,
 * so that one client's burst fills neither the memory nor the queue of re-runs.
 * The promise resolves as a post's turn begins, and the turn ends with its reply.
 */
export function postTurns(): (
  token: string,
  reply: FastifyReply,
) => Promise<void> {
  const queues = new Map<string, { inTurn: InTurn; posts: number }>();
  return (token, { request, raw }) =>
    new Promise((begin, refuse) => {
      const queue = queues.get(token) ?? {
        inTurn: takingTurns(POSTS_AT_ONCE, POST_WAIT_MS),
        posts: 0,
      };
      queues.set(token, queue);
      queue.posts += 1;
      queue
        .inTurn(request, () => {
          begin();
          // Node never closes a pipelined reply whose connection was cut.
          const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS + POST_WAIT_MS);
          return once(raw, 'close', { signal });
        })
        .catch(refuse)
        .finally(() => --queue.posts === 0 && queues.delete(token));
    });
}
