import { holderOf } from '@/core/publishing';
import type { Run } from '@/core/run';
import { usePending, useUnknownAccounts } from '@/hooks/publishQueries';
import { useOwnTape } from '@/hooks/useScores';
import { isLapsed } from '@/services/api/accountState';
import { useAccount } from '@/store/useAccount';
import { usePublishing } from '@/store/usePublishing';

import {
  publishState,
  type Connection,
  type PublishState,
} from './publishState';

export function useConnection(): Connection {
  const account = useAccount();
  const online = usePublishing((state) => state.online);
  return { ...account, lapsed: isLapsed(account), online };
}

export function usePublishState(run: Run): PublishState {
  const connection = useConnection();
  const pending = usePending(run);
  const hasTapeRow = !!useOwnTape(run.setup.tape)?.own;
  const holderUnknown = useUnknownAccounts([holderOf(run, pending)]).length > 0;
  // A blank card keeps its place until the queue is read, so that nothing jumps.
  if (pending === undefined) return { text: '' };
  return publishState(run, pending, connection, { hasTapeRow, holderUnknown });
}
