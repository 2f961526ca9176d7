import type { Caller } from './caller';
import { closestTo } from './closest';
import type { Timeline } from './timeline';

/** On a tape, a near miss is first matched against the callers of this many sends. */
const RECENT_SENDS = 40;

/** Only so many entries are then matched against all, which bounds a server's re-run. */
const WHOLE_TAPE_SEARCHES = 100;

/** The callers whom an entry can be meant for, as the run stands. */
export interface Candidates {
  named(call: string): Caller | undefined;
  canBeCopied(caller: Caller): boolean;
  /** All who could be copied now. */
  uncopied(): Caller[];
  /** The one who gets a wrong attempt for a text that names nobody. */
  near(text: string): Caller | undefined;
}

const byId = (a: Caller, b: Caller): number => a.id - b.id;

const isUncopied = ({ award }: Caller): boolean => !award;

/** A live caller can be copied for as long as it is waiting or sending. */
export const liveCandidates = (timeline: Timeline): Candidates => ({
  named: (call) => timeline.joined.get(call),
  canBeCopied: ({ state }) => state === 'waiting' || state === 'sending',
  uncopied: () => timeline.active.filter(isUncopied),
  near: (text) =>
    closestTo(text, timeline.active.filter(isUncopied).sort(byId)),
});

/** A caller on a tape can be copied at any time after its first send begins. */
export function tapeCandidates({ joined, begun }: Timeline): Candidates {
  let searches = 0;
  const hasSent = ({ sends }: Caller): boolean => sends.length > 0;
  const recent = (): Caller[] =>
    begun
      .slice(-RECENT_SENDS)
      .map(({ station }) => joined.get(station.call)!)
      .sort(byId);
  const uncopied = (): Caller[] =>
    Array.from(joined.values()).filter(hasSent).filter(isUncopied);
  return {
    named(call) {
      const caller = joined.get(call);
      return caller && hasSent(caller) ? caller : undefined;
    },
    canBeCopied: () => true,
    uncopied,
    near: (text) =>
      closestTo(text, recent().filter(isUncopied)) ??
      closestTo(text, searches++ < WHOLE_TAPE_SEARCHES ? uncopied() : []),
  };
}
