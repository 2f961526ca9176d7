import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import {
  profileSchema,
  signInSchema,
  signUpSchema,
  type Account,
  type SignedIn,
} from '@/core/api/account';

import type { Database } from '../db/tables';
import { parseOrRefuse, HttpError } from '../http/httpError';
import type { Limits } from '../limits/limits';
import { authenticate, bearerTokenOf, unauthorised } from './authenticate';
import type { Cost } from './passwords';
import { endSession, startSession } from './sessions';
import { takingTurns } from './turns';
import {
  createUser,
  findUser,
  findUserByCredentials,
  removeUser,
  setCallsign,
  type User,
} from './users';

const USERNAME_TAKEN =
  'That username is taken. If it is yours, sign in instead.';

const accountPathSchema = z.object({ userId: z.uuid() });

const accountOf = ({ id, callsign }: User): Account => ({
  userId: id,
  callsign,
});

export function addAccountRoutes(
  app: FastifyInstance,
  db: Database,
  limits: Limits,
  cost: Cost,
): void {
  const inTurn = takingTurns();
  const signIn = async (user: User): Promise<SignedIn> => ({
    token: await startSession(db, user.id),
    ...accountOf(user),
  });

  app.post('/auth/signup', async (request) => {
    const credentials = parseOrRefuse(signUpSchema, request.body);
    await limits.countSignUp(request);
    const user = await inTurn(request, () => createUser(db, credentials, cost));
    if (!user) throw new HttpError(409, USERNAME_TAKEN);
    return signIn(user);
  });

  app.post('/auth/signin', async (request) => {
    const credentials = parseOrRefuse(signInSchema, request.body);
    await limits.countSignIn(request, credentials.username);
    const user = await inTurn(request, () =>
      findUserByCredentials(db, credentials, cost),
    ).catch(async (error: unknown) => {
      // The password was never judged, so this was no guess.
      await limits.forgiveGuess(request, credentials.username);
      throw error;
    });
    if (!user) throw unauthorised('Wrong username or password.');
    await limits.forgiveGuess(request, credentials.username);
    return signIn(user);
  });

  app.post('/auth/signout', async (request, reply) => {
    await authenticate(db, request);
    await endSession(db, bearerTokenOf(request));
    return reply.code(204).send();
  });

  app.get('/me', async (request) => accountOf(await authenticate(db, request)));

  app.get('/accounts/:userId', async (request) => {
    const userId = accountPathSchema.safeParse(request.params).data?.userId;
    return { exists: Boolean(userId && (await findUser(db, 'id', userId))) };
  });

  app.put('/profile', async (request) => {
    const user = await authenticate(db, request);
    const { callsign } = parseOrRefuse(profileSchema, request.body);
    await setCallsign(db, user.id, callsign);
    return { callsign };
  });

  app.delete('/me', async (request, reply) => {
    const user = await authenticate(db, request);
    await removeUser(db, user.id);
    return reply.code(204).send();
  });
}
