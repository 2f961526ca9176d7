import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Tape } from '@/core/tape/tape';
import { hasServer } from '@/services/api/server';
import { afterPaint } from '@/services/device/afterPaint';
import { notHandedIn, type NotHandedIn } from '@/services/game/notHandedIn';
import { countCalls, historyOf, type TapeHistory } from '@/services/game/tapes';
import { TOPICS } from '@/services/queryClient';
import { hearings, history } from '@/services/storage/device';
import { useOperator } from '@/store/useAccount';

import { useStored } from './historyQueries';
import { useKeptTapes } from './useKeptTapes';

export function useTapeHistory(tape: Tape): UseQueryResult<TapeHistory> {
  const operator = useOperator();
  return useStored(['tape', tape.code, operator], () =>
    historyOf(tape, operator),
  );
}

export function useNotHandedIn(): NotHandedIn[] {
  const operator = useOperator();
  const { data } = useStored(['notHandedIn', operator], async () =>
    hasServer ? notHandedIn({ history, hearings }, operator, new Date()) : [],
  );
  const kept = useKeptTapes();
  if (!data || !kept) return [];
  return data.filter(
    ({ tape, owner }) =>
      !kept
        .find(({ code }) => code === tape.code)
        ?.dismissedBy.some((each) => each === operator || each === owner),
  );
}

/** How many calls a tape has, once its call list has been loaded. */
export const useCallCount = (tape: Tape): number | undefined =>
  useQuery({
    queryKey: [...TOPICS.calls, 'tape', tape.code],
    queryFn: () => afterPaint().then(() => countCalls(tape)),
    staleTime: Infinity,
  }).data;
