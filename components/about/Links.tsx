import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { LINKS } from '@/constants/links';
import { t } from '@/i18n';
import { layout } from '@/theme/look';

import { Link } from './Link';
import { PrivacyLink } from './PrivacyLink';

export function Links(): ReactElement {
  return (
    <>
      <SectionLabel>{t('about.links')}</SectionLabel>
      <Card style={layout.tight}>
        <Words as="small" tone="muted">
          {t('about.linksHint')}
        </Words>
        {LINKS.map(({ name, url }) => (
          <Link key={name} label={t(`about.link.${name}`)} href={url} />
        ))}
        <PrivacyLink />
      </Card>
    </>
  );
}
