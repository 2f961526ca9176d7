import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from './httpError';

const UNREADABLE = 'The server could not read the request.';
const FAILED = 'Something went wrong on the server. Try again later.';

/** Fastify's own messages are for programmers, and some quote the request. */
const WORDS_FOR_STATUS: Record<number, string> = {
  413: 'The request is too large.',
  415: 'The request must be sent as JSON.',
};

/** Gives every error the body `{message}`, and logs those that are ours. */
export function replyWithError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof HttpError) {
    reply.code(error.status).headers(error.headers);
    reply.send({ message: error.message });
  } else if (error.statusCode && error.statusCode < 500) {
    reply.code(error.statusCode);
    reply.send({ message: WORDS_FOR_STATUS[error.statusCode] ?? UNREADABLE });
  } else {
    request.log.error({ req: request, err: error }, 'request failed');
    reply.code(500).send({ message: FAILED });
  }
}

export function refuseAsNotFound(): never {
  throw new HttpError(404, 'There is nothing at this address.');
}
