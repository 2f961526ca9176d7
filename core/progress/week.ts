import { copySpeedFrom, type CopySpeed } from './copySpeed';
import { pooled, type Evidence } from './evidence';
import type { RunNote } from './note';

/** The sums of one week's runs. It names them, so that it can be checked. */
export interface Week {
  /** The date of its Monday. */
  monday: string;
  /** Each run as a tag, in no order. */
  tags: string[];
  /** The ids of its incomplete runs, which a fuller copy may yet replace. */
  incomplete: string[];
  seconds: number;
  evidence: Evidence;
  /** Null until the evidence has been fitted, which is the slow part. */
  speed: CopySpeed | null;
}

/*
 * A tag is a run's start, a mark that says whether it measures the copy speed,
 * and its id. Tags sort by time as text, and thousands are quick to read.
 */
const MARK_AT = '2000-01-01T00:00:00.000Z'.length;
const tagOf = ({ startedAt, evidence, id }: RunNote): string =>
  `${startedAt}${evidence ? '+' : '-'}${id}`;
export const idIn = (tag: string): string => tag.slice(MARK_AT + 1);

export const withNote = (
  week: Week | undefined,
  monday: string,
  note: RunNote,
): Week => ({
  monday,
  tags: [...(week?.tags ?? []), tagOf(note)],
  incomplete: (week?.incomplete ?? []).concat(
    note.total === null ? note.id : [],
  ),
  seconds: (week?.seconds ?? 0) + note.seconds,
  evidence: pooled([...(week?.evidence ?? []), ...(note.evidence ?? [])]),
  speed: null,
});

export const fitted = (week: Week): Week & { speed: CopySpeed } => ({
  ...week,
  speed: week.speed ?? copySpeedFrom(week.evidence),
});

/**
 * The ids of so many of the latest runs, and of so many of the latest that
 * measure the copy speed. The weeks are oldest first, and the ids newest first.
 */
export function latestIds(
  weeks: readonly Week[],
  runs: number,
  measuring: number,
): string[] {
  const ids: string[] = [];
  let measured = 0;
  for (const { tags } of [...weeks].reverse()) {
    if (ids.length >= runs && measured >= measuring) break;
    for (const tag of [...tags].sort().reverse()) {
      const wanted = tag[MARK_AT] === '+' && measured++ < measuring;
      if (wanted || ids.length < runs) ids.push(idIn(tag));
    }
  }
  return ids;
}
