import { ALGO_VERSION } from '@/constants/rules';

import type { Station } from './pileup/send';
import type { Settings } from './settings';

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

export const isComplete = (ending: Ending): ending is Completion =>
  ending === 'timeUp' || ending === 'poolExhausted';

export interface CallerResult extends Station {
  status: 'copied' | 'missed';
  /** Missed because the run ended during its first send. */
  cutOff: boolean;
  /** When each send really began. */
  sends: number[];
  copiedAtMs: number | null;
  wrongAttempts: number;
  wrongTexts: string[];
  points: number;
}

export interface Tally {
  durationSec: number;
  results: CallerResult[];
  basePoints: number;
  challengePoints: number;
  total: number;
}

/** What is known of a run when it starts. */
export interface RunHeading {
  id: string;
  startedAt: string;
  setup: Settings;
  setupSignature: string;
  /** Fixes the band noise and the static in a replay. */
  seed: number;
}

/** Why a run that was sent is not on the leaderboard. */
export type Unlisted =
  { reason: 'refused'; message: string } | { reason: 'removed' };

export interface Publication {
  published: boolean;
  remoteId: string | null;
  unlisted: Unlisted | null;
}

export interface Run extends RunHeading, Tally, Publication {
  algoVersion: number;
  ending: Ending;
  complete: boolean;
}

/** Runs compare only with those of the same group. */
export type GroupRef = Pick<Run, 'algoVersion' | 'setupSignature'>;
export type RunRef = GroupRef & Pick<Run, 'id'>;

export const refOf = ({ algoVersion, setupSignature, id }: RunRef): RunRef => ({
  algoVersion,
  setupSignature,
  id,
});

export const runFrom = (
  heading: RunHeading,
  tally: Tally,
  ending: Ending,
): Run => ({
  ...heading,
  ...tally,
  algoVersion: ALGO_VERSION,
  ending,
  complete: isComplete(ending),
  published: false,
  remoteId: null,
  unlisted: null,
});
