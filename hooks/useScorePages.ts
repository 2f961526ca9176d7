import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';

import { PAGE_SIZE, type PageRange } from '@/core/api/scores';
import { withoutRepeats } from '@/services/api/paging';
import { queryClient, TOPICS } from '@/services/queryClient';

export interface ScorePages<Listed> {
  /** Undefined until there is something to show, fetched or cached. */
  rows: Listed[] | undefined;
  /** Why the rows that are shown could not be fetched afresh. */
  error: Error | null;
  /** Why the next page could not be fetched. */
  nextError: Error | null;
  hasNext: boolean;
  /** Rows that are not yet shown are being fetched. */
  loading: boolean;
  /** The rows that are shown are being fetched afresh. */
  refreshing: boolean;
  /** Also fetches what is shown with the list, such as the operator's rank. */
  retry(): void;
  loadNext(): void;
}

const limit = PAGE_SIZE.initial;

/** One of the server's lists of scores, fetched a page at a time. */
export function useScorePages<Listed extends { id: string }>(
  queryKey: unknown[],
  fetchPage: (page: PageRange) => Promise<Listed[]>,
  refetchInterval?: number,
): ScorePages<Listed> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) => fetchPage({ limit, offset }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < limit ? undefined : offset + page.length,
    select: ({ pages }) => withoutRepeats(pages),
    enabled: useIsFocused(),
    refetchInterval,
  });
  return {
    rows: query.data,
    error: query.isFetchNextPageError ? null : query.error,
    nextError: query.isFetchNextPageError ? query.error : null,
    hasNext: query.hasNextPage,
    loading: query.isFetching && !query.isRefetching,
    refreshing: query.isRefetching,
    retry: () =>
      void queryClient.invalidateQueries({ queryKey: TOPICS.scores }),
    loadNext() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
