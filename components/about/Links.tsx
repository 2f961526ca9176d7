import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Words } from '@/components/common/Words';
import { LINKS } from '@/constants/links';
import { t } from '@/i18n';
import { hasServer, serverAddress } from '@/services/api/server';
import { layout } from '@/theme/look';

import { Link } from './Link';

const PRIVACY_PAGE = `${serverAddress.replace(/\/$/, '')}/privacy`;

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
        {hasServer && (
          <Link label={t('about.link.privacy')} href={PRIVACY_PAGE} />
        )}
      </Card>
    </>
  );
}
