import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { OwnRank, OwnScore, Score, ScoreFilter } from '@/core/api/scores';
import type { OwnTape, TapeScore } from '@/core/api/tapes';
import { signatureText } from '@/core/bests/signature';
import type { Run } from '@/core/run';
import type { Setup } from '@/core/settings';
import type { AccountClient } from '@/services/api/accountClient';
import { api } from '@/services/api/server';
import { sha256Of } from '@/services/identity';
import { TOPICS } from '@/services/queryClient';
import { useAccount } from '@/store/useAccount';

import { useScorePages, type ScorePages } from './useScorePages';

/** The server's filters, with a setup in place of its signature. */
export type Board = ScoreFilter & { setup?: Setup };

const filterOf = async ({ setup, ...filter }: Board): Promise<ScoreFilter> =>
  setup
    ? { ...filter, setupSignature: await sha256Of(signatureText(setup)) }
    : filter;

export const useLeaderboard = (board: Board): ScorePages<Score> =>
  useScorePages([...TOPICS.boards, board], async (page) =>
    api.leaderboard(await filterOf(board), page),
  );

export const useTapeScores = (code: string): ScorePages<TapeScore> =>
  useScorePages([...TOPICS.boards, code], (page) => api.tapeScores(code, page));

export const useOwnScores = (client: AccountClient): ScorePages<OwnScore> =>
  useScorePages([...TOPICS.ownScores, client.userId], (page) =>
    client.ownScores(page),
  );

/** What the server says of the signed-in operator's place on one board. */
function useOwnPlace<Place>(
  board: Board | string | null,
  read: (client: AccountClient) => Promise<Place | null>,
  staleTime = 0,
): Place | undefined {
  const client = useAccount((state) => state.client);
  const { data } = useQuery({
    queryKey: [...TOPICS.ownScores, client?.userId, board],
    queryFn: client && board ? () => read(client) : skipToken,
    enabled: useIsFocused(),
    staleTime,
  });
  return data ?? undefined;
}

export const useOwnRank = (board: Board): OwnRank['own'] | undefined =>
  useOwnPlace(board, async (client) => client.ownRank(await filterOf(board)));

export const useOwnTapeRank = (code: string): OwnTape['own'] | undefined =>
  useOwnPlace(code, (client) => client.ownTape(code));

/** Every row of a review may ask, and one answer serves them all for this long. */
const COPIES_FRESH_MS = 30_000;

/** How a tape's other operators did, once this one has a score on it. */
export function useOthersCopied({
  setup: { tape },
}: Run): { others: number; copiedBy: Record<string, number> } | undefined {
  const own = useOwnPlace(
    tape,
    (client) => client.ownTape(tape!),
    COPIES_FRESH_MS,
  );
  return own && { others: own.others, copiedBy: own.copies };
}
