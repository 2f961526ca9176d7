import type { ReactElement } from 'react';

import { viewOf } from '@/components/kinds';
import type { Run } from '@/core/run';
import { useRunCheck, useSignInCheck } from '@/hooks/publishQueries';
import { useStack } from '@/hooks/routes';
import { kindText } from '@/i18n/format';
import { usePublishing } from '@/store/usePublishing';

import { PublishLine } from './PublishLine';
import { usePublishState } from './usePublishState';

/** Where a complete, saved run stands with its board, and what to do next. */
export function PublishCard({ run }: { run: Run }): ReactElement {
  const stack = useStack();
  const publish = usePublishing((state) => state.publish);
  const state = usePublishState(run);
  useSignInCheck();
  useRunCheck(run);

  const board = {
    label: kindText(run.setup, 'board'),
    onPress: () => viewOf(run.setup).openBoard(stack, run),
  };
  return (
    <PublishLine
      state={state}
      onSend={() => publish(run)}
      board={board}
      testID="publish-state"
    />
  );
}
