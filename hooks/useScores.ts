import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { OwnRank, OwnScore, Score, ScoreFilter } from '@/core/api/scores';
import type { OwnTape } from '@/core/api/tapes';
import { signatureOf } from '@/core/bests/signature';
import type { Setup } from '@/core/settings';
import type { AccountClient } from '@/services/api/accountClient';
import { api } from '@/services/api/server';
import { TOPICS } from '@/services/queryClient';
import { useAccount } from '@/store/useAccount';

import { useScorePages, type ScorePages } from './useScorePages';

/** The server's filters, with a setup in place of its signature. */
export type Board = ScoreFilter & { setup?: Setup };

const filterOf = ({ setup, ...filter }: Board): ScoreFilter =>
  setup ? { ...filter, setupSignature: signatureOf(setup) } : filter;

export const useLeaderboard = (board: Board): ScorePages<Score> =>
  useScorePages([...TOPICS.boards, board], (page) =>
    api.leaderboard(filterOf(board), page),
  );

export const useOwnScores = (client: AccountClient): ScorePages<OwnScore> =>
  useScorePages([...TOPICS.ownScores, client.userId], (page) =>
    client.ownScores(page),
  );

/** What the server says of the signed-in operator's place on one board. */
export function useOwnResult<Result>(
  board: Board | string | null,
  read: (client: AccountClient) => Promise<Result>,
  timing: { staleTime?: number; refetchInterval?: number } = {},
): Result | undefined {
  const client = useAccount((state) => state.client);
  const { data, isError } = useQuery({
    queryKey: [...TOPICS.ownScores, client?.userId, board],
    queryFn: client && board ? () => read(client) : skipToken,
    enabled: useIsFocused(),
    gcTime: 0,
    ...timing,
  });
  // An old place would pass for a fresh one beside rows that are.
  return isError ? undefined : data;
}

export const useOwnRank = (board: Board): OwnRank['own'] | undefined =>
  useOwnResult(board, (client) => client.ownRank(filterOf(board)));

/** Every row of a review may ask, and one answer serves them all for this long. */
const OWN_TAPE_FRESH_MS = 30_000;

/** The operator's row on a tape's board. Undefined unless the server has told. */
export const useOwnTape = (code: string | null): OwnTape | undefined =>
  useOwnResult(code, (client) => client.ownTape(code!), {
    staleTime: OWN_TAPE_FRESH_MS,
  });
