import type { ReactElement } from 'react';

import { Words } from '@/components/common/Words';
import { useProgress } from '@/components/progress/useProgress';
import { owedCopies } from '@/core/progress/weakSpots';
import type { Run } from '@/core/run';
import { t } from '@/i18n';

import type { KindView } from './view';

/** Says how many of a drill's calls are now one clean copy from being retired. */
function NearlyRetired({ run }: { run: Run }): ReactElement | null {
  const owed = owedCopies(useProgress().data?.overview?.recent ?? []);
  const count = run.results.filter(({ call }) => owed.get(call) === 1).length;
  if (count === 0) return null;
  return (
    <Words as="small" tone="secondary" testID="nearly-retired">
      {t('progress.due.onceMore', { count })}
    </Words>
  );
}

export const drill = (view: KindView): KindView => ({
  ...view,
  Actions: NearlyRetired,
});
