import { CODE_PROBLEMS, playableTape } from '@/core/tape/readCode';
import type { Tape } from '@/core/tape/tape';

import { HttpError } from '../http/httpError';

/** The app's own words would tell the user to update, but it is the server that is old. */
const PROBLEMS = {
  ...CODE_PROBLEMS,
  newer: 'This tape was made by a newer version than this server knows.',
};

/** Reads a tape's code, or refuses the request with the given status. */
export function tapeOrRefuse(code: string, status: number): Tape {
  const { tape, problem } = playableTape(code, new Date(), PROBLEMS);
  if (!tape) throw new HttpError(status, problem);
  return tape;
}
