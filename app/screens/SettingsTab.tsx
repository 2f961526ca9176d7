import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { ImpairmentSettings } from '@/components/settings/ImpairmentSettings';
import { ListenBar } from '@/components/settings/ListenBar';
import { ListeningSettings } from '@/components/settings/ListeningSettings';
import { PileupSettings } from '@/components/settings/PileupSettings';
import { PublishSettings } from '@/components/settings/PublishSettings';
import { t } from '@/i18n';
import { useSettings } from '@/store/useSettings';

export function SettingsTab(): ReactElement {
  const unsaved = useSettings((state) => state.unsaved);
  const change = useSettings((state) => state.change);
  return (
    <Page
      tab
      label={t('settings.label')}
      title={t('settings.title')}
      footer={
        <>
          {unsaved && (
            <Notice text={t('settings.notSaved')} onAction={() => change({})} />
          )}
          <ListenBar />
        </>
      }
    >
      <Scroll>
        <PileupSettings />
        <ListeningSettings />
        <ImpairmentSettings />
        <PublishSettings />
      </Scroll>
    </Page>
  );
}
