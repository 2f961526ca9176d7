import type { ReactElement } from 'react';

import { BackupCard, CsvCard } from '@/components/backup/ExportCards';
import { ImportCard } from '@/components/backup/ImportCard';
import { Page } from '@/components/common/Page';
import { TwoColumns } from '@/components/common/TwoColumns';
import { SavingNotice } from '@/components/storage/SavingNotice';
import { t } from '@/i18n';

export function BackupScreen(): ReactElement {
  return (
    <Page title={t('backup.title')}>
      <TwoColumns
        left={
          <>
            <SavingNotice />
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
