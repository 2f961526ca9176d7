import type { Filter } from '@/core/signal/filter';
import { wideFilter } from '@/core/signal/filter';
import type { RunSettings } from '@/core/settings';
import { useRun } from '@/store/useRun';

/** With one caller there is nobody to tune out. */
export const hasFilter = ({ callers }: RunSettings): boolean => callers > 1;

/** How the receiver's filter is set, and the way to set it. */
export function useFilter(
  setup: RunSettings,
): [Filter, (next: Filter) => void] {
  const filter = useRun((state) => state.filter) ?? wideFilter(setup);
  const setFilter = useRun((state) => state.setFilter);
  return [filter, setFilter];
}
