import { CODE_PROBLEMS, readTapeCode } from '@/core/tape/readCode';
import { isFutureTape, type Tape } from '@/core/tape/tape';

import { HttpError } from '../http/httpError';

/** The app's own words would tell the user to update, but it is the server that is old. */
const PROBLEMS = {
  ...CODE_PROBLEMS,
  newer: 'This tape was made by a newer version than this server knows.',
};

/** Reads a tape's code, or refuses the request with the given status. */
export function tapeOrRefuse(code: string, status: number): Tape {
  const { tape, problem } = readTapeCode(code);
  if (!tape) throw new HttpError(status, PROBLEMS[problem]);
  if (isFutureTape(tape, new Date()))
    throw new HttpError(status, PROBLEMS.future);
  return tape;
}
