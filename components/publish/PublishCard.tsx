import type { ReactElement } from 'react';

import { filterFor } from '@/core/api/scores';
import type { BoardLink } from '@/core/publishing';
import type { Run } from '@/core/run';
import { useCallsignCheck, useRunCheck } from '@/hooks/publishQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { usePublishing } from '@/store/usePublishing';

import { PublishLine } from './PublishLine';
import { listingOf } from './publishState';
import { usePublishState } from './usePublishState';

const boardLinkTo = (run: Run): BoardLink => ({
  ...filterFor(run.setup),
  ...(listingOf(run) === 'unrecorded' && { view: 'all' }),
});

/** Where a complete, saved run stands with its board, and what to do next. */
export function PublishCard({ run }: { run: Run }): ReactElement {
  const stack = useStack();
  const publish = usePublishing((state) => state.publish);
  const state = usePublishState(run);
  useCallsignCheck();
  useRunCheck(run);

  const code = run.setup.tape;
  const board = code
    ? {
        label: t('publish.tapeBoard'),
        onPress: () => stack.navigate('Tape', { code }, { pop: true }),
      }
    : {
        label: t('publish.leaderboard'),
        onPress: () => stack.navigate('Leaderboard', boardLinkTo(run)),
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
