import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import {
  submissionSchema,
  type RunState,
  type Submission,
} from '@/core/api/scores';

import { authenticate, bearerTokenOf } from '../accounts/authenticate';
import type { User } from '../accounts/users';
import type { Database } from '../db/tables';
import { parseOrRefuse, HttpError } from '../http/httpError';
import type { Limits } from '../limits/limits';
import { postTurns } from './postTurns';
import { pageSchema, runIdsSchema } from './queries';
import type { Reruns } from './reruns';
import {
  findRunStates,
  listOwnScores,
  removeScore,
  storeScore,
} from './scores';
import { MAX_SCORE_BYTES, type Findings } from './verify';

const ONE_SCORE_A_TAPE =
  'You have already published a run of this tape, and only the first counts.';

const scorePathSchema = z.object({ id: z.uuid() });

/** A run that was published before is neither checked nor stored again. */
async function publish(
  db: Database,
  user: User,
  submission: Submission,
  check: () => Promise<Findings>,
): Promise<RunState | undefined> {
  const stateOfRun = async () =>
    (await findRunStates(db, user.id, [submission.runId]))[0];
  const known = await stateOfRun();
  if (known) return known;
  if (!user.callsign) {
    throw new HttpError(422, 'Set your callsign before you publish a score.');
  }
  await storeScore(db, user.id, submission, await check());
  return stateOfRun();
}

export function addScoreRoutes(
  app: FastifyInstance,
  db: Database,
  limits: Limits,
  reruns: Reruns,
): void {
  const turnToPost = postTurns();

  /** The large body is read only for an account that is within its limit. */
  async function admit(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    await turnToPost(bearerTokenOf(request), reply);
    await limits.countScore(request, (await authenticate(db, request)).id);
  }

  app.post(
    '/scores',
    { bodyLimit: MAX_SCORE_BYTES, onRequest: admit },
    async (request) => {
      const user = await authenticate(db, request);
      const submission = parseOrRefuse(submissionSchema, request.body);
      const run = await publish(db, user, submission, () =>
        reruns.verify(request, submission),
      );
      if (run?.score) return { id: run.score.id };
      if (run)
        throw new HttpError(
          410,
          'This score was removed from the leaderboard.',
        );
      // Nothing was stored. Either the account has just been deleted, which this
      // refuses, or it has another run of this tape.
      await authenticate(db, request);
      throw new HttpError(409, ONE_SCORE_A_TAPE);
    },
  );

  app.get('/me/scores', async (request) => {
    const user = await authenticate(db, request);
    return listOwnScores(db, user.id, parseOrRefuse(pageSchema, request.query));
  });

  app.get('/me/runs', async (request) => {
    const user = await authenticate(db, request);
    const { runIds } = parseOrRefuse(runIdsSchema, request.query);
    return findRunStates(db, user.id, runIds);
  });

  app.delete('/scores/:id', async (request, reply) => {
    const user = await authenticate(db, request);
    const id = scorePathSchema.safeParse(request.params).data?.id;
    const removed = id && (await removeScore(db, { id, userId: user.id }));
    if (!removed) throw new HttpError(404, 'You have no such score.');
    return reply.code(204).send();
  });
}
