import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Meter } from '@/components/common/Meter';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';

/** How far the first reading of an old history has come. */
export function ReadingCard({
  runsRead,
  runCount,
}: {
  runsRead: number;
  runCount: number;
}): ReactElement {
  return (
    <Card testID="progress-reading">
      <Words as="small" tone="secondary">
        {t('progress.reading', { runsRead, runCount })}
      </Words>
      <Meter share={runsRead / runCount} />
    </Card>
  );
}
