import type { ReactElement } from 'react';

import { BackupCard, CsvCard } from '@/components/backup/ExportCards';
import { ImportCard } from '@/components/backup/ImportCard';
import { Page } from '@/components/common/Page';
import { TwoColumns } from '@/components/common/TwoColumns';
import { FaultNotice } from '@/components/storage/FaultNotice';
import { t } from '@/i18n';

export function BackupScreen(): ReactElement {
  return (
    <Page title={t('backup.title')}>
      <TwoColumns
        left={
          <>
            <FaultNotice />
            <BackupCard />
          </>
        }
        right={
          <>
            <ImportCard />
            <CsvCard />
          </>
        }
      />
    </Page>
  );
}
