import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { Notice } from './Notice';
import { Scroll } from './Scroll';

export function NoServer(): ReactElement {
  return (
    <Scroll>
      <Notice text={t('common.noServer')} />
    </Scroll>
  );
}
