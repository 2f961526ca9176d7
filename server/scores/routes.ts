import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { submissionSchema } from '@/core/api/scores';

import { authenticate, bearerTokenOf } from '../accounts/authenticate';
import { parseOrRefuse, HttpError } from '../http/httpError';
import { countScore } from '../limits/limits';
import { postTurns } from './postTurns';
import { pageSchema, runIdsSchema } from './queries';
import {
  findRunStates,
  listOwnScores,
  removeScore,
  storeScore,
} from './scores';
import { MAX_SCORE_BYTES } from './verify';

const NO_CALLSIGN = 'Set your callsign before you publish a score.';
const REMOVED = 'This score was removed from the leaderboard.';
const ONE_SCORE_A_TAPE =
  'You have already published a run of this tape, and only the first counts.';

const scorePathSchema = z.object({ id: z.uuid() });

export function addScoreRoutes(app: FastifyInstance): void {
  const { db, reruns } = app;
  const turnToPost = postTurns();

  /** The large body is read only for an account that is within its limit. */
  async function admit(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    await turnToPost(bearerTokenOf(request), reply);
    await countScore(request, (await authenticate(request)).id);
  }

  const posting = { bodyLimit: MAX_SCORE_BYTES, onRequest: admit };
  app.post('/scores', posting, async (request) => {
    const user = await authenticate(request);
    const submission = parseOrRefuse(submissionSchema, request.body);
    let [run] = await findRunStates(db, user.id, [submission.runId]);
    // A run that was published before is neither checked nor stored again.
    if (!run) {
      if (!user.callsign) throw new HttpError(422, NO_CALLSIGN);
      const findings = await reruns.verify(request, submission);
      await storeScore(db, user.id, submission, findings);
      [run] = await findRunStates(db, user.id, [submission.runId]);
    }
    if (run?.score) return { id: run.score.id };
    if (run) throw new HttpError(410, REMOVED);
    // Nothing was stored. Either the account has just been deleted, which this
    // refuses, or it has another run of this tape.
    await authenticate(request);
    throw new HttpError(409, ONE_SCORE_A_TAPE);
  });

  app.get('/me/scores', async (request) => {
    const user = await authenticate(request);
    return listOwnScores(db, user.id, parseOrRefuse(pageSchema, request.query));
  });

  app.get('/me/runs', async (request) => {
    const user = await authenticate(request);
    const { runIds } = parseOrRefuse(runIdsSchema, request.query);
    return findRunStates(db, user.id, runIds);
  });

  app.delete('/scores/:id', async (request, reply) => {
    const user = await authenticate(request);
    const id = scorePathSchema.safeParse(request.params).data?.id;
    const removed = id && (await removeScore(db, { id, userId: user.id }));
    if (!removed) throw new HttpError(404, 'You have no such score.');
    return reply.code(204).send();
  });
}
