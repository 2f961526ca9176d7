import type { StateCreator } from 'zustand';

import type { Credentials, Existence } from '@/core/api/account';
import type {
  Profile,
  SignIn,
  SignInRecord,
} from '@/services/storage/signInRecord';

import { AccountClient } from './accountClient';
import type { ApiClient } from './client';
import type { PublicationSync } from './publicationSync';

export interface AccountState {
  /** Null for a guest. It stays while the sign-in has lapsed. */
  profile: Profile | null;
  /** The requests of this sign-in; null for a guest, and while it has lapsed. */
  client: AccountClient | null;
  /** The sign-in has lapsed because the server does not know the account. */
  unknown: boolean;
  /** Whether the account was deleted, or an attempt at that met a lapse. */
  deletion: 'done' | 'refused' | null;
  /** Takes up the stored sign-in, which another tab may have changed. */
  load(): Promise<void>;
  signIn(route: 'signin' | 'signup', credentials: Credentials): Promise<void>;
  /**
   * Fetches the callsign, which another device may have changed. This also ends
   * a lapse, if the server accepts the sign-in again.
   */
  refresh(): Promise<void>;
  setCallsign(client: AccountClient, callsign: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(client: AccountClient): Promise<void>;
}

/** The server has refused the sign-in, so the operator is asked for the password. */
export const isLapsed = ({ profile, client }: AccountState): boolean =>
  profile !== null && client === null;

const GUEST = { profile: null, client: null, unknown: false };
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
    /** A lapsed sign-in is kept, as the server may only be on the wrong database. */
    let held: AccountClient | null = null;

    const isHeld = ({ token }: AccountClient): boolean => held?.token === token;

    function become({ profile, token }: SignIn): void {
      const client: AccountClient = new AccountClient(
        api,
        profile.userId,
        token,
        () => onRefused(client),
      );
      held = client;
      set({ profile, client, unknown: false, deletion: null });
    }

    function becomeGuest(deletion: AccountState['deletion']): void {
      held = null;
      set({ ...GUEST, deletion });
    }

    async function end(
      client: AccountClient,
      deletion: AccountState['deletion'],
    ): Promise<void> {
      if (isHeld(client)) becomeGuest(deletion);
      // A token that cannot be erased is a dead one, and is refused again.
      await record.erase(client.token).catch(ignore);
    }

    async function forgetDeleted(client: AccountClient): Promise<void> {
      await end(client, 'done');
      await publicationSync.release(client.userId);
    }

    /** A server that cannot be asked is taken to have the account still. */
    const existenceOf = ({ userId }: AccountClient): Promise<Existence> =>
      api.existence(userId).catch(() => ({ exists: true, deleted: false }));

    async function onRefused(client: AccountClient): Promise<void> {
      if (!isHeld(client)) return;
      const { exists, deleted } = await existenceOf(client);
      if (deleted) await forgetDeleted(client).catch(ignore);
      else if (isHeld(client)) set({ client: null, unknown: !exists });
    }

    async function keepCallsign(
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
      deletion: null,

      async load() {
        const stored = await record.load();
        if (stored?.token === held?.token) return;
        if (stored) become(stored);
        else becomeGuest(null);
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
        const { profile, client: before } = get();
        const client = held;
        if (!client) return;
        const callsign = await client.callsign();
        if (!before && isHeld(client))
          set({ client, unknown: false, deletion: null });
        // A callsign that was saved here meanwhile is the newer one.
        if (get().profile === profile) await keepCallsign(client, callsign);
      },

      async setCallsign(client, typed) {
        await keepCallsign(client, await client.setCallsign(typed));
      },

      async signOut() {
        if (!held) return;
        // Signing out works offline: the server's token then just expires.
        held.signOut().catch(ignore);
        await end(held, null);
      },

      async deleteAccount(client) {
        try {
          await publicationSync.claimPublished(client);
          await client.deleteAccount();
        } catch (error) {
          // This reply, or an earlier one, may have been lost on its way.
          if (!(await existenceOf(client)).deleted) {
            // A lapse closes the sheet that would have shown this error.
            if (isHeld(client) && isLapsed(get())) set({ deletion: 'refused' });
            throw error;
          }
        }
        await forgetDeleted(client);
      },
    };
  };
