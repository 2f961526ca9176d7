import type { ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import {
  bestOf,
  withoutRun,
  type GroupIndex,
  type RunSummary,
} from '@/core/bests/group';
import type { GroupRef } from '@/core/run';
import { isFirstHearing } from '@/core/tape/hearing';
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

function consequence({ runs, setup }: GroupRuns, run: RunSummary): string {
  if (setup?.tape) return isFirstHearing(run) ? t('tape.staysHeard') : '';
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
  const what = t(
    unsaved ? 'storage.unsaved.deleteBody' : 'setup.deleteRunBody',
    { date: momentText(run.startedAt) },
  );
  return (
    <Confirm
      title={t('setup.deleteRunTitle')}
      body={`${what} ${consequence(group, run)}`}
      onConfirm={() => history.deleteRun({ ...group, id: run.id })}
      onClose={onClose}
    />
  );
}
