import type { ReactElement } from 'react';

import { ALGO_VERSION } from '@/constants/rules';
import { t } from '@/i18n';

import { Notice } from './Notice';

/** Says so when runs were made under another version of the rules. */
export function VersionNotice({
  algoVersion,
}: {
  algoVersion: number;
}): ReactElement | null {
  if (algoVersion === ALGO_VERSION) return null;
  return (
    <Notice
      title={t('common.notComparable')}
      text={t('common.notComparableWhy')}
    />
  );
}
