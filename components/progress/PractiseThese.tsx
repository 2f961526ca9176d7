import type { ReactElement } from 'react';

import { StartButton } from '@/components/common/StartButton';
import { drillPlan } from '@/core/kinds/drill';
import { missesId, missesList } from '@/core/progress/drill';
import type { Run } from '@/core/run';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';

/** Starts a drill of this run's misses, in the run's own conditions. */
export function PractiseThese({ run }: { run: Run }): ReactElement | null {
  const list = missesList(missesId(run));
  const count = list.count(run.setup);
  if (count === 0) return null;
  return (
    <StartButton
      plan={drillPlan(run.setup, list.id)}
      label={dotted(t('progress.practise'), t('progress.missed', { count }))}
      icon="barbell-outline"
      large={false}
      testID="practise-these"
    />
  );
}
