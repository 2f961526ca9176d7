import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { OwnRank, OwnScore, Score, ScoreFilter } from '@/core/api/scores';
import type {
  OwnTape,
  TapeBoardSize,
  TapeCopies,
  TapeScore,
} from '@/core/api/tapes';
import { signatureOf } from '@/core/bests/signature';
import type { Setup } from '@/core/settings';
import type { AccountClient } from '@/services/api/accountClient';
import { api } from '@/services/api/server';
import { queryClient, TOPICS } from '@/services/queryClient';
import { hearings } from '@/services/storage/device';
import { useAccount, useOperator } from '@/store/useAccount';

import { useScorePages, type ScorePages } from './useScorePages';

/** An instructor leaves a tape's board open while the class hands in. */
const LIVE = { refetchInterval: 10_000 };
/** Every row of a review may ask, and one answer serves them all for this long. */
const SHARED = { staleTime: 30_000 };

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
function useOwnResult<Result>(
  board: Board | string | null,
  read: (client: AccountClient) => Promise<Result>,
  timing?: typeof LIVE | typeof SHARED,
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

/** The operator's row on a tape's board. Undefined unless the server has told. */
export const useOwnTape = (
  code: string | null,
  live = false,
): OwnTape | undefined =>
  useOwnResult(code, (client) => client.ownTape(code!), live ? LIVE : SHARED);

/** Returns the operator's row on a tape's board, and learns from it that the tape was heard. */
export function useBoardHearing(
  code: string | null,
  live = false,
): OwnTape['own'] | undefined {
  const operator = useOperator();
  const { own, removed } = useOwnTape(code, live) ?? {};
  const handedIn = Boolean(own ?? removed);
  useEffect(() => {
    if (!code || !operator || !handedIn) return;
    void hearings
      .recordOnBoard(code, operator)
      .then(() => queryClient.invalidateQueries({ queryKey: TOPICS.history }));
  }, [code, operator, handedIn]);
  return own;
}

export const useTapeScores = (code: string): ScorePages<TapeScore> =>
  useScorePages(
    [...TOPICS.boards, code],
    (page) => api.tapeScores(code, page),
    LIVE.refetchInterval,
  );

const useLive = <Data>(
  queryKey: string[],
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> =>
  useQuery({ queryKey, queryFn, enabled: useIsFocused(), ...LIVE });

export const useTapeBoardSize = (code: string): TapeBoardSize | undefined =>
  useLive([...TOPICS.boards, code, 'size'], () => api.tapeBoardSize(code)).data;

export const useTapeCopies = (code: string): UseQueryResult<TapeCopies> =>
  useLive([...TOPICS.scores, 'copies', code], () => api.tapeCopies(code));
