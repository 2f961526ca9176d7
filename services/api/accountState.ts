import type { StateCreator } from 'zustand';

import type { Credentials } from '@/core/api/account';
import type {
  Profile,
  SignIn,
  SignInRecord,
} from '@/services/storage/signInRecord';

import type { AccountClient } from './accountClient';
import type { ApiClient } from './client';
import type { PublicationSync } from './publicationSync';

export interface AccountState {
  /** Null for a guest. */
  profile: Profile | null;
  /** The requests of this sign-in; null for a guest. */
  client: AccountClient | null;
  /** Why the last sign-in ended, unless the operator signed out. */
  ended: 'expired' | 'deleted' | null;
  /** Takes up the stored sign-in, which another tab may have changed. */
  load(): Promise<void>;
  signIn(route: 'signin' | 'signup', credentials: Credentials): Promise<void>;
  /** Fetches the callsign, which another device may have changed. */
  refresh(): Promise<void>;
  setCallsign(client: AccountClient, callsign: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(client: AccountClient): Promise<void>;
}

const GUEST = { profile: null, client: null };
const ignore = (): void => undefined;

/** Who is signed in on one device. */
export const accountState =
  (
    api: ApiClient,
    record: SignInRecord,
    publicationSync: PublicationSync,
  ): StateCreator<AccountState> =>
  (set, get) => {
    let latestSignIn = 0;

    function become({ profile, token }: SignIn): void {
      const client: AccountClient = api.clientFor(
        { userId: profile.userId, token },
        () => onRefused(client),
      );
      set({ profile, client, ended: null });
    }

    async function end(
      { token }: AccountClient,
      ended: AccountState['ended'],
    ): Promise<void> {
      if (get().client?.token === token) set({ ...GUEST, ended });
      // A token that cannot be erased is a dead one, and is refused again.
      await record.erase(token).catch(ignore);
    }

    async function forgetDeleted(client: AccountClient): Promise<void> {
      await end(client, 'deleted');
      await publicationSync.release(client.userId);
      await record.eraseProfile(client.userId);
    }

    /** False also when the server cannot be asked. */
    const isDeleted = ({ userId }: AccountClient): Promise<boolean> =>
      api.accountExists(userId).then(
        (exists) => !exists,
        () => false,
      );

    async function onRefused(client: AccountClient): Promise<void> {
      if (get().client !== client) return;
      if (await isDeleted(client)) await forgetDeleted(client).catch(ignore);
      else await end(client, 'expired');
    }

    async function noteCallsign(
      { userId }: AccountClient,
      callsign: string | null,
    ): Promise<void> {
      const before = get().profile;
      if (before?.userId !== userId || before.callsign === callsign) return;
      const profile = { ...before, callsign };
      set({ profile });
      await record.saveProfile(profile);
    }

    return {
      ...GUEST,
      ended: null,

      async load() {
        const stored = await record.load();
        if (stored?.token === get().client?.token) return;
        if (stored) become(stored);
        else set({ ...GUEST, ended: null });
      },

      async signIn(route, credentials) {
        const turn = ++latestSignIn;
        const { token, ...account } = await api.signIn(route, credentials);
        // A slow reply must not take the place of a later sign-in.
        if (turn !== latestSignIn) return;
        const profile = { ...account, username: credentials.username };
        await record.save({ profile, token });
        become({ profile, token });
      },

      async refresh() {
        const { client, profile } = get();
        if (!client) return;
        const callsign = await client.callsign();
        // A callsign that was saved here meanwhile is the newer one.
        if (get().profile === profile) await noteCallsign(client, callsign);
      },

      async setCallsign(client, typed) {
        await noteCallsign(client, await client.setCallsign(typed));
      },

      async signOut() {
        const { client } = get();
        if (!client) return;
        // Signing out works offline: the server's token then just expires.
        client.signOut().catch(ignore);
        await end(client, null);
      },

      async deleteAccount(client) {
        try {
          await publicationSync.claimPublished(client);
          await client.deleteAccount();
        } catch (error) {
          // This reply, or an earlier one, may have been lost on its way.
          if (!(await isDeleted(client))) throw error;
        }
        await forgetDeleted(client);
      },
    };
  };
