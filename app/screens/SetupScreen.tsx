import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Confirm } from '@/components/common/Confirm';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { RoundButton } from '@/components/common/RoundButton';
import { Scroll } from '@/components/common/Scroll';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { Waiting } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';
import { SetupHistory } from '@/components/setup/SetupHistory';
import type { GroupIndex } from '@/core/bests/group';
import type { FullSetup } from '@/core/settings';
import { useGoToTab, useStack, type ScreenProps } from '@/hooks/routes';
import { useGroupIndex } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { setupTitle } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';
import { useHistory } from '@/store/useHistory';

/** What a link to a setup shows on a device that has no run of it. */
function NoRuns({ index }: { index: GroupIndex }): ReactElement {
  const stack = useStack();
  const goToTab = useGoToTab();
  return (
    <Scroll>
      <UnreadableNotices groups={[index]} />
      <Card>
        <Words as="heading">{t('setup.gone')}</Words>
        <Words tone="secondary">{t('setup.goneWhy')}</Words>
        <Words tone="secondary">{t('setup.goneShared')}</Words>
      </Card>
      <Pill label={t('setup.goHome')} onPress={() => goToTab('Home')} filled />
      <Pill
        label={t('bests.restore')}
        onPress={() => stack.navigate('Backup')}
      />
    </Scroll>
  );
}

/** A full setup holds none of the listener's own choices, so they stay. */
function UseButton({ setup }: { setup: FullSetup }): ReactElement {
  const stack = useStack();
  const goToTab = useGoToTab();
  const change = useSettings((state) => state.change);
  function use(): void {
    if (setup.tape) return stack.navigate('Tape', { code: setup.tape });
    change(setup);
    goToTab('Home');
  }
  const label = t(setup.tape ? 'setup.openTape' : 'setup.use');
  return <Pill label={label} onPress={use} filled large />;
}

export function SetupScreen({
  route: { params },
}: ScreenProps<'Setup'>): ReactElement {
  const goToTab = useGoToTab();
  const deleteGroup = useHistory((state) => state.deleteGroup);
  const query = useGroupIndex(params);
  const [deleting, setDeleting] = useState(false);

  const index = query.data;
  if (!index?.setup || index.runs.length === 0) {
    return (
      <Page title={t('setup.title')}>
        {index ? <NoRuns index={index} /> : <Waiting query={query} />}
      </Page>
    );
  }

  const { setup } = index;
  const runs = t('common.runs', { count: index.runs.length + index.damaged });
  return (
    <Page
      title={t('setup.title')}
      right={
        <RoundButton
          icon="trash-outline"
          label={t('setup.delete')}
          onPress={() => setDeleting(true)}
        />
      }
      footer={<UseButton setup={setup} />}
    >
      <SetupHistory setup={setup} index={index} />
      {deleting && (
        <Confirm
          title={t('setup.deleteTitle')}
          body={t('setup.deleteBody', { runs, setup: setupTitle(setup) })}
          onConfirm={() => deleteGroup(params)}
          onClose={() => setDeleting(false)}
          afterClose={() => goToTab('Bests')}
        />
      )}
    </Page>
  );
}
