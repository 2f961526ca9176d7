import { useState, type ReactElement } from 'react';

import { withRun, type RunSummary } from '@/core/bests/group';
import { refOf } from '@/core/run';
import { useStack } from '@/hooks/routes';
import { useUnsavedIn } from '@/store/useHistory';

import { ConfirmDeleteRun, type GroupRuns } from './ConfirmDeleteRun';
import { RunRow } from './RunRow';

interface RunRows {
  /** A row that opens the run's Review, and offers to delete the run. */
  rowFor(run: RunSummary, mark: string | false): ReactElement;
  /** Draw this outside the list, so that it outlasts the row that it deletes. */
  confirmation: ReactElement | null;
}

export function useRunRows(group: GroupRuns): RunRows {
  const stack = useStack();
  const [doomed, setDoomed] = useState<RunSummary | null>(null);
  // Storage has at most a checkpoint of a run that it refused.
  const refused = useUnsavedIn(group);
  const runs = refused.reduce(withRun, group.runs);
  const isUnsaved = (run: RunSummary): boolean =>
    refused.some(({ id }) => id === run.id);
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
      <ConfirmDeleteRun
        group={{ ...group, runs }}
        unsaved={isUnsaved(doomed)}
        run={doomed}
        onClose={() => setDoomed(null)}
      />
    ),
  };
}
