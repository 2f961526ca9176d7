import type { ReactElement } from 'react';

import { BestsList } from '@/components/bests/BestsList';
import { DeleteButton } from '@/components/common/Confirm';
import { Page } from '@/components/common/Page';
import { RoundButton } from '@/components/common/RoundButton';
import { Waiting } from '@/components/common/Waiting';
import { sum } from '@/core/numbers';
import { useGroupSummaries } from '@/hooks/historyQueries';
import { useOthersQueuedText } from '@/hooks/publishQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { history } from '@/services/storage/device';
import { useHistory } from '@/store/useHistory';

export function BestsScreen(): ReactElement {
  const stack = useStack();
  const query = useGroupSummaries();
  const othersQueued = useOthersQueuedText(() => true);
  const unsaved = useHistory((state) => state.unsaved.length);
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
        (count > 0 || unsaved > 0) && (
          <DeleteButton
            label={t('bests.clear')}
            title={t('bests.clearTitle')}
            body={
              t('bests.clearBody', { runs: t('common.runs', { count }) }) +
              t('storage.unsaved.goToo', { count: unsaved }) +
              othersQueued
            }
            onConfirm={() => history.deleteAll()}
          />
        )
      }
    >
      {query.data ? (
        <BestsList
          summaries={query.data}
          readAt={new Date(query.dataUpdatedAt).toISOString()}
        />
      ) : (
        <Waiting query={query} />
      )}
    </Page>
  );
}
