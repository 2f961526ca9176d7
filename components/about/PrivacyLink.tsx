import type { ReactElement } from 'react';

import { Words } from '@/components/common/Words';
import { t } from '@/i18n';
import { privacyAddress } from '@/services/api/server';

import { Link } from './Link';

/** With no page to link to there is no server either, and one line says it all. */
export function PrivacyLink(): ReactElement {
  return privacyAddress ? (
    <Link label={t('about.link.privacy')} href={privacyAddress} />
  ) : (
    <Words as="small">{t('about.keepsNothing')}</Words>
  );
}
