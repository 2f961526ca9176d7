import { ownStation, sendAt, sendsOf, type Send } from '@/core/pileup/send';
import type { CallerResult, Run } from '@/core/run';

import { contactsOf, type Contact } from './record';

/** What passed between you and one station that you logged or gave up. */
export interface Transcript {
  contact: Contact;
  /** It is missing if nobody answered the call that you logged. */
  caller?: CallerResult;
  /** Your messages and that station's, from the call that you answered. */
  sends: Send[];
}

/** It was busted or given up, or its call needed a correction. */
export const hasMistake = ({ contact }: Transcript): boolean =>
  contact.result !== 'good' || !contact.firstTry;

/** Those of your messages that began. */
export const ownSendsOf = ({ onAir, setup }: Run): Send[] =>
  (onAir?.own ?? []).map(({ text, startMs }) =>
    sendAt(ownStation(setup.baseWpm), startMs, text),
  );

/** A transcript for each line of your log, in order. */
export function transcriptsOf(run: Run): Transcript[] {
  const callers = new Map(run.results.map((each) => [each.call, each]));
  const yoursIn = contactsOf(run).map((): Send[] => []);
  ownSendsOf(run).forEach((send, i) => {
    yoursIn[run.onAir!.own[i]!.contact ?? -1]?.push(send);
  });
  return contactsOf(run).map((contact, i) => {
    const caller = callers.get(contact.call ?? '');
    const yours = yoursIn[i]!;
    const theirs = caller ? sendsOf(caller) : [];
    const answeredMs = yours[0]?.startMs ?? contact.atMs;
    const before = theirs.filter(({ startMs }) => startMs < answeredMs);
    const sends = [...theirs.slice(Math.max(0, before.length - 1)), ...yours];
    sends.sort((a, b) => a.startMs - b.startMs);
    return { contact, caller, sends };
  });
}
