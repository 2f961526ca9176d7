import type { Caller } from './caller';
import type { Timeline } from './timeline';

/** On a tape, a near miss is matched against the callers of this many sends. */
const RECENT_SENDS = 40;

/** The callers whom an entry can be meant for, as the run stands. */
export interface Candidates {
  named(call: string): Caller | undefined;
  canBeCopied(caller: Caller): boolean;
  /** Those who can get a wrong attempt, in order of id. */
  nearby(): Caller[];
}

const byId = (a: Caller, b: Caller): number => a.id - b.id;

/** A live caller can be copied for as long as it is waiting or sending. */
export const liveCandidates = (timeline: Timeline): Candidates => ({
  named: (call) => timeline.joined.get(call),
  canBeCopied: ({ state }) => state === 'waiting' || state === 'sending',
  nearby: () => timeline.active.sort(byId),
});

/** A caller on a tape can be copied at any time after its first send begins. */
export const tapeCandidates = ({ joined, begun }: Timeline): Candidates => ({
  named(call) {
    const caller = joined.get(call);
    return caller?.sends.length ? caller : undefined;
  },
  canBeCopied: () => true,
  nearby: () =>
    begun
      .slice(-RECENT_SENDS)
      .map(({ station }) => joined.get(station.call)!)
      .sort(byId),
});
