import type { AxiosError } from 'axios';

import { errorBodySchema } from '@/core/api/errorBody';

/** Our server answered, and said no. */
export class ErrorReply extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly retryAfterMs: number | null,
  ) {
    super(message);
  }
}

/** No answer came in time, or one that is not ours, such as a portal's page. */
export class Unreachable extends Error {}

export const isErrorReply = (
  error: unknown,
  status: number,
): error is ErrorReply =>
  error instanceof ErrorReply && error.status === status;

/** Retry-After is a number of seconds or a date. */
function waitIn(header: unknown): number | null {
  if (typeof header !== 'string') return null;
  const waitMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now();
  return Number.isNaN(waitMs) ? null : Math.max(0, waitMs);
}

export function failureOf(error: AxiosError): ErrorReply | Unreachable {
  const reply = error.response;
  if (!reply) return new Unreachable();
  const retryAfterMs = waitIn(reply.headers['retry-after']);
  const { data } = errorBodySchema.safeParse(reply.data);
  if (data) return new ErrorReply(data.message, reply.status, retryAfterMs);
  // A proxy before our server may ask us to wait in words of its own.
  if (retryAfterMs === null) return new Unreachable();
  return new ErrorReply(reply.statusText, 503, retryAfterMs);
}
