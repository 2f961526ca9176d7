import { create } from 'zustand';

import type { Credentials } from '@/core/api/account';
import { api } from '@/services/api/server';
import { publishQueue } from '@/services/storage/device';
import {
  eraseProfile,
  eraseSignIn,
  loadSignIn,
  saveProfile,
  saveSignIn,
  type Profile,
} from '@/services/storage/signInRecord';

import { useSettings } from './useSettings';

interface Account {
  /** Null for a guest. */
  profile: Profile | null;
  /** The server ended the sign-in; the operator did not. */
  expired: boolean;
  load(): Promise<void>;
  signIn(route: 'signin' | 'signup', credentials: Credentials): Promise<void>;
  setCallsign(callsign: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** Auto that was confirmed as a guest belongs to the first account to sign in. */
function adoptAutoPublishing(userId: string): void {
  const { settings, change } = useSettings.getState();
  if (settings.publishMode === 'auto' && settings.autoConfirmedFor === null) {
    change({ autoConfirmedFor: userId });
  }
}

export const useAccount = create<Account>((set, get) => {
  function become(profile: Profile, token: string): void {
    api.token = token;
    set({ profile, expired: false });
  }

  function forget(expired: boolean): Promise<void> {
    api.token = null;
    set({ profile: null, expired });
    return eraseSignIn();
  }

  // A token that cannot be erased is a dead one, and is refused again.
  api.onTokenRefused = () => void forget(true).catch(() => undefined);

  return {
    profile: null,
    expired: false,

    async load() {
      const stored = await loadSignIn();
      if (stored) become(stored.profile, stored.token);
    },

    async signIn(route, credentials) {
      const { token, userId, callsign } = await api.signIn(route, credentials);
      const profile = { userId, callsign, username: credentials.username };
      await saveSignIn(profile, token);
      adoptAutoPublishing(userId);
      become(profile, token);
    },

    async setCallsign(typed) {
      const before = get().profile;
      const callsign = await api.setCallsign(typed);
      if (!before || get().profile !== before) return;
      const profile = { ...before, callsign };
      set({ profile });
      await saveProfile(profile);
    },

    signOut() {
      // Signing out works offline: the server's token then just expires.
      api.signOut().catch(() => undefined);
      return forget(false);
    },

    async deleteAccount() {
      const { userId } = get().profile!;
      await api.deleteAccount();
      await forget(false);
      await eraseProfile(userId);
      for (const { run } of await publishQueue.entriesOf(userId)) {
        await publishQueue.drop(run);
      }
    },
  };
});
