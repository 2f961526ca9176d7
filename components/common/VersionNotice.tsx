import type { ReactElement } from 'react';

import { isComparable, type Listed } from '@/core/bests/listing';
import { t } from '@/i18n';

import { Notice } from './Notice';

/** Says so when runs were made under another version of the rules. */
export function VersionNotice({
  group,
}: {
  group: Pick<Listed, 'algoVersion' | 'setup'>;
}): ReactElement | null {
  if (isComparable(group)) return null;
  return (
    <Notice
      title={t('common.notComparable')}
      text={t('common.notComparableWhy')}
    />
  );
}
