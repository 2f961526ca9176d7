import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { PAGE_SIZE, type PageRange } from '@/core/api/scores';
import { withoutRepeats } from '@/services/api/paging';

export type ScorePages<Listed> = UseInfiniteQueryResult<Listed[]>;

const limit = PAGE_SIZE.initial;

/** One of the server's lists of scores, fetched a page at a time. */
export function useScorePages<Listed extends { id: string }>(
  queryKey: unknown[],
  fetchPage: (page: PageRange) => Promise<Listed[]>,
  refetchInterval?: number,
): ScorePages<Listed> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) => fetchPage({ limit, offset }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < limit ? undefined : offset + page.length,
    select: ({ pages }) => withoutRepeats(pages),
    enabled: useIsFocused(),
    refetchInterval,
  });
}
