import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { t } from '@/i18n';

export function Topic({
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
