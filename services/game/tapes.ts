import { Platform } from 'react-native';

import { ALGO_VERSION } from '@/constants/rules';
import type { GroupRef } from '@/core/run';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { tapeSettings, type Tape } from '@/core/tape/tape';
import { hasServer, serverAddress } from '@/services/api/server';
import { signatureOf } from '@/services/identity';
import { deviceRows, history } from '@/services/storage/device';
import { Hearings } from '@/services/storage/hearings';

export const hearings = new Hearings(deviceRows, history);

/** The group that holds a tape's runs. No listener's ears change it. */
export const groupOfTape = async (tape: Tape): Promise<GroupRef> => ({
  algoVersion: ALGO_VERSION,
  setupSignature: await signatureOf(tapeSettings(tape, DEFAULT_RUN_SETTINGS)),
});

/** A tape that storage cannot answer for plays all the same, as a new one. */
export const hasHeard = async (tape: Tape): Promise<boolean> =>
  hearings.has(tape.code, await groupOfTape(tape)).catch(() => false);

/** The tape's page on the web app; null in a phone build with no server. */
export function linkToTape(code: string): string | null {
  if (!hasServer) return null;
  const site = Platform.OS === 'web' ? location.origin : serverAddress;
  return `${site.replace(/\/$/, '')}/tape/${code}`;
}
