import type { ReactElement } from 'react';

import { SignedIn } from '@/components/account/SignedIn';
import { SignInForm } from '@/components/account/SignInForm';
import { NoServer } from '@/components/common/NoServer';
import { Page } from '@/components/common/Page';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';
import { useAccount } from '@/store/useAccount';

export function AccountScreen(): ReactElement {
  const profile = useAccount((state) => state.profile);
  const account = profile ? <SignedIn {...profile} /> : <SignInForm />;
  return (
    <Page label={t('account.label')} title={t('account.title')}>
      {hasServer ? account : <NoServer />}
    </Page>
  );
}
