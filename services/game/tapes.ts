import { Platform } from 'react-native';

import type { GroupIndex } from '@/core/bests/group';
import { signatureOf } from '@/core/bests/signature';
import { callsOn } from '@/core/tape/calls';
import { countsFor } from '@/core/tape/hearing';
import { nameQuery } from '@/core/tape/name';
import { tapeSetup, type Tape } from '@/core/tape/tape';
import { hasServer, serverAddress } from '@/services/api/server';
import { openCallList } from '@/services/callLists';
import { hearings, history } from '@/services/storage/device';

/** What one operator has made of a tape so far. */
export interface TapeHistory {
  /** Whose hearing counts for the operator, if any does. */
  heard: 'own' | 'guest' | null;
  /** It leaves out the runs of other accounts. */
  index: GroupIndex;
}

export async function historyOf(
  tape: Tape,
  operator: string | null,
): Promise<TapeHistory> {
  const { runs, ...group } = await history.index({
    algoVersion: tape.algoVersion,
    setupSignature: signatureOf(tapeSetup(tape)),
  });
  const all = await hearings.of(tape.code, runs);
  const counted = all.filter((hearing) => countsFor(hearing, operator));
  const whose = counted.some(({ owner }) => owner) ? 'own' : 'guest';
  return {
    heard: counted.length > 0 ? whose : null,
    index: { ...group, runs: runs.filter((run) => countsFor(run, operator)) },
  };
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
