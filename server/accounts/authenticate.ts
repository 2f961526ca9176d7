import type { FastifyRequest } from 'fastify';

import { HttpError } from '../http/httpError';
import { findUserByToken } from './sessions';
import type { User } from './users';

export const unauthorised = (message: string): HttpError =>
  new HttpError(401, message, { 'www-authenticate': 'Bearer' });

export function bearerTokenOf(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw unauthorised('Sign in first.');
  return token;
}

/** The user who sent the request. Refuses anyone who is not signed in. */
export async function authenticate(request: FastifyRequest): Promise<User> {
  const user = await findUserByToken(request.server.db, bearerTokenOf(request));
  if (!user) throw unauthorised('You have been signed out. Sign in again.');
  return user;
}
