import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Stats } from '@/components/common/Stats';
import { callsPerMinute, copyRate } from '@/core/review/figures';
import type { Run } from '@/core/run';
import { t } from '@/i18n';

/** How many of a run's callers were copied, and how quickly. */
export function Breakdown({ run }: { run: Run }): ReactElement {
  const { copied, heard } = copyRate(run.results);
  return (
    <Card>
      <Stats
        stats={[
          {
            label: t('review.copied'),
            value: t('review.copiedOf', { copied, heard }),
          },
          { label: t('review.rate'), value: callsPerMinute(run).toFixed(1) },
        ]}
      />
    </Card>
  );
}
