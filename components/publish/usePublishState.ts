import type { Run } from '@/core/run';
import { usePending } from '@/hooks/publishQueries';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

import { publishState, type PublishState } from './publishState';

/** Undefined until the run's entry in the queue has been read. */
export function usePublishState(run: Run): PublishState | undefined {
  const profile = useAccount((state) => state.profile);
  const online = usePublishing((state) => state.online);
  const pending = usePending(run);
  if (pending === undefined) return undefined;
  return publishState(run, pending, { profile, online });
}
