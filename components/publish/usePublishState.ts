import type { Run } from '@/core/run';
import { usePending } from '@/hooks/publishQueries';
import { useOwnTape } from '@/hooks/useScores';
import { isLapsed } from '@/services/api/accountState';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

import { publishState, type PublishState } from './publishState';

export function usePublishState(run: Run): PublishState {
  const profile = useAccount((state) => state.profile);
  const lapsed = useAccount(isLapsed);
  const online = usePublishing((state) => state.online);
  const pending = usePending(run);
  const hasTapeRow = !!useOwnTape(run.setup.tape)?.own;
  // A blank card keeps its place until the queue is read, so that nothing jumps.
  if (pending === undefined) return { text: '' };
  return publishState(run, pending, { profile, lapsed, online }, hasTapeRow);
}
