import type { Hold } from './pileup/holds';
import type { Rung } from './pileup/ladder';
import type { SentTexts, Station } from './pileup/send';
import type { RunSettings } from './settings';

export const ENDINGS = [
  'timeUp',
  'poolExhausted',
  'stopped',
  'background',
  'interrupted',
  'audioLost',
  // A checkpoint: the run is still going, or the app was closed during it.
  'unfinished',
] as const;
export type Ending = (typeof ENDINGS)[number];

export type Completion = 'timeUp' | 'poolExhausted';

export const isCompletion = (ending: Ending): ending is Completion =>
  ending === 'timeUp' || ending === 'poolExhausted';

export interface CallerResult extends Station, Partial<SentTexts> {
  /** On air, one who was neither logged nor given up is not worked, and no miss. */
  status: 'copied' | 'missed' | 'notWorked';
  /** Missed, but its first send ended too near the run's end to be typed. */
  cutOff: boolean;
  /** When each send really began. */
  sends: number[];
  copiedAtMs: number | null;
  wrongAttempts: number;
  wrongTexts: string[];
  points: number;
}

/** One call as it was entered and tidied, at a whole millisecond of the run. */
export interface Entry {
  atMs: number;
  text: string;
}

/** All that comes from outside the rules: an entry, or a stall's hold. */
export type RunEvent = ({ type: 'entry' } & Entry) | ({ type: 'hold' } & Hold);

/** A log as the API and `render` give it, where an event's fields tell its type. */
export const withoutTags = (log: readonly RunEvent[]): (Entry | Hold)[] =>
  log.map(({ type, ...event }) => event);

export type MatchKind =
  'copied' | 'near' | 'unknown' | 'alreadyCopied' | 'tooLate';

export interface JudgedEntry extends Entry {
  /** On air an entry is only sent, and it is contacts that are judged. */
  match: MatchKind | 'sent';
  /** The caller that it named or was near; null if it was near nobody. */
  call: string | null;
}

/** What a run's game came to. A kind with results of its own declares them beside its rules. */
export interface Outcome {
  results: CallerResult[];
  /** Each rung that a Ladder stood on. Other kinds have none. */
  rungs: Rung[];
  basePoints: number;
  challengePoints: number;
  total: number;
}

export interface Tally extends Outcome {
  durationSec: number;
  endedAtMs: number;
  /** The events in the order of their coming; null in a run of format 1. */
  log: RunEvent[] | null;
  /** What each entry of the log came to. */
  entries: JudgedEntry[];
}

/** What is known of a run when it starts. */
export interface RunStart {
  id: string;
  startedAt: string;
  setup: RunSettings;
  setupSignature: string;
  /** The version of its kind's rules. */
  algoVersion: number;
  /** With the call list and the log, this reproduces the whole run. */
  seed: number;
  /** The id of its call list; null in a run of format 1. */
  listId: string | null;
  /** The account that was signed in at its start; null for a guest. */
  owner: string | null;
  /** It is a tape that its operator had heard before. */
  heardBefore: boolean;
}

/** Why a run that was sent is not on the leaderboard. */
export type Unlisted =
  { reason: 'refused'; message: string } | { reason: 'removed' };

export interface Publication {
  published: boolean;
  remoteId: string | null;
  unlisted: Unlisted | null;
}

export const UNPUBLISHED: Publication = {
  published: false,
  remoteId: null,
  unlisted: null,
};

export interface Run extends RunStart, Tally, Publication {
  ending: Ending;
  complete: boolean;
}

/** Runs compare only with those of the same group. */
export type GroupRef = Pick<Run, 'algoVersion' | 'setupSignature'>;
export const isSameGroup = (a: GroupRef, b: GroupRef): boolean =>
  a.algoVersion === b.algoVersion && a.setupSignature === b.setupSignature;

export type RunRef = GroupRef & Pick<Run, 'id'>;

export const refOf = ({ algoVersion, setupSignature, id }: RunRef): RunRef => ({
  algoVersion,
  setupSignature,
  id,
});

/** What tells how far a run came. */
export type RunEnd = Pick<Run, 'setup' | 'ending' | 'endedAtMs' | 'log'>;
