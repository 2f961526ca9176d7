import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readProgress, type Progress } from '@/services/progress/progress';
import { TOPICS } from '@/services/queryClient';
import { history } from '@/services/storage/device';
import { useOperator } from '@/store/useAccount';
import { isRunning, useRun } from '@/store/useRun';

/** The pause between two steps of a long reading, in which taps are handled. */
const BETWEEN_STEPS_MS = 16;

/** Reads progress while its screen is in view, and never during a run. */
export function useProgress(wanted = true): UseQueryResult<Progress> {
  const running = useRun(isRunning);
  const operator = useOperator();
  return useQuery({
    queryKey: [...TOPICS.history, 'progress', operator],
    queryFn: () => readProgress(history, operator),
    enabled: useIsFocused() && !running && wanted,
    refetchInterval: ({ state }) =>
      state.status === 'success' && !state.data?.overview && BETWEEN_STEPS_MS,
    structuralSharing: false,
  });
}
