import type { UseQueryResult } from '@tanstack/react-query';

import type { GroupIndex } from '@/core/bests/group';
import { CODE_PROBLEMS, readTapeCode } from '@/core/tape/readCode';
import { isFutureTape, type Tape } from '@/core/tape/tape';
import { groupOfTape, hasHeard } from '@/services/game/tapes';
import { history } from '@/services/storage/device';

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

/** What this device has made of a tape so far. */
export const useTapeHistory = (
  tape: Tape,
): UseQueryResult<{ heard: boolean; index: GroupIndex }> =>
  useStored(['tape', tape.code], async () => ({
    heard: await hasHeard(tape),
    index: await history.index(await groupOfTape(tape)),
  }));
