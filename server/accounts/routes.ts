import type { FastifyInstance } from 'fastify';

import {
  profileSchema,
  signInSchema,
  signUpSchema,
  type SignedIn,
} from '@/core/api/account';

import type { Database } from '../db/tables';
import { parseOrRefuse, HttpError } from '../http/httpError';
import type { Limits } from '../limits/limits';
import { authenticate, bearerTokenOf, unauthorised } from './authenticate';
import { endSession, startSession } from './sessions';
import {
  createUser,
  findUserByCredentials,
  removeUser,
  setCallsign,
  type User,
} from './users';

export function addAccountRoutes(
  app: FastifyInstance,
  db: Database,
  limits: Limits,
): void {
  const signIn = async ({ id, callsign }: User): Promise<SignedIn> => ({
    token: await startSession(db, id),
    userId: id,
    callsign,
  });

  app.post('/auth/signup', async (request) => {
    const credentials = parseOrRefuse(signUpSchema, request.body);
    await limits.countSignUp(request);
    const user = await createUser(db, credentials);
    if (!user) throw new HttpError(409, 'That username is taken.');
    return signIn(user);
  });

  app.post('/auth/signin', async (request) => {
    const credentials = parseOrRefuse(signInSchema, request.body);
    await limits.countSignIn(request, credentials.username);
    const user = await findUserByCredentials(db, credentials);
    if (!user) throw unauthorised('Wrong username or password.');
    await limits.forgiveGuess(request, credentials.username);
    return signIn(user);
  });

  app.post('/auth/signout', async (request, reply) => {
    await authenticate(db, request);
    await endSession(db, bearerTokenOf(request));
    return reply.code(204).send();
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
