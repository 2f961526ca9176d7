import { create } from 'zustand';

import { accountState } from '@/services/api/accountState';
import { api, publicationSync } from '@/services/api/server';
import { deviceRows } from '@/services/storage/device';
import { secret } from '@/services/storage/secret';
import { SignInRecord } from '@/services/storage/signInRecord';

export const useAccount = create(
  accountState(api, new SignInRecord(deviceRows, secret), publicationSync),
);

// A tab that cannot read the new sign-in keeps the one that it has.
secret.watch(
  () =>
    void useAccount
      .getState()
      .load()
      .catch(() => undefined),
);

/** The account that is signed in; null for a guest. */
export const useOperator = (): string | null =>
  useAccount(({ profile }) => profile?.userId ?? null);
