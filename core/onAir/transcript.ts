import { ownStation, sendAt, sendsOf, type Send } from '@/core/pileup/send';
import type { CallerResult, Run } from '@/core/run';

import { isFarewell } from './messages';
import type { Contact } from './record';

/** What passed between you and one station that you logged or gave up. */
export interface Transcript {
  /** It is missing if the station was given up. */
  contact?: Contact;
  /** It is missing if nobody answered the call that you logged. */
  caller?: CallerResult;
  /** Your messages and that station's, from the call that you answered. */
  sends: Send[];
}

/** It was busted or given up, or its call needed a correction. */
export const hasMistake = ({ contact, caller }: Transcript): boolean =>
  !contact?.good || !!caller?.wrongAttempts;

/** Those of your messages that began. */
export const ownSendsOf = ({ onAir, setup }: Run): Send[] =>
  (onAir?.own ?? []).map(({ text, startMs }) =>
    sendAt(ownStation(setup.baseWpm), startMs, text),
  );

/** Your messages after the opening CQ, parted after each TU and NIL. */
function byStation(own: readonly Send[]): Send[][] {
  const groups: Send[][] = [[]];
  for (const send of own.slice(1)) {
    groups[groups.length - 1]!.push(send);
    if (isFarewell(send.text)) groups.push([]);
  }
  return groups;
}

/** A transcript for each line of your log, in order. */
export function transcriptsOf(run: Run): Transcript[] {
  const { contacts = [], givenUp = [] } = run.onAir ?? {};
  const callers = new Map(run.results.map((each) => [each.call, each]));
  const messages = byStation(ownSendsOf(run));
  return [...contacts, ...givenUp]
    .sort((a, b) => a.atMs - b.atMs)
    .map((line, i) => {
      const caller = callers.get(line.call ?? '');
      const yours = messages[i] ?? [];
      const theirs = caller ? sendsOf(caller) : [];
      const answeredMs = yours[0]?.startMs ?? line.atMs;
      const before = theirs.filter(({ startMs }) => startMs < answeredMs);
      return {
        contact: 'good' in line ? line : undefined,
        caller,
        sends: [...theirs.slice(Math.max(0, before.length - 1)), ...yours].sort(
          (a, b) => a.startMs - b.startMs,
        ),
      };
    });
}
