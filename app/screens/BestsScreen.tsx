import { useState, type ReactElement } from 'react';

import { BestsList } from '@/components/bests/BestsList';
import { Confirm } from '@/components/common/Confirm';
import { Page } from '@/components/common/Page';
import { RoundButton } from '@/components/common/RoundButton';
import { Waiting } from '@/components/common/Waiting';
import { sum } from '@/core/numbers';
import { useGroupSummaries, useNeedsBackup } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { useHistory } from '@/store/useHistory';

export function BestsScreen(): ReactElement {
  const stack = useStack();
  const { data: needsBackup = false } = useNeedsBackup();
  const query = useGroupSummaries();
  const deleteAll = useHistory((state) => state.deleteAll);
  const [clearing, setClearing] = useState(false);
  const anyUnsaved = useHistory(({ unsaved }) => unsaved.length > 0);
  const count = sum(
    (query.data ?? []).map((each) => each.runCount + each.damaged),
  );
  return (
    <Page
      tab
      label={t('bests.label')}
      title={t('bests.title')}
      left={
        <RoundButton
          icon="archive-outline"
          label={t('backup.title')}
          onPress={() => stack.navigate('Backup')}
        />
      }
      right={
        (count > 0 || anyUnsaved) && (
          <RoundButton
            icon="trash-outline"
            label={t('bests.clear')}
            onPress={() => setClearing(true)}
          />
        )
      }
    >
      {query.data ? (
        <BestsList summaries={query.data} needsBackup={needsBackup} />
      ) : (
        <Waiting query={query} />
      )}
      {clearing && (
        <Confirm
          title={t('bests.clearTitle')}
          body={t('bests.clearBody', { runs: t('common.runs', { count }) })}
          onConfirm={deleteAll}
          onClose={() => setClearing(false)}
        />
      )}
    </Page>
  );
}
