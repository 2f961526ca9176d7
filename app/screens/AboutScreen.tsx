import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Links } from '@/components/about/Links';
import { Topic } from '@/components/about/Topic';
import { Page } from '@/components/common/Page';
import { TwoColumns } from '@/components/common/TwoColumns';
import { t } from '@/i18n';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Page label={t('about.version', { version })} title={t('about.title')}>
      <TwoColumns
        left={
          <>
            <Topic name="play" />
            <Topic name="scoring" />
          </>
        }
        right={
          <>
            <Topic name="audio" />
            <Links />
            <Topic name="credits" />
          </>
        }
      />
    </Page>
  );
}
