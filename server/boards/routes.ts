import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import type { Tape } from '@/core/tape/tape';

import { authenticate } from '../accounts/authenticate';
import { HttpError, parseOrRefuse } from '../http/httpError';
import { filterSchema, pageSchema, tapePageSchema } from '../scores/queries';
import { tapeOrRefuse } from '../scores/tapeCode';
import { findOwnRank, listLeaderboard } from './leaderboard';
import {
  findOwnTape,
  findTapeCopies,
  listTapeBoard,
  sizeOfTapeBoard,
} from './tapeBoard';

const tapePathSchema = z.object({ code: z.string() });

const tapeIn = ({ params }: FastifyRequest): Tape =>
  tapeOrRefuse(parseOrRefuse(tapePathSchema, params).code, 400);

export function addBoardRoutes(app: FastifyInstance): void {
  const { db, reruns } = app;
  app.get('/scores', async ({ query }) =>
    listLeaderboard(
      db,
      parseOrRefuse(filterSchema, query),
      parseOrRefuse(pageSchema, query),
    ),
  );

  app.get('/me/rank', async (request) => {
    const user = await authenticate(request);
    return findOwnRank(db, parseOrRefuse(filterSchema, request.query), user.id);
  });

  app.get('/tapes/:code', async (request) =>
    sizeOfTapeBoard(db, tapeIn(request).code),
  );

  app.get('/tapes/:code/scores', async (request) =>
    listTapeBoard(
      db,
      tapeIn(request).code,
      parseOrRefuse(tapePageSchema, request.query),
    ),
  );

  app.get('/tapes/:code/copies', async (request) => {
    const tape = tapeIn(request);
    if (tape.daily)
      throw new HttpError(403, "A daily tape's calls are not given away.");
    return findTapeCopies(db, tape.code, () => reruns.callsOn(request, tape));
  });

  app.get('/me/tapes/:code', async (request) => {
    const user = await authenticate(request);
    return findOwnTape(db, tapeIn(request).code, user.id);
  });
}
