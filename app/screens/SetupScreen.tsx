import { useEffect, useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { DeleteButton } from '@/components/common/Confirm';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { Scroll } from '@/components/common/Scroll';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { Waiting } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';
import { viewOf } from '@/components/kinds';
import { SetupHistory } from '@/components/setup/SetupHistory';
import { isListed } from '@/core/bests/listing';
import { summariseGroup, type GroupSummary } from '@/core/bests/group';
import { goToTab, useStack, type ScreenProps } from '@/hooks/routes';
import { isSameGroup } from '@/core/run';
import { useGroupIndex } from '@/hooks/historyQueries';
import { useOthersQueuedText } from '@/hooks/publishQueries';
import { t } from '@/i18n';
import { dotted, kindName, optionsText, setupTitle } from '@/i18n/format';
import { history } from '@/services/storage/device';
import { useUnsavedIn } from '@/store/useHistory';
import { afterSettling } from '@/store/useSettling';

/** What a link to a setup shows on a device that has no run of it. */
function NoRuns({ summary }: { summary: GroupSummary }): ReactElement {
  const stack = useStack();
  return (
    <Scroll>
      <UnreadableNotices groups={[summary]} />
      <Card>
        <Words as="heading">{t('setup.gone')}</Words>
        <Words tone="secondary">{t('setup.goneWhy')}</Words>
        <Words tone="secondary">{t('setup.goneShared')}</Words>
      </Card>
      <Pill
        label={t('setup.goHome')}
        onPress={() => goToTab(stack, 'Home')}
        filled
      />
      <Pill
        label={t('bests.restore')}
        onPress={() => stack.navigate('Backup')}
      />
    </Scroll>
  );
}

export function SetupScreen({
  route: { params },
}: ScreenProps<'Setup'>): ReactElement {
  const stack = useStack();
  const unsaved = useUnsavedIn(params).length;
  const query = useGroupIndex(params);
  const othersQueued = useOthersQueuedText((run) => isSameGroup(run, params));

  const index = query.data;
  const summary = index && summariseGroup(index);
  const listed = !!summary && isListed(summary);
  const [wasListed, setWasListed] = useState(listed);
  if (listed && !wasListed) setWasListed(true);
  const emptied = wasListed && !listed;
  useEffect(() => {
    if (emptied) afterSettling(() => goToTab(stack, 'Bests'));
  }, [emptied, stack]);

  if (!index || !listed) {
    return (
      <Page title={t('setup.title')}>
        {!summary ? (
          <Waiting query={query} />
        ) : (
          !emptied && <NoRuns summary={summary} />
        )}
      </Page>
    );
  }
  const { setup, runCount, damaged } = summary;
  const { GroupButton } = viewOf(setup);
  const runs = t('common.runs', { count: runCount + damaged });
  return (
    <Page
      title={t('setup.title')}
      right={
        <DeleteButton
          label={t('setup.delete')}
          title={t('setup.deleteTitle')}
          body={
            t('setup.deleteBody', {
              runs,
              setup: dotted(
                kindName(setup),
                setupTitle(setup),
                optionsText(setup),
              ),
            }) +
            t('storage.unsaved.goToo', { count: unsaved }) +
            othersQueued
          }
          onConfirm={() => history.deleteGroup(params)}
        />
      }
      footer={
        <GroupButton
          group={summary}
          pitchSpreadHz={(summary.best ?? index.runs.at(-1)!).pitchSpreadHz}
        />
      }
    >
      <SetupHistory summary={summary} index={index} />
    </Page>
  );
}
