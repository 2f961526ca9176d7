import * as z from 'zod';

import { profileKey } from './keys';
import type { Rows } from './rows';

/** Where the one secret is kept: the bearer token, with its owner's id. */
export interface Secret {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  erase(): Promise<void>;
  /** Calls back when another tab changes it. */
  watch(onChange: () => void): void;
}

const profileRow = z.object({
  userId: z.string(),
  username: z.string(),
  callsign: z.string().nullable(),
});
export type Profile = z.infer<typeof profileRow>;

const secretSchema = z.object({ userId: z.string(), token: z.string() });

export interface SignIn {
  profile: Profile;
  token: string;
}

/** The sign-in as it is stored: a secret, and a profile among the rows. */
export class SignInRecord {
  constructor(
    private readonly rows: Rows,
    private readonly secret: Secret,
  ) {}

  /** Null unless both halves are there: iOS keeps its keychain on a reinstall. */
  load(): Promise<SignIn | null> {
    return this.rows.exclusive(async () => {
      const stored = await this.readSecret();
      if (!stored) return null;
      const key = profileKey(stored.userId);
      const { value } = await this.rows.read(key, profileRow);
      return value ? { profile: value, token: stored.token } : null;
    });
  }

  save({ profile, token }: SignIn): Promise<void> {
    const { userId } = profile;
    return this.rows.exclusive(async () => {
      await this.rows.write(profileKey(userId), profile);
      await this.secret.write(JSON.stringify({ userId, token }));
      await this.eraseProfiles(userId);
    });
  }

  /** Leaves alone a later sign-in that has taken this token's place. */
  erase(token: string): Promise<void> {
    return this.rows.exclusive(async () => {
      if ((await this.readSecret())?.token !== token) return;
      await this.secret.erase();
      await this.eraseProfiles();
    });
  }

  async saveProfile(profile: Profile): Promise<void> {
    const key = profileKey(profile.userId);
    await this.rows.exclusive(() => this.rows.write(key, profile));
  }

  /** The device keeps the username and callsign of nobody who has left. */
  private async eraseProfiles(sparedId = ''): Promise<void> {
    const keys = await this.rows.keys(profileKey(''));
    await this.rows.remove(keys.filter((key) => key !== profileKey(sparedId)));
  }

  private async readSecret(): Promise<z.infer<typeof secretSchema> | null> {
    const text = await this.secret.read();
    return text ? secretSchema.parse(JSON.parse(text)) : null;
  }
}
