import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import {
  PASSWORD_WAIT_MS,
  passwordChangeSchema,
  profileSchema,
  signInSchema,
  signUpSchema,
  type Account,
  type Credentials,
  type Existence,
  type SignedIn,
} from '@/core/api/account';

import { parseOrRefuse, HttpError } from '../http/httpError';
import { countSignUp, limitGuess } from '../limits/limits';
import { takingTurns } from '../limits/turns';
import { authenticate, bearerTokenOf, unauthorised } from './authenticate';
import type { Cost } from './passwords';
import { endSession, startSession } from './sessions';
import {
  createUser,
  existenceOf,
  findUserByCredentials,
  removeUser,
  setCallsign,
  setPassword,
  type User,
} from './users';

/** Node has four threads for hashing and files together. Two stay for files. */
const HASHES_AT_ONCE = 2;

const USERNAME_TAKEN =
  'That username is taken. If it is yours, sign in instead.';

const accountPathSchema = z.object({ userId: z.uuid() });

const accountOf = ({ id, callsign }: User): Account => ({
  userId: id,
  callsign,
});

export function addAccountRoutes(app: FastifyInstance, cost: Cost): void {
  const { db } = app;
  const inTurn = takingTurns(HASHES_AT_ONCE, PASSWORD_WAIT_MS);
  const signIn = async (user: User): Promise<SignedIn> => ({
    token: await startSession(db, user.id),
    ...accountOf(user),
  });

  /** The user whose password this is. A wrong one counts against the limits. */
  const judgeGuess = (request: FastifyRequest, credentials: Credentials) =>
    limitGuess(request, credentials.username, () =>
      inTurn(request, () => findUserByCredentials(db, credentials, cost)),
    );

  app.post('/auth/signup', async (request) => {
    const credentials = parseOrRefuse(signUpSchema, request.body);
    await countSignUp(request);
    const user = await inTurn(request, () => createUser(db, credentials, cost));
    if (!user) throw new HttpError(409, USERNAME_TAKEN);
    return signIn(user);
  });

  app.post('/auth/signin', async (request) => {
    const credentials = parseOrRefuse(signInSchema, request.body);
    const user = await judgeGuess(request, credentials);
    if (!user) throw unauthorised('Wrong username or password.');
    return signIn(user);
  });

  app.post('/auth/signout', async (request, reply) => {
    await authenticate(request);
    await endSession(db, bearerTokenOf(request));
    return reply.code(204).send();
  });

  app.get('/me', async (request) => accountOf(await authenticate(request)));

  app.get('/accounts/:userId', async (request): Promise<Existence> => {
    const userId = accountPathSchema.safeParse(request.params).data?.userId;
    return userId ? existenceOf(db, userId) : { exists: false, deleted: false };
  });

  app.put('/profile', async (request) => {
    const user = await authenticate(request);
    const { callsign } = parseOrRefuse(profileSchema, request.body);
    await setCallsign(db, user.id, callsign);
    return { callsign };
  });

  app.put('/me/password', async (request, reply) => {
    const { id, username } = await authenticate(request);
    const { password, newPassword } = parseOrRefuse(
      passwordChangeSchema,
      request.body,
    );
    // A 401 would say that the sign-in itself had been refused.
    if (!(await judgeGuess(request, { username, password })))
      throw new HttpError(403, 'That is not your current password.');
    await inTurn(request, () =>
      setPassword(db, id, newPassword, cost, bearerTokenOf(request)),
    );
    return reply.code(204).send();
  });

  app.delete('/me', async (request, reply) => {
    const user = await authenticate(request);
    await removeUser(db, user.id);
    return reply.code(204).send();
  });
}
