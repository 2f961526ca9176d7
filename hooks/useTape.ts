import type { UseQueryResult } from '@tanstack/react-query';

import { CODE_PROBLEMS, readTapeCode } from '@/core/tape/readCode';
import { isFutureTape, type Tape } from '@/core/tape/tape';
import { historyOf, type TapeHistory } from '@/services/game/tapes';

import { useStored } from './historyQueries';

/** The tape behind a code or link, or why it cannot be played today. */
export function playableTape(
  pasted: string,
): { tape: Tape; problem?: undefined } | { tape?: undefined; problem: string } {
  const { tape, problem } = readTapeCode(pasted);
  if (!tape) return { problem: CODE_PROBLEMS[problem] };
  if (isFutureTape(tape, new Date())) return { problem: CODE_PROBLEMS.future };
  return { tape };
}

export const useTapeHistory = (tape: Tape): UseQueryResult<TapeHistory> =>
  useStored(['tape', tape.code], () => historyOf(tape));
