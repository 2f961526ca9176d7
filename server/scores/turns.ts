// A re-run holds Node's one thread for up to a tenth of a second, so a burst of
// posts would stall every other request if they did not take turns.
import { once } from 'node:events';
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyReply } from 'fastify';

import { REQUEST_TIMEOUT_MS } from '../http/bodies';
import { takingTurns, type InTurn } from '../limits/turns';

/** A post that has waited this long still has time to send its body. */
const WAIT_MS = REQUEST_TIMEOUT_MS - 5000;

/** With two, a post whose upload has stalled does not hold up its own retry. */
const POSTS_AT_ONCE = 2;

const LULL = { lengthMs: 2, mostBusy: 0.5, longestWaitMs: 250 };

/**
 * Waits until the other requests leave the thread idle. One pass of the event
 * loop is too little: it accepts one connection, and a file takes several.
 */
async function nextLull(): Promise<void> {
  const deadline = performance.now() + LULL.longestWaitMs;
  while (performance.now() < deadline) {
    const before = performance.eventLoopUtilization();
    await sleep(LULL.lengthMs);
    if (performance.eventLoopUtilization(before).utilization < LULL.mostBusy)
      return;
  }
}

/** Makes the queue in which re-runs go one at a time, after any other work. */
export function rerunTurns(): InTurn {
  const inTurn = takingTurns(1, WAIT_MS);
  return (request, task) => inTurn(request, () => nextLull().then(task));
}

/**
 * Makes the queues in which each account's posts wait, with their bodies unread.
 * One account can so fill neither the memory nor the queue of re-runs. The
 * promise resolves as a post's turn begins, and the turn ends with its reply.
 */
export function postTurns(): (
  userId: string,
  reply: FastifyReply,
) => Promise<void> {
  const queues = new Map<string, { inTurn: InTurn; posts: number }>();
  return (userId, { request, raw }) =>
    new Promise((begin, refuse) => {
      const queue = queues.get(userId) ?? {
        inTurn: takingTurns(POSTS_AT_ONCE, WAIT_MS),
        posts: 0,
      };
      queues.set(userId, queue);
      queue.posts += 1;
      queue
        .inTurn(request, () => {
          begin();
          // Node never closes a pipelined reply whose connection was cut.
          const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS + WAIT_MS);
          return once(raw, 'close', { signal });
        })
        .catch(refuse)
        .finally(() => --queue.posts === 0 && queues.delete(userId));
    });
}
