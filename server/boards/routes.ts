import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { authenticate } from '../accounts/authenticate';
import type { Database } from '../db/tables';
import { parseOrRefuse } from '../http/httpError';
import { filterSchema, pageSchema } from '../scores/queries';
import { tapeOrRefuse } from '../scores/tapeCode';
import { findOwnRank, listLeaderboard } from './leaderboard';
import { findOwnTape, listTapeBoard } from './tapeBoard';

const tapePathSchema = z.object({ code: z.string() });

const codeIn = ({ params }: FastifyRequest): string =>
  tapeOrRefuse(parseOrRefuse(tapePathSchema, params).code, 400).code;

export function addBoardRoutes(app: FastifyInstance, db: Database): void {
  app.get('/scores', async ({ query }) =>
    listLeaderboard(
      db,
      parseOrRefuse(filterSchema, query),
      parseOrRefuse(pageSchema, query),
    ),
  );

  app.get('/me/rank', async (request) => {
    const user = await authenticate(db, request);
    return findOwnRank(db, parseOrRefuse(filterSchema, request.query), user.id);
  });

  app.get('/tapes/:code/scores', async (request) =>
    listTapeBoard(
      db,
      codeIn(request),
      parseOrRefuse(pageSchema, request.query),
    ),
  );

  app.get('/me/tapes/:code', async (request) => {
    const user = await authenticate(db, request);
    return findOwnTape(db, codeIn(request), user.id);
  });
}
