import { useDeferredValue } from 'react';

import { useRun } from '@/store/useRun';

/** Reads the run for what can be drawn a frame after an entry's points are. */
export function useRunLater<Value>(
  select: (state: ReturnType<typeof useRun.getState>) => Value,
): Value {
  return useDeferredValue(useRun(select));
}
