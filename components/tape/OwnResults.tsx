import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SectionLabel } from '@/components/common/SectionLabel';
import { useRunRows } from '@/components/setup/useRunRows';
import type { GroupIndex, RunSummary } from '@/core/bests/group';
import { isAccount } from '@/core/publishing';
import { isFirstHearing } from '@/core/tape/hearing';
import type { Tape } from '@/core/tape/tape';
import { useUnknownAccounts } from '@/hooks/publishQueries';
import { useTapeHistory } from '@/hooks/useTape';
import { t } from '@/i18n';
import { useOperator } from '@/store/useAccount';

function ResultLists({ index }: { index: GroupIndex }): ReactElement {
  const operator = useOperator();
  const { rowFor, confirmation } = useRunRows(index);
  // A guest's practice makes no request.
  const unknown = useUnknownAccounts(
    operator ? index.runs.map(({ owner }) => owner) : [],
  );
  const own = index.runs.filter(({ owner }) => owner === operator);
  const unclaimed = index.runs.filter(({ owner }) =>
    isAccount(owner) ? unknown.includes(owner) : owner !== operator,
  );
  const section = (label: string, runs: RunSummary[]): ReactNode =>
    runs.length > 0 && (
      <>
        <SectionLabel>{label}</SectionLabel>
        <View>
          {runs.map((run) => (
            <Fragment key={run.id}>
              {rowFor(run, isFirstHearing(run) && t('tape.firstHearing'))}
            </Fragment>
          ))}
        </View>
      </>
    );
  return (
    <>
      {section(t('tape.results.own'), own)}
      {section(t('tape.results.unclaimed'), unclaimed)}
      {confirmation}
    </>
  );
}

/** The operator's runs of a tape, and then those that the operator could claim. */
export function OwnResults({ tape }: { tape: Tape }): ReactNode {
  const index = useTapeHistory(tape).data?.index;
  return index && <ResultLists index={index} />;
}
