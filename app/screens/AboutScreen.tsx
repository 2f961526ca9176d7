import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Links } from '@/components/about/Links';
import { Card } from '@/components/common/Card';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';

function Topic({
  name,
}: {
  name: 'play' | 'scoring' | 'audio' | 'credits';
}): ReactElement {
  return (
    <>
      <SectionLabel>{t(`about.${name}.title`)}</SectionLabel>
      <Card>
        {t(`about.${name}.text`, { returnObjects: true }).map((paragraph) => (
          <Words key={paragraph} tone="secondary">
            {paragraph}
          </Words>
        ))}
      </Card>
    </>
  );
}

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Page label={t('about.version', { version })} title={t('about.title')}>
      <Scroll
        aside={
          <>
            <Topic name="play" />
            <Topic name="scoring" />
          </>
        }
      >
        <Topic name="audio" />
        <Links />
        <Topic name="credits" />
      </Scroll>
    </Page>
  );
}
