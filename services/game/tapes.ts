import { Platform } from 'react-native';

import type { GroupIndex } from '@/core/bests/group';
import { signatureOf } from '@/core/bests/signature';
import { callsOn } from '@/core/tape/calls';
import { nameQuery } from '@/core/tape/name';
import { tapeSetup, type Tape } from '@/core/tape/tape';
import { hasServer, serverAddress } from '@/services/api/server';
import { openCallList } from '@/services/callLists';
import { hearings, history } from '@/services/storage/device';

export interface TapeHistory {
  /** Whether the operator has heard the tape. */
  heard: boolean;
  /** The tape's runs on this device, whoever played them. */
  index: GroupIndex;
}

export async function historyOf(
  tape: Tape,
  operator: string | null,
): Promise<TapeHistory> {
  const index = await history.index({
    algoVersion: tape.algoVersion,
    setupSignature: signatureOf(tapeSetup(tape)),
  });
  const all = await hearings.of(tape.code, index.runs);
  return { heard: all.some(({ owner }) => owner === operator), index };
}

/** Plays a tape through without sound, to count its calls. */
export async function countCalls(tape: Tape): Promise<number> {
  const list = await openCallList(tapeSetup(tape), tape.listId);
  return callsOn(tape, list).length;
}

/** The tape's page on the web app; null in a phone build with no server. */
export function linkToTape(code: string, name: string): string | null {
  if (!hasServer) return null;
  const site = Platform.OS === 'web' ? location.origin : serverAddress;
  return `${site.replace(/\/$/, '')}/tape/${code}${nameQuery(name)}`;
}
