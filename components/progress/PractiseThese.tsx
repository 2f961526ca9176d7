import type { ReactElement } from 'react';

import { StartButton } from '@/components/common/StartButton';
import { drillPlan } from '@/core/kinds/drill';
import { missesId } from '@/core/progress/drill';
import { callStatesOf } from '@/core/progress/weakSpots';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';

import { useProgress } from './useProgress';

/** Starts a drill of this run's calls that still wait, in the run's own conditions. */
export function PractiseThese({ run }: { run: Run }): ReactElement | null {
  const recent = useProgress().data?.overview?.recent ?? [];
  const { waiting } = callStatesOf(run, recent);
  const count = waiting.length;
  if (count === 0) return null;
  return (
    <StartButton
      plan={drillPlan(run.setup, missesId(run, waiting))}
      label={dotted(t('progress.practise'), t('progress.missed', { count }))}
      icon="barbell-outline"
      large={false}
      testID="practise-these"
    />
  );
}
