import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import { submissionSchema } from '@/core/api/scores';

import { authenticate } from '../accounts/authenticate';
import type { Database } from '../db/tables';
import { parseOrRefuse, HttpError } from '../http/httpError';
import type { Limits } from '../limits/limits';
import { objectionTo } from './plausibility';
import { leaderboardQuerySchema, pageSchema } from './queries';
import {
  listLeaderboard,
  listOwnScores,
  publishScore,
  removeScore,
} from './scores';

const scorePathSchema = z.object({ id: z.uuid() });

export function addScoreRoutes(
  app: FastifyInstance,
  db: Database,
  limits: Limits,
): void {
  app.get('/scores', async (request) =>
    listLeaderboard(db, parseOrRefuse(leaderboardQuerySchema, request.query)),
  );

  app.get('/me/scores', async (request) => {
    const user = await authenticate(db, request);
    return listOwnScores(db, user.id, parseOrRefuse(pageSchema, request.query));
  });

  app.post('/scores', async (request) => {
    const { id: userId, callsign } = await authenticate(db, request);
    await limits.countScore(request, userId);
    const submission = parseOrRefuse(submissionSchema, request.body);
    if (!callsign) {
      throw new HttpError(422, 'Set your callsign before you publish a score.');
    }
    const objection = objectionTo(submission);
    if (objection) throw new HttpError(422, objection);

    const accepted = await publishScore(db, { userId, callsign }, submission);
    if (!accepted) {
      throw new HttpError(410, 'This score was removed from the leaderboard.');
    }
    return accepted;
  });

  app.delete('/scores/:id', async (request, reply) => {
    const user = await authenticate(db, request);
    const id = scorePathSchema.safeParse(request.params).data?.id;
    const removed = id && (await removeScore(db, { id, userId: user.id }));
    if (!removed) throw new HttpError(404, 'You have no such score.');
    return reply.code(204).send();
  });
}
