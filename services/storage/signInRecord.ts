import * as z from 'zod';

import { deviceRows } from './device';
import { profileKey } from './keys';
import { secret } from './secret';

const profileRow = z.object({
  userId: z.string(),
  username: z.string(),
  callsign: z.string().nullable(),
});
export type Profile = z.infer<typeof profileRow>;

const secretSchema = z.object({ userId: z.string(), token: z.string() });

/** Null unless both halves are there: iOS keeps its keychain on a reinstall. */
export async function loadSignIn(): Promise<{
  profile: Profile;
  token: string;
} | null> {
  const text = await secret.read();
  if (!text) return null;
  const { userId, token } = secretSchema.parse(JSON.parse(text));
  const { value } = await deviceRows.read(profileKey(userId), profileRow);
  return value ? { profile: value, token } : null;
}

export async function saveProfile(profile: Profile): Promise<void> {
  await deviceRows.write(profileKey(profile.userId), profile);
}

export async function saveSignIn(
  profile: Profile,
  token: string,
): Promise<void> {
  await saveProfile(profile);
  await secret.write(JSON.stringify({ userId: profile.userId, token }));
}

export const eraseSignIn = secret.erase;

export const eraseProfile = (userId: string): Promise<void> =>
  deviceRows.remove([profileKey(userId)]);
