import { useState, type ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import { viewOf } from '@/components/kinds';
import {
  bestOf,
  withoutRun,
  withRun,
  type GroupIndex,
  type RunSummary,
} from '@/core/bests/group';
import { refOf, type GroupRef } from '@/core/run';
import { useOthersQueuedText } from '@/hooks/publishQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { figureText, momentText } from '@/i18n/format';
import { history } from '@/services/storage/device';
import { useUnsavedIn } from '@/store/useHistory';

import { RunRow } from './RunRow';

type GroupRuns = GroupRef & Pick<GroupIndex, 'runs' | 'setup'>;

interface RunRows {
  /** A row that opens the run's Review, and offers to delete the run. */
  rowFor(run: RunSummary, mark: string | false): ReactElement;
  /** Draw this outside the list, so that it outlasts the row that it deletes. */
  confirmation: ReactElement | null;
}

function changeOfBest({ runs, setup }: GroupRuns, run: RunSummary): string {
  if (bestOf(runs)?.id !== run.id) return '';
  const next = bestOf(withoutRun(runs, run.id));
  return next
    ? t('setup.nextBest', { total: figureText(setup!, next.figure) })
    : t('setup.lastBest');
}

export function useRunRows(group: GroupRuns): RunRows {
  const stack = useStack();
  const [doomed, setDoomed] = useState<RunSummary | null>(null);
  const othersQueued = useOthersQueuedText(({ id }) => id === doomed?.id);
  // Storage has at most a checkpoint of a run that it refused.
  const refused = useUnsavedIn(group);
  const runs = refused.reduce(withRun, group.runs);
  const isUnsaved = (run: RunSummary): boolean =>
    refused.some(({ id }) => id === run.id);

  function warningOf(run: RunSummary): string {
    const what = t(
      isUnsaved(run) ? 'storage.unsaved.deleteBody' : 'setup.deleteRunBody',
      { date: momentText(run.startedAt) },
    );
    const consequence =
      viewOf(group.setup!).deletionText?.(run) ??
      changeOfBest({ ...group, runs }, run);
    return `${what}${othersQueued} ${consequence}`;
  }

  return {
    rowFor: (run, mark) => (
      <RunRow
        setup={group.setup!}
        run={isUnsaved(run) ? runs.find(({ id }) => id === run.id)! : run}
        unsaved={isUnsaved(run)}
        mark={mark}
        onOpen={() => stack.navigate('Review', refOf({ ...group, id: run.id }))}
        onDelete={() => setDoomed(run)}
      />
    ),
    confirmation: doomed && (
      <Confirm
        title={t('setup.deleteRunTitle')}
        body={warningOf(doomed)}
        onConfirm={() => history.deleteRun({ ...group, id: doomed.id })}
        onClose={() => setDoomed(null)}
      />
    ),
  };
}
