import type { ReactElement } from 'react';

import { BackupCard, CsvCard } from '@/components/backup/ExportCards';
import { ImportCard } from '@/components/backup/ImportCard';
import { Page } from '@/components/common/Page';
import { TwoColumns } from '@/components/common/TwoColumns';
import { RoomNotice } from '@/components/storage/RoomNotice';
import { t } from '@/i18n';

export function BackupScreen(): ReactElement {
  return (
    <Page title={t('backup.title')}>
      <TwoColumns
        left={
          <>
            <RoomNotice />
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
