import { isPublishable, isRanked } from '@/core/kinds';

import { WPM_BANDS, type ScoreFilter } from './api/scores';
import type { Publication, Run, Unlisted } from './run';
import { setupSchema, type Consent } from './settings';

/** The accounts that have confirmed automatic publishing since it was turned on. */
const confirmedBy = (consent: Consent): string[] =>
  consent.publishMode === 'auto' && consent.autoConfirmedAt !== null
    ? consent.autoConfirmedEarlierFor.concat(consent.autoConfirmedFor ?? [])
    : [];

/** The consent once this account, or a guest, has confirmed automatic publishing. */
export const confirmingAuto = (
  consent: Consent,
  userId: string | null,
  now: string,
): Consent => ({
  publishMode: 'auto',
  autoConfirmedAt: now,
  autoConfirmedFor: userId,
  autoConfirmedEarlierFor: confirmedBy(consent),
});

/** Automatic publishing is on, but this account has not confirmed it. */
export const autoNeedsConfirming = (
  consent: Consent,
  userId: string,
): boolean =>
  consent.publishMode === 'auto' && !confirmedBy(consent).includes(userId);

/** What happens to a run as it ends, while this account is signed in. */
export const publishModeFor = (
  run: Run,
  consent: Consent,
  userId: string,
): Consent['publishMode'] =>
  run.owner !== userId ||
  !isPublishable(run) ||
  !isRanked(run) ||
  autoNeedsConfirming(consent, userId)
    ? 'manual'
    : consent.publishMode;

/** Takes the place of a run's owner once that account has been deleted. */
export const DELETED_ACCOUNT = 'deleted';

/** Whether a run's owner is an account, and neither a guest nor a deleted one. */
export const isAccount = (owner: string | null): owner is string =>
  owner !== null && owner !== DELETED_ACCOUNT;

/** Whether a run is the operator's own, or belongs to no account. */
export const isOpenTo = (
  { owner }: Pick<Run, 'owner'>,
  operator: string | null,
): boolean => owner === operator || !isAccount(owner);

/** The account that owns a run, or else the one that has queued it. */
export const holderOf = (
  { owner }: Run,
  queued?: { userId: string } | null,
): string | null => (isAccount(owner) ? owner : (queued?.userId ?? null));

/** An account may publish its own runs, and those that belong to no account. */
export const mayPublish = (run: Run, userId: string): boolean =>
  isPublishable(run) && isOpenTo(run, userId);

export const publishedAs = (remoteId: string): Publication => ({
  published: true,
  remoteId,
  unlisted: null,
});

export const unlistedAs = (unlisted: Unlisted): Publication => ({
  published: false,
  remoteId: null,
  unlisted,
});

/** The Leaderboard's lists: each operator's best, those of one setup, or all. */
export const BOARD_VIEWS = ['top', 'setup', 'all'] as const;
export type BoardView = (typeof BOARD_VIEWS)[number];

/** Where the Leaderboard opens. */
export type BoardLink = Pick<
  ScoreFilter,
  'callers' | 'wpmBand' | 'runLengthSec'
> & { view?: BoardView };

/** A link's filters. An address can hold anything, so one that no run can match is Any. */
export const filtersIn = (link: BoardLink): BoardLink => ({
  callers: setupSchema.shape.callers.safeParse(link.callers).data,
  wpmBand: WPM_BANDS.find((band) => band === link.wpmBand),
  runLengthSec: setupSchema.shape.runLengthSec.safeParse(link.runLengthSec)
    .data,
});
