import { Platform } from 'react-native';

import { ALGO_VERSION } from '@/constants/rules';
import type { GroupIndex } from '@/core/bests/group';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { tapeSettings, type Tape } from '@/core/tape/tape';
import { hasServer, serverAddress } from '@/services/api/server';
import { signatureOf } from '@/services/identity';
import { deviceRows, history } from '@/services/storage/device';
import { Hearings } from '@/services/storage/hearings';

export const hearings = new Hearings(deviceRows, history);

/** What this device has made of a tape so far. */
export interface TapeHistory {
  heard: boolean;
  index: GroupIndex;
}

async function indexOf(tape: Tape): Promise<GroupIndex> {
  // A listener's ears are in no signature, so any will do here.
  const setup = tapeSettings(tape, DEFAULT_RUN_SETTINGS);
  return history.index({
    algoVersion: ALGO_VERSION,
    setupSignature: await signatureOf(setup),
  });
}

export async function historyOf(tape: Tape): Promise<TapeHistory> {
  const index = await indexOf(tape);
  return { heard: await hearings.has(tape.code, async () => index), index };
}

/** A tape that storage cannot answer for plays all the same, as a new one. */
export const hasHeard = (tape: Tape): Promise<boolean> =>
  hearings.has(tape.code, () => indexOf(tape)).catch(() => false);

/** The tape's page on the web app; null in a phone build with no server. */
export function linkToTape(code: string): string | null {
  if (!hasServer) return null;
  const site = Platform.OS === 'web' ? location.origin : serverAddress;
  return `${site.replace(/\/$/, '')}/tape/${code}`;
}
