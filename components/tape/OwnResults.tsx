import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/common/SectionLabel';
import { ConfirmDeleteRun } from '@/components/setup/ConfirmDeleteRun';
import { RunRow } from '@/components/setup/RunRow';
import type { GroupIndex, RunSummary } from '@/core/bests/group';
import { refOf } from '@/core/run';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';

/** This device's runs of a tape, from the first hearing on. */
export function OwnResults({
  index,
}: {
  index: GroupIndex;
}): ReactElement | null {
  const stack = useStack();
  const [doomed, setDoomed] = useState<RunSummary | null>(null);
  if (index.runs.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('tape.results')}</SectionLabel>
      <View>
        {index.runs.map((run) => (
          <RunRow
            key={run.id}
            run={run}
            mark={run.ranked && t('tape.firstHearing')}
            onOpen={() =>
              stack.navigate('Review', refOf({ ...index, id: run.id }))
            }
            onDelete={() => setDoomed(run)}
          />
        ))}
      </View>
      {doomed && (
        <ConfirmDeleteRun
          index={index}
          run={doomed}
          onClose={() => setDoomed(null)}
        />
      )}
    </>
  );
}
