import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/common/SectionLabel';
import { useRunRows } from '@/components/setup/useRunRows';
import type { GroupIndex } from '@/core/bests/group';
import { isFirstHearing } from '@/core/tape/hearing';
import { t } from '@/i18n';

/** The operator's runs of a tape, from the first hearing on. */
export function OwnResults({
  index,
}: {
  index: GroupIndex;
}): ReactElement | null {
  const { rowFor, confirmation } = useRunRows(index);
  if (index.runs.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('tape.results')}</SectionLabel>
      <View>
        {index.runs.map((run) => (
          <Fragment key={run.id}>
            {rowFor(run, isFirstHearing(run) && t('tape.firstHearing'))}
          </Fragment>
        ))}
      </View>
      {confirmation}
    </>
  );
}
