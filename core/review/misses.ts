import { overlap, type Period } from '@/core/pileup/busy';
import { sendsOf, type Send } from '@/core/pileup/send';
import { attentionTo } from '@/core/progress/attention';
import type { CallerResult, Tally } from '@/core/run';

import { wasMissed } from './figures';

/** A louder station this near in pitch is said to cover a caller. */
const COVERS_WITHIN_HZ = 100;

/** Something that the record shows of a missed caller. None claims a cause. */
export type MissFact =
  /** Its call was entered after it had given up. */
  | { kind: 'late'; atMs: number }
  /** This many of its sends overlapped that louder station nearby. */
  | { kind: 'covered'; sends: number; by: string; db: number; hz: number }
  /** This many came while the operator was copying those callers. */
  | { kind: 'busy'; sends: number; copying: string[] }
  /** This many overlapped no other station at all. */
  | { kind: 'clear'; sends: number };

/** Another caller, and those of the missed caller's sends that it concerns. */
interface Meeting {
  other: CallerResult;
  sends: Send[];
}

const distinctSends = (meetings: readonly Meeting[]): number =>
  new Set(meetings.flatMap(({ sends }) => sends)).size;

/** Of the louder stations nearby, the one that lay over the most sends. */
function coverOf(caller: CallerResult, met: Meeting[]): MissFact | undefined {
  return met
    .map(({ other, sends }) => ({
      kind: 'covered' as const,
      sends: sends.length,
      by: other.call,
      db: other.gainDb - caller.gainDb,
      hz: Math.abs(other.pitchHz - caller.pitchHz),
    }))
    .filter(({ db, hz }) => db > 0 && hz <= COVERS_WITHIN_HZ)
    .sort((a, b) => b.sends - a.sends || b.db - a.db)[0];
}

/** The facts of one miss. A caller who was copied or cut off has none. */
export function missFacts(
  caller: CallerResult,
  { results, entries }: Pick<Tally, 'results' | 'entries'>,
): MissFact[] {
  const own = wasMissed(caller) ? sendsOf(caller) : [];
  const lastMs = own[own.length - 1]?.endMs;
  if (!lastMs) return [];

  const meetings = (periodsOf: (other: CallerResult) => Period[]): Meeting[] =>
    results
      .filter(({ call, sends }) => call !== caller.call && sends[0]! < lastMs)
      .map((other) => {
        const periods = periodsOf(other);
        const sends = own.filter((a) => periods.some((b) => overlap(a, b)));
        return { other, sends };
      })
      .filter(({ sends }) => sends.length > 0);
  const heardWith = meetings(sendsOf);
  const busyWith = meetings((other) => [attentionTo(other) ?? []].flat());
  const late = entries.find(
    ({ match, call }) => match === 'tooLate' && call === caller.call,
  );
  const clear = own.length - distinctSends(heardWith);

  const facts: MissFact[] = [];
  if (late) facts.push({ kind: 'late', atMs: late.atMs });
  const cover = coverOf(caller, heardWith);
  if (cover) facts.push(cover);
  if (busyWith.length > 0) {
    const copying = busyWith.map(({ other }) => other.call);
    facts.push({ kind: 'busy', sends: distinctSends(busyWith), copying });
  }
  if (clear > 0) facts.push({ kind: 'clear', sends: clear });
  return facts;
}
