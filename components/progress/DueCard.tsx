import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { StartButton } from '@/components/common/StartButton';
import { Words } from '@/components/common/Words';
import { drillPlan } from '@/core/kinds/drill';
import type { OpenDigest } from '@/core/progress/digest';
import { dueCalls, MOST_DUE } from '@/core/progress/weakSpots';
import { DEFAULT_OPTIONS } from '@/core/settings';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

function waitingText(recent: OpenDigest[], count: number): string {
  if (count === 0 && dueCalls(recent, DEFAULT_OPTIONS).length > 0)
    return t('progress.due.filtered');
  return t(count < MOST_DUE ? 'progress.due.count' : 'progress.due.most', {
    count,
  });
}

/** How many missed calls are waiting, and the drill that brings them back. */
export function DueCard({ recent }: { recent: OpenDigest[] }): ReactElement {
  const settings = useSettings((state) => state.settings);
  const count = dueCalls(recent, settings).length;
  return (
    <Card>
      <Words as="strong">{t('progress.due.title')}</Words>
      <Words as="small" tone="secondary" testID="due-calls">
        {`${waitingText(recent, count)} ${t('progress.due.rule')}`}
      </Words>
      {count > 0 && (
        <StartButton
          plan={drillPlan(settings)}
          label={t('progress.step.drill')}
          icon="barbell-outline"
          large={false}
          testID="drill-weak-spots"
        />
      )}
    </Card>
  );
}
