import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listIdOf } from '@/core/calls/ownList';
import type { PracticeOptions } from '@/core/settings';
import { ownLists } from '@/services/callLists';
import type { OwnList } from '@/services/lists/ownLists';
import { queryClient, TOPICS } from '@/services/queryClient';

ownLists.subscribe(
  () => void queryClient.invalidateQueries({ queryKey: TOPICS.calls }),
);

const ALL = {
  queryKey: [...TOPICS.calls, 'lists'],
  queryFn: () => ownLists.all(),
};

export const useOwnLists = (): UseQueryResult<OwnList[]> => useQuery(ALL);

/** This reads all of a list's calls, so only Call lists asks. */
export const useIsDamaged = (id: string): boolean =>
  useQuery({
    queryKey: [...TOPICS.calls, 'damaged', id],
    queryFn: () => ownLists.isDamaged(id),
  }).data ?? false;

/** The name of the own list that a setup uses, while it is on this device. */
export function useListName({
  callSource = 'bundled',
}: Partial<PracticeOptions>): string | undefined {
  const id = listIdOf(callSource);
  const { data } = useQuery({ ...ALL, enabled: id !== null });
  return data?.find((list) => list.id === id)?.name;
}
