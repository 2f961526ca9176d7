import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Links } from '@/components/about/Links';
import { Topic } from '@/components/about/Topic';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { t } from '@/i18n';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Page label={t('about.version', { version })} title={t('about.title')}>
      <Scroll>
        <Topic name="play" />
        <Topic name="ways" />
        <Topic name="scoring" />
        <Topic name="audio" />
        <Links />
        <Topic name="credits" />
      </Scroll>
    </Page>
  );
}
