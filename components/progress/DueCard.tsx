import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { StartButton } from '@/components/common/StartButton';
import { Words } from '@/components/common/Words';
import { drillPlan } from '@/core/kinds/drill';
import type { RecentDigest } from '@/core/progress/digest';
import { dueCalls, MOST_DUE } from '@/core/progress/weakSpots';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

/** How many missed calls are waiting, if any are, and the drill that brings them back. */
export function DueCard({
  recent,
}: {
  recent: RecentDigest[];
}): ReactElement | null {
  const settings = useSettings((state) => state.settings);
  const count = dueCalls(recent, settings).length;
  if (count === 0) return null;
  return (
    <Card>
      <Words as="strong" testID="due-calls">
        {t(`progress.due.${count < MOST_DUE ? 'count' : 'most'}`, { count })}
      </Words>
      <StartButton
        plan={drillPlan(settings)}
        label={t('progress.due.drill')}
        icon="barbell-outline"
        large={false}
        testID="drill-weak-spots"
      />
    </Card>
  );
}
