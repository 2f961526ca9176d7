import type { ReactElement } from 'react';

import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { Words } from '@/components/common/Words';
import { useRisk } from '@/hooks/historyQueries';
import { useStack } from '@/hooks/routes';
import { t } from '@/i18n';
import { layout, space } from '@/theme/look';

/** Few devices promise to keep the runs, so this is a quiet reminder. */
export function BackupReminder(): ReactElement | null {
  const stack = useStack();
  const { data: risk } = useRisk();
  if (!risk) return null;
  return (
    <Tap onPress={() => stack.navigate('Backup')} style={layout.wrap}>
      <Icon name="warning-outline" tone="warning" />
      <Words
        as="small"
        tone="secondary"
        style={[layout.fill, { minWidth: space(30) }]}
      >
        {t(`storage.risk.${risk}`)}
      </Words>
      <Words as="strong" tone="action">
        {t('storage.backUp')}
      </Words>
    </Tap>
  );
}
