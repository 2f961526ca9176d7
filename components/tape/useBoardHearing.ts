import { useEffect } from 'react';

import { useOwnTape } from '@/hooks/useScores';
import { queryClient, TOPICS } from '@/services/queryClient';
import { hearings } from '@/services/storage/device';
import { useOperator } from '@/store/useAccount';

/** Learns from a tape's board that the operator has handed it in, on whichever device. */
export function useBoardHearing(code: string | null): void {
  const operator = useOperator();
  const { own, removed } = useOwnTape(code) ?? {};
  const handedIn = Boolean(own ?? removed);
  useEffect(() => {
    if (!code || !operator || !handedIn) return;
    void hearings
      .recordOnBoard(code, operator)
      .then(() => queryClient.invalidateQueries({ queryKey: TOPICS.history }));
  }, [code, operator, handedIn]);
}
