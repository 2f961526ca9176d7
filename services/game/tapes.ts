import { Platform } from 'react-native';

import type { GroupIndex } from '@/core/bests/group';
import type { GroupRef, RunStart } from '@/core/run';
import { tapeSetup, type Tape } from '@/core/tape/tape';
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
  return history.index({
    algoVersion: tape.algoVersion,
    setupSignature: await signatureOf(tapeSetup(tape)),
  });
}

export async function historyOf(tape: Tape): Promise<TapeHistory> {
  const index = await indexOf(tape);
  return { heard: await hearings.has(tape.code, async () => index), index };
}

/** A tape that storage cannot answer for plays all the same, as a new one. */
export async function hasHeard(
  start: GroupRef & Pick<RunStart, 'setup'>,
): Promise<boolean> {
  const code = start.setup.tape;
  if (code === null) return false;
  return hearings.has(code, () => history.index(start)).catch(() => false);
}

/** The tape's page on the web app; null in a phone build with no server. */
export function linkToTape(code: string): string | null {
  if (!hasServer) return null;
  const site = Platform.OS === 'web' ? location.origin : serverAddress;
  return `${site.replace(/\/$/, '')}/tape/${code}`;
}
