import type { ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import {
  bestOf,
  withoutRun,
  type GroupIndex,
  type RunSummary,
} from '@/core/bests/group';
import type { GroupRef } from '@/core/run';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { useHistory } from '@/store/useHistory';

export type GroupRuns = GroupRef & Pick<GroupIndex, 'runs'>;

interface Props {
  group: GroupRuns;
  run: RunSummary;
  onClose: () => void;
}

function consequence({ runs }: GroupRuns, id: string): string {
  if (bestOf(runs)?.id !== id) return '';
  const next = bestOf(withoutRun(runs, id));
  return next
    ? t('setup.nextBest', { total: next.total })
    : t('setup.lastBest');
}

export function ConfirmDeleteRun({ group, run, onClose }: Props): ReactElement {
  const deleteRun = useHistory((state) => state.deleteRun);
  const what = t('setup.deleteRunBody', { date: momentText(run.startedAt) });
  return (
    <Confirm
      title={t('setup.deleteRunTitle')}
      body={`${what} ${consequence(group, run.id)}`}
      onConfirm={() => deleteRun({ ...group, id: run.id })}
      onClose={onClose}
    />
  );
}
