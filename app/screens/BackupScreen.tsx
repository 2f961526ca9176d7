import type { ReactElement } from 'react';

import { BackupCard, CsvCard } from '@/components/backup/ExportCards';
import { ImportCard } from '@/components/backup/ImportCard';
import { Page } from '@/components/common/Page';
import { Scroll } from '@/components/common/Scroll';
import { SavingNotice } from '@/components/storage/SavingNotice';
import { t } from '@/i18n';

export function BackupScreen(): ReactElement {
  return (
    <Page title={t('backup.title')}>
      <Scroll
        aside={
          <>
            <SavingNotice />
            <BackupCard />
          </>
        }
      >
        <ImportCard />
        <CsvCard />
      </Scroll>
    </Page>
  );
}
