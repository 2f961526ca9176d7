import { useState, type ReactElement } from 'react';

import { Confirm } from '@/components/common/Confirm';
import { Page } from '@/components/common/Page';
import { Pill } from '@/components/common/Pill';
import { RoundButton } from '@/components/common/RoundButton';
import { Scroll } from '@/components/common/Scroll';
import { UnreadableNotices } from '@/components/common/UnreadableNotices';
import { Waiting } from '@/components/common/Waiting';
import { Words } from '@/components/common/Words';
import { SetupHistory } from '@/components/setup/SetupHistory';
import { useGoToTab, type ScreenProps } from '@/hooks/routes';
import { useStudy } from '@/hooks/historyQueries';
import { t } from '@/i18n';
import { setupTitle } from '@/i18n/format';
import { useSettings } from '@/store/useSettings';
import { useHistory } from '@/store/useHistory';

export function SetupScreen({
  route: { params },
}: ScreenProps<'Setup'>): ReactElement {
  const goToTab = useGoToTab();
  const change = useSettings((state) => state.change);
  const deleteGroup = useHistory((state) => state.deleteGroup);
  const query = useStudy(params);
  const [deleting, setDeleting] = useState(false);

  const index = query.data?.index;
  if (!query.data || !index?.setup || index.runs.length === 0) {
    return (
      <Page title={t('setup.title')}>
        {index ? (
          <Scroll>
            <UnreadableNotices groups={[index]} />
            <Words tone="secondary">{t('setup.gone')}</Words>
          </Scroll>
        ) : (
          <Waiting query={query} />
        )}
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
      footer={
        <Pill
          label={t('setup.use')}
          onPress={() => {
            change(setup);
            goToTab('Home');
          }}
          filled
          large
        />
      }
    >
      <SetupHistory setup={setup} {...query.data} />
      {deleting && (
        <Confirm
          title={t('setup.deleteTitle')}
          body={t('setup.deleteBody', { runs, setup: setupTitle(setup) })}
          onConfirm={() => deleteGroup(params).then(() => goToTab('Bests'))}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
