import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Pill } from '@/components/common/Pill';
import { viewOf } from '@/components/kinds';
import type { Run } from '@/core/run';
import { useStored } from '@/hooks/historyQueries';
import { useRunCheck, useSignInCheck } from '@/hooks/publishQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { kindText } from '@/i18n/format';
import { hearings, publishQueue } from '@/services/storage/device';
import { usePublishing } from '@/store/usePublishing';
import { layout } from '@/theme/look';

import { PublishLine } from './PublishLine';
import { usePublishState } from './usePublishState';

interface Props {
  run: Run;
  title?: string;
  /** Offered beside a claim, for an operator who did not play this run. */
  onDisclaim?: () => void;
}

function RunPublishing({ run, title, onDisclaim }: Props): ReactElement {
  const stack = useStack();
  const publish = usePublishing((state) => state.publish);
  const state = usePublishState(run);
  useSignInCheck();
  useRunCheck(run);

  // Home need not repeat a refusal that has been seen here.
  const isSeen = useIsFocused() && !!run.unlisted && !state.busy;
  useEffect(() => {
    if (isSeen) publishQueue.forgetRefusal(run).catch(() => undefined);
  }, [isSeen, run]);

  const board = {
    label: kindText(run.setup, 'board'),
    onPress: () => viewOf(run.setup).openBoard(stack, run),
  };
  return (
    <PublishLine
      state={state}
      title={title}
      onSend={() => publish(run)}
      board={board}
      testID="publish-state"
    >
      {state.action === 'claim' && onDisclaim && (
        <Pill
          label={t('publish.no')}
          onPress={onDisclaim}
          style={layout.grow}
        />
      )}
    </PublishLine>
  );
}

/** A later hearing would spend the operator's row, so it offers the first instead. */
function LaterHearing({ run }: { run: Run }): ReactElement | null {
  const { data: first, isPending } = useStored(['first', run.id], () =>
    hearings.firstInPlaceOf(run),
  );
  const [disclaimed, setDisclaimed] = useState(false);
  if (isPending) return null;
  if (!first || disclaimed) return <RunPublishing run={run} />;
  return (
    <RunPublishing
      run={first}
      title={t('publish.firstHearing', { count: first.total })}
      onDisclaim={() => setDisclaimed(true)}
    />
  );
}

/** Where a complete, saved run stands with its board, and what to do next. */
export function PublishCard({ run }: { run: Run }): ReactElement {
  return run.heardBefore && !run.published ? (
    <LaterHearing run={run} />
  ) : (
    <RunPublishing run={run} />
  );
}
