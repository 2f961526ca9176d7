import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  OwnTape,
  TapeBoardSize,
  TapeCopies,
  TapeScore,
} from '@/core/api/tapes';
import { api } from '@/services/api/server';
import { TOPICS } from '@/services/queryClient';

import { useScorePages, type ScorePages } from './useScorePages';
import { useOwnResult } from './useScores';

/** An instructor leaves a board open while the class hands in. */
const REFRESH_MS = 10_000;

const useRefreshed = <Data>(
  queryKey: string[],
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> =>
  useQuery({
    queryKey,
    queryFn,
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });

interface TapeBoard {
  pages: ScorePages<TapeScore>;
  size: TapeBoardSize | undefined;
  own: OwnTape['own'] | undefined;
}

/** A tape's board, which is fetched again and again while it is on the screen. */
export function useTapeBoard(code: string): TapeBoard {
  const key = [...TOPICS.boards, code];
  const pages = useScorePages(
    key,
    (page) => api.tapeScores(code, page),
    REFRESH_MS,
  );
  const size = useRefreshed([...key, 'size'], () => api.tapeBoardSize(code));
  const result = useOwnResult(code, (client) => client.ownTape(code), {
    refetchInterval: REFRESH_MS,
  });
  return { pages, size: size.data, own: result?.own };
}

export const useTapeCopies = (code: string): UseQueryResult<TapeCopies> =>
  useRefreshed([...TOPICS.scores, 'copies', code], () => api.tapeCopies(code));
