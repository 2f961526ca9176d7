import type { ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import { viewOf } from '@/components/kinds';
import {
  bestOf,
  withoutRun,
  type GroupIndex,
  type RunSummary,
} from '@/core/bests/group';
import type { GroupRef } from '@/core/run';
import { useOthersQueuedText } from '@/hooks/publishQueries';
import { t } from '@/i18n';
import { figureText, momentText } from '@/i18n/format';
import { history } from '@/services/storage/device';

export type GroupRuns = GroupRef & Pick<GroupIndex, 'runs' | 'setup'>;

interface Props {
  group: GroupRuns;
  run: RunSummary;
  unsaved: boolean;
  onClose: () => void;
}

function changeOfBest({ runs, setup }: GroupRuns, run: RunSummary): string {
  if (bestOf(runs)?.id !== run.id) return '';
  const next = bestOf(withoutRun(runs, run.id));
  return next
    ? t('setup.nextBest', { total: figureText(setup!, next.figure) })
    : t('setup.lastBest');
}

export function ConfirmDeleteRun({
  group,
  run,
  unsaved,
  onClose,
}: Props): ReactElement {
  const othersQueued = useOthersQueuedText(({ id }) => id === run.id);
  const what = t(
    unsaved ? 'storage.unsaved.deleteBody' : 'setup.deleteRunBody',
    { date: momentText(run.startedAt) },
  );
  const consequence =
    viewOf(group.setup!).deletionText?.(run) ?? changeOfBest(group, run);
  return (
    <Confirm
      title={t('setup.deleteRunTitle')}
      body={`${what}${othersQueued} ${consequence}`}
      onConfirm={() => history.deleteRun({ ...group, id: run.id })}
      onClose={onClose}
    />
  );
}
