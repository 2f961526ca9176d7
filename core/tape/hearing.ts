import type { Run } from '@/core/run';

/** A stop before this is no hearing, so a false start costs nothing. */
export const HEARING_SEC = 10;

export const isHearing = ({ endedAtMs }: Pick<Run, 'endedAtMs'>): boolean =>
  endedAtMs >= HEARING_SEC * 1000;

export const isFirstHearing = (
  run: Pick<Run, 'endedAtMs' | 'heardBefore'>,
): boolean => isHearing(run) && !run.heardBefore;

/** Who heard a tape, when, and in which run. */
export type Hearing = Pick<Run, 'id' | 'owner' | 'startedAt'>;

/** Whether one of these hearings shows that a run's owner had heard its tape. */
export const followsHearing = (
  run: Hearing,
  hearings: readonly Hearing[],
): boolean =>
  hearings.some(
    (other) => other.startedAt < run.startedAt && other.owner === run.owner,
  );
