import { useInfiniteQuery } from '@tanstack/react-query';

import {
  PAGE_SIZE,
  type OwnScore,
  type Score,
  type ScoreFilter,
} from '@/core/api/scores';
import { api } from '@/services/api/server';

export interface ScorePages<Row> {
  /** Undefined until there is something to show, fetched or cached. */
  rows: Row[] | undefined;
  error: Error | null;
  loading: boolean;
  retry(): void;
  loadMore(): void;
}

function usePages<Row extends Score>(
  queryKey: unknown[],
  fetchFrom: (offset: number) => Promise<Row[]>,
): ScorePages<Row> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchFrom(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE.initial ? undefined : offset + page.length,
    // A score published between two pages pushes a row into both.
    select: ({ pages }) => [
      ...new Map(pages.flat().map((row) => [row.id, row])).values(),
    ],
  });
  return {
    rows: query.data,
    error: query.error,
    loading: query.isFetching,
    retry: () => void query.refetch(),
    loadMore() {
      const idle = !query.isFetching && !query.isError;
      if (query.hasNextPage && idle) void query.fetchNextPage();
    },
  };
}

export const useLeaderboard = (filter: ScoreFilter): ScorePages<Score> =>
  usePages(['leaderboard', filter], (offset) =>
    api.leaderboard(filter, offset),
  );

export const useOwnScores = (userId: string): ScorePages<OwnScore> =>
  usePages(['ownScores', userId], (offset) => api.ownScores(offset));
