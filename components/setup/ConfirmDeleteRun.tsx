import type { ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import {
  bestOf,
  withoutRun,
  type Ledger,
  type RunSummary,
} from '@/core/bests/group';
import { t } from '@/i18n';
import { momentText } from '@/i18n/format';
import { useRecords } from '@/store/useRecords';

interface Props {
  ledger: Ledger;
  run: RunSummary;
  onClose: () => void;
}

function consequence({ runs }: Ledger, id: string): string {
  if (bestOf(runs)?.id !== id) return '';
  const next = bestOf(withoutRun(runs, id));
  return next
    ? t('setup.nextBest', { total: next.total })
    : t('setup.lastBest');
}

export function ConfirmDeleteRun({
  ledger,
  run,
  onClose,
}: Props): ReactElement {
  const deleteRun = useRecords((state) => state.deleteRun);
  const what = t('setup.deleteRunBody', { date: momentText(run.startedAt) });
  return (
    <Confirm
      title={t('setup.deleteRunTitle')}
      body={`${what} ${consequence(ledger, run.id)}`}
      onConfirm={() => deleteRun({ ...ledger, id: run.id })}
      onClose={onClose}
    />
  );
}
