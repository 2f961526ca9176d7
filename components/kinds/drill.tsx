import type { ReactElement } from 'react';

import { Words } from '@/components/common/Words';
import { useProgress } from '@/components/progress/useProgress';
import { callStatesOf } from '@/core/progress/weakSpots';
import type { Run } from '@/core/run';
import { t } from '@/i18n';

import type { KindView } from './view';

/** Names the calls of a drill that have left the weak spots. */
function RetiredCalls({ run }: { run: Run }): ReactElement | null {
  const recent = useProgress().data?.overview?.recent;
  if (!recent) return null;
  const { retired, waiting } = callStatesOf(run, recent);
  if (retired.length + waiting.length === 0) return null;
  const calls = retired.map(({ call }) => call).join(', ');
  return (
    <Words
      as="small"
      tone={calls ? 'gold' : 'secondary'}
      testID="retired-calls"
    >
      {calls ? t('progress.due.retired', { calls }) : t('progress.due.rule')}
    </Words>
  );
}

export const drill = (view: KindView): KindView => ({
  ...view,
  Actions: RetiredCalls,
});
