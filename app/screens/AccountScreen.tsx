import type { ReactElement } from 'react';

import { SignedIn } from '@/components/account/SignedIn';
import { SignInForm } from '@/components/account/SignInForm';
import { NoServer } from '@/components/common/NoServer';
import { Page } from '@/components/common/Page';
import { useSignInCheck } from '@/hooks/publishQueries';
import { t } from '@/i18n';
import { hasServer } from '@/services/api/server';
import { useAccount } from '@/store/useAccount';

export function AccountScreen(): ReactElement {
  const { profile, client } = useAccount();
  useSignInCheck();
  // The key closes one account's sheets if another tab signs in to another.
  const account =
    profile && client ? (
      <SignedIn key={client.token} profile={profile} client={client} />
    ) : (
      <SignInForm key={profile?.userId} />
    );
  return (
    <Page title={t('account.title')}>{hasServer ? account : <NoServer />}</Page>
  );
}
